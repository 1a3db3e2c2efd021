package httpapi

import (
	"context"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"tallybox/server/internal/auth"
	"tallybox/server/internal/config"
)

// requestTimeout is below the app's 15 s, so that a stalled database is reported as a 503.
const requestTimeout = 12 * time.Second

type route struct {
	method string
	path   string
}

// routePolicy is what happens before a route's handler. The zero value requires a session.
type routePolicy struct {
	isPublic bool
	// isStreaming exempts the route from requestTimeout.
	isStreaming bool
	limiter     *addressLimiter
}

type sessionKey struct{}

// buildRoutePolicies takes access from the contract: a route is public only if it has `security: []`.
func buildRoutePolicies(contract *openapi3.T, limits config.Limits) (map[route]routePolicy, error) {
	buckets, err := newBucketCache()
	if err != nil {
		return nil, err
	}
	signIn := &addressLimiter{buckets: buckets, rate: limits.SignInRate}
	listView := &addressLimiter{buckets: buckets, rate: limits.ListViewRate}
	tracking := &addressLimiter{buckets: buckets, rate: limits.TrackingRate}
	backupUpload := &addressLimiter{buckets: buckets, rate: limits.BackupUploadRate}

	policyByOperation := map[string]routePolicy{
		"POST /auth/request":            {limiter: signIn},
		"POST /auth/verify":             {limiter: signIn},
		"PUT /backup":                   {limiter: backupUpload, isStreaming: true},
		"GET /backup":                   {isStreaming: true},
		"GET /backups/{revision}":       {isStreaming: true},
		"PUT /media/{key}":              {isStreaming: true},
		"GET /lists/{code}":             {limiter: listView},
		"GET /lists/{code}/media/{key}": {limiter: listView},
		"GET /lists/{code}/events":      {limiter: listView},
		"GET /l/{code}":                 {limiter: listView},
		"HEAD /l/{code}":                {limiter: listView},
		"GET /assets/{name}":            {limiter: listView},
		"GET /track/{number}":           {limiter: tracking},
	}

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	policies := map[route]routePolicy{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			policy := policyByOperation[method+" "+path]
			policy.isPublic = operation.Security != nil && len(*operation.Security) == 0
			policies[route{method: method, path: toGinPath.Replace(path)}] = policy
		}
	}
	return policies, nil
}

// newPolicyMiddleware limits and authenticates a request before any of its body is read.
func (h *handlers) newPolicyMiddleware(policies map[route]routePolicy) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.FullPath() == "" {
			return // NoRoute or NoMethod answers.
		}
		policy := policies[route{method: c.Request.Method, path: c.FullPath()}]
		if policy.limiter != nil {
			if err := policy.limiter.admit(c.ClientIP(), time.Now()); err != nil {
				h.writeError(c, err)
				return
			}
		}

		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		if !policy.isPublic {
			session, err := h.Auth.Authenticate(ctx, readBearerToken(c))
			if err != nil {
				h.writeError(c, err)
				return
			}
			c.Set(sessionKey{}, session)
		}
		if !policy.isStreaming {
			c.Request = c.Request.WithContext(ctx)
		}
		c.Next()
	}
}

func readBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// getSession panics on a public route.
func getSession(c *gin.Context) auth.Session {
	return c.MustGet(sessionKey{}).(auth.Session)
}
