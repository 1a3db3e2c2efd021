package backup

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"runtime"
	"strings"
	"testing"
	"testing/iotest"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

func TestScanReadsOnlyTopLevelMetadata(t *testing.T) {
	const snapshot = `{"settings":{"mediaKeys":["nested.png"]},"mediaKeys":["a.png"],"recordCounts":{"orders":3}}`

	actual, err := scanSnapshot(iotest.OneByteReader(strings.NewReader(snapshot)))

	require.NoError(t, err)
	assert.Equal(t, metadata{mediaKeys: []string{"a.png"}, recordCounts: api.RecordCounts{"orders": 3}}, actual)
}

func TestScanTreatsNullMediaKeysAsAbsent(t *testing.T) {
	actual, err := scanSnapshot(strings.NewReader(`{"mediaKeys":null}`))

	require.NoError(t, err)
	assert.Nil(t, actual.mediaKeys)
}

func TestScanReturnsAReadErrorUnchanged(t *testing.T) {
	expected := errors.New("disk full")

	_, err := scanSnapshot(io.MultiReader(strings.NewReader(`{"orders":[`), iotest.ErrReader(expected)))

	require.ErrorIs(t, err, expected)
}

func TestScanDoesNotBufferALargeValue(t *testing.T) {
	snapshot := strings.NewReader(`{"data":"` + strings.Repeat("a", 2*maxMetadataBytes) + `"}`)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	_, err := scanSnapshot(snapshot)
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(1<<20))
}

func TestScanRefusesToBufferALargeTopLevelName(t *testing.T) {
	_, err := scanSnapshot(strings.NewReader(`{"a":1,"` + strings.Repeat("a", maxMetadataBytes+decoderBufferBytes) + `":1}`))

	var actual *apierror.Error
	require.ErrorAs(t, err, &actual)
	assert.Equal(t, api.ErrorCodePayloadTooLarge, actual.Code)
}

// A snapshot is embedded in the download as it is, so the scanner must accept only valid JSON.
func FuzzScanAgreesWithEncodingJSON(f *testing.F) {
	for _, seed := range []string{
		`{}`, `{"a":[1,-0.5e+3,true,null,"\u00e9\n"],"b":{"c":{}}}`, `{"a":01}`, `{"a":1.}`, `{"a":tru}`, `{"\ud800\x":1}`,
		`{} 1`, `{} {"a":`, `{"mediaKeys":["a"],"recordCounts":{"a":10}}`, `{"recordCounts":{"a":01}}`, `{"recordCounts":{"a":-0}}`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, snapshot []byte) {
		expected := utf8.Valid(snapshot) && json.Valid(snapshot) && bytes.HasPrefix(bytes.TrimSpace(snapshot), []byte("{"))
		for _, reader := range []io.Reader{bytes.NewReader(snapshot), iotest.OneByteReader(bytes.NewReader(snapshot))} {
			_, err := scanSnapshot(reader)
			if clientError, isClientError := errors.AsType[*apierror.Error](err); isClientError && clientError.Code == api.ErrorCodeValidationFailed {
				continue // The metadata was refused before the rest was read.
			}
			require.Equal(t, expected, err == nil, "error: %v", err)
		}
	})
}
