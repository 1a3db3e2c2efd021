package auth

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/apierror"
)

// windowLimit allows an address maxCount rows of table within a sliding window.
type windowLimit struct {
	table    string
	maxCount int
	window   time.Duration
	message  string
}

var (
	codeLimit = windowLimit{
		table: "sign_in_codes", maxCount: 5, window: time.Hour,
		message: "too many codes were requested for this address",
	}
	failureLimit = windowLimit{
		table: "sign_in_failures", maxCount: 20, window: 24 * time.Hour,
		message: "too many wrong codes were tried for this address",
	}
)

// enforce returns a rate_limited error if emailHash already has maxCount rows in the window.
func (l windowLimit) enforce(tx *gorm.DB, emailHash []byte) error {
	var agesInSeconds []float64
	err := tx.Table(l.table).
		Select("extract(epoch FROM now() - created_at)::float8").
		Where("email_hash = ? AND created_at > now() - make_interval(secs => ?)", emailHash, l.window.Seconds()).
		Order("created_at DESC").
		Limit(l.maxCount).
		Scan(&agesInSeconds).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", l.table, err)
	}
	if len(agesInSeconds) < l.maxCount {
		return nil
	}
	oldestAge := time.Duration(agesInSeconds[l.maxCount-1] * float64(time.Second))
	return apierror.NewRateLimited(l.message, l.window-oldestAge)
}

func (l windowLimit) deleteExpired(db *gorm.DB) error {
	err := db.Table(l.table).Where("created_at <= now() - make_interval(secs => ?)", l.window.Seconds()).Delete(nil).Error
	if err != nil {
		return fmt.Errorf("delete expired %s: %w", l.table, err)
	}
	return nil
}
