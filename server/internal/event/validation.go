package event

import (
	"cmp"
	"fmt"
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
)

const (
	// maximumDuration plus AdmissionLeadTime is the 24 hours that a ticket's QR payloads cover.
	maximumDuration = 22 * time.Hour

	// Cursors and RFC 3339 can represent every time in these years.
	minimumYear = 2000
	maximumYear = 2200
)

var errTooLong = apperror.New(apperror.KindInvalid, api.ErrorCodeEventTooLong,
	fmt.Sprintf("endsAt is more than %s after doorsAt", maximumDuration))

// ValidateTime refuses a time outside the supported years. A nil instant is valid.
func ValidateTime(fieldName string, instant *time.Time) error {
	if instant != nil && (instant.Year() < minimumYear || instant.Year() > maximumYear) {
		return apperror.NewInvalidField(fieldName, fmt.Sprintf("expected a year from %d to %d", minimumYear, maximumYear))
	}
	return nil
}

func validateEventTimes(input api.EventInput) error {
	if err := cmp.Or(ValidateTime("doorsAt", &input.DoorsAt), ValidateTime("endsAt", &input.EndsAt)); err != nil {
		return err
	}
	if input.EndsAt.Sub(input.DoorsAt) > maximumDuration {
		return errTooLong
	}
	return nil
}

func validateSaleWindow(summary api.EventSummary, input api.TicketTypeInput) error {
	if err := cmp.Or(ValidateTime("saleStartsAt", input.SaleStartsAt), ValidateTime("saleEndsAt", input.SaleEndsAt)); err != nil {
		return err
	}
	if input.SaleStartsAt != nil && !input.SaleStartsAt.Before(summary.EndsAt) {
		return apperror.NewInvalidField("saleStartsAt", "expected a time before the event's endsAt")
	}
	return nil
}
