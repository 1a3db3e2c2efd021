package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
)

const healthTimeout = 2 * time.Second

func (h *handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthTimeout)
	defer cancel()
	err := h.DB.WithContext(ctx).Exec("SELECT 1").Error
	h.writeResult(c, http.StatusOK, api.Health{Status: api.HealthStatusOk}, err)
}

// HeadHealth relies on net/http to discard the body.
func (h *handlers) HeadHealth(c *gin.Context) {
	h.GetHealth(c)
}
