package pricelist

import (
	"context"
	"sync"
	"time"
)

const batchQueryTimeout = 10 * time.Second

// readBatcher lets concurrent readers of one list share a query, as when every viewer answers a
// republish. A reader joins only a query that has not started yet. Unlike with a cache or
// singleflight, it therefore sees every change that was committed before it called read.
type readBatcher struct {
	query documentQuery

	mutex sync.Mutex
	// nextBatches has an entry for each code whose runBatches is running. The value is nil until
	// a reader is waiting.
	nextBatches map[Code]*readBatch
}

type documentQuery func(ctx context.Context, code Code) (Document, error)

type readBatch struct {
	done     chan struct{}
	document Document
	err      error
}

func newReadBatcher(query documentQuery) *readBatcher {
	return &readBatcher{query: query, nextBatches: map[Code]*readBatch{}}
}

func (b *readBatcher) read(ctx context.Context, code Code) (Document, error) {
	batch := b.joinNextBatch(code)
	select {
	case <-batch.done:
		return batch.document, batch.err
	case <-ctx.Done():
		return Document{}, ctx.Err()
	}
}

func (b *readBatcher) joinNextBatch(code Code) *readBatch {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	batch, isRunning := b.nextBatches[code]
	if batch == nil {
		batch = &readBatch{done: make(chan struct{})}
		b.nextBatches[code] = batch
	}
	if !isRunning {
		go b.runBatches(code)
	}
	return batch
}

// runBatches runs one query at a time until no reader of code is waiting.
func (b *readBatcher) runBatches(code Code) {
	for batch := b.takeNextBatch(code); batch != nil; batch = b.takeNextBatch(code) {
		// The query is shared, so it does not end with the context of any one reader.
		ctx, cancel := context.WithTimeout(context.Background(), batchQueryTimeout)
		batch.document, batch.err = b.query(ctx, code)
		cancel()
		close(batch.done)
	}
}

func (b *readBatcher) takeNextBatch(code Code) *readBatch {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	batch := b.nextBatches[code]
	if batch == nil {
		delete(b.nextBatches, code)
	} else {
		b.nextBatches[code] = nil
	}
	return batch
}
