package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
	"nightjar/internal/pagination"
)

// ListEntries returns one page of corrections, newest first.
func ListEntries(ctx context.Context, queries *sqlc.Queries, encodedCursor *string) (api.AuditEntryPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor, pagination.DescendingStart)
	if err != nil {
		return api.AuditEntryPage{}, err
	}
	rows, err := queries.ListAuditEntries(ctx, sqlc.ListAuditEntriesParams{
		CursorTime: cursor.Time(), CursorID: cursor.ID, RowLimit: pagination.QueryLimit,
	})
	if err != nil {
		return api.AuditEntryPage{}, fmt.Errorf("list audit entries: %w", err)
	}
	items, nextCursor := pagination.SplitPage(database.MapRows(rows, convertEntry), func(entry api.AuditEntry) pagination.Cursor {
		return pagination.NewTimeCursor(entry.CreatedAt, entry.ID)
	})
	return api.AuditEntryPage{Items: items, NextCursor: nextCursor}, nil
}

func convertEntry(row sqlc.ListAuditEntriesRow) api.AuditEntry {
	return api.AuditEntry{
		ID:        row.AuditEntry.ID,
		Action:    api.AuditAction(row.AuditEntry.Action),
		Actor:     describeUser(row.AuditEntry.ActorID, row.ActorName, row.ActorDeletedAt),
		Subject:   describeUser(row.AuditEntry.SubjectUserID, row.SubjectName, row.SubjectDeletedAt),
		Detail:    row.AuditEntry.Detail,
		CreatedAt: row.AuditEntry.CreatedAt,
	}
}

func describeUser(userID *uuid.UUID, name string, deletedAt *time.Time) *api.AuditUser {
	switch {
	case userID == nil:
		return nil
	case deletedAt != nil:
		return &api.AuditUser{ID: *userID, IsDeleted: true}
	}
	return &api.AuditUser{ID: *userID, Name: name}
}
