package httpapi

import (
	"io"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
)

func (h *handlers) PutMedia(c *gin.Context, key api.Key) {
	content, err := h.openUpload(c, h.limits.PhotoBytes)
	if err != nil {
		h.writeError(c, err)
		return
	}
	h.writeEmptyResult(c, h.Media.Put(c.Request.Context(), getSession(c).AccountID, key, content))
}

func (h *handlers) GetMedia(c *gin.Context, key api.Key) {
	h.writePhoto(c, getSession(c).AccountID, key)
}

func (h *handlers) HeadMedia(c *gin.Context, key api.Key) {
	accountID := getSession(c).AccountID
	if err := h.Media.Retain(c.Request.Context(), accountID, key); err != nil {
		h.writeError(c, err)
		return
	}
	h.writePhoto(c, accountID, key)
}

func (h *handlers) writePhoto(c *gin.Context, accountID account.ID, key string) {
	photo, err := h.Media.Open(c.Request.Context(), accountID, key)
	if err != nil {
		h.writeError(c, err)
		return
	}
	defer photo.File.Close()
	info, err := photo.File.Stat()
	if err != nil {
		h.writeError(c, err)
		return
	}

	setEntityTag(c, photo.Version)
	isHead := c.Request.Method == http.MethodHead
	if !isHead && matchesEntityTag(c.GetHeader("If-None-Match"), photo.Version) {
		c.Status(http.StatusNotModified)
		return
	}
	c.Header("Content-Type", photo.ContentType)
	c.Header("Content-Length", strconv.FormatInt(info.Size(), 10))
	if isHead {
		return
	}
	if _, err := io.Copy(h.newDownloadWriter(c), photo.File); err != nil {
		abortResponse(c, err)
	}
}
