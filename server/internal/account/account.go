// Package account owns the account row: its lock, its storage quota and its deletion.
package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

// ID is an account's UUID.
type ID string

var errDeleted = apierror.New(api.ErrorCodeSessionExpired, "the account has been deleted")

// FindOrCreate returns the account of a normalized address.
func FindOrCreate(tx *gorm.DB, email string) (ID, error) {
	var id ID
	// DO NOTHING would return no row for an existing account.
	err := tx.Raw(`
		INSERT INTO accounts (email) VALUES (?)
		ON CONFLICT (email) DO UPDATE SET email = excluded.email
		RETURNING id`, email).Row().Scan(&id)
	if err != nil {
		return "", fmt.Errorf("find or create account: %w", err)
	}
	return id, nil
}

// RunLocked runs operation in a transaction that holds the account's row lock. Every write to an
// account's backups, media and lists goes through it, which serializes revision numbers, the quota
// and clean-up across replicas.
func RunLocked(ctx context.Context, db *gorm.DB, id ID, operation func(tx *gorm.DB) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(`SELECT FROM accounts WHERE id = ? FOR NO KEY UPDATE`, id)
		if result.Error != nil {
			return fmt.Errorf("lock account: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return errDeleted
		}
		return operation(tx)
	})
}

// Delete removes the account. Its sessions, backups, media rows and lists follow by cascade.
func Delete(ctx context.Context, db *gorm.DB, id ID) error {
	if err := db.WithContext(ctx).Exec(`DELETE FROM accounts WHERE id = ?`, id).Error; err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}
