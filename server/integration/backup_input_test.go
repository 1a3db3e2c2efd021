package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tallybox/server/internal/api"
	"tallybox/server/internal/config"
)

func (r *replica) assertNoUploadRemains() {
	r.t.Helper()
	assert.Zero(r.t, r.countRows("backups"))
	assert.Zero(r.t, r.countRows("media"))
	assert.Empty(r.t, r.listMediaFiles())
}

func TestMalformedSnapshotIsRefused(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)

	for _, snapshot := range []string{
		``, `[]`, `null`, `{"orders":[{"id":1}`, `{"a":1,}`, `{} {}`, `{} {"a":`, "{\"a\":\"\x00\"}", "{\"a\":\"\xff\"}",
		`{"mediaKeys":`, `{"mediaKeys":["a.p`, `{"recordCounts":`, `{"recordCounts":{"orders":`,
	} {
		message := seller.put("/backup", snapshot).requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

		assert.Contains(t, message, "snapshot")
	}
	server.assertNoUploadRemains()
}

func TestInvalidSnapshotMetadataIsRefusedByName(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)

	for snapshot, expected := range map[string]string{
		`{"mediaKeys":"a.jpg"}`:           "mediaKeys",
		`{"mediaKeys":["../a.jpg"]}`:      "mediaKeys",
		`{"mediaKeys":["a\u0000"]}`:       "mediaKeys",
		`{"recordCounts":[1]}`:            "recordCounts",
		`{"recordCounts":{"orders":-1}}`:  "recordCounts",
		`{"recordCounts":{"orders":1.5}}`: "recordCounts",
		`{"recordCounts":{"\u0000":1}}`:   "recordCounts",
		`{"recordCounts":{"\ud800":1}}`:   "recordCounts",
	} {
		message := seller.put("/backup", snapshot).requireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)

		assert.Contains(t, message, expected)
	}
	server.assertNoUploadRemains()
}

func TestDamagedGzipBodyIsRefused(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail).withHeader("Content-Encoding", "gzip")
	compressed := compressWithGzip(t, `{"orders":[]}`)

	for _, body := range [][]byte{{}, []byte(`{"orders":[]}`), compressed[:len(compressed)-4]} {
		message := seller.put("/backup", body).requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

		assert.Contains(t, message, "gzip")
	}
	server.assertNoUploadRemains()
}

func TestGzipBodyThatExpandsPastTheLimitIsRefused(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.SnapshotBytes = 100_000 })
	compressed := compressWithGzip(t, `{"data":"`+strings.Repeat("a", 1_000_000)+`"}`)

	server.signIn(sellerEmail).withHeader("Content-Encoding", "gzip").put("/backup", compressed).
		requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	server.assertNoUploadRemains()
}

func TestSnapshotOfExactlyTheLimitIsAccepted(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.SnapshotBytes = int64(len(`{"a":1}`)) })

	server.signIn(sellerEmail).put("/backup", `{"a":1}`).requireStatus(http.StatusOK)
}

func TestOversizedSnapshotIsRefusedBeforeItsBodyIsSent(t *testing.T) {
	upload := startServer(t).signIn(sellerEmail).startUpload("/backup", 256<<20+1)

	upload.readResponse().requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUnknownContentEncodingIsRefused(t *testing.T) {
	startServer(t).signIn(sellerEmail).withHeader("Content-Encoding", "br").put("/backup", `{}`).
		requireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
}

func TestInterruptedSnapshotIsRefusedEvenIfItsJSONIsComplete(t *testing.T) {
	server := startServer(t)
	upload := server.signIn(sellerEmail).startUpload("/backup", 1000)
	upload.write([]byte(`{}`))

	message := upload.interrupt().requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

	assert.Contains(t, message, "interrupted")
	server.assertNoUploadRemains()
}

func TestStalledUploadTimesOut(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.TransferIdleTimeout = 100 * time.Millisecond })
	upload := server.signIn(sellerEmail).startUpload("/backup", 1000)
	upload.write([]byte(`{"orders":`))

	upload.readResponse().requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)

	server.assertNoUploadRemains()
}

func TestSlowUploadThatMakesProgressOutlastsTheIdleTimeout(t *testing.T) {
	const idleTimeout = 2 * time.Second
	const snapshot = `{"orders":1}`
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.TransferIdleTimeout = idleTimeout })
	upload := server.signIn(sellerEmail).startUpload("/backup", len(snapshot))

	for _, character := range []byte(snapshot) {
		time.Sleep(idleTimeout / 10)
		upload.write([]byte{character})
	}

	upload.readResponse().requireStatus(http.StatusOK)
}
