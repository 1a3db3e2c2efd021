package integration

import (
	"io"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
)

func TestDisconnectDuringTheCommitLeavesNoPhotoFileWithoutARow(t *testing.T) {
	server := startServer(t)
	photo := sample.BuildPhoto(1)
	// The commit blocks until the test releases the advisory lock.
	server.executeSQL(`
		CREATE FUNCTION block_commit() RETURNS trigger LANGUAGE plpgsql AS
			'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
		CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON media INITIALLY DEFERRED
			FOR EACH ROW EXECUTE FUNCTION block_commit();
		SELECT pg_advisory_lock(1)`)
	upload := server.signIn(sellerEmail).startUpload("/media/a.png", len(photo))
	upload.write(photo)
	waitUntil(t, "the commit is blocked", func() bool {
		return server.queryInteger(`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`) == 1
	})

	require.NoError(t, upload.connection.Close())
	time.Sleep(200 * time.Millisecond) // Lets a cancellation, if there is one, reach PostgreSQL.
	server.executeSQL(`SELECT pg_advisory_unlock(1)`)

	server.waitForLogText(`"route":"/media/:key"`)
	assert.Len(t, server.listMediaFiles(), server.countRows("media"))
}

func TestDisconnectDuringAResponseLogsNoClientAddress(t *testing.T) {
	const requestCount = 200 // Their responses exceed the socket buffers, so a write blocks.
	server, stop := newEnvironment(t).startFullReplica("@hourly")
	code := server.signIn(sellerEmail).publishList(sample.BuildList(2000))
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.baseURL, "http://"))
	require.NoError(t, err)
	_, err = io.WriteString(connection, strings.Repeat("GET /lists/"+code+" HTTP/1.1\r\nHost: localhost\r\n\r\n", requestCount))
	require.NoError(t, err)
	server.waitForLogText(`"route":"/lists/:code"`)

	require.NoError(t, connection.Close())

	require.NoError(t, stop()) // It waits for the running request.
	assert.NotContains(t, server.log.String(), connection.LocalAddr().String())
}
