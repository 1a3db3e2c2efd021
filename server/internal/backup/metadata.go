package backup

import (
	"cmp"
	"errors"
	"io"
	"math"
	"strings"

	"github.com/go-faster/jx"
	"golang.org/x/text/encoding"
	"golang.org/x/text/transform"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/media"
)

const (
	decoderBufferBytes = 64 << 10
	// maxMetadataBytes bounds the only parts of a snapshot that are held in memory: a top-level
	// name, mediaKeys and recordCounts.
	maxMetadataBytes         = 8 << 20
	maxMediaKeyCount         = 100_000
	maxRecordCountEntries    = 32
	maxRecordCountNameLength = 64
)

// metadata is the part of a snapshot that the server understands.
type metadata struct {
	// mediaKeys is nil if the snapshot has no such member.
	mediaKeys    []string
	recordCounts api.RecordCounts
}

// scanSnapshot reads snapshot to its end, checks that it is one JSON object, and returns its
// metadata. It uses jx because encoding/json buffers each value that it skips.
func scanSnapshot(snapshot io.Reader) (metadata, error) {
	source := &budgetReader{reader: transform.NewReader(snapshot, encoding.UTF8Validator), budgetBytes: maxMetadataBytes}
	decoder := jx.Decode(source, decoderBufferBytes)
	result := metadata{recordCounts: api.RecordCounts{}}

	err := decoder.Obj(func(decoder *jx.Decoder, name string) (err error) {
		switch {
		case name == "mediaKeys" && decoder.Next() != jx.Null:
			result.mediaKeys, err = decodeMediaKeys(decoder)
		case name == "recordCounts" && decoder.Next() != jx.Null:
			result.recordCounts, err = decodeRecordCounts(decoder)
		default:
			source.budgetBytes = math.MaxInt64
			err = decoder.Skip()
		}
		source.budgetBytes = maxMetadataBytes
		return err
	})
	if err == nil && !isAtEnd(decoder) {
		err = errors.New("data follows the object")
	}

	clientError, isClientError := errors.AsType[*apierror.Error](err)
	switch {
	case errors.Is(source.failure, encoding.ErrInvalidUTF8):
		return metadata{}, apierror.New(api.ErrorCodeMalformedRequest, "the snapshot is not valid UTF-8")
	case source.failure != nil:
		return metadata{}, source.failure
	case isClientError:
		return metadata{}, clientError
	case err != nil:
		return metadata{}, apierror.New(api.ErrorCodeMalformedRequest, "the snapshot must be one complete JSON object")
	}
	return result, nil
}

// isAtEnd reports whether only white space remains. Neither call suffices alone: Next is Invalid
// for a stray byte too, and Skip returns io.EOF for some truncated values too.
func isAtEnd(decoder *jx.Decoder) bool {
	return decoder.Next() == jx.Invalid && errors.Is(decoder.Skip(), io.EOF)
}

// preferSyntaxError returns validationError, unless the next value is truncated or is not JSON.
func preferSyntaxError(decoder *jx.Decoder, validationError error) error {
	return cmp.Or(decoder.Skip(), validationError)
}

func decodeMediaKeys(decoder *jx.Decoder) ([]string, error) {
	errInvalid := apierror.New(api.ErrorCodeValidationFailed,
		"mediaKeys must be an array of at most %d strings that match %s", maxMediaKeyCount, media.KeyPattern)
	if decoder.Next() != jx.Array {
		return nil, preferSyntaxError(decoder, errInvalid)
	}
	keys := []string{}
	err := decoder.Arr(func(decoder *jx.Decoder) error {
		if decoder.Next() != jx.String {
			return preferSyntaxError(decoder, errInvalid)
		}
		key, err := decoder.Str()
		if err != nil {
			return err
		}
		if !media.IsValidKey(key) || len(keys) == maxMediaKeyCount {
			return errInvalid
		}
		keys = append(keys, key)
		return nil
	})
	return keys, err
}

func decodeRecordCounts(decoder *jx.Decoder) (api.RecordCounts, error) {
	errInvalid := apierror.New(api.ErrorCodeValidationFailed,
		"recordCounts must map at most %d names, each of at most %d bytes without NUL or a lone surrogate, to integers from 0",
		maxRecordCountEntries, maxRecordCountNameLength)
	if decoder.Next() != jx.Object {
		return nil, preferSyntaxError(decoder, errInvalid)
	}
	counts := api.RecordCounts{}
	err := decoder.Obj(func(decoder *jx.Decoder, name string) error {
		if decoder.Next() != jx.Number {
			return preferSyntaxError(decoder, errInvalid)
		}
		count, err := decoder.Int64()
		// jx decodes a lone surrogate as U+FFFD.
		isValidName := len(name) <= maxRecordCountNameLength && !strings.ContainsAny(name, "\x00\uFFFD")
		if err != nil || count < 0 || !isValidName || len(counts) == maxRecordCountEntries {
			return errInvalid
		}
		counts[name] = count
		return nil
	})
	return counts, err
}

// budgetReader fails once budgetBytes are used. It records the first failure, so that the caller
// can tell a read error from a syntax error.
type budgetReader struct {
	reader      io.Reader
	budgetBytes int64
	failure     error
}

func (r *budgetReader) Read(buffer []byte) (int, error) {
	if r.failure == nil && r.budgetBytes <= 0 {
		r.failure = apierror.New(api.ErrorCodePayloadTooLarge,
			"a top-level name, mediaKeys or recordCounts exceeds %d bytes", maxMetadataBytes)
	}
	if r.failure != nil {
		return 0, r.failure
	}
	byteCount, err := r.reader.Read(buffer)
	r.budgetBytes -= int64(byteCount)
	if err != nil && !errors.Is(err, io.EOF) {
		r.failure = err
	}
	return byteCount, err
}
