package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMatchesEntityTag(t *testing.T) {
	for headerValue, expected := range map[string]bool{`"7"`: true, `W/"7"`: true, `"6", "7"`: true, `*`: true, `"77"`: false, ``: false} {
		assert.Equal(t, expected, matchesEntityTag(headerValue, "7"), headerValue)
	}
}

func TestAcceptsGzip(t *testing.T) {
	for headerValue, expected := range map[string]bool{"gzip": true, "br, gzip;q=0.5": true, "gzip; q=0": false, "identity": false, "": false} {
		assert.Equal(t, expected, acceptsGzip(headerValue), headerValue)
	}
}
