// Package pricelist stores shared price lists and tells their viewers about changes.
package pricelist

import (
	"context"
	"fmt"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// ErrNotFound is the one answer for an unknown code, a revoked list and another account's list.
var ErrNotFound = apierror.New(api.ErrorCodeNotFound, "no live list has this code")

// Store reads and writes the lists of all accounts.
type Store struct {
	db            *gorm.DB
	publicURL     string
	maxLiveCount  int
	documents     *readBatcher
	documentCache *lru.Cache[Code, Document]
}

type record struct {
	Code      Code `gorm:"primaryKey"`
	AccountID account.ID
	Level     int
	Title     *string
	Currency  *string
	ItemCount int
	Document  []byte
	EntityTag string
	CreatedAt time.Time
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

func (record) TableName() string { return "price_lists" }

// NewStore returns a Store that allows an account maxLiveCount live lists.
func NewStore(db *gorm.DB, publicURL string, maxLiveCount int) (*Store, error) {
	documentCache, err := lru.New[Code, Document](maxCachedDocumentCount)
	if err != nil {
		return nil, fmt.Errorf("create document cache: %w", err)
	}
	store := &Store{db: db, publicURL: publicURL, maxLiveCount: maxLiveCount, documentCache: documentCache}
	store.documents = newReadBatcher(store.queryDocument)
	return store, nil
}

// ListOwned returns the account's live lists, newest first.
func (s *Store) ListOwned(ctx context.Context, accountID account.ID) ([]api.PriceListSummary, error) {
	var rows []record
	if err := selectOwned(s.db.WithContext(ctx), accountID).Omit("document").Order("created_at DESC, code").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list price lists: %w", err)
	}
	summaries := make([]api.PriceListSummary, len(rows))
	for index, row := range rows {
		summaries[index] = s.buildSummary(row)
	}
	return summaries, nil
}

// DeleteRevoked removes the contents of revoked lists. Their codes stay reserved.
func (s *Store) DeleteRevoked(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("revoked_at IS NOT NULL").Delete(&record{}).Error; err != nil {
		return fmt.Errorf("delete revoked lists: %w", err)
	}
	return nil
}

func selectOwned(db *gorm.DB, accountID account.ID) *gorm.DB {
	return db.Model(&record{}).Where("account_id = ? AND revoked_at IS NULL", accountID)
}

func (s *Store) buildSummary(row record) api.PriceListSummary {
	return api.PriceListSummary{
		Code:      string(row.Code),
		URL:       s.publicURL + "/l/" + string(row.Code),
		Level:     row.Level,
		Title:     row.Title,
		Currency:  row.Currency,
		ItemCount: row.ItemCount,
		CreatedAt: row.CreatedAt.UTC(),
		UpdatedAt: row.UpdatedAt.UTC(),
	}
}
