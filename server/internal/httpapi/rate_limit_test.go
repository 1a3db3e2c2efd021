package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/apierror"
	"tallybox/server/internal/config"
)

func newSingleRequestLimiter(t *testing.T) *addressLimiter {
	t.Helper()
	buckets, err := newBucketCache()
	require.NoError(t, err)
	return &addressLimiter{buckets: buckets, rate: config.Rate{PerSecond: 0.25, Burst: 1}}
}

func TestRequestSucceedsAfterRetryAfter(t *testing.T) {
	limiter, now := newSingleRequestLimiter(t), time.Now()
	require.NoError(t, limiter.admit("192.0.2.1", now))

	var refusal *apierror.Error
	require.ErrorAs(t, limiter.admit("192.0.2.1", now), &refusal)

	assert.Equal(t, 4*time.Second, refusal.RetryAfter)
	assert.NoError(t, limiter.admit("192.0.2.1", now.Add(refusal.RetryAfter)))
}

func TestIPv6AddressesOfOneSubscriberShareABucket(t *testing.T) {
	limiter, now := newSingleRequestLimiter(t), time.Now()
	require.NoError(t, limiter.admit("2001:db8:0:1::1", now))

	require.Error(t, limiter.admit("2001:db8:0:1::2", now))
	require.NoError(t, limiter.admit("2001:db8:0:2::1", now))
}
