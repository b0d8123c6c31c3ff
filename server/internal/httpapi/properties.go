package httpapi

import (
	"strings"

	"github.com/gin-gonic/gin"

	"nightjar/internal/apperror"
)

// getBodyProperties returns the JSON object that the validator has left in the request's body, or
// nil for any other body.
func getBodyProperties(c *gin.Context) map[string]any {
	body, isDecoded := c.Request.Body.(interface{ ValidatedValue() any })
	if !isDecoded {
		return nil
	}
	properties, _ := body.ValidatedValue().(map[string]any)
	return properties
}

// validatePropertyNames refuses a name that differs from a declared one only in case. The validator
// skips such a property as unknown, but encoding/json would decode it into the declared field.
func validatePropertyNames(c *gin.Context) error {
	for name := range getBodyProperties(c) {
		schema := getOperation(c).route.Operation.RequestBody.Value.GetMediaType(gin.MIMEJSON).Schema.Value
		if _, isDeclared := schema.Properties[name]; isDeclared {
			continue
		}
		for declaredName := range schema.Properties {
			if strings.EqualFold(name, declaredName) {
				return apperror.NewInvalidField(name, "expected the spelling "+declaredName)
			}
		}
	}
	return nil
}
