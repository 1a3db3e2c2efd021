// Package auth implements sign-in by mailed code, and sessions.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"

	"gorm.io/gorm"

	"tallybox/server/internal/locale"
)

// CodeSender delivers a sign-in code.
type CodeSender interface {
	SendCode(ctx context.Context, recipient, code string, language locale.Language) error
}

// Service issues and checks codes and sessions.
type Service struct {
	db     *gorm.DB
	sender CodeSender
	secret []byte
	// hashKey is derived from secret, so that no stored hash is also a valid token signature.
	hashKey []byte
}

// NewService returns a Service that signs tokens with secret.
func NewService(db *gorm.DB, sender CodeSender, secret string) *Service {
	return &Service{
		db:      db,
		sender:  sender,
		secret:  []byte(secret),
		hashKey: computeHMAC([]byte(secret), "sign-in hash key"),
	}
}

// DeleteExpired removes the sessions, codes and failures that no query reads any longer.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Exec(`DELETE FROM sessions WHERE expires_at <= now()`).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	if err := codeLimit.deleteExpired(db); err != nil {
		return err
	}
	return failureLimit.deleteExpired(db)
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
