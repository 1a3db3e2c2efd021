package pricelist

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/media"
)

// DocumentQuery is the one statement behind GET /lists/{code}. Its parameters are an entity tag
// and a code. If the list has that tag, the document is NULL and is neither decompressed nor sent.
const DocumentQuery = `
	SELECT CASE WHEN entity_tag <> ? THEN document END, entity_tag
	FROM price_lists WHERE code = ? AND revoked_at IS NULL`

// The document cache holds at most 64 MB. A list of 2,000 typical items has about 170 KB.
const (
	maxCachedDocumentCount = 256
	maxCachedDocumentBytes = 256 << 10
)

// Document is a live list, encoded as the PriceList schema.
type Document struct {
	JSON      []byte
	EntityTag string
}

// ReadDocument returns the live list with code. Callers share its JSON and must not modify it.
func (s *Store) ReadDocument(ctx context.Context, code Code) (Document, error) {
	return s.documents.read(ctx, code)
}

// queryDocument always asks the database, so a cached document is never served stale.
func (s *Store) queryDocument(ctx context.Context, code Code) (Document, error) {
	cached, _ := s.documentCache.Get(code)
	var document Document
	err := s.db.WithContext(ctx).Raw(DocumentQuery, cached.EntityTag, code).Row().Scan(&document.JSON, &document.EntityTag)
	if errors.Is(err, sql.ErrNoRows) {
		s.documentCache.Remove(code)
		return Document{}, ErrNotFound
	}
	if err != nil {
		return Document{}, fmt.Errorf("read list document: %w", err)
	}
	if document.EntityTag == cached.EntityTag {
		return cached, nil
	}
	if len(document.JSON) <= maxCachedDocumentBytes {
		s.documentCache.Add(code, document)
	}
	return document, nil
}

// EnsureLive returns ErrNotFound unless a live list has code.
func (s *Store) EnsureLive(ctx context.Context, code Code) error {
	var liveCount int64
	err := s.db.WithContext(ctx).Model(&record{}).Where("code = ? AND revoked_at IS NULL", code).Count(&liveCount).Error
	if err != nil {
		return fmt.Errorf("find list: %w", err)
	}
	if liveCount == 0 {
		return ErrNotFound
	}
	return nil
}

// ReadWithStoredPhotos returns the live list with code, without the photo keys that its owner has
// not uploaded, and its entity tag.
func (s *Store) ReadWithStoredPhotos(ctx context.Context, code Code) (list api.PriceList, entityTag string, err error) {
	document, err := s.ReadDocument(ctx, code)
	if err != nil {
		return api.PriceList{}, "", err
	}
	if err := json.Unmarshal(document.JSON, &list); err != nil {
		return api.PriceList{}, "", fmt.Errorf("decode list document: %w", err)
	}

	var storedKeys []string
	err = s.db.WithContext(ctx).Raw(`
		SELECT media.key FROM price_list_photos
		JOIN price_lists USING (code)
		JOIN media ON media.account_id = price_lists.account_id AND media.key = media_key
		WHERE code = ?`, code).Scan(&storedKeys).Error
	if err != nil {
		return api.PriceList{}, "", fmt.Errorf("read stored photo keys: %w", err)
	}
	isStored := make(map[string]bool, len(storedKeys))
	for _, key := range storedKeys {
		isStored[key] = true
	}
	for index, item := range list.Items {
		if item.PhotoKey != nil && !isStored[*item.PhotoKey] {
			list.Items[index].PhotoKey = nil
		}
	}
	return list, document.EntityTag, nil
}

// FindPhotoOwner returns the account whose photo key is shown by the live list with code.
func (s *Store) FindPhotoOwner(ctx context.Context, code Code, key string) (account.ID, error) {
	if err := media.ValidateKey(key); err != nil {
		return "", err
	}
	var accountID account.ID
	err := s.db.WithContext(ctx).Raw(`
		SELECT account_id FROM price_lists JOIN price_list_photos USING (code)
		WHERE code = ? AND media_key = ? AND revoked_at IS NULL`, code, key).Row().Scan(&accountID)
	if errors.Is(err, sql.ErrNoRows) {
		return "", media.ErrNotFound
	}
	if err != nil {
		return "", fmt.Errorf("find photo owner: %w", err)
	}
	return accountID, nil
}
