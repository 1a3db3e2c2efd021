package tracking

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
)

// countingProvider takes a second for each lookup, on synctest's clock.
type countingProvider struct {
	lookupCount atomic.Int64
	err         error
}

func (p *countingProvider) Lookup(context.Context, Query) (api.Tracking, error) {
	p.lookupCount.Add(1)
	time.Sleep(time.Second)
	return api.Tracking{}, p.err
}

func runWithService(t *testing.T, test func(t *testing.T, service *Service, provider *countingProvider)) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		provider := &countingProvider{}
		service, err := NewService(provider, time.Minute)
		require.NoError(t, err)
		test(t, service, provider)
	})
}

func trackParcel(t *testing.T, service *Service, query Query) {
	t.Helper()
	_, err := service.Track(t.Context(), query)
	assert.NoError(t, err)
}

func TestAnswerIsCachedForFiveMinutes(t *testing.T) {
	runWithService(t, func(t *testing.T, service *Service, provider *countingProvider) {
		trackParcel(t, service, Query{Number: "SF1"})

		time.Sleep(5*time.Minute - time.Second)
		trackParcel(t, service, Query{Number: "SF1"})
		assert.Equal(t, int64(1), provider.lookupCount.Load())

		time.Sleep(time.Second)
		trackParcel(t, service, Query{Number: "SF1"})
		assert.Equal(t, int64(2), provider.lookupCount.Load())
	})
}

func TestCachedAnswerNeedsTheSamePhoneSuffix(t *testing.T) {
	runWithService(t, func(t *testing.T, service *Service, provider *countingProvider) {
		trackParcel(t, service, Query{Number: "SF1", PhoneSuffix: "1234"})
		trackParcel(t, service, Query{Number: "SF1"})

		assert.Equal(t, int64(2), provider.lookupCount.Load())
	})
}

func TestFailureIsNotCached(t *testing.T) {
	runWithService(t, func(t *testing.T, service *Service, provider *countingProvider) {
		provider.err = errors.New("outage")
		_, err := service.Track(t.Context(), Query{Number: "SF1"})
		require.Error(t, err)

		provider.err = nil
		trackParcel(t, service, Query{Number: "SF1"})

		assert.Equal(t, int64(2), provider.lookupCount.Load())
	})
}

func TestConcurrentCallsShareOneLookup(t *testing.T) {
	runWithService(t, func(t *testing.T, service *Service, provider *countingProvider) {
		var group sync.WaitGroup
		for range 10 {
			group.Go(func() { trackParcel(t, service, Query{Number: "SF1"}) })
		}
		group.Wait()

		assert.Equal(t, int64(1), provider.lookupCount.Load())
	})
}
