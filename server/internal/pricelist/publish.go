package pricelist

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// Publish stores input, which satisfies the PriceListInput schema, under a new code.
func (s *Store) Publish(ctx context.Context, accountID account.ID, input api.PriceListInput) (api.PriceListSummary, error) {
	row := record{AccountID: accountID}
	err := account.RunLocked(ctx, s.db, accountID, func(tx *gorm.DB) (err error) {
		if err := s.enforceListCount(tx, accountID); err != nil {
			return err
		}
		if row.Code, err = issueCode(tx, generateCode); err != nil {
			return err
		}
		if err := row.setContents(input); err != nil {
			return err
		}
		row.CreatedAt = row.UpdatedAt
		if err := tx.Create(&row).Error; err != nil {
			return fmt.Errorf("insert list: %w", err)
		}
		return replacePhotoKeys(tx, row.Code, input.Items)
	})
	if err != nil {
		return api.PriceListSummary{}, err
	}
	return s.buildSummary(row), nil
}

// Republish replaces the contents of the account's live list.
func (s *Store) Republish(ctx context.Context, accountID account.ID, code Code, input api.PriceListInput) (api.PriceListSummary, error) {
	var row record
	err := account.RunLocked(ctx, s.db, accountID, func(tx *gorm.DB) error {
		err := selectOwned(tx, accountID).Omit("document").Take(&row, "code = ?", code).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return ErrNotFound
		}
		if err != nil {
			return fmt.Errorf("read list: %w", err)
		}
		if err := row.setContents(input); err != nil {
			return err
		}
		// Save writes every field, so a title or currency that input leaves out is cleared.
		if err := tx.Save(&row).Error; err != nil {
			return fmt.Errorf("update list: %w", err)
		}
		return replacePhotoKeys(tx, code, input.Items)
	})
	if err != nil {
		return api.PriceListSummary{}, err
	}
	return s.buildSummary(row), nil
}

// Revoke makes the account's live list unavailable.
func (s *Store) Revoke(ctx context.Context, accountID account.ID, code Code) error {
	return account.RunLocked(ctx, s.db, accountID, func(tx *gorm.DB) error {
		result := selectOwned(tx, accountID).Where("code = ?", code).Update("revoked_at", gorm.Expr("now()"))
		if result.Error != nil {
			return fmt.Errorf("revoke list: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrNotFound
		}
		return nil
	})
}

func (s *Store) enforceListCount(tx *gorm.DB, accountID account.ID) error {
	var liveCount int64
	if err := selectOwned(tx, accountID).Count(&liveCount).Error; err != nil {
		return fmt.Errorf("count lists: %w", err)
	}
	if liveCount >= int64(s.maxLiveCount) {
		return apierror.New(api.ErrorCodeQuotaExceeded, "the account already has %d live lists", s.maxLiveCount)
	}
	return nil
}

func (r *record) setContents(input api.PriceListInput) (err error) {
	r.Level = input.Level
	r.Title = input.Title
	r.Currency = input.Currency
	r.ItemCount = len(input.Items)
	r.UpdatedAt = time.Now().UTC().Truncate(time.Millisecond)
	r.EntityTag = rand.Text()
	r.Document, err = json.Marshal(api.PriceList{
		Code:      string(r.Code),
		Title:     r.Title,
		Currency:  r.Currency,
		UpdatedAt: r.UpdatedAt,
		Items:     input.Items,
	})
	return err
}

func replacePhotoKeys(tx *gorm.DB, code Code, items []api.PriceListItem) error {
	var keys []string
	for _, item := range items {
		if item.PhotoKey != nil {
			keys = append(keys, *item.PhotoKey)
		}
	}
	if err := tx.Exec(`DELETE FROM price_list_photos WHERE code = ?`, code).Error; err != nil {
		return fmt.Errorf("delete photo keys: %w", err)
	}
	// GORM would bind a slice as one parameter per element. A valid key contains no comma.
	err := tx.Exec(`
		INSERT INTO price_list_photos (code, media_key)
		SELECT DISTINCT ?::text, unnest(string_to_array(?, ','))`, code, strings.Join(keys, ",")).Error
	if err != nil {
		return fmt.Errorf("insert photo keys: %w", err)
	}
	return nil
}
