// Package venue manages the club and its partner venue.
package venue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/clock"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/mail"
)

var deletionConstraintErrors = database.ConstraintErrors{
	"events_venue_exists":              apperror.NewConflict(api.ErrorCodeVenueInUse, "the venue has events; delete or move them first"),
	"vip_areas_venue_exists":           apperror.NewConflict(api.ErrorCodeVenueInUse, "the venue has VIP areas; delete them first"),
	"wallet_transactions_venue_exists": apperror.NewConflict(api.ErrorCodeVenueInUse, "the venue has wallet transactions; rename it instead"),
}

// Service implements the venue operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListVenues returns every venue, oldest first.
func (s *Service) ListVenues(ctx context.Context) ([]api.Venue, error) {
	rows, err := s.db.ListVenues(ctx)
	if err != nil {
		return nil, fmt.Errorf("list venues: %w", err)
	}
	return database.MapRows(rows, convertVenue), nil
}

// CreateVenue stores a new venue.
func (s *Service) CreateVenue(ctx context.Context, input api.VenueInput) (api.Venue, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return api.Venue{}, err
	}
	row, err := s.db.InsertVenue(ctx, sqlc.InsertVenueParams{
		ID:         database.NewID(),
		Name:       input.Name,
		Address:    input.Address,
		Hours:      input.Hours,
		TimeZone:   input.TimeZone,
		HouseRules: input.HouseRules,
		Phone:      input.Phone,
		Email:      input.Email,
		CreatedAt:  s.clock.Now(),
	})
	if err != nil {
		return api.Venue{}, fmt.Errorf("insert venue: %w", err)
	}
	return convertVenue(row), nil
}

// UpdateVenue replaces a venue's details, unless the venue has changed since version.
func (s *Service) UpdateVenue(ctx context.Context, venueID uuid.UUID, version int, input api.VenueInput) (api.Venue, error) {
	input, err := normalizeInput(input)
	if err != nil {
		return api.Venue{}, err
	}
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.Venue, error) {
		current, err := tx.LockVenue(ctx, venueID)
		if err != nil {
			return api.Venue{}, database.TranslateNoRows(err, "venue")
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.Venue{}, err
		}
		row, err := tx.UpdateVenue(ctx, sqlc.UpdateVenueParams{
			ID:         venueID,
			Name:       input.Name,
			Address:    input.Address,
			Hours:      input.Hours,
			TimeZone:   input.TimeZone,
			HouseRules: input.HouseRules,
			Phone:      input.Phone,
			Email:      input.Email,
		})
		return convertVenue(row), err
	})
}

// DeleteVenue deletes a venue that nothing refers to.
func (s *Service) DeleteVenue(ctx context.Context, venueID uuid.UUID) error {
	_, err := s.db.DeleteVenue(ctx, venueID)
	return database.TranslateNoRows(deletionConstraintErrors.Translate(err), "venue")
}

func normalizeInput(input api.VenueInput) (api.VenueInput, error) {
	for _, field := range []*string{&input.Name, &input.Address, &input.Hours, &input.TimeZone, &input.HouseRules, &input.Phone, &input.Email} {
		*field = strings.TrimSpace(*field)
	}
	// LoadLocation also accepts "" and "Local", which name no zone that a phone knows.
	_, err := clock.LoadLocation(input.TimeZone)
	if err != nil || input.TimeZone == "" || input.TimeZone == "Local" {
		return input, apperror.NewInvalidField("timeZone", "expected an IANA zone such as Europe/Berlin")
	}
	if input.Email != "" {
		input.Email, err = mail.NormalizeAddress("email", input.Email)
	}
	return input, err
}

func convertVenue(row sqlc.Venue) api.Venue {
	return api.Venue{
		ID:         row.ID,
		Version:    row.Version,
		Name:       row.Name,
		Address:    row.Address,
		Hours:      row.Hours,
		TimeZone:   row.TimeZone,
		HouseRules: row.HouseRules,
		Phone:      row.Phone,
		Email:      row.Email,
	}
}
