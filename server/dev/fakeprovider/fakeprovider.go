// Package fakeprovider is a tracking provider on loopback with a fixed set of parcels.
package fakeprovider

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"time"

	"tallybox/server/internal/api"
)

// Every other number is unknown.
const (
	InTransitNumber = "SF1000000000001"
	DeliveredNumber = "SF1000000000002"
	FailingNumber   = "SF1000000000003"
	SlowNumber      = "SF1000000000004"
)

const (
	// slowDelay is longer than the server's timeout for its provider.
	slowDelay      = 30 * time.Second
	eventInterval  = 7*time.Hour + 23*time.Minute
	inTransitCount = 3
)

var eventDescriptions = []string{
	"Picked up, Osaka",
	"Left the sorting centre, Osaka",
	"Cleared customs, Shanghai",
	"Out for delivery, Hangzhou",
	"Delivered and signed for",
}

// Start listens on an ephemeral port. Event times are fixed relative to the start.
func Start() *httptest.Server {
	lastEventTime := time.Now().Add(-2 * time.Hour).Truncate(time.Minute)
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{number}", func(writer http.ResponseWriter, request *http.Request) {
		switch number := request.PathValue("number"); number {
		case InTransitNumber:
			writeParcel(writer, number, eventDescriptions[:inTransitCount], lastEventTime)
		case DeliveredNumber:
			writeParcel(writer, number, eventDescriptions, lastEventTime)
		case FailingNumber:
			http.Error(writer, "carrier gateway failure", http.StatusInternalServerError)
		case SlowNumber:
			select {
			case <-time.After(slowDelay):
				writeParcel(writer, number, eventDescriptions[:1], lastEventTime)
			case <-request.Context().Done():
			}
		default:
			http.NotFound(writer, request)
		}
	})
	return httptest.NewServer(mux)
}

// writeParcel sends the events oldest first, the opposite of the server's order.
func writeParcel(writer http.ResponseWriter, number string, descriptions []string, lastEventTime time.Time) {
	parcel := api.Tracking{Number: number, Carrier: "SF Express"}
	for index, description := range descriptions {
		laterEventCount := len(descriptions) - 1 - index
		eventTime := lastEventTime.Add(-time.Duration(laterEventCount) * eventInterval)
		parcel.Events = append(parcel.Events, api.TrackingEvent{Time: eventTime, Description: description})
	}
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(parcel) // It fails only if the caller has gone.
}
