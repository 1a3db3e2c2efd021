package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"

	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
	"tallybox/server/internal/locale"
)

const (
	codeLifetime        = 10 * time.Minute
	maxAttemptCount     = 5
	codeRollbackTimeout = 2 * time.Second
)

var errInvalidCode = apierror.New(api.ErrorCodeInvalidCode, "code is wrong, expired or already used")

type signInCode struct {
	ID        int64
	EmailHash []byte
	CodeHash  []byte
}

type signInFailure struct {
	ID        int64
	EmailHash []byte
}

// RequestCode mails a new code, which replaces the address's previous one.
func (s *Service) RequestCode(ctx context.Context, emailInput string, language locale.Language) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}

	record := signInCode{CodeHash: s.hashCode(email, code)}
	err = s.runLocked(ctx, email, func(tx *gorm.DB, emailHash []byte) error {
		if err := codeLimit.enforce(tx, emailHash); err != nil {
			return err
		}
		record.EmailHash = emailHash
		return tx.Create(&record).Error
	})
	if err != nil {
		return fmt.Errorf("store code: %w", err)
	}

	// A client that disconnects must not cancel the delivery: the mail might still arrive while its
	// row is deleted below, and so escape the hourly limit.
	ctx = context.WithoutCancel(ctx)
	if err := s.sender.SendCode(ctx, email, code, language); err != nil {
		return apierror.Wrap(errors.Join(err, s.deleteCode(ctx, record.ID)), api.ErrorCodeMailFailed, "the code could not be mailed")
	}
	return nil
}

// VerifyCode uses up the address's latest code and returns the token of a new session.
func (s *Service) VerifyCode(ctx context.Context, emailInput, code string) (string, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return "", err
	}

	// A wrong code leaves token empty without an error, so that the failure counts are committed.
	var token string
	err = s.runLocked(ctx, email, func(tx *gorm.DB, emailHash []byte) error {
		if err := failureLimit.enforce(tx, emailHash); err != nil {
			return err
		}
		isAccepted, err := attemptCode(tx, emailHash, s.hashCode(email, strings.TrimSpace(code)))
		if err != nil {
			return err
		}
		if !isAccepted {
			return tx.Create(&signInFailure{EmailHash: emailHash}).Error
		}
		token, err = s.createSession(tx, email)
		return err
	})
	if err != nil {
		return "", fmt.Errorf("verify code: %w", err)
	}
	if token == "" {
		return "", errInvalidCode
	}
	return token, nil
}

// attemptCode counts one attempt on the address's latest code, and marks it used if it matches.
func attemptCode(tx *gorm.DB, emailHash, codeHash []byte) (bool, error) {
	var latest signInCode
	result := tx.Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email_hash = ?)
			AND NOT is_used AND attempt_count < ? AND created_at > now() - make_interval(secs => ?)
		RETURNING id, code_hash`, emailHash, maxAttemptCount, codeLifetime.Seconds()).Scan(&latest)
	if result.Error != nil {
		return false, result.Error
	}
	if result.RowsAffected == 0 || !hmac.Equal(latest.CodeHash, codeHash) {
		return false, nil
	}
	return true, tx.Model(&latest).Update("is_used", true).Error
}

// deleteCode withdraws a code that was not delivered, so that a mail outage neither uses up the
// hourly limit nor invalidates the previous code.
func (s *Service) deleteCode(ctx context.Context, codeID int64) error {
	ctx, cancel := context.WithTimeout(ctx, codeRollbackTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Delete(&signInCode{ID: codeID}).Error
}

// runLocked runs operation in a transaction that excludes every other one for the same address,
// on every replica. An advisory lock is needed because the address may have no row yet.
func (s *Service) runLocked(ctx context.Context, email string, operation func(tx *gorm.DB, emailHash []byte) error) error {
	emailHash := computeHMAC(s.hashKey, "email:"+email)
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtextextended(?, 0))`, email).Error; err != nil {
			return err
		}
		return operation(tx, emailHash)
	})
}

func (s *Service) hashCode(email, code string) []byte {
	return computeHMAC(s.hashKey, "code:"+email+":"+code)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
