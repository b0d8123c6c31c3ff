package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

const (
	otpCodeLifetime = 10 * time.Minute
	otpCodeRange    = 1_000_000
)

// ErrMailUnavailable is returned together with the mailer's error.
var ErrMailUnavailable = apperror.New(apperror.KindUnavailable, api.ErrorCodeMailUnavailable,
	"the mail server did not accept the sign-in code")

// RequestOTPCode mails a new sign-in code, which replaces the previous one of the same allowance.
func (s *Service) RequestOTPCode(ctx context.Context, input api.OTPRequestInput, clientIP string) error {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(otpCodeRange))
	if err != nil {
		return fmt.Errorf("draw sign-in code: %w", err)
	}
	codeID, otpCode, networkHash := database.NewID(), fmt.Sprintf("%06d", number), s.hashNetwork(clientIP)
	err = s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		allowance, err := s.lockAllowance(ctx, tx, email, input.DeviceToken)
		if err != nil {
			return err
		}
		if err := s.requireCodeAvailable(ctx, tx, allowance, networkHash); err != nil {
			return err
		}
		return tx.Pipelined.InsertOTPCode(ctx, sqlc.InsertOTPCodeParams{
			ID:              codeID,
			Email:           email,
			DeviceTokenHash: allowance.deviceTokenHash,
			NetworkHash:     networkHash,
			CodeHash:        s.computeHash("otp", codeID.String(), otpCode),
			CreatedAt:       s.clock.Now(),
		})
	})
	if err != nil {
		return err
	}
	// A caller that disconnects must not get a delivered code removed from the allowance's count.
	return s.sendOTPCode(context.WithoutCancel(ctx), codeID, email, otpCode)
}

// sendOTPCode mails a stored code. An unsent code is deleted, so an outage uses up no allowance.
func (s *Service) sendOTPCode(ctx context.Context, codeID uuid.UUID, email, otpCode string) error {
	err := s.mailer.Send(ctx, mail.Message{
		Recipient: email,
		Subject:   "Your Nightjar sign-in code",
		Body: fmt.Sprintf("Enter this code in the app. It works once, within %.0f minutes.\n\n"+
			"If you didn't ask for it, you can ignore this e-mail.", otpCodeLifetime.Minutes()),
		OTPCode: otpCode,
	})
	if err != nil {
		return errors.Join(ErrMailUnavailable, err, s.db.DeleteUnsentOTPCode(ctx, codeID))
	}
	return nil
}
