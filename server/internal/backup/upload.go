package backup

import (
	"bufio"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/scratch"
)

const chunkBytes = 1 << 20

// Precondition reports whether an upload may follow latestRevision, which is 0 if there is none.
type Precondition func(latestRevision int64) bool

// Put stores snapshot as the account's next revision. The snapshot is received into a temporary
// file first, so a slow upload holds no database connection. The caller limits its size.
func (s *Store) Put(ctx context.Context, accountID account.ID, snapshot io.Reader, isAllowed Precondition) (api.BackupSummary, error) {
	file, err := s.scratch.CreateFile()
	if err != nil {
		return api.BackupSummary{}, err
	}
	defer scratch.Discard(file)

	row, mediaKeys, err := receiveSnapshot(snapshot, file)
	if err != nil {
		return api.BackupSummary{}, err
	}
	row.AccountID = accountID

	err = account.RunLocked(ctx, s.db, accountID, func(tx *gorm.DB) error {
		// The latest revision is never pruned, so revision numbers are never reused.
		var latestRevision int64
		err := tx.Model(&record{}).Select("coalesce(max(revision), 0)").Where("account_id = ?", accountID).Scan(&latestRevision).Error
		if err != nil {
			return fmt.Errorf("read latest revision: %w", err)
		}
		if !isAllowed(latestRevision) {
			return newPreconditionError(latestRevision)
		}
		row.Revision = latestRevision + 1
		if err := insertRevision(tx, &row, mediaKeys); err != nil {
			return err
		}
		if err := deleteOldRevisions(tx, accountID); err != nil {
			return err
		}
		if err := account.EnforceQuota(tx, accountID, s.quotaBytes); err != nil {
			return err
		}
		return insertChunks(tx, row.ID, io.NewSectionReader(file, 0, row.StoredBytes))
	})
	if err != nil {
		return api.BackupSummary{}, err
	}
	return row.toSummary(), nil
}

// receiveSnapshot validates, hashes and compresses snapshot into file, in one pass.
func receiveSnapshot(snapshot io.Reader, file *os.File) (row record, mediaKeys []string, err error) {
	bufferedFile := bufio.NewWriter(file)
	compressor := gzip.NewWriter(bufferedFile)
	hasher := sha256.New()
	var counter byteCounter
	scanned, err := scanSnapshot(io.TeeReader(snapshot, io.MultiWriter(compressor, hasher, &counter)))
	if err != nil {
		return record{}, nil, err
	}
	if err := errors.Join(compressor.Close(), bufferedFile.Flush()); err != nil {
		return record{}, nil, fmt.Errorf("compress snapshot: %w", err)
	}
	info, err := file.Stat()
	if err != nil {
		return record{}, nil, err
	}
	row = record{
		SizeBytes:    int64(counter),
		Checksum:     hasher.Sum(nil),
		StoredBytes:  info.Size(),
		RecordCounts: scanned.recordCounts,
	}
	return row, scanned.mediaKeys, nil
}

func newPreconditionError(latestRevision int64) error {
	if latestRevision == 0 {
		return apierror.New(api.ErrorCodePreconditionFailed, "the account has no backup")
	}
	return apierror.New(api.ErrorCodePreconditionFailed, "the latest revision is %d", latestRevision)
}

func insertRevision(tx *gorm.DB, row *record, mediaKeys []string) error {
	if err := tx.Create(row).Error; err != nil {
		return fmt.Errorf("insert revision: %w", err)
	}
	if mediaKeys == nil {
		return nil
	}
	// GORM would bind a slice as one parameter per element. A valid key contains no comma.
	keyArray := gorm.Expr("string_to_array(?, ',')", strings.Join(mediaKeys, ","))
	if err := tx.Model(row).Update("media_keys", keyArray).Error; err != nil {
		return fmt.Errorf("store media keys: %w", err)
	}
	return nil
}

func insertChunks(tx *gorm.DB, backupID int64, compressed *io.SectionReader) error {
	buffer := make([]byte, min(chunkBytes, compressed.Size()))
	for chunkIndex := 0; ; chunkIndex++ {
		byteCount, err := io.ReadFull(compressed, buffer)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil && !errors.Is(err, io.ErrUnexpectedEOF) {
			return fmt.Errorf("read chunk %d: %w", chunkIndex, err)
		}
		if err := tx.Create(&backupChunk{BackupID: backupID, ChunkIndex: chunkIndex, Data: buffer[:byteCount]}).Error; err != nil {
			return fmt.Errorf("insert chunk %d: %w", chunkIndex, err)
		}
	}
}

// byteCounter counts the bytes that are written to it.
type byteCounter int64

func (c *byteCounter) Write(data []byte) (int, error) {
	*c += byteCounter(len(data))
	return len(data), nil
}
