package pricelist

import (
	"sync"
	"time"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

const (
	subscriptionBufferSize = 16
	hubFullRetryAfter      = 30 * time.Second
)

// Hub distributes list events to the viewers that are connected to this replica.
type Hub struct {
	maxCount int

	mutex         sync.Mutex
	subscriptions map[Code]map[*Subscription]struct{}
	count         int
}

// Subscription receives the events of one list.
type Subscription struct {
	code   Code
	events chan api.PriceListEvent
}

// NewHub returns a Hub that holds at most maxCount subscriptions.
func NewHub(maxCount int) *Hub {
	return &Hub{maxCount: maxCount, subscriptions: map[Code]map[*Subscription]struct{}{}}
}

// Events is closed when the subscription ends, which includes whenever an event may have been lost.
func (s *Subscription) Events() <-chan api.PriceListEvent {
	return s.events
}

// Subscribe starts a subscription to code. The caller passes it to Unsubscribe.
func (h *Hub) Subscribe(code Code) (*Subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.count >= h.maxCount {
		return nil, apierror.NewRateLimited("the server has too many live viewers", hubFullRetryAfter)
	}
	subscription := &Subscription{code: code, events: make(chan api.PriceListEvent, subscriptionBufferSize)}
	if h.subscriptions[code] == nil {
		h.subscriptions[code] = map[*Subscription]struct{}{}
	}
	h.subscriptions[code][subscription] = struct{}{}
	h.count++
	return subscription, nil
}

// Unsubscribe ends subscription unless it has ended already.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(subscription)
}

// UnsubscribeAll ends every subscription.
func (h *Hub) UnsubscribeAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriptions := range h.subscriptions {
		for subscription := range subscriptions {
			h.removeLocked(subscription)
		}
	}
}

// Broadcast never blocks: it ends a subscription whose buffer is full.
func (h *Hub) Broadcast(event api.PriceListEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscription := range h.subscriptions[Code(event.Code)] {
		select {
		case subscription.events <- event:
		default:
			h.removeLocked(subscription)
		}
	}
}

func (h *Hub) removeLocked(subscription *Subscription) {
	subscriptions := h.subscriptions[subscription.code]
	if _, isActive := subscriptions[subscription]; !isActive {
		return
	}
	close(subscription.events)
	delete(subscriptions, subscription)
	if len(subscriptions) == 0 {
		delete(h.subscriptions, subscription.code)
	}
	h.count--
}
