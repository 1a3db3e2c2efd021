package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// unicodeEscapeLength is the length of \uXXXX.
const unicodeEscapeLength = 6

// decodeBody checks the JSON body against the contract's schemaName and stores it in destination.
func (h *handlers) decodeBody(c *gin.Context, schemaName string, destination any) error {
	body, err := openBody(c, h.limits.JSONBodyBytes)
	if err != nil {
		return err
	}
	data, err := io.ReadAll(body)
	if err != nil {
		return err
	}
	value, err := parseJSON(data)
	if err != nil {
		return err
	}
	if err := h.validateValue(schemaName, "body", value); err != nil {
		return err
	}

	// encoding/json matches names in any case, so "LEVEL" would set a field that the schema has not
	// checked. Only the validated members are decoded.
	dropUnknownMembers(value, h.schemas[schemaName].Value)
	validated, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode validated body: %w", err)
	}
	return json.Unmarshal(validated, destination)
}

// validateValue checks a decoded value against the contract's schemaName. The error calls it name.
func (h *handlers) validateValue(schemaName, name string, value any) error {
	err := h.schemas[schemaName].Value.VisitJSON(value)
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		path := append([]string{name}, schemaError.JSONPointer()...)
		return apierror.New(api.ErrorCodeValidationFailed, "%s: %s", strings.Join(path, "."), schemaError.Reason)
	}
	return err
}

func parseJSON(data []byte) (any, error) {
	if !utf8.Valid(data) {
		return nil, apierror.New(api.ErrorCodeMalformedRequest, "the body is not valid UTF-8")
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		if syntaxError, isSyntaxError := errors.AsType[*json.SyntaxError](err); isSyntaxError {
			return nil, apierror.New(api.ErrorCodeMalformedRequest, "the body is not valid JSON at byte %d", syntaxError.Offset)
		}
		return nil, apierror.New(api.ErrorCodeValidationFailed, "the body contains a number that is out of range")
	}
	return value, validateEscapes(data)
}

// validateEscapes refuses two things in valid JSON: NUL, which PostgreSQL cannot store as text,
// and lone surrogates, which encoding/json would silently replace.
func validateEscapes(data []byte) error {
	for index := 0; index < len(data); index++ {
		if data[index] != '\\' {
			continue
		}
		codeUnit, isUnicodeEscape := parseUnicodeEscape(data[index:])
		switch {
		case isUnicodeEscape && codeUnit == 0:
			return apierror.New(api.ErrorCodeValidationFailed, "the body contains NUL at byte %d", index)
		case utf16.IsSurrogate(codeUnit):
			nextCodeUnit, _ := parseUnicodeEscape(data[index+unicodeEscapeLength:])
			if utf16.DecodeRune(codeUnit, nextCodeUnit) == unicode.ReplacementChar {
				return apierror.New(api.ErrorCodeValidationFailed, "the body contains a lone surrogate at byte %d", index)
			}
			index += unicodeEscapeLength
		}
		index++ // The escaped character may itself be a backslash.
	}
	return nil
}

func parseUnicodeEscape(data []byte) (codeUnit rune, isUnicodeEscape bool) {
	if len(data) < unicodeEscapeLength || data[0] != '\\' || data[1] != 'u' {
		return 0, false
	}
	value, err := strconv.ParseUint(string(data[2:unicodeEscapeLength]), 16, 16)
	return rune(value), err == nil
}

// dropUnknownMembers edits value, which satisfies schema, in place.
func dropUnknownMembers(value any, schema *openapi3.Schema) {
	switch value := value.(type) {
	case map[string]any:
		for name, member := range value {
			if property, isKnown := schema.Properties[name]; isKnown {
				dropUnknownMembers(member, property.Value)
			} else {
				delete(value, name)
			}
		}
	case []any:
		for _, element := range value {
			dropUnknownMembers(element, schema.Items.Value)
		}
	}
}
