package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/inbox"
	"tallybox/server/internal/locale"
	"tallybox/server/internal/mail"
)

// requestInbox mails 123456 to lin@example.com, then reads the route as remoteAddress.
func requestInbox(t *testing.T, remoteAddress, email string) *httptest.ResponseRecorder {
	t.Helper()
	mailInbox, err := inbox.Start(nil)
	require.NoError(t, err)
	t.Cleanup(mailInbox.Close)
	settings := mail.Settings{Host: "127.0.0.1", Port: mailInbox.Port(), TLSMode: mail.TLSModeNone, From: "no-reply@tallybox.example"}
	require.NoError(t, mail.NewSender(settings, 10*time.Second).SendCode(t.Context(), "lin@example.com", "123456", locale.English))

	request := httptest.NewRequest(http.MethodGet, "/dev/inbox?email="+email, nil)
	request.RemoteAddr = remoteAddress
	recorder := httptest.NewRecorder()
	addInboxRoute(http.NotFoundHandler(), mailInbox).ServeHTTP(recorder, request)
	return recorder
}

func TestInboxRouteReturnsTheLatestCode(t *testing.T) {
	assert.JSONEq(t, `{"code":"123456"}`, requestInbox(t, "[::1]:50000", "Lin@example.com").Body.String())
}

func TestInboxRouteIsNotFoundWithoutMail(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, requestInbox(t, "127.0.0.1:50000", "chen@example.com").Code)
}

func TestInboxRouteIsHiddenFromTheLAN(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, requestInbox(t, "192.168.1.20:50000", "lin@example.com").Code)
}
