package listpage

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryLanguageHasEveryMessage(t *testing.T) {
	for language, text := range messagesByLanguage {
		for field, value := range reflect.ValueOf(text).Fields() {
			assert.NotEmpty(t, value.String(), "%s in %s", field.Name, language)
		}
	}
}
