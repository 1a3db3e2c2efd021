package integration

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
)

const (
	sellerEmail = "lin@example.com"
	otherEmail  = "chen@example.com"
	// unknownListCode has the form of a code.
	unknownListCode = "22222222"
)

// requestCode returns the code that arrives in the inbox.
func (r *replica) requestCode(email string) string {
	r.t.Helper()
	r.post("/auth/request", api.CodeRequest{Email: email}).requireStatus(http.StatusNoContent)
	message, isFound := r.standIns.Inbox.FindLatest(email)
	require.True(r.t, isFound)
	return message.Code
}

func (c client) verifyCode(email, code string) response {
	return c.post("/auth/verify", api.CodeVerification{Email: email, Code: code})
}

func (r *replica) signIn(email string) client {
	r.t.Helper()
	session := decodeJSON[api.Session](r.verifyCode(email, r.requestCode(email)).requireStatus(http.StatusOK))
	return r.withHeader("Authorization", "Bearer "+session.Token)
}

func (c client) uploadBackup(snapshot any) api.BackupReceipt {
	c.test.Helper()
	return decodeJSON[api.BackupReceipt](c.put("/backup", snapshot).requireStatus(http.StatusOK))
}

func (c client) downloadSnapshot(path string) string {
	c.test.Helper()
	return string(decodeJSON[struct{ Snapshot json.RawMessage }](c.get(path).requireStatus(http.StatusOK)).Snapshot)
}

func (c client) listRevisions() []int64 {
	c.test.Helper()
	var revisions []int64
	for _, summary := range decodeJSON[api.BackupHistory](c.get("/backups").requireStatus(http.StatusOK)).Revisions {
		revisions = append(revisions, summary.Revision)
	}
	return revisions
}

// uploadPhoto returns the content that it has stored under key.
func (c client) uploadPhoto(key string) []byte {
	c.test.Helper()
	photo := sample.BuildPhoto(1)
	c.put("/media/"+key, photo).requireStatus(http.StatusNoContent)
	return photo
}

// publishList returns the list's code.
func (c client) publishList(input any) string {
	c.test.Helper()
	return decodeJSON[api.PriceListSummary](c.post("/lists", input).requireStatus(http.StatusCreated)).Code
}

func (c client) readList(code string) api.PriceList {
	c.test.Helper()
	return decodeJSON[api.PriceList](c.get("/lists/" + code).requireStatus(http.StatusOK))
}

func (c client) listOwnLists() []api.PriceListSummary {
	c.test.Helper()
	return decodeJSON[api.PriceListCollection](c.get("/lists").requireStatus(http.StatusOK)).Lists
}

// viewer is an open WebSocket of a list.
type viewer struct {
	test       *testing.T
	connection *websocket.Conn
}

func (c client) watchList(code string) viewer {
	c.test.Helper()
	eventsURL := "ws" + strings.TrimPrefix(c.baseURL, "http") + "/lists/" + code + "/events"
	connection, handshake, err := websocket.DefaultDialer.DialContext(c.test.Context(), eventsURL, nil)
	require.NoError(c.test, err)
	defer handshake.Body.Close()
	c.test.Cleanup(func() { connection.Close() })
	require.NoError(c.test, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return viewer{test: c.test, connection: connection}
}

func (v viewer) readEvent() api.PriceListEvent {
	v.test.Helper()
	_, message, err := v.connection.ReadMessage()
	require.NoError(v.test, err)
	var value any
	require.NoError(v.test, json.Unmarshal(message, &value))
	require.NoError(v.test, loadContract().Components.Schemas["PriceListEvent"].Value.VisitJSON(value))
	return decodeJSON[api.PriceListEvent](response{test: v.test, body: message})
}

func (v viewer) requireClosed(expectedCloseCode int) {
	v.test.Helper()
	_, _, err := v.connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(v.test, err, &closeError)
	require.Equal(v.test, expectedCloseCode, closeError.Code)
}

func compressWithGzip(t *testing.T, text string) []byte {
	t.Helper()
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, err := compressor.Write([]byte(text))
	require.NoError(t, err)
	require.NoError(t, compressor.Close())
	return compressed.Bytes()
}
