package integration

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/sample"
	"tallybox/server/internal/api"
	"tallybox/server/internal/config"
)

func TestPublishedListIsReadableWithoutASession(t *testing.T) {
	server := startServer(t)
	input := sample.BuildList(8)
	summary := decodeJSON[api.PriceListSummary](server.signIn(sellerEmail).post("/lists", input))

	expected := api.PriceList{Code: summary.Code, Title: input.Title, Currency: input.Currency, UpdatedAt: summary.UpdatedAt, Items: input.Items}
	assert.Equal(t, expected, server.readList(summary.Code))
}

func TestListNeedsOnlyALevelAndItems(t *testing.T) {
	server := startServer(t)

	code := server.signIn(sellerEmail).publishList(`{"level":1,"items":[{"name":"a","price":0},{"name":"b","price":1.0,"photoKey":null}]}`)

	assert.Equal(t, []api.PriceListItem{{Name: "a"}, {Name: "b", Price: 1}}, server.readList(code).Items)
}

func TestPublicListHasNeitherTheLevelNorUnknownMembers(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(`{"level":3,"items":[{"name":"a","price":80,"cost":50}]}`)

	actual := string(server.get("/lists/" + code).body)

	assert.NotContains(t, actual, "level")
	assert.NotContains(t, actual, "cost")
}

func TestMemberInAnotherCaseCannotBypassValidation(t *testing.T) {
	server := startServer(t)

	code := server.signIn(sellerEmail).publishList(`{"level":3,"LEVEL":99,"items":[{"name":"a","price":80,"PhotoKey":"../a"}]}`)

	assert.Nil(t, server.readList(code).Items[0].PhotoKey)
}

func TestEscapedTextComesBackUnchanged(t *testing.T) {
	server := startServer(t)

	code := server.signIn(sellerEmail).publishList(`{"level":1,"items":[{"name":"\ud83d\udc84 \\u0000 \\ud800 <b>","price":1}]}`)

	assert.Equal(t, `💄 \u0000 \ud800 <b>`, server.readList(code).Items[0].Name)
}

func TestCodeIsCaseInsensitive(t *testing.T) {
	server := startServer(t)
	code := server.signIn(sellerEmail).publishList(sample.BuildList(1))

	assert.Equal(t, code, server.readList(strings.ToLower(code)).Code)
}

func TestPublishReturnsTheWebURL(t *testing.T) {
	actual := decodeJSON[api.PriceListSummary](startServer(t).signIn(sellerEmail).post("/lists", sample.BuildList(1)))

	assert.Equal(t, "https://tallybox.example/l/"+actual.Code, actual.URL)
}

func TestOwnerSeesItsLiveLists(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	expected := decodeJSON[api.PriceListSummary](seller.post("/lists", sample.BuildList(3)))
	seller.delete("/lists/" + seller.publishList(sample.BuildList(1))).requireStatus(http.StatusNoContent)

	assert.Equal(t, []api.PriceListSummary{expected}, seller.listOwnLists())
}

func TestRepublishReplacesEveryField(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(3))

	summary := decodeJSON[api.PriceListSummary](seller.put("/lists/"+code, `{"level":5,"items":[{"name":"a","price":1}]}`))

	assert.Equal(t, api.PriceList{Code: code, UpdatedAt: summary.UpdatedAt, Items: []api.PriceListItem{{Name: "a", Price: 1}}}, server.readList(code))
	assert.Equal(t, []api.PriceListSummary{
		{Code: code, URL: summary.URL, Level: 5, ItemCount: 1, CreatedAt: summary.CreatedAt, UpdatedAt: summary.UpdatedAt},
	}, seller.listOwnLists())
}

func TestListIsNotModifiedUntilItIsRepublished(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	cachingClient := server.withHeader("If-None-Match", server.get("/lists/"+code).header.Get("ETag"))

	cachingClient.get("/lists/" + code).requireStatus(http.StatusNotModified)
	seller.put("/lists/"+code, sample.BuildList(2))
	cachingClient.get("/lists/" + code).requireStatus(http.StatusOK)
}

func TestCachedListFollowsChangesOnAnotherReplica(t *testing.T) {
	env := newEnvironment(t)
	seller, agent := env.startReplica().signIn(sellerEmail), env.startReplica()
	code := seller.publishList(sample.BuildList(1))
	expected := agent.readList(code)
	require.Equal(t, expected, agent.readList(code))

	seller.put("/lists/"+code, sample.BuildList(2)).requireStatus(http.StatusOK)
	require.Len(t, agent.readList(code).Items, 2)
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)
	agent.get("/lists/" + code).requireNotFound()
}

func TestListWithConcurrentReadersIsNeverStale(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.ListViewRate.PerSecond = 1e9 })
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	ctx, cancel := context.WithCancel(t.Context())
	var readers sync.WaitGroup
	defer readers.Wait()
	defer cancel()
	for range 8 {
		readers.Go(func() {
			for ctx.Err() == nil {
				server.get("/lists/" + code)
			}
		})
	}

	for itemCount := 2; itemCount <= 10; itemCount++ {
		seller.put("/lists/"+code, sample.BuildList(itemCount)).requireStatus(http.StatusOK)
		require.Len(t, server.readList(code).Items, itemCount)
	}
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)
	server.get("/lists/" + code).requireNotFound()
}

func TestRevokedAndUnknownCodesGetTheSameAnswer(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)
	expected := server.get("/lists/" + code).requireStatus(http.StatusNotFound)

	for _, unknownCode := range []string{unknownListCode, "short", "AAAA%00AAA", "AAAA%FFAAA"} {
		assert.Equal(t, expected.body, server.get("/lists/"+unknownCode).requireStatus(http.StatusNotFound).body)
	}
}

func TestRevokedListCannotBeRepublished(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	seller.put("/lists/"+code, sample.BuildList(1)).requireNotFound()
}

func TestListServesOnlyThePhotosThatItCurrentlyNames(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	expected := seller.uploadPhoto(sample.BuildPhotoKey(0))
	seller.uploadPhoto(sample.BuildPhotoKey(1))
	code := seller.publishList(sample.BuildList(2))

	seller.put("/lists/"+code, sample.BuildList(1)).requireStatus(http.StatusOK)

	assert.Equal(t, expected, server.get("/lists/"+code+"/media/"+sample.BuildPhotoKey(0)).body)
	server.get("/lists/" + code + "/media/" + sample.BuildPhotoKey(1)).requireNotFound()
}

func TestRevokedListServesNoPhoto(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	seller.uploadPhoto(sample.BuildPhotoKey(0))
	code := seller.publishList(sample.BuildList(1))

	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	server.get("/lists/" + code + "/media/" + sample.BuildPhotoKey(0)).requireNotFound()
}

func TestListHoldsAtMostTwoThousandItems(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)

	seller.post("/lists", sample.BuildList(2000)).requireStatus(http.StatusCreated)
	seller.post("/lists", sample.BuildList(2001)).requireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
}

func TestRevokedListsDoNotCountTowardsTheListLimit(t *testing.T) {
	seller := startServer(t, func(cfg *config.Config) { cfg.Limits.LiveListCount = 1 }).signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	seller.post("/lists", sample.BuildList(1)).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodeQuotaExceeded)

	seller.delete("/lists/" + code).requireStatus(http.StatusNoContent)

	seller.post("/lists", sample.BuildList(1)).requireStatus(http.StatusCreated)
}

func TestInvalidListIsRefusedByCauseAndChangesNothing(t *testing.T) {
	server := startServer(t)
	seller := server.signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))
	expectedLists := seller.listOwnLists()

	for body, expectedCause := range map[string]string{
		`[]`:                                 "object",
		`null`:                               "body",
		`{"items":[{"name":"a","price":1}]}`: "level",
		`{"level":7,"items":[{"name":"a","price":1}]}`:                    "level",
		`{"level":1,"items":[]}`:                                          "items",
		`{"level":1,"items":[null]}`:                                      "items.0",
		`{"level":1,"items":[{"name":"","price":1}]}`:                     "items.0.name",
		`{"level":1,"items":[{"name":"a","price":-1}]}`:                   "items.0.price",
		`{"level":1,"items":[{"name":"a","price":1.5}]}`:                  "items.0.price",
		`{"level":1,"items":[{"name":"a","price":1e30}]}`:                 "items.0.price",
		`{"level":1,"items":[{"name":"a","price":1e999}]}`:                "out of range",
		`{"level":1,"items":[{"name":"a","price":1,"photoKey":"../a"}]}`:  "items.0.photoKey",
		`{"level":1,"items":[{"name":"a","price":1}],"currency":"yuan"}`:  "currency",
		`{"level":1,"items":[{"name":"a","price":1}],"title":"a\u0000"}`:  "NUL",
		`{"level":1,"items":[{"name":"\ud83d","price":1}]}`:               "lone surrogate",
		`{"level":1,"items":[{"name":"\udc84\ud83d","price":1}]}`:         "lone surrogate",
		`{"level":1,"items":[{"name":"\ud83d\udc84\udc84 a","price":1}]}`: "lone surrogate",
	} {
		for _, actual := range []response{seller.post("/lists", body), seller.put("/lists/"+code, body)} {
			assert.Contains(t, actual.requireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed), expectedCause)
		}
	}
	assert.Equal(t, expectedLists, seller.listOwnLists())
}

func TestMalformedJSONIsRefusedOnEveryJSONRoute(t *testing.T) {
	seller := startServer(t).signIn(sellerEmail)
	code := seller.publishList(sample.BuildList(1))

	for path, method := range map[string]string{
		"/auth/request": http.MethodPost, "/auth/verify": http.MethodPost, "/lists": http.MethodPost, "/lists/" + code: http.MethodPut,
	} {
		for _, body := range []string{``, `{"email":"lin@exa`, `{} x`, "{\"email\":\"\xff\"}", "{\"email\":\"\x00\"}"} {
			seller.send(method, path, body).requireError(http.StatusBadRequest, api.ErrorCodeMalformedRequest)
		}
	}
	require.Len(t, seller.listOwnLists(), 1)
}

func TestJSONBodyOverOneMegabyteIsRefused(t *testing.T) {
	upload := startServer(t).signIn(sellerEmail).startUpload("/lists/"+unknownListCode, 1<<20+1)

	upload.readResponse().requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
