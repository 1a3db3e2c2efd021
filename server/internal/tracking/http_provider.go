package tracking

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"tallybox/server/internal/api"
)

const maxResponseBytes = 256 << 10

// HTTPProvider calls GET <baseURL>/<number>.
type HTTPProvider struct {
	baseURL string
	token   string
	client  *http.Client
}

// NewHTTPProvider returns a provider that sends token, unless it is empty, as a bearer token.
func NewHTTPProvider(baseURL, token string) *HTTPProvider {
	// Redirects are not followed, so the server only ever calls the configured host.
	client := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	return &HTTPProvider{baseURL: baseURL, token: token, client: client}
}

// Lookup implements Provider.
func (p *HTTPProvider) Lookup(ctx context.Context, query Query) (api.Tracking, error) {
	if hasDotSegment(query.Number) {
		return api.Tracking{}, nil
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, p.buildURL(query), nil)
	if err != nil {
		return api.Tracking{}, redactURL(err)
	}
	request.Header.Set("Accept", "application/json")
	if p.token != "" {
		request.Header.Set("Authorization", "Bearer "+p.token)
	}
	response, err := p.client.Do(request)
	if err != nil {
		return api.Tracking{}, redactURL(err)
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		return decodeParcel(response.Body)
	case http.StatusNotFound:
		return api.Tracking{}, nil
	default:
		return api.Tracking{}, fmt.Errorf("provider answered with status %d", response.StatusCode)
	}
}

func (p *HTTPProvider) buildURL(query Query) string {
	parameters := url.Values{}
	if query.Carrier != "" {
		parameters.Set("carrier", query.Carrier)
	}
	if query.PhoneSuffix != "" {
		parameters.Set("phoneSuffix", query.PhoneSuffix)
	}
	lookupURL := p.baseURL + "/" + url.PathEscape(query.Number)
	if len(parameters) > 0 {
		lookupURL += "?" + parameters.Encode()
	}
	return lookupURL
}

// hasDotSegment reports whether a provider that decodes and resolves its path could take number
// to another of its routes. No carrier issues such a number.
func hasDotSegment(number string) bool {
	segments := strings.FieldsFunc(number, func(r rune) bool { return r == '/' || r == '\\' || r == ';' })
	return slices.Contains(segments, ".") || slices.Contains(segments, "..")
}

func decodeParcel(body io.Reader) (api.Tracking, error) {
	data, err := io.ReadAll(io.LimitReader(body, maxResponseBytes))
	if err != nil {
		return api.Tracking{}, fmt.Errorf("read provider response: %w", err)
	}
	var parcel api.Tracking
	if json.Unmarshal(data, &parcel) != nil || parcel.Events == nil || slices.ContainsFunc(parcel.Events, hasInvalidTime) {
		return api.Tracking{}, fmt.Errorf("provider response is not a Tracking object of at most %d bytes", maxResponseBytes)
	}
	return parcel, nil
}

// hasInvalidTime reports a time that is missing, or whose year in UTC RFC 3339 cannot express.
func hasInvalidTime(event api.TrackingEvent) bool {
	_, err := event.Time.UTC().MarshalText()
	return err != nil || event.Time.IsZero()
}

// redactURL drops the request URL, which holds the number and the phone suffix, from err.
func redactURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	return fmt.Errorf("call provider: %w", err)
}
