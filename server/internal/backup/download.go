package backup

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

var errNotFound = apierror.New(api.ErrorCodeNotFound, "the account has no such backup")

// Download is a revision whose snapshot can be streamed.
type Download struct {
	api.BackupSummary
	db  *gorm.DB
	row record
}

// FindLatest returns the account's latest revision.
func (s *Store) FindLatest(ctx context.Context, accountID account.ID) (Download, error) {
	return s.findFirst(s.selectRevisions(ctx, accountID))
}

// Find returns one revision of the account.
func (s *Store) Find(ctx context.Context, accountID account.ID, revision int64) (Download, error) {
	return s.findFirst(s.selectRevisions(ctx, accountID).Where("revision = ?", revision))
}

func (s *Store) findFirst(query *gorm.DB) (Download, error) {
	var row record
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Download{}, errNotFound
	}
	if err != nil {
		return Download{}, fmt.Errorf("read revision: %w", err)
	}
	return Download{BackupSummary: row.toSummary(), db: s.db, row: row}, nil
}

// WriteSnapshot writes the uploaded bytes to destination. It fails, after writing part or all of
// them, if the revision is pruned meanwhile or its checksum does not match.
func (d Download) WriteSnapshot(ctx context.Context, destination io.Writer) error {
	decompressor, err := gzip.NewReader(&chunkReader{
		db:             d.db.WithContext(ctx),
		backupID:       d.row.ID,
		remainingBytes: d.row.StoredBytes,
	})
	if err != nil {
		return fmt.Errorf("open backup %d: %w", d.row.ID, err)
	}
	hasher := sha256.New()
	if _, err := io.Copy(io.MultiWriter(destination, hasher), decompressor); err != nil {
		return fmt.Errorf("stream backup %d: %w", d.row.ID, err)
	}
	if !bytes.Equal(hasher.Sum(nil), d.row.Checksum) {
		return fmt.Errorf("backup %d does not match its checksum", d.row.ID)
	}
	return nil
}

// chunkReader runs one query per chunk, so a slow download holds no database connection.
type chunkReader struct {
	db             *gorm.DB
	backupID       int64
	nextChunkIndex int
	remainingBytes int64
	chunk          bytes.Reader
}

func (r *chunkReader) Read(buffer []byte) (int, error) {
	if r.chunk.Len() == 0 && r.remainingBytes > 0 {
		var row backupChunk
		if err := r.db.Take(&row, "backup_id = ? AND chunk_index = ?", r.backupID, r.nextChunkIndex).Error; err != nil {
			return 0, fmt.Errorf("read chunk %d: %w", r.nextChunkIndex, err)
		}
		r.chunk.Reset(row.Data)
		r.nextChunkIndex++
		r.remainingBytes -= int64(len(row.Data))
	}
	return r.chunk.Read(buffer)
}
