package httpapi

import (
	"compress/gzip"
	"io"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
)

// WriteTimeout is the server's limit for a response that is not streamed.
const WriteTimeout = time.Minute

const jsonContentType = "application/json; charset=utf-8"

// streamResponse sends the sizeBytes that write produces, compressed if the client accepts gzip.
// The transfer may take any time as long as it makes progress.
func (h *handlers) streamResponse(c *gin.Context, contentType string, sizeBytes int64, write func(io.Writer) error) {
	c.Header("Content-Type", contentType)
	c.Writer.Header().Add("Vary", "Accept-Encoding")
	destination := h.newDownloadWriter(c)

	var err error
	if acceptsGzip(c.GetHeader("Accept-Encoding")) {
		c.Header("Content-Encoding", "gzip")
		err = writeCompressed(destination, write)
	} else {
		c.Header("Content-Length", strconv.FormatInt(sizeBytes, 10))
		err = write(destination)
	}
	if err != nil {
		abortResponse(c, err)
	}
}

func writeCompressed(destination io.Writer, write func(io.Writer) error) error {
	compressor, err := gzip.NewWriterLevel(destination, gzip.BestSpeed)
	if err != nil {
		return err
	}
	if err := write(compressor); err != nil {
		return err
	}
	return compressor.Close()
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(strings.ReplaceAll(acceptEncoding, " ", ""), ",") {
		coding, weightText, hasWeight := strings.Cut(entry, ";q=")
		if strings.EqualFold(coding, "gzip") {
			weight, err := strconv.ParseFloat(weightText, 64)
			return !hasWeight || (err == nil && weight > 0)
		}
	}
	return false
}

// downloadWriter replaces the server's fixed write timeout with idleTimeout between writes.
type downloadWriter struct {
	writer      io.Writer
	controller  *http.ResponseController
	idleTimeout time.Duration
}

func (h *handlers) newDownloadWriter(c *gin.Context) downloadWriter {
	return downloadWriter{writer: c.Writer, controller: http.NewResponseController(c.Writer), idleTimeout: h.limits.TransferIdleTimeout}
}

func (w downloadWriter) Write(data []byte) (int, error) {
	// Setting a deadline fails only on a closed connection, which the write reports.
	_ = w.controller.SetWriteDeadline(time.Now().Add(w.idleTimeout))
	return w.writer.Write(data)
}
