package httpapi

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"nightjar/internal/apperror"
)

// scannedTextField holds whatever a camera has read. It is never stored, and a scan of any text
// must get a result.
const scannedTextField = "qrPayload"

// validateText refuses a request with text that PostgreSQL cannot hold.
func validateText(c *gin.Context) error {
	for name, values := range c.Request.URL.Query() {
		if slices.ContainsFunc(values, isInvalidText) {
			return newInvalidTextError(name)
		}
	}
	for name, value := range getBodyProperties(c) {
		if name != scannedTextField && containsInvalidText(value) {
			return newInvalidTextError(name)
		}
	}
	return nil
}

// containsInvalidText covers strings and arrays. No request body has a nested object.
func containsInvalidText(value any) bool {
	switch value := value.(type) {
	case string:
		return isInvalidText(value)
	case []any:
		return slices.ContainsFunc(value, containsInvalidText)
	default:
		return false
	}
}

func isInvalidText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

func newInvalidTextError(fieldName string) error {
	return apperror.NewInvalidField(fieldName, "expected UTF-8 text without U+0000")
}
