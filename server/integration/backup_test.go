package integration

import (
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
	"tallybox/server/internal/config"
)

// buildRandomSnapshot returns a snapshot that compresses to a little over randomBytes.
func buildRandomSnapshot(randomBytes int) string {
	data := make([]byte, randomBytes)
	_, _ = rand.Read(data) // It never fails.
	return `{"data":"` + base64.StdEncoding.EncodeToString(data) + `"}`
}

func limitAccountTo25Kilobytes(cfg *config.Config) {
	cfg.Limits.AccountBytes = 25_000
}

func TestAccountWithoutABackupGetsNotFound(t *testing.T) {
	startServer(t).signIn(sellerEmail).get("/backup").requireNotFound()
}

func TestDownloadIsRevisionThenDateThenTheUnchangedSnapshot(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	const snapshot = ` {"z": 1.0, "a":"\u0000 \ud800 <林>", "a": 12345678901234567890123}` + "\n"
	receipt := seller.uploadBackup(snapshot)
	expected := fmt.Sprintf(`{"revision":1,"updatedAt":%q,"snapshot":%s}`, receipt.UpdatedAt.Format(time.RFC3339Nano), snapshot)

	for _, acceptEncoding := range []string{"identity", ""} { // Go's client turns "" into gzip and decompresses.
		actual := seller.withHeader("Accept-Encoding", acceptEncoding).get("/backup").requireStatus(http.StatusOK)

		assert.Equal(t, expected, string(actual.body))
	}
}

func TestSnapshotOfSeveralChunksComesBackWhole(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	expected := buildRandomSnapshot(2_500_000)

	seller.uploadBackup(expected)

	require.Equal(t, 3, server.countRows("backup_chunks"))
	assert.Zero(t, strings.Compare(expected, seller.downloadSnapshot("/backup")))
}

func TestGzipUploadIsStoredDecompressed(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)

	seller.withHeader("Content-Encoding", "gzip").uploadBackup(compressWithGzip(t, `{"orders":[]}`))

	assert.JSONEq(t, `{"orders":[]}`, seller.downloadSnapshot("/backup"))
}

func TestEarlierRevisionStaysReadable(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	seller.uploadBackup(`{"day":1}`)
	seller.uploadBackup(`{"day":2}`)

	assert.JSONEq(t, `{"day":1}`, seller.downloadSnapshot("/backups/1"))
	assert.JSONEq(t, `{"day":2}`, seller.downloadSnapshot("/backup"))
}

func TestRevisionThatIsNotANumberIsMalformed(t *testing.T) {
	startServer(t).signIn(sellerEmail).get("/backups/latest").requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestHistoryHasDateSizeAndRecordCounts(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	const snapshot = `{"orders":[{},{}],"recordCounts":{"orders":2,"boxes":0}}`
	first, second := seller.uploadBackup(`{}`), seller.uploadBackup(snapshot)

	actual := decodeJSON[api.BackupHistory](seller.get("/backups")).Revisions

	assert.Equal(t, []api.BackupSummary{
		{Revision: 2, UpdatedAt: second.UpdatedAt, SizeBytes: int64(len(snapshot)), RecordCounts: api.RecordCounts{"orders": 2, "boxes": 0}},
		{Revision: 1, UpdatedAt: first.UpdatedAt, SizeBytes: 2, RecordCounts: api.RecordCounts{}},
	}, actual)
}

func TestIfMatchAcceptsTheEntityTagOfTheLatestRevision(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	entityTag := seller.put("/backup", `{}`).header.Get("ETag")

	assert.Equal(t, int64(2), seller.withHeader("If-Match", entityTag).uploadBackup(`{}`).Revision)
}

func TestFailedPreconditionStoresNothing(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	seller.uploadBackup(`{}`)
	seller.uploadBackup(`{}`)

	for name, value := range map[string]string{"If-Match": `"1"`, "If-None-Match": "*"} {
		seller.withHeader(name, value).put("/backup", `{}`).requireError(http.StatusPreconditionFailed, api.ErrorCodePreconditionFailed)
	}
	assert.Equal(t, []int64{2, 1}, seller.listRevisions())
}

func TestTwentyConcurrentConditionalUploadsHaveOneWinner(t *testing.T) {
	env := newEnvironment(t)
	replicas := []*replica{env.startReplica(), env.startReplica()}
	seller := replicas[0].signIn(sellerEmail)

	for _, conditional := range []client{seller.withHeader("If-None-Match", "*"), seller.withHeader("If-Match", `"1"`)} {
		actual := countConcurrentStatuses(20, func(index int) response {
			return conditional.connectTo(replicas[index%2]).put("/backup", map[string]int{"phone": index})
		})

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPreconditionFailed: 19}, actual)
	}
	assert.Equal(t, []int64{2, 1}, seller.listRevisions())
}

func TestNewestTenRevisionsOfADayAreKept(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	for range 12 {
		// One date for all, so that the test holds across midnight.
		server.executeSQL(`UPDATE backups SET created_at = now()`)
		seller.uploadBackup(`{}`)
	}

	assert.Equal(t, []int64{12, 11, 10, 9, 8, 7, 6, 5, 4, 3}, seller.listRevisions())
}

func TestLastRevisionOfEachOfThirtyDaysIsKept(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	for _, ageInDays := range []int{31, 29, 29, 5, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0} {
		revision := seller.uploadBackup(`{}`).Revision
		server.executeSQL(`UPDATE backups SET created_at = created_at - $1::int * interval '24 hours' WHERE revision = $2`, ageInDays, revision)
	}

	assert.Equal(t, []int64{15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 3}, seller.listRevisions())
}

func TestOldRevisionsArePrunedToFitTheQuota(t *testing.T) {
	seller := startServer(t, limitAccountTo25Kilobytes).signIn(sellerEmail)

	for range 4 {
		seller.uploadBackup(buildRandomSnapshot(10_000))
	}

	assert.Equal(t, []int64{4, 3}, seller.listRevisions())
}

func TestSnapshotBeyondTheQuotaIsRefusedAndPrunesNothing(t *testing.T) {
	seller := startServer(t, limitAccountTo25Kilobytes).signIn(sellerEmail)
	seller.uploadBackup(buildRandomSnapshot(10_000))
	seller.uploadBackup(buildRandomSnapshot(10_000))

	seller.put("/backup", buildRandomSnapshot(30_000)).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)

	assert.Equal(t, []int64{2, 1}, seller.listRevisions())
}

func TestDamagedRevisionNeverDownloadsAsComplete(t *testing.T) {
	for name, damage := range map[string]string{
		"other checksum": `UPDATE backups SET checksum = sha256('other')`,
		"missing chunk":  `DELETE FROM backup_chunks`,
		"truncated data": `UPDATE backup_chunks SET data = substring(data FOR 50000)`,
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			seller := server.signIn(sellerEmail)
			seller.uploadBackup(buildRandomSnapshot(100_000))
			server.executeSQL(damage)

			for _, acceptEncoding := range []string{"identity", ""} {
				_, err := seller.withHeader("Accept-Encoding", acceptEncoding).trySend(http.MethodGet, "/backup", nil)

				require.Error(t, err)
			}
		})
	}
}
