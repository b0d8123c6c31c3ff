package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"strings"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

const maximumAttemptsPerCode = 5

var errOTPInvalid = apperror.New(apperror.KindInvalid, api.ErrorCodeOTPInvalid, "otpCode is wrong, expired or used")

// VerifyOTPCode exchanges a sign-in code for a session, and creates the account on first use.
func (s *Service) VerifyOTPCode(ctx context.Context, input api.OTPVerificationInput) (api.Session, error) {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return api.Session{}, err
	}
	var session api.Session
	var isValid bool
	// A wrong code is refused only after the transaction, which has to commit the failed attempt.
	err = s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		allowance, err := s.lockAllowance(ctx, tx, email, input.DeviceToken)
		if err != nil {
			return err
		}
		isValid, err = s.attemptOTPCode(ctx, tx, allowance, strings.Join(strings.Fields(input.OTPCode), ""))
		if err != nil || !isValid {
			return err
		}
		session, err = s.signIn(ctx, tx, email, input.DeviceToken)
		return err
	})
	if err == nil && !isValid {
		return api.Session{}, errOTPInvalid
	}
	return session, err
}

// attemptOTPCode compares otpCode with the allowance's latest code, and records the outcome.
func (s *Service) attemptOTPCode(ctx context.Context, tx *database.Tx, allowance allowance, otpCode string) (isValid bool, err error) {
	stored, err := tx.LockLatestOTPCode(ctx, sqlc.LockLatestOTPCodeParams{Email: allowance.email, DeviceTokenHash: allowance.deviceTokenHash})
	if database.IsNoRows(err) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("read latest sign-in code: %w", err)
	}
	isExpired := s.clock.Now().Sub(stored.CreatedAt) >= otpCodeLifetime
	if isExpired || stored.IsUsed || stored.FailedAttemptCount >= maximumAttemptsPerCode {
		return false, nil
	}
	if !hmac.Equal(stored.CodeHash, s.computeHash("otp", stored.ID.String(), otpCode)) {
		return false, tx.Pipelined.RecordFailedOTPAttempt(ctx, stored.ID)
	}
	return true, tx.Pipelined.MarkOTPCodeUsed(ctx, stored.ID)
}

func (s *Service) signIn(ctx context.Context, tx *database.Tx, email string, submittedDeviceToken *string) (api.Session, error) {
	account, err := FindOrCreateUser(ctx, tx, email, s.clock.Now())
	if err != nil {
		return api.Session{}, err
	}
	sessionID := database.NewID()
	token, err := s.insertSession(ctx, tx.Pipelined, sessionID, account.ID)
	if err != nil {
		return api.Session{}, err
	}
	deviceToken, err := s.selectDeviceToken(ctx, tx, submittedDeviceToken)
	if err != nil {
		return api.Session{}, err
	}
	err = tx.Pipelined.UpsertKnownDevice(ctx, sqlc.UpsertKnownDeviceParams{
		TokenHash: s.computeHash("device", deviceToken), UserID: account.ID, LatestSessionID: sessionID,
	})
	return api.Session{Token: token, DeviceToken: deviceToken, User: account}, err
}

// selectDeviceToken keeps a token that this server issued, so one phone can be known to several
// accounts. Any other token is replaced, because it could be guessable.
func (s *Service) selectDeviceToken(ctx context.Context, tx *database.Tx, submittedToken *string) (string, error) {
	if submittedToken == nil {
		return rand.Text(), nil
	}
	isIssued, err := tx.IsDeviceTokenIssued(ctx, s.computeHash("device", *submittedToken))
	if err != nil {
		return "", fmt.Errorf("look up device token: %w", err)
	}
	if !isIssued {
		return rand.Text(), nil
	}
	return *submittedToken, nil
}
