package event

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

var ticketTypeConstraintErrors = database.ConstraintErrors{
	"ticket_types_sold_within_stock":    apperror.NewConflict(api.ErrorCodeStockBelowSold, "stock is below the number of sold and reserved tickets"),
	"ticket_types_sale_end_after_start": apperror.NewInvalidField("saleEndsAt", "expected a time after saleStartsAt"),
	"orders_ticket_type_exists":         apperror.NewConflict(api.ErrorCodeTicketTypeHasSales, "the ticket type has orders; end its sale instead"),
}

// CreateTicketType adds a ticket type to an event.
func (s *Service) CreateTicketType(ctx context.Context, eventID uuid.UUID, input api.TicketTypeInput) (api.AdminTicketType, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminTicketType, error) {
		summary, err := lockStockForEdit(ctx, tx, eventID)
		if err != nil {
			return api.AdminTicketType{}, err
		}
		if err := validateSaleWindow(summary, input); err != nil {
			return api.AdminTicketType{}, err
		}
		row, err := tx.InsertTicketType(ctx, sqlc.InsertTicketTypeParams{
			ID:           database.NewID(),
			EventID:      eventID,
			Name:         strings.TrimSpace(input.Name),
			PriceCents:   input.PriceCents,
			Stock:        input.Stock,
			MaxPerOrder:  input.MaxPerOrder,
			SaleStartsAt: input.SaleStartsAt,
			SaleEndsAt:   input.SaleEndsAt,
		})
		return convertAdminTicketType(row), ticketTypeConstraintErrors.Translate(err)
	})
}

// UpdateTicketType replaces a ticket type's details, unless they have changed since version.
func (s *Service) UpdateTicketType(ctx context.Context, ticketTypeID uuid.UUID, version int, input api.TicketTypeInput) (api.AdminTicketType, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.AdminTicketType, error) {
		summary, err := lockEventOfTicketType(ctx, tx, ticketTypeID)
		if err != nil {
			return api.AdminTicketType{}, err
		}
		currentVersion, err := tx.GetTicketTypeVersion(ctx, ticketTypeID)
		if err != nil {
			return api.AdminTicketType{}, database.TranslateNoRows(err, "ticket type")
		}
		if err := apperror.RequireVersion(version, currentVersion); err != nil {
			return api.AdminTicketType{}, err
		}
		if err := validateSaleWindow(summary, input); err != nil {
			return api.AdminTicketType{}, err
		}
		row, err := tx.UpdateTicketType(ctx, sqlc.UpdateTicketTypeParams{
			ID:           ticketTypeID,
			Name:         strings.TrimSpace(input.Name),
			PriceCents:   input.PriceCents,
			Stock:        input.Stock,
			MaxPerOrder:  input.MaxPerOrder,
			SaleStartsAt: input.SaleStartsAt,
			SaleEndsAt:   input.SaleEndsAt,
		})
		return convertAdminTicketType(row), ticketTypeConstraintErrors.Translate(err)
	})
}

// DeleteTicketType deletes a ticket type that has no orders.
func (s *Service) DeleteTicketType(ctx context.Context, ticketTypeID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if _, err := lockEventOfTicketType(ctx, tx, ticketTypeID); err != nil {
			return err
		}
		return ticketTypeConstraintErrors.Translate(tx.DeleteTicketType(ctx, ticketTypeID))
	})
}

func lockEventOfTicketType(ctx context.Context, tx *database.Tx, ticketTypeID uuid.UUID) (api.EventSummary, error) {
	eventID, err := tx.GetTicketTypeEventID(ctx, ticketTypeID)
	if err != nil {
		return api.EventSummary{}, database.TranslateNoRows(err, "ticket type")
	}
	return lockStockForEdit(ctx, tx, eventID)
}

func lockStockForEdit(ctx context.Context, tx *database.Tx, eventID uuid.UUID) (api.EventSummary, error) {
	tx.PublishAfterCommit(database.Change{Topic: database.TopicStock, EventID: eventID})
	return lockForEdit(ctx, tx, eventID)
}

func convertAdminTicketType(row sqlc.TicketType) api.AdminTicketType {
	return api.AdminTicketType{
		ID:           row.ID,
		Version:      row.Version,
		Name:         row.Name,
		PriceCents:   row.PriceCents,
		Stock:        row.Stock,
		Sold:         row.Sold,
		MaxPerOrder:  row.MaxPerOrder,
		SaleStartsAt: row.SaleStartsAt,
		SaleEndsAt:   row.SaleEndsAt,
	}
}
