package account

import (
	"fmt"

	"gorm.io/gorm"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// EnforceQuota deletes the account's oldest revisions, never the latest, until it uses at most
// quotaBytes. Call it in RunLocked after a write: if the account still does not fit, the error
// rolls back both the write and the deletions.
func EnforceQuota(tx *gorm.DB, id ID, quotaBytes int64) error {
	for {
		var usedBytes int64
		if err := tx.Raw(`SELECT used_bytes FROM accounts WHERE id = ?`, id).Row().Scan(&usedBytes); err != nil {
			return fmt.Errorf("read used bytes: %w", err)
		}
		if usedBytes <= quotaBytes {
			return nil
		}
		result := tx.Exec(`
			DELETE FROM backups WHERE account_id = ? AND revision = (
				SELECT min(revision) FROM backups WHERE account_id = ? HAVING count(*) > 1
			)`, id, id)
		if result.Error != nil {
			return fmt.Errorf("delete oldest revision: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apierror.New(api.ErrorCodeQuotaExceeded, "the account would exceed its quota of %d bytes", quotaBytes)
		}
	}
}
