package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	tokenLifetime   = 30 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
	tokenIssuer     = "nightjar"
	tokenAudience   = "nightjar-app"
)

var errUnauthenticated = apperror.New(apperror.KindUnauthenticated, api.ErrorCodeUnauthenticated,
	"the bearer token is missing, expired or revoked")

// Actor is the signed-in user of a request, as the database describes them at that moment.
type Actor struct {
	ID          uuid.UUID
	SessionID   uuid.UUID
	Email       string
	DisplayName string
	BirthDate   *time.Time
	Role        api.Role
}

// CreateSession starts a session for userID and returns its token.
func (s *Service) CreateSession(ctx context.Context, queries *sqlc.Queries, userID uuid.UUID) (string, error) {
	return s.insertSession(ctx, queries, database.NewID(), userID)
}

func (s *Service) insertSession(ctx context.Context, queries *sqlc.Queries, sessionID, userID uuid.UUID) (string, error) {
	now := s.clock.Now()
	err := queries.InsertSession(ctx, sqlc.InsertSessionParams{
		ID: sessionID, UserID: userID, CreatedAt: now, ExpiresAt: now.Add(tokenLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("insert session for user %s: %w", userID, err)
	}
	return s.signToken(sessionID, now)
}

// Authenticate returns the user of a token. For a token older than a day it also returns a renewed one.
func (s *Service) Authenticate(ctx context.Context, token string) (actor Actor, renewedToken string, err error) {
	sessionID, issuedAt, err := s.parseToken(token)
	if err != nil {
		return Actor{}, "", errUnauthenticated
	}
	row, err := s.db.GetSessionUser(ctx, sessionID)
	if database.IsNoRows(err) {
		return Actor{}, "", errUnauthenticated
	}
	if err != nil {
		return Actor{}, "", fmt.Errorf("read session %s: %w", sessionID, err)
	}
	actor = Actor{
		ID:          row.ID,
		SessionID:   sessionID,
		Email:       row.Email,
		DisplayName: row.DisplayName,
		BirthDate:   row.BirthDate,
		Role:        api.Role(row.Role),
	}
	if now := s.clock.Now(); now.Sub(issuedAt) > tokenRenewalAge {
		renewedToken, err = s.renewSession(ctx, sessionID, now)
	}
	return actor, renewedToken, err
}

func (s *Service) renewSession(ctx context.Context, sessionID uuid.UUID, now time.Time) (string, error) {
	if err := s.db.ExtendSession(ctx, sqlc.ExtendSessionParams{ID: sessionID, ExpiresAt: now.Add(tokenLifetime)}); err != nil {
		return "", fmt.Errorf("extend session %s: %w", sessionID, err)
	}
	return s.signToken(sessionID, now)
}

func (s *Service) signToken(sessionID uuid.UUID, now time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.signingKey)
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, issuedAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.signingKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return uuid.Nil, time.Time{}, err
	}
	sessionID, err = uuid.Parse(claims.ID)
	return sessionID, claims.ExpiresAt.Add(-tokenLifetime), err
}
