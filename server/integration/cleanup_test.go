package integration

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
)

func (e *environment) agePhotos(dayCount int) {
	e.t.Helper()
	e.executeSQL(`UPDATE media SET retained_until = retained_until - $1::int * interval '24 hours'`, dayCount)
}

func TestCleanupRemovesAnOldUnreferencedPhoto(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto("a.png")
	seller.uploadBackup(`{"mediaKeys":[]}`)
	server.agePhotos(8)

	server.runCleanup()

	seller.get("/media/a.png").requireNotFound()
	assert.Empty(t, server.listMediaFiles())
	assert.Equal(t, server.queryInteger(`SELECT stored_bytes FROM backups`), server.queryInteger(`SELECT used_bytes FROM accounts`))
}

func TestCleanupKeepsAnUnreferencedPhotoForSevenDays(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto("a.png")
	server.agePhotos(6)

	server.runCleanup()

	seller.get("/media/a.png").requireStatus(http.StatusOK)
}

func TestCleanupKeepsAnOldPhotoThatIsProtected(t *testing.T) {
	key := sample.BuildPhotoKey(0)
	for name, protect := range map[string]func(seller client){
		"by an earlier revision": func(seller client) {
			seller.uploadBackup(api.Snapshot{MediaKeys: &[]string{"other.png", key}})
			seller.uploadBackup(`{"mediaKeys":[]}`)
		},
		"by a revision without mediaKeys": func(seller client) {
			seller.uploadBackup(`{}`)
			seller.uploadBackup(`{"mediaKeys":[]}`)
		},
		"by a live list":    func(seller client) { seller.publishList(sample.BuildList(1)) },
		"by a HEAD request": func(seller client) { seller.head("/media/" + key) },
		"by a new upload":   func(seller client) { seller.uploadPhoto(key) },
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			seller := server.signIn(sellerEmail)
			expected := seller.uploadPhoto(key)
			server.agePhotos(100)
			protect(seller)

			server.runCleanup()

			assert.Equal(t, expected, seller.get("/media/"+key).body)
		})
	}
}

func TestRevokedListDoesNotProtectAPhoto(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto(sample.BuildPhotoKey(0))
	seller.delete("/lists/" + seller.publishList(sample.BuildList(1))).requireStatus(http.StatusNoContent)
	server.agePhotos(8)

	server.runCleanup()

	assert.Empty(t, server.listMediaFiles())
}

func TestCleanupOfOneAccountKeepsTheSameKeyOfAnother(t *testing.T) {
	server := startServer(t)
	seller, other := server.signIn(sellerEmail), server.signIn(otherEmail)
	seller.uploadPhoto("a.png")
	seller.uploadBackup(`{"mediaKeys":["a.png"]}`)
	other.uploadPhoto("a.png")
	server.agePhotos(8)

	server.runCleanup()

	seller.get("/media/a.png").requireStatus(http.StatusOK)
	other.get("/media/a.png").requireNotFound()
}

func TestCleanupRemovesRevokedListsAndKeepsTheirCodesReserved(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	liveCode := seller.publishList(sample.BuildList(1))
	seller.delete("/lists/" + seller.publishList(sample.BuildList(1))).requireStatus(http.StatusNoContent)

	server.runCleanup()

	server.get("/lists/" + liveCode).requireStatus(http.StatusOK)
	assert.Equal(t, 1, server.countRows("price_lists"))
	assert.Equal(t, 2, server.countRows("issued_list_codes"))
}

func TestCleanupRemovesOnlyExpiredSignInRows(t *testing.T) {
	server := startServer(t)
	server.signIn(otherEmail)
	server.failVerification(otherEmail, 1)
	server.executeSQL(`UPDATE sessions SET expires_at = now()`)
	server.executeSQL(`UPDATE sign_in_codes SET created_at = now() - interval '61 minutes'`)
	server.executeSQL(`UPDATE sign_in_failures SET created_at = now() - interval '25 hours'`)
	server.signIn(sellerEmail)
	server.failVerification(sellerEmail, 1)

	server.runCleanup()

	for _, table := range []string{"sessions", "sign_in_codes", "sign_in_failures"} {
		assert.Equal(t, 1, server.countRows(table), table)
	}
}

func TestCleanupKeepsTheNewestTenRevisionsOfAnIdleAccount(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	for range 12 {
		seller.uploadBackup(`{}`)
		server.executeSQL(`UPDATE backups SET created_at = created_at - interval '48 hours'`)
	}
	require.Len(t, seller.listRevisions(), 12)
	server.executeSQL(`UPDATE backups SET created_at = created_at - interval '1 year'`)

	server.runCleanup()

	assert.Equal(t, []int64{12, 11, 10, 9, 8, 7, 6, 5, 4, 3}, seller.listRevisions())
}

func TestCleanupRemovesOnlyAbandonedTemporaryFiles(t *testing.T) {
	server := startServer(t)
	abandonedPath := filepath.Join(server.config.MediaDirectory, "tmp", "upload-1")
	activePath := filepath.Join(server.config.MediaDirectory, "tmp", "upload-2")
	require.NoError(t, os.WriteFile(abandonedPath, nil, 0o600))
	require.NoError(t, os.WriteFile(activePath, nil, 0o600))
	require.NoError(t, os.Chtimes(abandonedPath, time.Time{}, time.Now().Add(-25*time.Hour)))

	server.runCleanup()

	assert.Equal(t, []string{activePath}, server.listMediaFiles())
}
