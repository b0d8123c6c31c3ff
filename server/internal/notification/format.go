package notification

import "fmt"

// FormatCents writes a non-negative amount as guests read it: €12.50.
func FormatCents(amountCents int) string {
	return fmt.Sprintf("€%d.%02d", amountCents/100, amountCents%100)
}
