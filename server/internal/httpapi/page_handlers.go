package httpapi

import (
	"cmp"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/listpage"
	"tallybox/server/internal/locale"
	"tallybox/server/internal/pricelist"
)

const listPageRoute = "/l/:code"

func (h *handlers) GetListPage(c *gin.Context, code api.Code, _ api.GetListPageParams) {
	list, entityTag, err := h.Lists.ReadWithStoredPhotos(c.Request.Context(), pricelist.NormalizeCode(code))
	if err != nil {
		h.writeError(c, err)
		return
	}
	page, err := h.Pages.RenderList(list, entityTag, selectPageLanguage(c))
	if err != nil {
		h.writeError(c, err)
		return
	}
	h.writePage(c, http.StatusOK, page)
}

// HeadListPage relies on net/http to discard the body.
func (h *handlers) HeadListPage(c *gin.Context, code api.Code) {
	h.GetListPage(c, code, api.GetListPageParams{})
}

func (h *handlers) GetPageAsset(c *gin.Context, name string) {
	asset, isKnown := h.Pages.FindAsset(name)
	if !isKnown {
		h.writeError(c, apierror.New(api.ErrorCodeNotFound, "no asset has this name"))
		return
	}
	// Pages add a digest of the assets to their URLs.
	c.Header("Cache-Control", "public, max-age=86400")
	c.Data(http.StatusOK, asset.ContentType, asset.Content)
}

func (h *handlers) writeErrorPage(c *gin.Context, status int) {
	render := h.Pages.RenderFailure
	if status == http.StatusNotFound {
		render = h.Pages.RenderUnavailable
	}
	page, err := render(selectPageLanguage(c))
	if err != nil {
		abortResponse(c, err)
	}
	h.writePage(c, status, page)
}

func (h *handlers) writePage(c *gin.Context, status int, page []byte) {
	c.Header("Content-Security-Policy", listpage.ContentSecurityPolicy)
	c.Header("Referrer-Policy", "no-referrer")
	c.Status(status)
	h.streamResponse(c, "text/html; charset=utf-8", int64(len(page)), func(destination io.Writer) error {
		_, err := destination.Write(page)
		return err
	})
}

// selectPageLanguage reads the request itself, because a rate limit answers before parameters are bound.
func selectPageLanguage(c *gin.Context) locale.Language {
	return locale.Match(cmp.Or(c.Query("lang"), c.GetHeader("Accept-Language")))
}
