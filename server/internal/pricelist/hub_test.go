package pricelist

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallybox/server/internal/api"
)

func TestBroadcastEndsASubscriptionThatFallsBehind(t *testing.T) {
	hub := NewHub(1)
	subscription, err := hub.Subscribe("AAAAAAAA")
	require.NoError(t, err)

	for range subscriptionBufferSize + 1 {
		hub.Broadcast(api.PriceListEvent{Code: "AAAAAAAA"})
	}

	var receivedCount int
	for range subscription.Events() {
		receivedCount++
	}
	assert.Equal(t, subscriptionBufferSize, receivedCount)
}

func TestUnsubscribingTwiceFreesOneSlot(t *testing.T) {
	hub := NewHub(1)
	subscription, err := hub.Subscribe("AAAAAAAA")
	require.NoError(t, err)

	hub.Unsubscribe(subscription)
	hub.Unsubscribe(subscription)

	_, err = hub.Subscribe("AAAAAAAA")
	require.NoError(t, err)
	_, err = hub.Subscribe("AAAAAAAA")
	require.Error(t, err)
}
