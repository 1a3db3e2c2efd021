package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/postgres"
)

// statusClientClosedRequest appears only in the log. The number is nginx's convention.
const statusClientClosedRequest = 499

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeMalformedRequest:        http.StatusBadRequest,
	api.ErrorCodeValidationFailed:        http.StatusUnprocessableEntity,
	api.ErrorCodeInvalidCode:             http.StatusUnauthorized,
	api.ErrorCodeSessionExpired:          http.StatusUnauthorized,
	api.ErrorCodeNotFound:                http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:        http.StatusMethodNotAllowed,
	api.ErrorCodePreconditionFailed:      http.StatusPreconditionFailed,
	api.ErrorCodePayloadTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeQuotaExceeded:           http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType:    http.StatusUnsupportedMediaType,
	api.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	api.ErrorCodeMailFailed:              http.StatusServiceUnavailable,
	api.ErrorCodeTrackingNotConfigured:   http.StatusServiceUnavailable,
	api.ErrorCodeTrackingProviderFailed:  http.StatusBadGateway,
	api.ErrorCodeTrackingProviderTimeout: http.StatusGatewayTimeout,
	api.ErrorCodeServiceUnavailable:      http.StatusServiceUnavailable,
	api.ErrorCodeInternalError:           http.StatusInternalServerError,
}

// writeError ends the request with err. The text of an internal error goes to the log only.
func (h *handlers) writeError(c *gin.Context, err error) {
	c.Abort()
	isDisconnected := errors.Is(c.Request.Context().Err(), context.Canceled)
	if isDisconnected && (errors.Is(err, context.Canceled) || postgres.IsAborted(err)) {
		c.Status(statusClientClosedRequest)
		return
	}

	clientError := toClientError(err)
	if clientError.Cause != nil {
		_ = c.Error(clientError) // The result is only the recorded entry.
	}
	if clientError.Code == api.ErrorCodeRateLimited {
		c.Header("Retry-After", strconv.Itoa(max(1, int(math.Ceil(clientError.RetryAfter.Seconds())))))
	}
	if clientError.Code == api.ErrorCodeSessionExpired {
		c.Header("WWW-Authenticate", "Bearer")
	}

	status := statusByErrorCode[clientError.Code]
	if c.FullPath() == listPageRoute && status != http.StatusBadRequest {
		h.writeErrorPage(c, status)
		return
	}
	c.JSON(status, api.Error{Code: clientError.Code, Message: clientError.Message})
}

// writeResult answers with err if there is one, and otherwise with body as JSON.
func (h *handlers) writeResult(c *gin.Context, status int, body any, err error) {
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.JSON(status, body)
}

// writeEmptyResult answers with err if there is one, and otherwise with 204.
func (h *handlers) writeEmptyResult(c *gin.Context, err error) {
	if err != nil {
		h.writeError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// abortResponse drops the connection, so that the client cannot take a partial body for a whole one.
func abortResponse(c *gin.Context, err error) {
	_ = c.Error(err) // The result is only the recorded entry.
	panic(http.ErrAbortHandler)
}

func toClientError(err error) *apierror.Error {
	if clientError, isClientError := errors.AsType[*apierror.Error](err); isClientError {
		return clientError
	}
	if postgres.IsUnavailable(err) {
		return apierror.Wrap(err, api.ErrorCodeServiceUnavailable, "the database does not answer")
	}
	return apierror.Wrap(err, api.ErrorCodeInternalError, "the server failed unexpectedly")
}
