// Package media stores product photos as files, indexed by account and key in the database.
package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/scratch"
)

const (
	// retentionPeriod is how long a photo is kept without a revision or list that names it.
	retentionPeriod = 7 * 24 * time.Hour
	// retentionMargin lets Retain write a row once a day instead of on every call.
	retentionMargin = 24 * time.Hour
)

// ErrNotFound is the answer for a photo that is missing or that the caller may not see.
var ErrNotFound = apierror.New(api.ErrorCodeNotFound, "no photo has this key")

// Store reads and writes the photos of all accounts.
type Store struct {
	db         *gorm.DB
	directory  string
	scratch    *scratch.Directory
	quotaBytes int64
	logger     *slog.Logger
}

// Photo is an open photo. The caller closes File.
type Photo struct {
	File        *os.File
	ContentType string
	// Version changes whenever the content does.
	Version string
}

type record struct {
	AccountID     account.ID `gorm:"primaryKey"`
	Key           string     `gorm:"primaryKey"`
	FileName      string
	ContentType   string
	StoredBytes   int64
	RetainedUntil time.Time
}

func (record) TableName() string { return "media" }

// NewStore returns a Store. scratchDirectory must be on the same file system as directory.
func NewStore(db *gorm.DB, directory string, scratchDirectory *scratch.Directory, quotaBytes int64, logger *slog.Logger) *Store {
	return &Store{db: db, directory: directory, scratch: scratchDirectory, quotaBytes: quotaBytes, logger: logger}
}

// Open returns the account's photo with key.
func (s *Store) Open(ctx context.Context, accountID account.ID, key string) (Photo, error) {
	if err := ValidateKey(key); err != nil {
		return Photo{}, err
	}
	photo, err := s.openCurrentFile(ctx, accountID, key)
	if errors.Is(err, fs.ErrNotExist) {
		// The photo may have been replaced between the query and the open.
		photo, err = s.openCurrentFile(ctx, accountID, key)
	}
	if errors.Is(err, fs.ErrNotExist) || errors.Is(err, gorm.ErrRecordNotFound) {
		return Photo{}, ErrNotFound
	}
	return photo, err
}

// Retain protects a photo from clean-up for another retentionPeriod. The app does not upload a
// photo that the server reports, so the photo has to last until the snapshot that names it arrives.
func (s *Store) Retain(ctx context.Context, accountID account.ID, key string) error {
	if err := ValidateKey(key); err != nil {
		return err
	}
	deadline := time.Now().Add(retentionPeriod)
	err := s.db.WithContext(ctx).Model(&record{}).
		Where("account_id = ? AND key = ? AND retained_until < ?", accountID, key, deadline).
		Update("retained_until", deadline.Add(retentionMargin)).Error
	if err != nil {
		return fmt.Errorf("retain photo: %w", err)
	}
	return nil
}

func (s *Store) openCurrentFile(ctx context.Context, accountID account.ID, key string) (Photo, error) {
	var row record
	if err := s.db.WithContext(ctx).Take(&row, "account_id = ? AND key = ?", accountID, key).Error; err != nil {
		return Photo{}, fmt.Errorf("read photo row: %w", err)
	}
	file, err := os.Open(s.buildPath(accountID, row.FileName))
	if err != nil {
		return Photo{}, err
	}
	return Photo{File: file, ContentType: row.ContentType, Version: row.FileName}, nil
}

// buildPath joins only values that the server generated: a client's key never reaches a path.
func (s *Store) buildPath(accountID account.ID, fileName string) string {
	return filepath.Join(s.directory, string(accountID), fileName)
}
