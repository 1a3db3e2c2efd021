package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/pricelist"
)

const (
	// viewerPingInterval is below the 60 s after which common proxies drop an idle connection.
	viewerPingInterval = 25 * time.Second
	viewerReadTimeout  = 3 * viewerPingInterval
	viewerWriteTimeout = 10 * time.Second
	viewerBufferBytes  = 512
)

func (h *handlers) WatchList(c *gin.Context, codeText api.Code) {
	code := pricelist.NormalizeCode(codeText)
	// Subscribing before the check leaves no moment in which a revocation is missed.
	subscription, err := h.Hub.Subscribe(code)
	if err != nil {
		h.writeError(c, err)
		return
	}
	defer h.Hub.Unsubscribe(subscription)
	if err := h.Lists.EnsureLive(c.Request.Context(), code); err != nil {
		h.writeError(c, err)
		return
	}

	upgrader := websocket.Upgrader{
		HandshakeTimeout: viewerWriteTimeout,
		ReadBufferSize:   viewerBufferBytes,
		WriteBufferSize:  viewerBufferBytes,
		// The stream is public and uses no credentials, so any origin may open it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(http.ResponseWriter, *http.Request, int, error) {
			h.writeError(c, apierror.New(api.ErrorCodeMalformedRequest, "the request must be a WebSocket handshake"))
		},
	}
	c.Status(http.StatusSwitchingProtocols) // For the log: Upgrade writes to the socket itself.
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // upgrader.Error has answered, or the client has gone.
	}
	defer connection.Close()

	go func() {
		discardMessages(connection)
		h.Hub.Unsubscribe(subscription)
	}()
	forwardEvents(connection, subscription.Events())
}

// discardMessages processes pongs and close frames until the connection ends.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(viewerReadTimeout)) }
	connection.SetReadLimit(viewerBufferBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
}

// forwardEvents is the connection's only writer of data frames.
func forwardEvents(connection *websocket.Conn, events <-chan api.PriceListEvent) {
	pingTicker := time.NewTicker(viewerPingInterval)
	defer pingTicker.Stop()
	for {
		select {
		case <-pingTicker.C:
			if connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(viewerWriteTimeout)) != nil {
				return
			}
		case event, isOpen := <-events:
			if !isOpen {
				writeCloseFrame(connection, websocket.CloseServiceRestart)
				return
			}
			if connection.SetWriteDeadline(time.Now().Add(viewerWriteTimeout)) != nil || connection.WriteJSON(event) != nil {
				return
			}
			if event.Type == api.PriceListEventTypeRevoked {
				writeCloseFrame(connection, websocket.CloseNormalClosure)
				return
			}
		}
	}
}

func writeCloseFrame(connection *websocket.Conn, closeCode int) {
	// The connection is closed next, whether or not the frame arrives.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(viewerWriteTimeout))
}
