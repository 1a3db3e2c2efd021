// Package backup stores an account's ledger snapshots as numbered revisions.
package backup

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/scratch"
)

// Store reads and writes the revisions of all accounts.
type Store struct {
	db         *gorm.DB
	scratch    *scratch.Directory
	quotaBytes int64
}

// record is a row of backups without media_keys, which only the media clean-up reads.
type record struct {
	ID           int64
	AccountID    account.ID
	Revision     int64
	SizeBytes    int64
	Checksum     []byte
	StoredBytes  int64
	RecordCounts api.RecordCounts `gorm:"serializer:json"`
	CreatedAt    time.Time        `gorm:"autoCreateTime:false;default:clock_timestamp()"`
}

func (record) TableName() string { return "backups" }

type backupChunk struct {
	BackupID   int64
	ChunkIndex int
	Data       []byte
}

// NewStore returns a Store that keeps each account within quotaBytes.
func NewStore(db *gorm.DB, scratchDirectory *scratch.Directory, quotaBytes int64) *Store {
	return &Store{db: db, scratch: scratchDirectory, quotaBytes: quotaBytes}
}

// List returns the account's revisions, newest first.
func (s *Store) List(ctx context.Context, accountID account.ID) ([]api.BackupSummary, error) {
	var rows []record
	if err := s.selectRevisions(ctx, accountID).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list revisions: %w", err)
	}
	summaries := make([]api.BackupSummary, len(rows))
	for index, row := range rows {
		summaries[index] = row.toSummary()
	}
	return summaries, nil
}

func (s *Store) selectRevisions(ctx context.Context, accountID account.ID) *gorm.DB {
	return s.db.WithContext(ctx).
		Select("id", "revision", "size_bytes", "checksum", "stored_bytes", "record_counts", "created_at").
		Where("account_id = ?", accountID).
		Order("revision DESC")
}

func (r record) toSummary() api.BackupSummary {
	return api.BackupSummary{
		Revision:     r.Revision,
		UpdatedAt:    r.CreatedAt.UTC().Truncate(time.Millisecond),
		SizeBytes:    r.SizeBytes,
		RecordCounts: r.RecordCounts,
	}
}
