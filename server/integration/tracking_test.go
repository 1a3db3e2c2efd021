package integration

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/dev/fakeprovider"
	"tallybox/server/internal/api"
	"tallybox/server/internal/config"
)

// startServerWithProvider returns the requests that reach provider, which is mounted at /parcels.
func startServerWithProvider(t *testing.T, provider http.HandlerFunc) (*replica, <-chan *http.Request) {
	t.Helper()
	requests := make(chan *http.Request, 10)
	providerServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requests <- request
		provider(writer, request)
	}))
	t.Cleanup(providerServer.Close)
	return startServer(t, func(cfg *config.Config) {
		cfg.TrackingProviderURL = providerServer.URL + "/parcels"
		cfg.TrackingProviderToken = "provider-token"
	}), requests
}

func TestTrackingEventsAreNewestFirst(t *testing.T) {
	actual := decodeJSON[api.Tracking](startServer(t).get("/track/" + fakeprovider.DeliveredNumber).requireStatus(http.StatusOK))

	require.Len(t, actual.Events, 5)
	assert.Equal(t, "Delivered and signed for", actual.Events[0].Description)
	assert.Equal(t, "Picked up, Osaka", actual.Events[4].Description)
}

func TestUnknownNumberHasEmptyEvents(t *testing.T) {
	actual := startServer(t).get("/track/YT1234567890123?carrier=yto").requireStatus(http.StatusOK)

	assert.JSONEq(t, `{"number":"YT1234567890123","carrier":"yto","events":[]}`, string(actual.body))
}

func TestFailingProviderIsABadGateway(t *testing.T) {
	startServer(t).get("/track/"+fakeprovider.FailingNumber).requireError(http.StatusBadGateway, api.ErrorCodeTrackingProviderFailed)
}

func TestSlowProviderIsAGatewayTimeout(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.Limits.TrackingTimeout = 100 * time.Millisecond })

	server.get("/track/"+fakeprovider.SlowNumber).requireError(http.StatusGatewayTimeout, api.ErrorCodeTrackingProviderTimeout)
}

func TestTrackingWithoutAProviderIsUnavailable(t *testing.T) {
	server := startServer(t, func(cfg *config.Config) { cfg.TrackingProviderURL = "" })

	server.get("/track/SF1").requireError(http.StatusServiceUnavailable, api.ErrorCodeTrackingNotConfigured)
}

func TestProviderGetsTheEscapedNumberTheHintsAndTheToken(t *testing.T) {
	server, requests := startServerWithProvider(t, http.NotFound)

	server.get("/track/A%2FB%3F%25%20%2B1?carrier=sf&phoneSuffix=0123").requireStatus(http.StatusOK)

	actual := <-requests
	assert.Equal(t, "/parcels/A%2FB%3F%25%20+1?carrier=sf&phoneSuffix=0123", actual.RequestURI)
	assert.Equal(t, "Bearer provider-token", actual.Header.Get("Authorization"))
}

func TestNumberWithADotSegmentNeverReachesTheProvider(t *testing.T) {
	server, requests := startServerWithProvider(t, http.NotFound)

	server.get("/track/..").requireStatus(http.StatusOK)
	server.get("/track/..%2Fother").requireStatus(http.StatusOK)

	assert.Empty(t, requests)
}

func TestProviderRedirectIsNotFollowed(t *testing.T) {
	server, requests := startServerWithProvider(t, func(writer http.ResponseWriter, request *http.Request) {
		http.Redirect(writer, request, "/other", http.StatusFound)
	})

	server.get("/track/SF1").requireError(http.StatusBadGateway, api.ErrorCodeTrackingProviderFailed)

	assert.Len(t, requests, 1)
}

func TestProviderAnswerOfAnotherShapeIsABadGateway(t *testing.T) {
	bodyByNumber := map[string]string{
		"html":      `<html>`,
		"no-events": `{"error":"quota"}`,
		"bad-time":  `{"events":[{"time":"yesterday","description":"a"}]}`,
		"no-time":   `{"events":[{"description":"a"}]}`,
		"bad-year":  `{"events":[{"time":"0000-01-01T00:00:00+08:00","description":"a"}]}`,
		"oversized": `{"events":[],"carrier":"` + strings.Repeat("a", 300_000) + `"}`,
	}
	server, _ := startServerWithProvider(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, bodyByNumber[strings.TrimPrefix(request.URL.Path, "/parcels/")])
	})

	for number := range bodyByNumber {
		server.get("/track/"+number).requireError(http.StatusBadGateway, api.ErrorCodeTrackingProviderFailed)
	}
}

func TestInvalidTrackingParameterIsRefusedByName(t *testing.T) {
	server := startServer(t)

	for path, expected := range map[string]string{
		"/track/SF%001":                      "number",
		"/track/" + strings.Repeat("1", 201): "number",
		"/track/SF1?carrier=%FF":             "carrier",
		"/track/SF1?phoneSuffix=12":          "phoneSuffix",
	} {
		assert.Contains(t, server.get(path).requireError(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed), expected)
	}
}
