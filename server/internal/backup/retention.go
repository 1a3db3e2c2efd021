package backup

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
)

const (
	keptRevisionCount = 10
	keptDayCount      = 30
)

// DeleteOldRevisions applies the retention rule to accounts that have stopped uploading. Put
// applies it to the others.
func (s *Store) DeleteOldRevisions(ctx context.Context) error {
	var accountIDs []account.ID
	err := s.db.WithContext(ctx).Model(&record{}).Group("account_id").Having("count(*) > ?", keptRevisionCount).
		Pluck("account_id", &accountIDs).Error
	if err != nil {
		return fmt.Errorf("find accounts with old revisions: %w", err)
	}
	return account.RunLockedForEach(ctx, s.db, accountIDs, deleteOldRevisions)
}

// deleteOldRevisions keeps the newest keptRevisionCount revisions, and the last revision of each
// of the past keptDayCount days in UTC.
func deleteOldRevisions(tx *gorm.DB, accountID account.ID) error {
	err := tx.Exec(`
		WITH aged AS (
			SELECT id, revision, (now() AT TIME ZONE 'UTC')::date - (created_at AT TIME ZONE 'UTC')::date AS age_in_days
			FROM backups WHERE account_id = ?
		), ranked AS (
			SELECT id, age_in_days,
				row_number() OVER (ORDER BY revision DESC) AS overall_rank,
				row_number() OVER (PARTITION BY age_in_days ORDER BY revision DESC) AS daily_rank
			FROM aged
		)
		DELETE FROM backups WHERE id IN (
			SELECT id FROM ranked WHERE overall_rank > ? AND (daily_rank > 1 OR age_in_days > ?)
		)`, accountID, keptRevisionCount, keptDayCount).Error
	if err != nil {
		return fmt.Errorf("delete old revisions: %w", err)
	}
	return nil
}
