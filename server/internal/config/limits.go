package config

import "time"

// Rate is a token bucket: Burst requests at once, refilled at PerSecond.
type Rate struct {
	PerSecond float64
	Burst     int
}

// Limits bounds what one request, account or client address can consume.
type Limits struct {
	SnapshotBytes int64
	PhotoBytes    int64
	JSONBodyBytes int64
	AccountBytes  int64
	// LiveListCount is per account.
	LiveListCount int
	// ViewerCount is the number of WebSocket connections of one replica.
	ViewerCount int

	// TransferIdleTimeout ends an upload or download that makes no progress.
	TransferIdleTimeout time.Duration
	// MailTimeout and TrackingTimeout are below the app's 15 s, so that it sees the real cause.
	MailTimeout     time.Duration
	TrackingTimeout time.Duration

	// Rates are per client address and replica. Mobile carriers put many phones behind one address.
	SignInRate       Rate
	ListViewRate     Rate
	TrackingRate     Rate
	BackupUploadRate Rate
}

// DefaultLimits returns the limits that openapi.yaml documents.
func DefaultLimits() Limits {
	return Limits{
		SnapshotBytes: 256 << 20,
		PhotoBytes:    5 << 20,
		JSONBodyBytes: 1 << 20,
		AccountBytes:  2 << 30,
		LiveListCount: 200,
		ViewerCount:   10_000,

		TransferIdleTimeout: 30 * time.Second,
		MailTimeout:         8 * time.Second,
		TrackingTimeout:     8 * time.Second,

		SignInRate:       Rate{PerSecond: 1, Burst: 120},
		ListViewRate:     Rate{PerSecond: 100, Burst: 3000},
		TrackingRate:     Rate{PerSecond: 2, Burst: 120},
		BackupUploadRate: Rate{PerSecond: 1, Burst: 60},
	}
}
