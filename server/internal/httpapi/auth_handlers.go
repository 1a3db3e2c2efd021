package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/locale"
)

func (h *handlers) RequestCode(c *gin.Context, params api.RequestCodeParams) {
	var request api.CodeRequest
	if err := h.decodeBody(c, "CodeRequest", &request); err != nil {
		h.writeError(c, err)
		return
	}
	language := locale.Match(getOrEmpty(params.AcceptLanguage))
	h.writeEmptyResult(c, h.Auth.RequestCode(c.Request.Context(), request.Email, language))
}

func (h *handlers) VerifyCode(c *gin.Context) {
	var request api.CodeVerification
	if err := h.decodeBody(c, "CodeVerification", &request); err != nil {
		h.writeError(c, err)
		return
	}
	token, err := h.Auth.VerifyCode(c.Request.Context(), request.Email, request.Code)
	h.writeResult(c, http.StatusOK, api.Session{Token: token}, err)
}

func (h *handlers) SignOut(c *gin.Context) {
	h.writeEmptyResult(c, h.Auth.SignOut(c.Request.Context(), getSession(c)))
}

func (h *handlers) DeleteAccount(c *gin.Context) {
	accountID := getSession(c).AccountID
	if err := account.Delete(c.Request.Context(), h.DB, accountID); err != nil {
		h.writeError(c, err)
		return
	}
	h.Media.RemoveAccountDirectory(c.Request.Context(), accountID)
	c.Status(http.StatusNoContent)
}

func getOrEmpty(parameter *string) string {
	if parameter == nil {
		return ""
	}
	return *parameter
}
