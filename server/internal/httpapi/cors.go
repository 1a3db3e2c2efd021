package httpapi

import (
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
)

// newCORSMiddleware lets pages of allowedOrigins read responses. Other origins are not refused,
// they only get no CORS headers: the API has no cookies, and native WebSocket clients send an
// Origin header too.
func newCORSMiddleware(allowedOrigins []string) gin.HandlerFunc {
	return func(c *gin.Context) {
		if len(allowedOrigins) == 0 {
			return
		}
		c.Writer.Header().Add("Vary", "Origin")
		origin := c.GetHeader("Origin")
		if !slices.ContainsFunc(allowedOrigins, func(pattern string) bool { return matchesOrigin(pattern, origin) }) {
			return
		}
		c.Header("Access-Control-Allow-Origin", origin)
		c.Header("Access-Control-Expose-Headers", "ETag, Retry-After")
		if c.Request.Method == http.MethodOptions {
			c.Header("Access-Control-Allow-Methods", "GET, HEAD, POST, PUT, DELETE")
			c.Header("Access-Control-Allow-Headers",
				"Accept-Language, Authorization, Content-Encoding, Content-Type, If-Match, If-None-Match")
			c.Header("Access-Control-Max-Age", "7200")
			c.AbortWithStatus(http.StatusNoContent)
		}
	}
}

// matchesOrigin compares exactly, except that a pattern that ends in ":*" accepts any port.
func matchesOrigin(pattern, origin string) bool {
	schemeAndHost, acceptsAnyPort := strings.CutSuffix(pattern, ":*")
	if origin == schemeAndHost {
		return true
	}
	port, hasSameHost := strings.CutPrefix(origin, schemeAndHost+":")
	_, err := strconv.ParseUint(port, 10, 16)
	return acceptsAnyPort && hasSameHost && err == nil
}
