package wallet

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/qrcode"
)

// recognizedUsedCodeCount is how many earlier counter values are tried to tell a used pay code from
// a foreign one. A code that is older than that is refused as invalid.
const recognizedUsedCodeCount = 5

var errPayCodeUsed = apperror.NewConflict(api.ErrorCodePayCodeUsed, "qrPayload has already authorized an operation")

// GetPayCode signs a pay code for a user's wallet at the current time.
func (s *Service) GetPayCode(ctx context.Context, userID uuid.UUID) (api.PayCode, error) {
	// The transaction is read first, so that a receipt never comes with the code that it used up.
	latestTransaction, err := s.getLatestTransaction(ctx, userID)
	if err != nil {
		return api.PayCode{}, err
	}
	wallet, err := s.db.GetWallet(ctx, userID)
	if err != nil {
		return api.PayCode{}, fmt.Errorf("read wallet %s: %w", userID, err)
	}
	now := s.clock.Now()
	timestamp := now.Truncate(time.Second)
	return api.PayCode{
		QRPayload:         SignPayCode(s.signer, userID, wallet.PayCodeCounter, timestamp),
		ServerTime:        now,
		RotatesAt:         timestamp.Add(qrcode.RotationInterval),
		ExpiresAt:         timestamp.Add(2 * qrcode.RotationInterval),
		Wallet:            convertWallet(wallet),
		LatestTransaction: latestTransaction,
	}, nil
}

// SignPayCode returns the payload that authorizes one operation while the wallet's counter is counter.
func SignPayCode(signer *qrcode.Signer, userID uuid.UUID, counter int, timestamp time.Time) string {
	return signer.Sign(qrcode.Subject{Purpose: qrcode.PurposePayment, ID: userID}, encodeCounter(counter), timestamp)
}

// lockScannedAccount verifies a pay code and locks its wallet. The caller's entry sets usesPayCode.
func (s *Service) lockScannedAccount(ctx context.Context, tx *database.Tx, staffID uuid.UUID, qrPayload string, scannedAt time.Time) (account, error) {
	payload, err := qrcode.Parse(qrPayload)
	if err != nil || payload.Purpose != qrcode.PurposePayment {
		return account{}, qrcode.ErrInvalid
	}
	guest, err := lockAccount(ctx, tx, payload.ID)
	if database.IsNoRows(err) {
		return account{}, qrcode.ErrInvalid
	}
	if err != nil {
		return account{}, err
	}
	if err := s.verifyPayCode(payload, guest.PayCodeCounter, scannedAt); err != nil {
		return account{}, err
	}
	return guest, guest.checkStaffAccess(staffID)
}

func (s *Service) verifyPayCode(payload qrcode.Payload, counter int, scannedAt time.Time) error {
	if err := s.signer.Verify(payload, encodeCounter(counter), scannedAt); !errors.Is(err, qrcode.ErrInvalid) {
		return err
	}
	for usedCounter := max(counter-recognizedUsedCodeCount, 0); usedCounter < counter; usedCounter++ {
		if err := s.signer.Verify(payload, encodeCounter(usedCounter), scannedAt); !errors.Is(err, qrcode.ErrInvalid) {
			return errPayCodeUsed
		}
	}
	return qrcode.ErrInvalid
}

func encodeCounter(counter int) []byte {
	return []byte(strconv.Itoa(counter))
}
