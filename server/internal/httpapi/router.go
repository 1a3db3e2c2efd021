// Package httpapi implements openapi.yaml on Gin.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/auth"
	"tallybox/server/internal/backup"
	"tallybox/server/internal/config"
	"tallybox/server/internal/listpage"
	"tallybox/server/internal/media"
	"tallybox/server/internal/pricelist"
	"tallybox/server/internal/tracking"
)

// Dependencies are the services behind the routes.
type Dependencies struct {
	DB       *gorm.DB
	Auth     *auth.Service
	Backups  *backup.Store
	Media    *media.Store
	Lists    *pricelist.Store
	Hub      *pricelist.Hub
	Pages    *listpage.Renderer
	Tracking *tracking.Service
	Logger   *slog.Logger
}

// handlers implements api.ServerInterface. Gin reuses a *gin.Context after its handler returns, so
// services receive c.Request.Context() and never c.
type handlers struct {
	Dependencies
	limits  config.Limits
	schemas openapi3.Schemas
}

// gin.SetMode writes package variables without synchronization.
var setReleaseMode = sync.OnceFunc(func() { gin.SetMode(gin.ReleaseMode) })

// NewHandler returns the handler of every route.
func NewHandler(cfg config.Config, dependencies Dependencies) (http.Handler, error) {
	contract, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded openapi.yaml: %w", err)
	}
	h := &handlers{Dependencies: dependencies, limits: cfg.Limits, schemas: contract.Components.Schemas}
	policies, err := buildRoutePolicies(contract, cfg.Limits)
	if err != nil {
		return nil, err
	}

	setReleaseMode()
	engine := gin.New()
	engine.HandleMethodNotAllowed = true
	engine.RedirectTrailingSlash = false
	engine.UseRawPath = true // An encoded slash belongs to its parameter.
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(cfg.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}

	engine.Use(h.logRequest, h.recoverPanic, setDefaultHeaders, newCORSMiddleware(cfg.AllowedOrigins), h.newPolicyMiddleware(policies))
	engine.NoRoute(func(c *gin.Context) {
		h.writeError(c, apierror.New(api.ErrorCodeNotFound, "no route has this path"))
	})
	engine.NoMethod(func(c *gin.Context) {
		h.writeError(c, apierror.New(api.ErrorCodeMethodNotAllowed, "the route does not accept this method"))
	})
	api.RegisterHandlersWithOptions(engine, h, api.GinServerOptions{
		// The generated error repeats the value and names Go functions, so it is not passed on.
		ErrorHandler: func(c *gin.Context, _ error, _ int) {
			h.writeError(c, apierror.New(api.ErrorCodeMalformedRequest,
				"a parameter of %s is repeated or has the wrong type", c.FullPath()))
		},
	})
	return engine, nil
}
