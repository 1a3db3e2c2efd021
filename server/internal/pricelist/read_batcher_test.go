package pricelist

import (
	"context"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newNumberingBatcher returns a batcher whose queries take a second, on synctest's clock, and
// return their ordinal as the entity tag.
func newNumberingBatcher() *readBatcher {
	var queryCount atomic.Int32
	return newReadBatcher(func(context.Context, Code) (Document, error) {
		ordinal := queryCount.Add(1)
		time.Sleep(time.Second)
		return Document{EntityTag: strconv.Itoa(int(ordinal))}, nil
	})
}

func TestReadersThatArriveDuringAQueryShareTheNextOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		batcher := newNumberingBatcher()
		actual := make([]string, 4)
		var group sync.WaitGroup

		for index := range actual {
			group.Go(func() {
				document, err := batcher.read(t.Context(), "AAAAAAAA")
				assert.NoError(t, err)
				actual[index] = document.EntityTag
			})
			synctest.Wait()
		}
		group.Wait()

		assert.Equal(t, []string{"1", "2", "2", "2"}, actual)
	})
}

func TestReaderThatTimesOutLeavesNoBatchBehind(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		batcher := newNumberingBatcher()
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()

		_, err := batcher.read(ctx, "AAAAAAAA")
		time.Sleep(time.Second)
		synctest.Wait()

		require.ErrorIs(t, err, context.DeadlineExceeded)
		assert.Empty(t, batcher.nextBatches)
	})
}
