// Package age applies the minimum age on today's date in a venue's zone.
package age

import (
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/clock"
)

const minimumYears = 18

var (
	errProfileRequired = apperror.NewConflict(api.ErrorCodeProfileRequired, "the profile has no birthDate")
	errUnderAge        = apperror.NewConflict(api.ErrorCodeUnderAge, fmt.Sprintf("the minimum age is %d", minimumYears))
)

// CalculateYears returns the completed years since birthDate on the date that now has in timeZone.
// A birthday on 29 February falls on 1 March in a common year.
func CalculateYears(birthDate, now time.Time, timeZone string) (int, error) {
	location, err := clock.LoadLocation(timeZone)
	if err != nil {
		return 0, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	year, month, day := now.In(location).Date()
	years := year - birthDate.Year()
	if month < birthDate.Month() || month == birthDate.Month() && day < birthDate.Day() {
		years--
	}
	return years, nil
}

// RequireAdult refuses a user who has no date of birth or is under the minimum age.
func RequireAdult(birthDate *time.Time, now time.Time, timeZone string) error {
	if birthDate == nil {
		return errProfileRequired
	}
	years, err := CalculateYears(*birthDate, now, timeZone)
	if err != nil {
		return err
	}
	if years < minimumYears {
		return errUnderAge
	}
	return nil
}
