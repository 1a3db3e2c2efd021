package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
)

const (
	obsoleteFileBatchSize = 100
	directoryRemovalWait  = 2 * time.Second
)

// obsoleteMediaFile is queued by a trigger when a media row is deleted or replaced.
type obsoleteMediaFile struct {
	AccountID account.ID `gorm:"primaryKey"`
	FileName  string     `gorm:"primaryKey"`
}

// DeleteUnreferenced removes the photos that are past their retention and that no kept revision
// or live list names.
func (s *Store) DeleteUnreferenced(ctx context.Context) error {
	var accountIDs []account.ID
	err := s.db.WithContext(ctx).Model(&record{}).Where("retained_until < now()").
		Distinct().Pluck("account_id", &accountIDs).Error
	if err != nil {
		return fmt.Errorf("find accounts with old photos: %w", err)
	}
	err = account.RunLockedForEach(ctx, s.db, accountIDs, deleteUnreferencedRows)
	return errors.Join(err, s.drainObsoleteFiles(s.db.WithContext(ctx)))
}

// removeObsoleteFiles removes the files of the account's replaced photos. A failure is
// only logged, because DeleteUnreferenced tries again.
func (s *Store) removeObsoleteFiles(ctx context.Context, accountID account.ID) {
	queue := s.db.Where("account_id = ?", accountID).WithContext(ctx)
	if err := s.drainObsoleteFiles(queue); err != nil {
		s.logger.WarnContext(ctx, "obsolete media files remain", "error", err)
	}
}

// RemoveAccountDirectory removes the files of an account that has been deleted. Thousands of files
// can take longer than the app waits, so it returns after directoryRemovalWait and the removal
// continues. If the process exits first, the files are still queued for DeleteUnreferenced.
func (s *Store) RemoveAccountDirectory(ctx context.Context, accountID account.ID) {
	ctx = context.WithoutCancel(ctx)
	done := make(chan struct{})
	go func() {
		defer close(done)
		err := os.RemoveAll(s.buildPath(accountID, ""))
		if err == nil {
			err = s.db.WithContext(ctx).Delete(&obsoleteMediaFile{}, "account_id = ?", accountID).Error
		}
		if err != nil {
			s.logger.WarnContext(ctx, "media files of a deleted account remain queued", "error", err)
		}
	}()
	select {
	case <-done:
	case <-time.After(directoryRemovalWait):
	}
}

func deleteUnreferencedRows(tx *gorm.DB, accountID account.ID) error {
	err := tx.Exec(`
		WITH referenced (key) AS (
			SELECT unnest(media_keys) FROM backups WHERE account_id = @account
			UNION
			SELECT media_key FROM price_list_photos JOIN price_lists USING (code)
			WHERE account_id = @account AND revoked_at IS NULL
		)
		DELETE FROM media
		WHERE account_id = @account AND retained_until < now()
			AND NOT EXISTS (SELECT FROM backups WHERE account_id = @account AND media_keys IS NULL)
			AND NOT EXISTS (SELECT FROM referenced WHERE referenced.key = media.key)`,
		map[string]any{"account": accountID}).Error
	if err != nil {
		return fmt.Errorf("delete unreferenced photo rows: %w", err)
	}
	return nil
}

// drainObsoleteFiles removes the files that queue selects, and then their rows.
func (s *Store) drainObsoleteFiles(queue *gorm.DB) error {
	for {
		var files []obsoleteMediaFile
		if err := queue.Limit(obsoleteFileBatchSize).Find(&files).Error; err != nil {
			return fmt.Errorf("read obsolete files: %w", err)
		}
		if len(files) == 0 {
			return nil
		}
		for _, file := range files {
			if err := os.Remove(s.buildPath(file.AccountID, file.FileName)); err != nil && !errors.Is(err, fs.ErrNotExist) {
				return err
			}
		}
		if err := queue.Delete(&files).Error; err != nil {
			return fmt.Errorf("dequeue obsolete files: %w", err)
		}
	}
}
