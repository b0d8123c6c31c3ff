package ticket

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	offerWindow                  = 24 * time.Hour
	maximumOffersPerSender       = 30
	maximumInvitationsPerAddress = 3
)

var errTooManyOffers = apperror.New(apperror.KindRateLimited, api.ErrorCodeRateLimited,
	fmt.Sprintf("a user can offer %d transfers in 24 hours", maximumOffersPerSender))

// DeleteOldOffers deletes the records that no longer count toward a rate limit.
func (s *Service) DeleteOldOffers(ctx context.Context) error {
	return s.db.DeleteOldTransferOffers(ctx, s.clock.Now().Add(-offerWindow))
}

// consumeOfferAllowance counts an offer, and reports whether the address may get another invitation.
// Offers to accounts count too: otherwise the refusal would reveal which addresses have one.
func consumeOfferAllowance(ctx context.Context, tx *database.Tx, senderID uuid.UUID, email string, now time.Time) (mayInvite bool, err error) {
	for _, lockName := range []string{"transfer-sender:" + senderID.String(), "transfer-recipient:" + email} {
		if err := tx.Pipelined.AcquireExclusiveLock(ctx, lockName); err != nil {
			return false, err
		}
	}
	counts, err := tx.CountRecentTransferOffers(ctx, sqlc.CountRecentTransferOffersParams{
		SenderID: senderID, RecipientEmail: email, WindowStart: now.Add(-offerWindow),
	})
	if err != nil {
		return false, fmt.Errorf("count transfer offers of user %s: %w", senderID, err)
	}
	if counts.SentCount >= maximumOffersPerSender {
		return false, errTooManyOffers
	}
	err = tx.Pipelined.InsertRecentTransferOffer(ctx, sqlc.InsertRecentTransferOfferParams{
		ID: database.NewID(), SenderID: senderID, RecipientEmail: email, CreatedAt: now,
	})
	return counts.ReceivedCount < maximumInvitationsPerAddress, err
}
