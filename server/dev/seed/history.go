package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/payment"
	"nightjar/internal/wallet"
)

// purchase says who paid for an order, how and when.
type purchase struct {
	userID uuid.UUID
	method sqlc.PaymentMethod
	paidAt time.Time
}

type order struct {
	purchase
	kind                  sqlc.OrderKind
	eventID, ticketTypeID *uuid.UUID
	eventTitle            string
	quantity, totalCents  int
}

// queueOrder records a paid order with its ledger entry or store transaction, so it can be refunded.
func (s *seeder) queueOrder(order order) uuid.UUID {
	orderID := database.NewID()
	s.historyBatch.Queue(`INSERT INTO orders (id, user_id, kind, method, status, event_id, ticket_type_id, quantity, total_cents, created_at, paid_at)
		VALUES ($1, $2, $3, $4, 'paid', $5, $6, $7, $8, $9, $9)`,
		orderID, order.userID, order.kind, order.method, order.eventID, order.ticketTypeID, order.quantity, order.totalCents, order.paidAt)
	if order.method == sqlc.PaymentMethodWallet {
		s.historyEntries = append(s.historyEntries, wallet.Entry{
			UserID: order.userID, Type: sqlc.WalletTransactionTypePayment, AmountCents: -order.totalCents,
			OrderID: &orderID, Description: order.eventTitle, CreatedAt: order.paidAt,
		})
		return orderID
	}
	s.historyBatch.Queue(`INSERT INTO store_transactions (provider, transaction_id, order_id, product_id, quantity, reference, outcome, created_at)
		VALUES ($1, $2, $3, 'seed', $4, $2, 'paid', $5)`, payment.GooglePlay, uuid.NewString(), orderID, order.quantity, order.paidAt)
	return orderID
}

func (s *seeder) queueTickets(purchase purchase, eventKey, ticketTypeName string, quantity int) (ticketIDs []uuid.UUID) {
	event := s.eventsByKey[eventKey]
	ticketType := event.ticketTypesByName[ticketTypeName]
	orderID := s.queueOrder(order{
		purchase: purchase, kind: sqlc.OrderKindTickets, eventID: &event.ID, eventTitle: event.Title,
		ticketTypeID: &ticketType.ID, quantity: quantity, totalCents: quantity * ticketType.PriceCents,
	})
	for range quantity {
		ticketID := database.NewID()
		s.historyBatch.Queue(`INSERT INTO tickets (id, order_id, event_id, ticket_type_id, owner_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
			ticketID, orderID, event.ID, ticketType.ID, purchase.userID, purchase.paidAt)
		ticketIDs = append(ticketIDs, ticketID)
	}
	s.issuedCountByID[ticketType.ID] += quantity
	return ticketIDs
}

func (s *seeder) queueAdmission(ticketIDs []uuid.UUID, admittedAt time.Time) {
	s.historyBatch.Queue(`WITH admitted AS (
			UPDATE tickets SET status = 'used', used_at = $2, used_by = $3, was_checked_in = true WHERE id = ANY($1) RETURNING id, event_id
		)
		INSERT INTO check_ins (id, event_id, ticket_id, staff_id, result, created_at)
		SELECT gen_random_uuid(), event_id, id, $3, 'valid', $2 FROM admitted`, ticketIDs, admittedAt, s.logins.door.id)
}

type booking struct {
	purchase
	eventKey, areaName, note string
	partySize                int
	status                   sqlc.VIPBookingStatus
}

func (s *seeder) queueBooking(booking booking) uuid.UUID {
	event, area := s.eventsByKey[booking.eventKey], s.vipAreasByName[booking.areaName]
	orderID := s.queueOrder(order{
		purchase: booking.purchase, kind: sqlc.OrderKindVipDeposit, eventID: &event.ID, eventTitle: event.Title,
		quantity: 1, totalCents: area.depositCents,
	})
	bookingID := database.NewID()
	s.historyBatch.Queue(`INSERT INTO vip_bookings (id, event_id, area_id, user_id, party_size, note, status, deposit_order_id, min_spend_cents, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		bookingID, event.ID, area.id, booking.userID, booking.partySize, booking.note, booking.status, orderID, area.minSpendCents, booking.paidAt)
	return bookingID
}

func (s *seeder) queueCardTopup(userID uuid.UUID, amountCents int, paidAt time.Time) {
	orderID := s.queueOrder(order{
		purchase: purchase{userID, sqlc.PaymentMethodCard, paidAt}, kind: sqlc.OrderKindTopup, quantity: 1, totalCents: amountCents,
	})
	s.historyEntries = append(s.historyEntries, wallet.Entry{
		UserID: userID, Type: sqlc.WalletTransactionTypeTopup, AmountCents: amountCents,
		OrderID: &orderID, Tender: new(sqlc.TenderCard), CreatedAt: paidAt,
	})
}

func (s *seeder) queueBarTopup(userID uuid.UUID, venueName string, tender sqlc.Tender, amountCents int, paidAt time.Time) {
	s.historyEntries = append(s.historyEntries, wallet.Entry{
		UserID: userID, Type: sqlc.WalletTransactionTypeTopup, AmountCents: amountCents,
		VenueID: new(s.venueIDsByName[venueName]), StaffID: &s.logins.cashier.id, Tender: &tender, CreatedAt: paidAt,
	})
}

func (s *seeder) queueBarCharge(userID uuid.UUID, venueName string, amountCents int, chargedAt time.Time) {
	s.historyEntries = append(s.historyEntries, wallet.Entry{
		UserID: userID, Type: sqlc.WalletTransactionTypePayment, AmountCents: -amountCents, CoinsDelta: amountCents / 100,
		VenueID: new(s.venueIDsByName[venueName]), StaffID: &s.logins.cashier.id, CreatedAt: chargedAt,
	})
}

// writeHistory writes the queued rows, then the ledger in time order, which its running balances need.
func (s *seeder) writeHistory(ctx context.Context) error {
	for ticketTypeID, issuedCount := range s.issuedCountByID {
		s.historyBatch.Queue(`UPDATE ticket_types SET sold = sold + $2 WHERE id = $1`, ticketTypeID, issuedCount)
	}
	if err := s.pool.SendBatch(ctx, &s.historyBatch).Close(); err != nil {
		return fmt.Errorf("write %d history statements: %w", s.historyBatch.Len(), err)
	}
	slices.SortStableFunc(s.historyEntries, func(first, second wallet.Entry) int { return first.CreatedAt.Compare(second.CreatedAt) })
	return s.instance.DB.RunInTransaction(ctx, func(tx *database.Tx) error {
		for _, entry := range s.historyEntries {
			if _, err := wallet.AppendEntry(ctx, tx, entry); err != nil {
				return err
			}
		}
		return nil
	})
}
