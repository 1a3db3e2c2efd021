package media

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"os"
	"path/filepath"
	"runtime"
	"time"

	_ "golang.org/x/image/webp" // Registers the format with image.DecodeConfig.
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/scratch"
)

const (
	// minStoredBytes charges a small file for the disk block that it occupies.
	minStoredBytes     = 4096
	transactionTimeout = time.Minute
)

var contentTypeByFormat = map[string]string{"jpeg": "image/jpeg", "png": "image/png", "webp": "image/webp"}

// Put stores content as the account's photo with key. The previous photo stays readable until the
// new file is complete and synced. The caller limits the size of content.
func (s *Store) Put(ctx context.Context, accountID account.ID, key string, content io.Reader) error {
	if err := ValidateKey(key); err != nil {
		return err
	}
	file, err := s.scratch.CreateFile()
	if err != nil {
		return err
	}
	defer scratch.Discard(file)

	sizeBytes, err := io.Copy(file, content)
	if err != nil {
		return fmt.Errorf("receive photo: %w", err)
	}
	contentType, err := detectContentType(io.NewSectionReader(file, 0, sizeBytes))
	if err != nil {
		return err
	}
	if err := errors.Join(file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("sync photo: %w", err)
	}

	row := record{
		AccountID:     accountID,
		Key:           key,
		FileName:      rand.Text(),
		ContentType:   contentType,
		StoredBytes:   max(sizeBytes, minStoredBytes),
		RetainedUntil: time.Now().Add(retentionPeriod),
	}
	// A client that disconnects must not cancel the transaction: a rollback after moveFile would
	// leave a file that has no row, which neither the quota nor the clean-up sees.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	err = account.RunLocked(ctx, s.db, accountID, func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
			return fmt.Errorf("write photo row: %w", err)
		}
		if err := account.EnforceQuota(tx, accountID, s.quotaBytes); err != nil {
			return err
		}
		return moveFile(file.Name(), s.buildPath(accountID, row.FileName))
	})
	if err != nil {
		return err
	}
	s.removeObsoleteFiles(ctx, accountID)
	return nil
}

func detectContentType(content io.Reader) (string, error) {
	_, format, err := image.DecodeConfig(content)
	contentType, isAccepted := contentTypeByFormat[format]
	if err != nil || !isAccepted {
		return "", apierror.New(api.ErrorCodeUnsupportedMediaType, "the body must be a JPEG, PNG or WebP image")
	}
	return contentType, nil
}

// moveFile renames a file durably.
func moveFile(sourcePath, destinationPath string) error {
	directoryPath := filepath.Dir(destinationPath)
	if err := os.MkdirAll(directoryPath, 0o750); err != nil {
		return err
	}
	if err := os.Rename(sourcePath, destinationPath); err != nil {
		return err
	}
	if runtime.GOOS == "windows" {
		return nil // Windows cannot sync a directory.
	}
	directory, err := os.Open(directoryPath)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
