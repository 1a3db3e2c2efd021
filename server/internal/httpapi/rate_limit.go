package httpapi

import (
	"fmt"
	"net/netip"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"tallybox/server/internal/apierror"
	"tallybox/server/internal/config"
)

const (
	maxBucketCount = 100_000
	// ipv6ClientBits is the prefix that one subscriber controls.
	ipv6ClientBits = 64
)

// addressLimiter gives each client address a token bucket. The buckets are in memory, so that no
// request depends on Redis.
type addressLimiter struct {
	buckets *lru.Cache[bucketKey, *rate.Limiter]
	rate    config.Rate
}

type bucketKey struct {
	limiter *addressLimiter
	client  netip.Addr
}

func newBucketCache() (*lru.Cache[bucketKey, *rate.Limiter], error) {
	buckets, err := lru.New[bucketKey, *rate.Limiter](maxBucketCount)
	if err != nil {
		return nil, fmt.Errorf("create rate limit cache: %w", err)
	}
	return buckets, nil
}

// admit takes one token from the bucket of clientIP, or returns a rate_limited error.
func (l *addressLimiter) admit(clientIP string, now time.Time) error {
	bucket := l.getBucket(bucketKey{limiter: l, client: normalizeClientAddress(clientIP)})
	if bucket.AllowN(now, 1) {
		return nil
	}
	refillSeconds := (1 - bucket.TokensAt(now)) / l.rate.PerSecond
	return apierror.NewRateLimited("too many requests from this network address", time.Duration(refillSeconds*float64(time.Second)))
}

func (l *addressLimiter) getBucket(key bucketKey) *rate.Limiter {
	if bucket, isKnown := l.buckets.Get(key); isKnown {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Limit(l.rate.PerSecond), l.rate.Burst)
	if concurrentBucket, isKnown, _ := l.buckets.PeekOrAdd(key, bucket); isKnown {
		return concurrentBucket
	}
	return bucket
}

// normalizeClientAddress maps every address that cannot be parsed to the zero address.
func normalizeClientAddress(clientIP string) netip.Addr {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return netip.Addr{}
	}
	if address = address.Unmap(); address.Is4() {
		return address
	}
	return netip.PrefixFrom(address, ipv6ClientBits).Masked().Addr()
}
