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
)

var errOutdatedFAQOrder = apperror.NewConflict(api.ErrorCodeEditConflict, "entryIds must name every current FAQ entry once")

// ListFAQEntries returns the whole FAQ in display order.
func (s *Service) ListFAQEntries(ctx context.Context) ([]api.FAQEntry, error) {
	return listFAQEntries(ctx, s.db.Queries)
}

// CreateFAQEntry adds an entry at the end of the FAQ.
func (s *Service) CreateFAQEntry(ctx context.Context, input api.FAQEntryInput) (api.FAQEntry, error) {
	row, err := s.db.InsertFAQEntry(ctx, newFAQEntryParams(database.NewID(), input))
	if err != nil {
		return api.FAQEntry{}, fmt.Errorf("insert FAQ entry: %w", err)
	}
	return convertFAQEntry(row), nil
}

// UpdateFAQEntry replaces an entry's text, unless it has changed since version.
func (s *Service) UpdateFAQEntry(ctx context.Context, entryID uuid.UUID, version int, input api.FAQEntryInput) (api.FAQEntry, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) (api.FAQEntry, error) {
		current, err := tx.LockFAQEntry(ctx, entryID)
		if err != nil {
			return api.FAQEntry{}, database.TranslateNoRows(err, "FAQ entry")
		}
		if err := apperror.RequireVersion(version, current.Version); err != nil {
			return api.FAQEntry{}, err
		}
		row, err := tx.UpdateFAQEntry(ctx, sqlc.UpdateFAQEntryParams(newFAQEntryParams(entryID, input)))
		return convertFAQEntry(row), err
	})
}

// ReorderFAQEntries sets the display order. It keeps the versions, so an open edit stays valid.
func (s *Service) ReorderFAQEntries(ctx context.Context, input api.FAQOrderInput) ([]api.FAQEntry, error) {
	return database.QueryInTransaction(ctx, s.db, func(tx *database.Tx) ([]api.FAQEntry, error) {
		currentIDs, err := tx.LockFAQEntryIDs(ctx)
		if err != nil {
			return nil, fmt.Errorf("lock FAQ entries: %w", err)
		}
		isOmitted := func(entryID uuid.UUID) bool { return !slices.Contains(input.EntryIds, entryID) }
		if len(input.EntryIds) != len(currentIDs) || slices.ContainsFunc(currentIDs, isOmitted) {
			return nil, errOutdatedFAQOrder
		}
		if err := tx.ReorderFAQEntries(ctx, input.EntryIds); err != nil {
			return nil, fmt.Errorf("reorder %d FAQ entries: %w", len(currentIDs), err)
		}
		return listFAQEntries(ctx, tx.Queries)
	})
}

// DeleteFAQEntry deletes an entry.
func (s *Service) DeleteFAQEntry(ctx context.Context, entryID uuid.UUID) error {
	_, err := s.db.DeleteFAQEntry(ctx, entryID)
	return database.TranslateNoRows(err, "FAQ entry")
}

func listFAQEntries(ctx context.Context, queries *sqlc.Queries) ([]api.FAQEntry, error) {
	rows, err := queries.ListFAQEntries(ctx)
	if err != nil {
		return nil, fmt.Errorf("list FAQ entries: %w", err)
	}
	return database.MapRows(rows, convertFAQEntry), nil
}

func newFAQEntryParams(entryID uuid.UUID, input api.FAQEntryInput) sqlc.InsertFAQEntryParams {
	return sqlc.InsertFAQEntryParams{
		ID:       entryID,
		Category: strings.TrimSpace(input.Category),
		Question: strings.TrimSpace(input.Question),
		Answer:   strings.TrimSpace(input.Answer),
	}
}

func convertFAQEntry(row sqlc.FAQEntry) api.FAQEntry {
	return api.FAQEntry{ID: row.ID, Version: row.Version, Category: row.Category, Question: row.Question, Answer: row.Answer}
}
