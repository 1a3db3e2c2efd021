// Package tracking looks parcels up at the operator's provider and caches the answers.
package tracking

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

const (
	cacheLifetime = 5 * time.Minute
	cacheSize     = 10_000
)

// Query identifies a parcel. Carrier and PhoneSuffix may be empty.
type Query struct {
	Number      string
	Carrier     string
	PhoneSuffix string
}

// Provider is a source of tracking events.
type Provider interface {
	// Lookup returns no events and no error for an unknown number. Its error is logged, so it
	// must not contain any part of query.
	Lookup(ctx context.Context, query Query) (api.Tracking, error)
}

// Service answers from its cache or from a Provider.
type Service struct {
	provider Provider
	timeout  time.Duration
	cache    *lru.Cache[Query, cacheEntry]
	lookups  singleflight.Group
}

type cacheEntry struct {
	parcel    api.Tracking
	expiresAt time.Time
}

// NewService returns a Service that waits timeout for provider, which is nil if there is none.
func NewService(provider Provider, timeout time.Duration) (*Service, error) {
	cache, err := lru.New[Query, cacheEntry](cacheSize)
	if err != nil {
		return nil, fmt.Errorf("create tracking cache: %w", err)
	}
	return &Service{provider: provider, timeout: timeout, cache: cache}, nil
}

// Track returns the parcel's events, newest first. Concurrent calls with one query share a lookup.
func (s *Service) Track(ctx context.Context, query Query) (api.Tracking, error) {
	if s.provider == nil {
		return api.Tracking{}, apierror.New(api.ErrorCodeTrackingNotConfigured, "the server has no tracking provider")
	}
	if entry, isCached := s.cache.Get(query); isCached && time.Now().Before(entry.expiresAt) {
		return entry.parcel, nil
	}
	result, err, _ := s.lookups.Do(fmt.Sprintf("%q", query), func() (any, error) {
		// The lookup is shared, so it outlives a caller that disconnects.
		return s.refreshEntry(context.WithoutCancel(ctx), query)
	})
	parcel, _ := result.(api.Tracking)
	return parcel, err
}

func (s *Service) refreshEntry(ctx context.Context, query Query) (api.Tracking, error) {
	ctx, cancel := context.WithTimeout(ctx, s.timeout)
	defer cancel()
	parcel, err := s.provider.Lookup(ctx, query)
	if errors.Is(err, context.DeadlineExceeded) {
		return api.Tracking{}, apierror.Wrap(err, api.ErrorCodeTrackingProviderTimeout, "the tracking provider did not answer in time")
	}
	if err != nil {
		return api.Tracking{}, apierror.Wrap(err, api.ErrorCodeTrackingProviderFailed, "the tracking provider failed")
	}
	parcel = normalizeParcel(parcel, query)
	s.cache.Add(query, cacheEntry{parcel: parcel, expiresAt: time.Now().Add(cacheLifetime)})
	return parcel, nil
}

func normalizeParcel(parcel api.Tracking, query Query) api.Tracking {
	events := make([]api.TrackingEvent, len(parcel.Events))
	for index, event := range parcel.Events {
		events[index] = api.TrackingEvent{Time: event.Time.UTC(), Description: event.Description}
	}
	slices.SortStableFunc(events, func(a, b api.TrackingEvent) int { return b.Time.Compare(a.Time) })
	if parcel.Carrier == "" {
		parcel.Carrier = query.Carrier
	}
	return api.Tracking{Number: query.Number, Carrier: parcel.Carrier, Events: events}
}
