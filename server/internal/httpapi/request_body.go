package httpapi

import (
	"compress/gzip"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

var (
	errInterrupted = apierror.New(api.ErrorCodeMalformedRequest, "the upload was interrupted before the end of the body")
	errInvalidGzip = apierror.New(api.ErrorCodeMalformedRequest, "the body is not a complete gzip stream")
)

// openBody returns the request body. Every read error of it is an *apierror.Error.
func openBody(c *gin.Context, maxBytes int64) (io.Reader, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, newTooLargeError(maxBytes)
	}
	return &limitedReader{reader: c.Request.Body, maxBytes: maxBytes, readError: errInterrupted}, nil
}

// openUpload is openBody for a large body, which may take any time as long as it makes progress.
func (h *handlers) openUpload(c *gin.Context, maxBytes int64) (io.Reader, error) {
	body, err := openBody(c, maxBytes)
	if err != nil {
		return nil, err
	}
	return &uploadReader{reader: body, controller: http.NewResponseController(c.Writer), idleTimeout: h.limits.TransferIdleTimeout}, nil
}

// openEncodedUpload is openUpload that undoes Content-Encoding. maxBytes applies before and after.
func (h *handlers) openEncodedUpload(c *gin.Context, maxBytes int64) (io.Reader, error) {
	body, err := h.openUpload(c, maxBytes)
	if err != nil {
		return nil, err
	}
	switch strings.ToLower(c.GetHeader("Content-Encoding")) {
	case "", "identity":
		return body, nil
	case "gzip":
		decompressor, err := gzip.NewReader(body)
		if err != nil {
			return nil, preferClientError(err, errInvalidGzip)
		}
		return &limitedReader{reader: decompressor, maxBytes: maxBytes, readError: errInvalidGzip}, nil
	default:
		return nil, apierror.New(api.ErrorCodeUnsupportedMediaType, "Content-Encoding must be gzip or absent")
	}
}

func newTooLargeError(maxBytes int64) error {
	return apierror.New(api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", maxBytes)
}

func preferClientError(err, fallback error) error {
	if clientError, isClientError := errors.AsType[*apierror.Error](err); isClientError {
		return clientError
	}
	return fallback
}

// limitedReader fails beyond maxBytes, and reports a failure of reader as readError.
type limitedReader struct {
	reader    io.Reader
	maxBytes  int64
	readError error
	readBytes int64
}

func (r *limitedReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.reader.Read(buffer)
	r.readBytes += int64(byteCount)
	if r.readBytes > r.maxBytes {
		return 0, newTooLargeError(r.maxBytes)
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, preferClientError(err, r.readError)
	}
	return byteCount, err
}

// uploadReader replaces the server's fixed timeouts with idleTimeout between reads.
type uploadReader struct {
	reader      io.Reader
	controller  *http.ResponseController
	idleTimeout time.Duration
	// finalError stops later reads from setting a deadline: once the body has ended, net/http
	// cancels the request's context when a read deadline passes.
	finalError error
}

func (r *uploadReader) Read(buffer []byte) (int, error) {
	if r.finalError != nil {
		return 0, r.finalError
	}
	// Setting a deadline fails only on a closed connection, which the read reports.
	readDeadline := time.Now().Add(r.idleTimeout)
	_ = r.controller.SetReadDeadline(readDeadline)
	_ = r.controller.SetWriteDeadline(readDeadline.Add(WriteTimeout))

	var byteCount int
	byteCount, r.finalError = r.reader.Read(buffer)
	return byteCount, r.finalError
}
