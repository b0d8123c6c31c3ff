package testutil

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
)

// FormatEditPath returns the admin path that edits a record at a version.
func FormatEditPath(collectionName string, id uuid.UUID, version int) string {
	return fmt.Sprintf("/admin/%s/%s?version=%d", collectionName, id, version)
}

// SetEventStatus changes an event's status and nothing else.
func (s *Server) SetEventStatus(eventID uuid.UUID, status api.EventStatus) {
	s.t.Helper()
	s.ExecSQL(`UPDATE events SET status = $2 WHERE id = $1`, eventID, string(status))
}

// CreateDJ stores a DJ without a photo.
func (s *Server) CreateDJ(name string) api.DJ {
	s.t.Helper()
	dj, err := s.Services.Content.CreateDJ(s.t.Context(), api.DJInput{Name: name})
	require.NoError(s.t, err)
	return dj
}

// NewSlotInput returns a 2-hour set on the Main Floor.
func NewSlotInput(djID uuid.UUID, startsAt time.Time) api.SlotInput {
	return api.SlotInput{DJID: djID, Floor: "Main Floor", StartsAt: startsAt, EndsAt: startsAt.Add(2 * time.Hour)}
}

// CreateSlot stores NewSlotInput.
func (s *Server) CreateSlot(eventID, djID uuid.UUID, startsAt time.Time) api.Slot {
	s.t.Helper()
	slot, err := s.Services.Events.CreateSlot(s.t.Context(), eventID, NewSlotInput(djID, startsAt))
	require.NoError(s.t, err)
	return slot
}
