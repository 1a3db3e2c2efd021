package integration

import (
	"cmp"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/fakeprovider"
	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
	"tallybox/server/internal/jobs"
)

const everySecond = "@every 1s"

// deleteQueue removes a test's tasks from the Redis of REDIS_URL. A stand-in needs no clean-up.
func deleteQueue(t *testing.T, options jobs.Options) {
	t.Helper()
	if options.RedisURL != os.Getenv("REDIS_URL") {
		return
	}
	redisOptions, err := asynq.ParseRedisURI(options.RedisURL)
	require.NoError(t, err)
	inspector := asynq.NewInspector(redisOptions)
	assert.NoError(t, inspector.DeleteQueue(options.Queue, true))
	assert.NoError(t, inspector.Close())
}

// useEveryRoute calls each operation of the contract and checks its result.
func useEveryRoute(t *testing.T, server *replica) {
	t.Helper()
	server.get("/healthz").requireStatus(http.StatusOK)
	server.head("/healthz").requireStatus(http.StatusOK)
	server.get("/track/" + fakeprovider.InTransitNumber + "?phoneSuffix=7391").requireStatus(http.StatusOK)

	seller := server.signIn(sellerEmail)
	seller.uploadBackup(`{"note":"ledger content"}`)
	assert.Equal(t, []int64{1}, seller.listRevisions())
	assert.JSONEq(t, `{"note":"ledger content"}`, seller.downloadSnapshot("/backup"))
	assert.JSONEq(t, `{"note":"ledger content"}`, seller.downloadSnapshot("/backups/1"))

	key := sample.BuildPhotoKey(0)
	photo := seller.uploadPhoto(key)
	seller.head("/media/" + key).requireStatus(http.StatusOK)
	assert.Equal(t, photo, seller.get("/media/"+key).body)

	code := seller.publishList(sample.BuildList(1))
	agent := server.watchList(code)
	seller.put("/lists/"+code, sample.BuildList(2)).requireStatus(http.StatusOK)
	assert.Equal(t, api.PriceListEventTypeRepublished, agent.readEvent().Type)
	assert.Len(t, seller.listOwnLists(), 1)
	assert.Len(t, server.readList(code).Items, 2)
	assert.Equal(t, photo, server.get("/lists/"+code+"/media/"+key).body)
	server.get("/l/" + code).requireStatus(http.StatusOK)
	server.head("/l/" + code).requireStatus(http.StatusOK)
	server.get("/assets/page.css").requireStatus(http.StatusOK)
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)
	assert.Equal(t, api.PriceListEventTypeRevoked, agent.readEvent().Type)
	server.get("/lists/" + code).requireNotFound()

	seller.post("/auth/sign-out", nil).requireStatus(http.StatusNoContent)
	seller.requireSignedOut()
	server.signIn(sellerEmail).delete("/account").requireStatus(http.StatusNoContent)
	assert.Empty(t, server.listMediaFiles())
}

func TestScheduledJobsRunThroughRedis(t *testing.T) {
	env := newEnvironment(t)
	env.config.RedisURL = cmp.Or(os.Getenv("REDIS_URL"), env.config.RedisURL)

	server, _ := env.startFullReplica(everySecond)

	require.NotEmpty(t, server.app.CleanupJobs)
	for _, job := range server.app.CleanupJobs {
		env.waitForLogText(`"msg":"job finished","job":"` + job.Name + `"`)
	}
}

func TestEveryRouteWorksWithRedisDown(t *testing.T) {
	env := newEnvironment(t)
	env.standIns.Redis.Close()
	server, _ := env.startFullReplica(everySecond)

	useEveryRoute(t, server)

	for _, route := range listRoutes() {
		expected := `"method":"` + route.Method + `","route":"` + strings.NewReplacer("{", ":", "}", "").Replace(route.Path) + `"`
		env.waitForLogText(expected)
	}
}

func TestCleanupResumesWhenRedisReturns(t *testing.T) {
	env := newEnvironment(t)
	env.standIns.Redis.Close()
	server, _ := env.startFullReplica(everySecond)
	server.signIn(sellerEmail)
	env.executeSQL(`UPDATE sessions SET expires_at = now()`)

	require.NoError(t, env.standIns.Redis.Restart())

	waitUntil(t, "the expired session is deleted", func() bool { return env.countRows("sessions") == 0 })
}
