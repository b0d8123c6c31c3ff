package database

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerTypes makes a connection read times in UTC, and send UUIDs as their 16 bytes. pgx would
// otherwise format each UUID as text and parse it again.
func registerTypes(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.TryWrapEncodePlanFuncs = slices.Insert(types.TryWrapEncodePlanFuncs, 0, tryWrapUUID)
	return nil
}

func tryWrapUUID(value any) (plan pgtype.WrappedEncodePlanNextSetter, nextValue any, isWrapped bool) {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		return &uuidEncodePlan{}, pgtype.UUID{}, true
	default:
		return nil, nil, false
	}
}

type uuidEncodePlan struct{ next pgtype.EncodePlan }

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) { p.next = next }

// Encode never gets a nil pointer, which pgx sends as NULL by itself.
func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	if pointer, isPointer := value.(*uuid.UUID); isPointer {
		value = *pointer
	}
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
