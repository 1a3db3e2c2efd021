package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/pricelist"
)

func (h *handlers) PublishList(c *gin.Context) {
	var input api.PriceListInput
	if err := h.decodeBody(c, "PriceListInput", &input); err != nil {
		h.writeError(c, err)
		return
	}
	summary, err := h.Lists.Publish(c.Request.Context(), getSession(c).AccountID, input)
	h.writeResult(c, http.StatusCreated, summary, err)
}

func (h *handlers) RepublishList(c *gin.Context, code api.Code) {
	var input api.PriceListInput
	if err := h.decodeBody(c, "PriceListInput", &input); err != nil {
		h.writeError(c, err)
		return
	}
	summary, err := h.Lists.Republish(c.Request.Context(), getSession(c).AccountID, pricelist.NormalizeCode(code), input)
	h.writeResult(c, http.StatusOK, summary, err)
}

func (h *handlers) RevokeList(c *gin.Context, code api.Code) {
	h.writeEmptyResult(c, h.Lists.Revoke(c.Request.Context(), getSession(c).AccountID, pricelist.NormalizeCode(code)))
}

func (h *handlers) ListOwnLists(c *gin.Context) {
	lists, err := h.Lists.ListOwned(c.Request.Context(), getSession(c).AccountID)
	h.writeResult(c, http.StatusOK, api.PriceListCollection{Lists: lists}, err)
}

func (h *handlers) GetList(c *gin.Context, code api.Code, params api.GetListParams) {
	document, err := h.Lists.ReadDocument(c.Request.Context(), pricelist.NormalizeCode(code))
	if err != nil {
		h.writeError(c, err)
		return
	}
	setEntityTag(c, document.EntityTag)
	if matchesEntityTag(getOrEmpty(params.IfNoneMatch), document.EntityTag) {
		c.Status(http.StatusNotModified)
		return
	}
	c.Data(http.StatusOK, jsonContentType, document.JSON)
}

func (h *handlers) GetListMedia(c *gin.Context, code api.Code, key api.Key) {
	accountID, err := h.Lists.FindPhotoOwner(c.Request.Context(), pricelist.NormalizeCode(code), key)
	if err != nil {
		h.writeError(c, err)
		return
	}
	h.writePhoto(c, accountID, key)
}
