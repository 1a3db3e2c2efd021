package httpapi

import (
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/backup"
)

func (h *handlers) PutBackup(c *gin.Context, params api.PutBackupParams) {
	snapshot, err := h.openEncodedUpload(c, h.limits.SnapshotBytes)
	if err != nil {
		h.writeError(c, err)
		return
	}
	// The precondition is checked after the whole body has arrived. Phones report an earlier answer
	// as a broken connection, and the app has to tell a conflict from a network failure.
	stored, err := h.Backups.Put(c.Request.Context(), getSession(c).AccountID, snapshot, buildPrecondition(params))
	if err != nil {
		h.writeError(c, err)
		return
	}
	setRevisionTag(c, stored.Revision)
	c.JSON(http.StatusOK, api.BackupReceipt{Revision: stored.Revision, UpdatedAt: stored.UpdatedAt})
}

func (h *handlers) GetLatestBackup(c *gin.Context) {
	download, err := h.Backups.FindLatest(c.Request.Context(), getSession(c).AccountID)
	if err != nil {
		h.writeError(c, err)
		return
	}
	h.writeBackup(c, download)
}

func (h *handlers) GetBackup(c *gin.Context, revision int64) {
	download, err := h.Backups.Find(c.Request.Context(), getSession(c).AccountID, revision)
	if err != nil {
		h.writeError(c, err)
		return
	}
	h.writeBackup(c, download)
}

func (h *handlers) ListBackups(c *gin.Context) {
	revisions, err := h.Backups.List(c.Request.Context(), getSession(c).AccountID)
	h.writeResult(c, http.StatusOK, api.BackupHistory{Revisions: revisions}, err)
}

// writeBackup writes the envelope around the snapshot's bytes. The closing brace follows the
// checksum comparison, so a damaged revision never arrives as complete JSON.
func (h *handlers) writeBackup(c *gin.Context, download backup.Download) {
	prefix := fmt.Sprintf(`{"revision":%d,"updatedAt":%q,"snapshot":`, download.Revision, download.UpdatedAt.Format(time.RFC3339Nano))
	const suffix = "}"

	setRevisionTag(c, download.Revision)
	h.streamResponse(c, jsonContentType, int64(len(prefix)+len(suffix))+download.SizeBytes, func(destination io.Writer) error {
		if _, err := io.WriteString(destination, prefix); err != nil {
			return err
		}
		if err := download.WriteSnapshot(c.Request.Context(), destination); err != nil {
			return err
		}
		_, err := io.WriteString(destination, suffix)
		return err
	})
}

func setRevisionTag(c *gin.Context, revision int64) {
	c.Header("ETag", fmt.Sprintf(`"%d"`, revision))
}

func buildPrecondition(params api.PutBackupParams) backup.Precondition {
	return func(latestRevision int64) bool {
		namesLatest := func(headerValue string) bool {
			return latestRevision > 0 && matchesEntityTag(headerValue, strconv.FormatInt(latestRevision, 10))
		}
		if params.IfMatch != nil && !namesLatest(*params.IfMatch) {
			return false
		}
		return params.IfNoneMatch == nil || !namesLatest(*params.IfNoneMatch)
	}
}
