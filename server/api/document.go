// Package api holds the OpenAPI contract and the Go types generated from it.
package api

import (
	_ "embed"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	minimumYear = 2000
	maximumYear = 2100
)

//go:embed openapi.yaml
var documentSource []byte

// LoadDocument returns the parsed contract. Callers share it and must not modify it.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateInstant))
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(documentSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return document, nil
})

func validateInstant(value string) error {
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return errors.New("expected an RFC 3339 instant")
	}
	if instant.Year() < minimumYear || instant.Year() > maximumYear {
		return fmt.Errorf("expected a year from %d to %d", minimumYear, maximumYear)
	}
	return nil
}
