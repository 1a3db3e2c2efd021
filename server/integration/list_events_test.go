package integration

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
	"tallybox/server/internal/config"
)

func TestRepublishReachesAViewerOnAnotherReplica(t *testing.T) {
	env := newEnvironment(t)
	seller := env.startReplica().signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	agent := env.startReplica().watchList(code)

	seller.put("/lists/"+code, sample.BuildList(2)).requireStatus(http.StatusOK)

	assert.Equal(t, api.PriceListEvent{Type: api.PriceListEventTypeRepublished, Code: code}, agent.readEvent())
}

func TestRevocationIsSentAndClosesTheConnection(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	agent := server.watchList(code)

	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	assert.Equal(t, api.PriceListEventTypeRevoked, agent.readEvent().Type)
	agent.requireClosed(websocket.CloseNormalClosure)
}

func TestDeletingTheAccountTellsViewersThatTheListIsRevoked(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	agent := server.watchList(seller.publishList(sample.BuildList(1)))

	seller.delete("/account").requireStatus(http.StatusNoContent)

	assert.Equal(t, api.PriceListEventTypeRevoked, agent.readEvent().Type)
}

func TestViewerGetsNoEventOfAnotherList(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	watchedCode, otherCode := seller.publishList(sample.BuildList(1)), seller.publishList(sample.BuildList(1))
	agent := server.watchList(watchedCode)

	seller.put("/lists/"+otherCode, sample.BuildList(2)).requireStatus(http.StatusOK)
	seller.put("/lists/"+watchedCode, sample.BuildList(2)).requireStatus(http.StatusOK)

	assert.Equal(t, watchedCode, agent.readEvent().Code)
}

func TestRevokedListCannotBeWatched(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	server.get("/lists/" + code + "/events").requireNotFound()
}

func TestEventsRouteRefusesAPlainRequest(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(1))

	server.get("/lists/"+code+"/events").requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
}

func TestViewerLimitCountsOnlyOpenConnections(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.ViewerCount = 1 })
	code := server.signIn(sellerEmail).publishList(sample.BuildList(1))
	agent := server.watchList(code)
	server.get("/lists/" + code + "/events").requireRateLimited()

	agent.connection.Close()

	waitUntil(t, "the viewer count is below its limit", func() bool {
		return server.get("/lists/"+code+"/events").status != http.StatusTooManyRequests
	})
}

func TestEventsResumeAfterTheListenerLosesItsConnection(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	agent := server.watchList(code)

	server.executeSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)
	agent.requireClosed(websocket.CloseServiceRestart)
	agent = server.watchList(code)
	seller.put("/lists/"+code, sample.BuildList(2)).requireStatus(http.StatusOK)

	assert.Equal(t, api.PriceListEventTypeRepublished, agent.readEvent().Type)
}
