package integration

import (
	"fmt"
	"net/http"
	"path"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
	"tallybox/server/internal/media"
)

var pathParameterExpression = regexp.MustCompile(`\{\w+\}`)

var loadContract = sync.OnceValue(func() *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromFile("../openapi.yaml")
	if err != nil {
		panic(err)
	}
	return contract
})

func listRoutes() []*routers.Route {
	var routes []*routers.Route
	for pattern, pathItem := range loadContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, &routers.Route{Spec: loadContract(), Path: pattern, PathItem: pathItem, Method: method, Operation: operation})
		}
	}
	return routes
}

func findRoute(method, escapedPath string) *routers.Route {
	for _, route := range listRoutes() {
		isMatch, _ := path.Match(pathParameterExpression.ReplaceAllString(route.Path, "*"), escapedPath)
		if isMatch && route.Method == method {
			return route
		}
	}
	return nil
}

// validateResponse checks the status, headers, content type and JSON body against the contract.
func validateResponse(request *http.Request, actual response) error {
	route := findRoute(request.Method, request.URL.EscapedPath())
	if route == nil {
		if actual.status == http.StatusNotFound || actual.status == http.StatusMethodNotAllowed || request.Method == http.MethodOptions {
			return nil
		}
		return fmt.Errorf("status %d on a route that is not in the contract", actual.status)
	}
	documented := route.Operation.Responses.Status(actual.status)
	if documented == nil {
		return fmt.Errorf("status %d is not documented", actual.status)
	}
	contentType := actual.header.Get("Content-Type")
	if len(actual.body) > 0 && documented.Value.Content.Get(contentType) == nil {
		return fmt.Errorf("content type %q is not documented for status %d", contentType, actual.status)
	}

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 actual.status,
		Header:                 actual.header,
		Options:                &openapi3filter.Options{ExcludeResponseBody: !strings.HasPrefix(contentType, "application/json")},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(actual.body))
}

func TestContractIsValidOpenAPI(t *testing.T) {
	require.NoError(t, loadContract().Validate(t.Context()))
}

func TestContractCheckRefusesAnUndocumentedMember(t *testing.T) {
	request, err := http.NewRequest(http.MethodGet, "/healthz", nil)
	require.NoError(t, err)
	actual := response{status: http.StatusOK, header: http.Header{"Content-Type": {"application/json"}}, body: []byte(`{"status":"ok","extra":1}`)}

	require.ErrorContains(t, validateResponse(request, actual), "extra")
}

func TestContractAndServerShareTheMediaKeyPattern(t *testing.T) {
	schemas := loadContract().Components.Schemas

	assert.Equal(t, media.KeyPattern, schemas["MediaKey"].Value.Pattern)
	assert.Equal(t, media.KeyPattern, schemas["PriceListItem"].Value.Properties["photoKey"].Value.Pattern)
}

func TestUnknownPathGetsAnErrorBody(t *testing.T) {
	startServer(t).get("/orders").requireNotFound()
}

func TestUnknownMethodGetsAnErrorBody(t *testing.T) {
	startServer(t).delete("/healthz").requireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
