package vip

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
)

const areaResourceName = "VIP area"

var errAreaInUse = apperror.NewConflict(api.ErrorCodeVIPAreaInUse, "the area has bookings; deactivate it instead")

var areaConstraintErrors = database.ConstraintErrors{
	"vip_areas_venue_exists":   apperror.NewInvalidField("venueId", "expected the ID of an existing venue"),
	"vip_bookings_area_exists": errAreaInUse,
}

// ListEventAreas returns the areas that userID can choose from for an event.
func (s *Service) ListEventAreas(ctx context.Context, userID, eventID uuid.UUID) (api.EventVIPAreas, error) {
	summary, err := event.GetSummary(ctx, s.db.Queries, eventID)
	if err != nil {
		return api.EventVIPAreas{}, err
	}
	if summary.Status == api.EventStatusDraft {
		return api.EventVIPAreas{}, event.ErrNotFound
	}
	rows, err := s.db.ListEventVIPAreas(ctx, sqlc.ListEventVIPAreasParams{EventID: eventID, UserID: userID, VenueID: summary.VenueID})
	if err != nil {
		return api.EventVIPAreas{}, fmt.Errorf("list VIP areas of event %s: %w", eventID, err)
	}
	return api.EventVIPAreas{
		Event:           summary,
		IsBookable:      requireNotStarted(summary, s.clock.Now()) == nil,
		RefundableUntil: calculateRefundDeadline(summary),
		Areas:           database.MapRows(rows, convertEventArea),
	}, nil
}

// ListAreas returns every area, inactive ones included.
func (s *Service) ListAreas(ctx context.Context) ([]api.VIPArea, error) {
	rows, err := s.db.ListVIPAreas(ctx)
	if err != nil {
		return nil, fmt.Errorf("list VIP areas: %w", err)
	}
	return database.MapRows(rows, convertArea), nil
}

// CreateArea stores a new area.
func (s *Service) CreateArea(ctx context.Context, input api.VIPAreaInput) (api.VIPArea, error) {
	name, err := normalizeAreaName(input.Name)
	if err != nil {
		return api.VIPArea{}, err
	}
	row, err := s.db.InsertVIPArea(ctx, sqlc.InsertVIPAreaParams{
		ID:            database.NewID(),
		VenueID:       input.VenueID,
		Name:          name,
		Capacity:      input.Capacity,
		MinSpendCents: input.MinSpendCents,
		DepositCents:  input.DepositCents,
		IsActive:      input.IsActive,
	})
	return convertArea(row), areaConstraintErrors.Translate(err)
}

// UpdateArea replaces an area's details, unless the area has changed since version.
func (s *Service) UpdateArea(ctx context.Context, areaID uuid.UUID, version int, input api.VIPAreaInput) (api.VIPArea, error) {
	name, err := normalizeAreaName(input.Name)
	if err != nil {
		return api.VIPArea{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.VIPArea, error) {
		current, err := tx.LockVIPArea(ctx, areaID)
		if err != nil {
			return api.VIPArea{}, database.TranslateNoRows(err, areaResourceName)
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.VIPArea{}, err
		}
		if err := s.requireBookingsStayValid(ctx, tx, current, input); err != nil {
			return api.VIPArea{}, err
		}
		row, err := tx.UpdateVIPArea(ctx, sqlc.UpdateVIPAreaParams{
			ID:            areaID,
			VenueID:       input.VenueID,
			Name:          name,
			Capacity:      input.Capacity,
			MinSpendCents: input.MinSpendCents,
			DepositCents:  input.DepositCents,
			IsActive:      input.IsActive,
		})
		return convertArea(row), areaConstraintErrors.Translate(err)
	})
}

// DeleteArea deletes an area that has no bookings.
func (s *Service) DeleteArea(ctx context.Context, areaID uuid.UUID) error {
	_, err := s.db.DeleteVIPArea(ctx, areaID)
	return database.TranslateNoRows(areaConstraintErrors.Translate(err), areaResourceName)
}

func (s *Service) requireBookingsStayValid(ctx context.Context, tx *database.Tx, current sqlc.VIPArea, input api.VIPAreaInput) error {
	usage, err := tx.GetVIPAreaUsage(ctx, sqlc.GetVIPAreaUsageParams{AreaID: current.ID, Now: s.clock.Now()})
	switch {
	case err != nil:
		return fmt.Errorf("count bookings of VIP area %s: %w", current.ID, err)
	case input.VenueID != current.VenueID && usage.BookingCount > 0:
		return errAreaInUse
	case input.Capacity < usage.LargestUpcomingPartySize:
		return apperror.NewConflict(api.ErrorCodeVIPCapacityBelowParty,
			fmt.Sprintf("capacity %d is below an upcoming booking's partySize of %d", input.Capacity, usage.LargestUpcomingPartySize))
	}
	return nil
}

// normalizeAreaName also refuses Unicode whitespace, which the contract's pattern accepts.
func normalizeAreaName(name string) (string, error) {
	if name = strings.TrimSpace(name); name == "" {
		return "", apperror.NewInvalidField("name", "must not be blank")
	}
	return name, nil
}

func convertArea(row sqlc.VIPArea) api.VIPArea {
	return api.VIPArea{
		ID:            row.ID,
		Version:       row.Version,
		VenueID:       row.VenueID,
		Name:          row.Name,
		Capacity:      row.Capacity,
		MinSpendCents: row.MinSpendCents,
		DepositCents:  row.DepositCents,
		IsActive:      row.IsActive,
	}
}

func convertEventArea(row sqlc.ListEventVIPAreasRow) api.EventVIPArea {
	return api.EventVIPArea{
		ID:             row.VIPArea.ID,
		Name:           row.VIPArea.Name,
		Capacity:       row.VIPArea.Capacity,
		MinSpendCents:  row.VIPArea.MinSpendCents,
		DepositCents:   row.VIPArea.DepositCents,
		IsAvailable:    !row.IsTaken,
		HasOpenRequest: row.HasOpenRequest,
	}
}
