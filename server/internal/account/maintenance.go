package account

import (
	"context"
	"errors"

	"gorm.io/gorm"
)

// RunLockedForEach calls RunLocked for each of ids. It skips accounts that have been deleted, and
// continues after a failure so that one account cannot block the clean-up of the others.
func RunLockedForEach(ctx context.Context, db *gorm.DB, ids []ID, operation func(tx *gorm.DB, id ID) error) error {
	var firstErr error
	for _, id := range ids {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		err := RunLocked(ctx, db, id, func(tx *gorm.DB) error { return operation(tx, id) })
		if firstErr == nil && !errors.Is(err, errDeleted) {
			firstErr = err
		}
	}
	return firstErr
}
