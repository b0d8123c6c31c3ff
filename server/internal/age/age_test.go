package age_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/age"
)

func TestCalculateYearsUsesDateInVenueZone(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		name, birthDate, now, timeZone string
		expectedYears                  int
	}{
		{"before midnight east of UTC", "2009-06-13", "2027-06-12T21:59:59Z", "Europe/Berlin", 17},
		{"at midnight east of UTC", "2009-06-13", "2027-06-12T22:00:00Z", "Europe/Berlin", 18},
		{"before midnight west of UTC", "2009-06-13", "2027-06-13T03:59:59Z", "America/New_York", 17},
		{"at midnight west of UTC", "2009-06-13", "2027-06-13T04:00:00Z", "America/New_York", 18},
		{"new year ahead of UTC", "2010-01-01", "2027-12-31T23:00:00Z", "Europe/Berlin", 18},
		{"before a midnight that daylight saving skips", "2009-09-05", "2027-09-05T03:30:00Z", "America/Santiago", 17},
		{"leap day birthday on 28 February", "2008-02-29", "2026-02-28T12:00:00Z", "Europe/Berlin", 17},
		{"leap day birthday on 1 March", "2008-02-29", "2026-03-01T12:00:00Z", "Europe/Berlin", 18},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			birthDate, err := time.Parse(time.DateOnly, testCase.birthDate)
			require.NoError(t, err)
			now, err := time.Parse(time.RFC3339, testCase.now)
			require.NoError(t, err)

			actualYears, err := age.CalculateYears(birthDate, now, testCase.timeZone)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedYears, actualYears)
		})
	}
}

func TestRequireAdultAcceptsFromEighteenthBirthday(t *testing.T) {
	t.Parallel()
	birthDate := time.Date(2009, time.June, 13, 0, 0, 0, 0, time.UTC)
	midnightInBerlin := time.Date(2027, time.June, 12, 22, 0, 0, 0, time.UTC)

	require.ErrorContains(t, age.RequireAdult(&birthDate, midnightInBerlin.Add(-time.Second), "Europe/Berlin"), string(api.ErrorCodeUnderAge))
	assert.NoError(t, age.RequireAdult(&birthDate, midnightInBerlin, "Europe/Berlin"))
}

func TestRequireAdultRejectsMissingBirthDate(t *testing.T) {
	t.Parallel()

	assert.ErrorContains(t, age.RequireAdult(nil, time.Time{}, "Europe/Berlin"), string(api.ErrorCodeProfileRequired))
}
