package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func TestPanicBecomesALoggedInternalError(t *testing.T) {
	var log bytes.Buffer
	h := &handlers{Dependencies: Dependencies{Logger: slog.New(slog.NewTextHandler(&log, nil))}}
	setReleaseMode()
	engine := gin.New()
	engine.GET("/", h.logRequest, h.recoverPanic, func(*gin.Context) { panic("broken invariant") })
	actual := httptest.NewRecorder()

	engine.ServeHTTP(actual, httptest.NewRequest(http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, actual.Code)
	assert.JSONEq(t, `{"code":"internal_error","message":"the server failed unexpectedly"}`, actual.Body.String())
	assert.Contains(t, log.String(), "broken invariant")
}
