package order

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/age"
	"nightjar/internal/apperror"
	"nightjar/internal/audit"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/idempotency"
	"nightjar/internal/mail"
	"nightjar/internal/notification"
)

var errGuestNotRegistered = apperror.NewConflict(api.ErrorCodeGuestNotRegistered, "email has no account with a birthDate")

// IssueComplimentaryTickets gives free tickets from stock to the account with the input's address.
func (s *Service) IssueComplimentaryTickets(ctx context.Context, request idempotency.Request, input api.ComplimentaryTicketsInput) (api.Order, error) {
	email, err := mail.NormalizeAddress("email", input.Email)
	if err != nil {
		return api.Order{}, err
	}
	order, err := idempotency.Execute(ctx, s.db, request, func(tx *database.Tx) (api.Order, error) {
		guest, err := tx.GetUserByEmail(ctx, email)
		if database.IsNoRows(err) || err == nil && guest.BirthDate == nil {
			return api.Order{}, errGuestNotRegistered
		}
		if err != nil {
			return api.Order{}, fmt.Errorf("read guest by email: %w", err)
		}
		order, err := s.placeComplimentaryOrder(ctx, tx, request.UserID, guest, input)
		return DescribeOrder(order), err
	})
	return order, stockConstraintErrors.Translate(err)
}

func (s *Service) placeComplimentaryOrder(ctx context.Context, tx *database.Tx, adminID uuid.UUID, guest sqlc.User, input api.ComplimentaryTicketsInput) (order sqlc.Order, err error) {
	now := s.clock.Now()
	offer, err := lockTicketOffer(ctx, tx, input.TicketTypeID, guest.ID, now)
	if err != nil {
		return order, err
	}
	if err := cmp.Or(age.RequireAdult(guest.BirthDate, now, offer.TimeZone), requireStock(offer.getRemainingCount(), input.Quantity)); err != nil {
		return order, err
	}
	if order, err = s.placeOrder(ctx, tx, offer.newOrderDraft(guest.ID, sqlc.PaymentMethodComplimentary, input.Quantity, 0)); err != nil {
		return order, err
	}
	if err := s.issueTickets(ctx, tx, order); err != nil {
		return order, err
	}
	if err := recordComplimentaryOrder(ctx, tx, adminID, order, offer); err != nil {
		return order, err
	}
	return order, addSoldTickets(ctx, tx, order, order.Quantity)
}

func recordComplimentaryOrder(ctx context.Context, tx *database.Tx, adminID uuid.UUID, order sqlc.Order, offer ticketOffer) error {
	description := fmt.Sprintf("%d × %s for %s", order.Quantity, offer.TicketType.Name, offer.EventTitle)
	err := audit.Record(ctx, tx, audit.Entry{
		ActorID: &adminID, Action: audit.ActionComplimentaryIssued, SubjectUserID: &order.UserID, Detail: description, CreatedAt: order.CreatedAt,
	})
	if err != nil {
		return err
	}
	return notification.Record(ctx, tx, notification.Notice{
		UserID: order.UserID, Kind: sqlc.NotificationKindTicketIssued, Title: "You're on the guest list",
		Body: "The club has added " + description + " to your tickets.", EventID: order.EventID, CreatedAt: order.CreatedAt,
	})
}
