package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"
)

// setEntityTag lets the client keep the response, but makes it ask before each use, so that a
// revoked list does not outlive its revocation in a cache.
func setEntityTag(c *gin.Context, entityTag string) {
	c.Header("ETag", `"`+entityTag+`"`)
	c.Header("Cache-Control", "private, no-cache")
}

// matchesEntityTag reports whether an If-Match or If-None-Match value names entityTag. It ignores
// the W/ prefix, which proxies add when they compress a response.
func matchesEntityTag(headerValue, entityTag string) bool {
	for candidate := range strings.SplitSeq(headerValue, ",") {
		candidate = strings.TrimPrefix(strings.TrimSpace(candidate), "W/")
		if candidate == "*" || strings.Trim(candidate, `"`) == entityTag {
			return true
		}
	}
	return false
}
