package pagination_test

import (
	"encoding/base64"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/pagination"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{"", "not a cursor", strings.Repeat("A", 32), strings.Repeat("_", 32), strings.Repeat("A", 31)} {
		f.Add(seed)
	}
	f.Add(base64.RawURLEncoding.EncodeToString([]byte("\x00\x06\x00\x00\x00\x00\x00\x010123456789abcdef")))
	f.Fuzz(func(t *testing.T, encodedCursor string) {
		cursor, err := pagination.ParseCursor(&encodedCursor, pagination.AscendingStart)
		if err != nil {
			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			assert.Equal(t, api.ErrorCodeValidationFailed, refusal.Code)
			return
		}
		assert.GreaterOrEqual(t, cursor.Position, pagination.AscendingStart.Position)
		assert.LessOrEqual(t, cursor.Position, pagination.DescendingStart.Position)

		rows := slices.Repeat([]pagination.Cursor{cursor}, pagination.QueryLimit)
		_, nextCursor := pagination.SplitPage(rows, func(row pagination.Cursor) pagination.Cursor { return row })
		decodedCursor, err := pagination.ParseCursor(nextCursor, pagination.AscendingStart)
		require.NoError(t, err)
		assert.Equal(t, cursor, decodedCursor)
	})
}
