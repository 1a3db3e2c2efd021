// Package apierror defines the errors that a client may see. Any other error is internal.
package apierror

import (
	"fmt"
	"time"

	"tallybox/server/internal/api"
)

// Error is a failure with a code from the API contract.
type Error struct {
	Code api.ErrorCode
	// Message is sent to the client.
	Message string
	// RetryAfter is set when Code is rate_limited.
	RetryAfter time.Duration
	// Cause is logged and never sent. It must hold no personal data.
	Cause error
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error that keeps cause for the log.
func Wrap(cause error, code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// NewRateLimited returns a rate_limited Error.
func NewRateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: message, RetryAfter: retryAfter}
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}
