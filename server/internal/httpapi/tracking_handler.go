package httpapi

import (
	"cmp"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/tracking"
)

func (h *handlers) TrackParcel(c *gin.Context, number api.TrackingNumber, params api.TrackParcelParams) {
	query := tracking.Query{Number: number, Carrier: getOrEmpty(params.Carrier), PhoneSuffix: getOrEmpty(params.PhoneSuffix)}
	err := cmp.Or(
		h.validateParameter("TrackingNumber", "number", query.Number),
		h.validateParameter("CarrierHint", "carrier", query.Carrier),
		h.validateParameter("PhoneSuffix", "phoneSuffix", query.PhoneSuffix),
	)
	if err != nil {
		h.writeError(c, err)
		return
	}
	parcel, err := h.Tracking.Track(c.Request.Context(), query)
	h.writeResult(c, http.StatusOK, parcel, err)
}

func (h *handlers) validateParameter(schemaName, name, value string) error {
	if !utf8.ValidString(value) || strings.ContainsRune(value, 0) {
		return apierror.New(api.ErrorCodeValidationFailed, "%s must be valid UTF-8 without NUL", name)
	}
	return h.validateValue(schemaName, name, value)
}
