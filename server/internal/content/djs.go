package content

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/event"
	"nightjar/internal/media"
)

const maximumUpcomingSetCount = 50

var djConstraintErrors = database.ConstraintErrors{
	"djs_photo_exists": media.ErrImageNotFound,
	"slots_dj_exists":  apperror.NewConflict(api.ErrorCodeDJHasUpcomingSets, "the DJ has upcoming slots; delete or reassign them first"),
}

// ListDJs returns every DJ, sorted by name.
func (s *Service) ListDJs(ctx context.Context) ([]api.DJ, error) {
	rows, err := s.db.ListDJs(ctx)
	if err != nil {
		return nil, fmt.Errorf("list DJs: %w", err)
	}
	return database.MapRows(rows, convertDJ), nil
}

// GetDJProfile returns a DJ with the next sets at published events, including one in progress.
func (s *Service) GetDJProfile(ctx context.Context, djID uuid.UUID) (api.DJProfile, error) {
	row, err := s.db.GetDJ(ctx, djID)
	if err != nil {
		return api.DJProfile{}, database.TranslateNoRows(err, "DJ")
	}
	slots, err := s.db.ListUpcomingSlotsOfDJ(ctx, sqlc.ListUpcomingSlotsOfDJParams{DJID: djID, Now: s.clock.Now(), RowLimit: maximumUpcomingSetCount})
	if err != nil {
		return api.DJProfile{}, fmt.Errorf("list upcoming slots of DJ %s: %w", djID, err)
	}
	summariesByID, err := event.GetSummaries(ctx, s.db.Queries, database.MapRows(slots, func(slot sqlc.Slot) uuid.UUID { return slot.EventID }))
	if err != nil {
		return api.DJProfile{}, err
	}
	sets := []api.DJSet{}
	for _, slot := range slots {
		// An event can be deleted between the queries.
		if summary, isFound := summariesByID[slot.EventID]; isFound {
			sets = append(sets, api.DJSet{SlotID: slot.ID, Event: summary, Floor: slot.Floor, StartsAt: slot.StartsAt, EndsAt: slot.EndsAt})
		}
	}
	return api.DJProfile{DJ: convertDJ(row), UpcomingSets: sets}, nil
}

// CreateDJ stores a new DJ.
func (s *Service) CreateDJ(ctx context.Context, input api.DJInput) (api.DJ, error) {
	row, err := s.db.InsertDJ(ctx, newDJParams(database.NewID(), input))
	return convertDJ(row), djConstraintErrors.Translate(err)
}

// UpdateDJ replaces a DJ's details, unless they have changed since version.
func (s *Service) UpdateDJ(ctx context.Context, djID uuid.UUID, version int, input api.DJInput) (api.DJ, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.DJ, error) {
		current, err := tx.LockDJ(ctx, djID)
		if err != nil {
			return api.DJ{}, database.TranslateNoRows(err, "DJ")
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.DJ{}, err
		}
		row, err := tx.UpdateDJ(ctx, sqlc.UpdateDJParams(newDJParams(djID, input)))
		return convertDJ(row), djConstraintErrors.Translate(err)
	})
}

// DeleteDJ deletes a DJ whose slots are all over or belong to cancelled events.
func (s *Service) DeleteDJ(ctx context.Context, djID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(tx *database.Tx) error {
		if err := tx.DeleteObsoleteSlotsOfDJ(ctx, sqlc.DeleteObsoleteSlotsOfDJParams{DJID: djID, Now: s.clock.Now()}); err != nil {
			return fmt.Errorf("delete obsolete slots of DJ %s: %w", djID, err)
		}
		_, err := tx.DeleteDJ(ctx, djID)
		return database.TranslateNoRows(djConstraintErrors.Translate(err), "DJ")
	})
}

func newDJParams(djID uuid.UUID, input api.DJInput) sqlc.InsertDJParams {
	return sqlc.InsertDJParams{
		ID:      djID,
		Name:    strings.TrimSpace(input.Name),
		PhotoID: input.PhotoID,
		Bio:     strings.TrimSpace(input.Bio),
		Genres:  normalizeGenres(input.Genres),
	}
}

// normalizeGenres trims each genre and drops those that repeat an earlier one in any case.
func normalizeGenres(genres []string) []string {
	distinctGenres := []string{}
	for _, genre := range genres {
		genre = strings.TrimSpace(genre)
		if !slices.ContainsFunc(distinctGenres, func(other string) bool { return strings.EqualFold(genre, other) }) {
			distinctGenres = append(distinctGenres, genre)
		}
	}
	return distinctGenres
}

func convertDJ(row sqlc.DJ) api.DJ {
	return api.DJ{ID: row.ID, Version: row.Version, Name: row.Name, Photo: media.DescribeImage(row.PhotoID), Bio: row.Bio, Genres: row.Genres}
}
