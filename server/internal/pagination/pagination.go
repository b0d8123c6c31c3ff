// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"nightjar/internal/apperror"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 50
	// QueryLimit is the LIMIT of a page's query. The extra row shows whether another page follows.
	QueryLimit = PageSize + 1

	positionByteCount = 8
	cursorByteCount   = positionByteCount + len(uuid.Nil)
	// maximumPosition is the year 3000 in Unix microseconds, which PostgreSQL can represent.
	maximumPosition = 32_503_680_000_000_000
)

var errInvalidCursor = apperror.NewInvalidField("cursor", "expected the nextCursor of a previous page")

// Cursor is the sort key of the last item of a page.
type Cursor struct {
	// Position is a sequence number, or a time in Unix microseconds.
	Position int64
	ID       uuid.UUID
}

// The cursors that precede the first page of an ascending and of a descending list.
var (
	AscendingStart  = Cursor{}
	DescendingStart = Cursor{Position: maximumPosition, ID: uuid.Max}
)

// NewTimeCursor returns the cursor of an item in a list that is sorted by time and ID.
func NewTimeCursor(instant time.Time, id uuid.UUID) Cursor {
	return Cursor{Position: instant.UnixMicro(), ID: id}
}

// Time returns the position of a cursor made by NewTimeCursor.
func (c Cursor) Time() time.Time {
	return time.UnixMicro(c.Position)
}

// ParseCursor decodes a request's cursor, and returns start when the request has none.
func ParseCursor(encodedCursor *string, start Cursor) (Cursor, error) {
	if encodedCursor == nil {
		return start, nil
	}
	cursorBytes, err := base64.RawURLEncoding.DecodeString(*encodedCursor)
	if err != nil || len(cursorBytes) != cursorByteCount {
		return Cursor{}, errInvalidCursor
	}
	position := binary.BigEndian.Uint64(cursorBytes)
	if position > maximumPosition {
		return Cursor{}, errInvalidCursor
	}
	return Cursor{Position: int64(position), ID: uuid.UUID(cursorBytes[positionByteCount:])}, nil
}

// SplitPage cuts the rows of a query with QueryLimit to one page, and returns the cursor of the
// next page, or nil after the last one.
func SplitPage[Row any](rows []Row, getCursor func(Row) Cursor) ([]Row, *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	cursor := getCursor(rows[PageSize-1])
	cursorBytes := append(binary.BigEndian.AppendUint64(nil, uint64(max(cursor.Position, 0))), cursor.ID[:]...)
	return rows[:PageSize], new(base64.RawURLEncoding.EncodeToString(cursorBytes))
}
