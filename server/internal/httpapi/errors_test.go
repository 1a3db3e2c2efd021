package httpapi

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

func getErrorStatus(ctx context.Context, err error) int {
	setReleaseMode()
	c, _ := gin.CreateTestContext(httptest.NewRecorder())
	c.Request = httptest.NewRequestWithContext(ctx, http.MethodPut, "/backup", nil)
	new(handlers).writeError(c, err)
	return c.Writer.Status()
}

func TestTransactionEndedByADisconnectIsNotAServerFailure(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	for _, err := range []error{context.Canceled, sql.ErrTxDone, driver.ErrBadConn} {
		assert.Equal(t, statusClientClosedRequest, getErrorStatus(ctx, err), err)
	}
}

func TestUnrelatedErrorAfterADisconnectIsAServerFailure(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	assert.Equal(t, http.StatusInternalServerError, getErrorStatus(ctx, errors.New("disk full")))
}

func TestTransactionEndedByTheRequestTimeoutIsUnavailable(t *testing.T) {
	ctx, cancel := context.WithDeadline(t.Context(), time.Time{})
	defer cancel()

	assert.Equal(t, http.StatusServiceUnavailable, getErrorStatus(ctx, sql.ErrTxDone))
}
