package main

import (
	"encoding/json"
	"net/http"
	"net/netip"

	"tallybox/server/dev/inbox"
)

// addInboxRoute serves GET /dev/inbox?email=ADDRESS, from which browser tests read a mailed code.
// It answers loopback clients only and sends no CORS headers, so neither a device on the LAN nor a
// web page can read codes.
func addInboxRoute(next http.Handler, mailInbox *inbox.Inbox) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method != http.MethodGet || request.URL.Path != "/dev/inbox" || !isLoopback(request.RemoteAddr) {
			next.ServeHTTP(writer, request)
			return
		}
		message, isFound := mailInbox.FindLatest(request.URL.Query().Get("email"))
		if !isFound {
			http.Error(writer, "no mail was sent to this address", http.StatusNotFound)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		writer.Header().Set("Cache-Control", "no-store")
		_ = json.NewEncoder(writer).Encode(map[string]string{"code": message.Code}) // It fails only if the client has gone.
	})
}

func isLoopback(remoteAddress string) bool {
	address, err := netip.ParseAddrPort(remoteAddress)
	return err == nil && address.Addr().Unmap().IsLoopback()
}
