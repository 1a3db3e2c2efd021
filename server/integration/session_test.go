package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
)

func (c client) requireSignedOut() {
	c.test.Helper()
	c.get("/backups").requireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
}

func TestEveryRouteWithSecurityRefusesARequestWithoutASession(t *testing.T) {
	server := startServer(t)
	var privateRouteCount int
	for _, route := range listRoutes() {
		if route.Operation.Security == nil {
			server.send(route.Method, pathParameterExpression.ReplaceAllString(route.Path, "1"), nil).requireStatus(http.StatusUnauthorized)
			privateRouteCount++
		}
	}
	assert.Equal(t, 13, privateRouteCount)
}

func TestTokenThatTheServerDidNotIssueIsRefused(t *testing.T) {
	server := startServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(strings.TrimPrefix(server.signIn(sellerEmail).headers["Authorization"], "Bearer "), &claims)
	require.NoError(t, err)
	withoutExpiry, expired := claims, claims
	withoutExpiry.ExpiresAt = nil
	expired.ExpiresAt = jwt.NewNumericDate(time.Now().Add(-time.Minute))
	secret := []byte(server.config.JWTSecret)

	for name, variant := range map[string]struct {
		method jwt.SigningMethod
		claims jwt.RegisteredClaims
		key    any
	}{
		"other secret":    {jwt.SigningMethodHS256, claims, []byte("another secret")},
		"no signature":    {jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType},
		"other algorithm": {jwt.SigningMethodHS512, claims, secret},
		"no expiry":       {jwt.SigningMethodHS256, withoutExpiry, secret},
		"expired":         {jwt.SigningMethodHS256, expired, secret},
	} {
		token, err := jwt.NewWithClaims(variant.method, variant.claims).SignedString(variant.key)
		require.NoError(t, err)

		assert.Equal(t, http.StatusUnauthorized, server.withHeader("Authorization", "Bearer "+token).get("/backups").status, name)
	}
}

func TestExpiredSessionIsRefusedBeforeCleanup(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	server.executeSQL(`UPDATE sessions SET expires_at = now()`)

	seller.requireSignedOut()
}

func TestSignOutEndsTheSessionOnEveryReplica(t *testing.T) {
	env := newEnvironment(t)
	seller := env.startReplica().signIn(sellerEmail)

	seller.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)

	seller.connectTo(env.startReplica()).requireSignedOut()
}

func TestSignOutKeepsTheSessionOfAnotherPhone(t *testing.T) {
	server := startServer(t)
	firstPhone, secondPhone := server.signIn(sellerEmail), server.signIn(sellerEmail)

	firstPhone.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)

	secondPhone.get("/backups").requireStatus(http.StatusOK)
}

func TestDeletingTheAccountRemovesAllItsData(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadBackup(`{}`)
	seller.uploadPhoto(sample.BuildPhotoKey(0))
	seller.publishList(sample.BuildList(1))

	seller.delete("/account").requireStatus(http.StatusNoContent)

	for _, table := range []string{
		"accounts", "sessions", "backups", "backup_chunks", "media", "obsolete_media_files", "price_lists", "price_list_photos",
	} {
		assert.Zero(t, server.countRows(table), table)
	}
	assert.Empty(t, server.listMediaFiles())
}

func TestOldTokenDoesNotOpenARecreatedAccount(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.delete("/account").requireStatus(http.StatusNoContent)

	server.signIn(sellerEmail)

	seller.requireSignedOut()
}

func TestUploadThatOutlivesItsAccountStoresNothing(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	photo := sample.BuildPhoto(1)
	upload := seller.startUpload("/media/a.png", len(photo))
	waitUntil(t, "the upload has a temporary file", func() bool { return len(server.listMediaFiles()) == 1 })
	seller.delete("/account").requireStatus(http.StatusNoContent)

	upload.write(photo)

	upload.readResponse().requireError(http.StatusUnauthorized, api.ErrorCodeSessionExpired)
	assert.Empty(t, server.listMediaFiles())
}
