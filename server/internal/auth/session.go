package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"tallybox/server/internal/account"
	"tallybox/server/internal/api"
	"tallybox/server/internal/apierror"
)

const (
	sessionLifetime = 365 * 24 * time.Hour
	tokenIssuer     = "tallybox"
)

var errSessionExpired = apierror.New(api.ErrorCodeSessionExpired, "the bearer token is missing, not valid or expired")

// Session is one signed-in device.
type Session struct {
	ID        string `gorm:"default:gen_random_uuid()"`
	AccountID account.ID
	ExpiresAt time.Time
}

// Authenticate returns the session of token. It reads the session's row, so that a sign-out takes
// effect at once on every replica.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
	)
	if err != nil {
		return Session{}, errSessionExpired
	}

	var session Session
	err = s.db.WithContext(ctx).Take(&session, "id = ? AND expires_at > now()", claims.ID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, errSessionExpired
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	return session, nil
}

// SignOut ends session.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Delete(&session).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) createSession(tx *gorm.DB, email string) (string, error) {
	accountID, err := account.FindOrCreate(tx, email)
	if err != nil {
		return "", err
	}
	session := Session{AccountID: accountID, ExpiresAt: time.Now().Add(sessionLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID,
		Issuer:    tokenIssuer,
		Subject:   string(accountID),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.secret)
}
