package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/apierror"
)

// logRequest logs the route's pattern and never the URL, which holds list codes, media keys and
// tracking numbers. It logs no header, body or client address either.
func (h *handlers) logRequest(c *gin.Context) {
	startTime := time.Now()
	ctx := c.Request.Context()
	// Deferred, so that an aborted download is logged too.
	defer func() {
		status, failure := c.Writer.Status(), c.Errors.Last()
		if failure != nil && ctx.Err() != nil && !isAPIError(failure) {
			// A write to the client has failed. The error's text holds the client's address.
			status, failure = statusClientClosedRequest, nil
		}
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", status),
			slog.Int("responseBytes", max(c.Writer.Size(), 0)),
			slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
		}
		if failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		h.Logger.LogAttrs(ctx, level, "request", attributes...)
	}()
	c.Next()
}

func isAPIError(err error) bool {
	_, isMatch := errors.AsType[*apierror.Error](err)
	return isMatch
}

// recoverPanic replaces gin.Recovery, which logs the URL and headers of the request.
func (h *handlers) recoverPanic(c *gin.Context) {
	defer func() {
		value := recover()
		if value == nil {
			return
		}
		if err, isError := value.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(value)
		}
		h.writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	}()
	c.Next()
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Robots-Tag", "noindex, nofollow")
}
