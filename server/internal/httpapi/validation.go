package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/apperror"
)

const (
	maximumJSONBytes   = 256 << 10
	maximumUploadBytes = 15 << 20
)

// validateRequest limits the body's size and checks the request against the contract.
func validateRequest(c *gin.Context) {
	route := *getOperation(c).route
	// authorize has checked the token. The validator would buffer the whole body to check it again.
	definition := *route.Operation
	definition.Security = &openapi3.SecurityRequirements{}
	route.Operation = &definition

	// An upload is streamed to its handler, which validates it by decoding it.
	isUpload := definition.RequestBody != nil && definition.RequestBody.Value.GetMediaType(gin.MIMEMultipartPOSTForm) != nil
	maximumBytes := int64(maximumJSONBytes)
	if isUpload {
		maximumBytes = maximumUploadBytes
	}
	if c.Request.ContentLength > maximumBytes {
		abortWithError(c, &http.MaxBytesError{Limit: maximumBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maximumBytes)

	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      &route,
		Options:    &openapi3filter.Options{ExcludeRequestBody: isUpload, SkipSettingDefaults: true, KeepValidatedValue: true},
	})
	if err != nil {
		abortWithError(c, newMalformedRequestError(err))
	} else if err := cmp.Or(validatePropertyNames(c), validateText(c)); err != nil {
		abortWithError(c, err)
	}
}

// newMalformedRequestError turns an error of the validator or a decoder into a refusal that names the field.
func newMalformedRequestError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	fieldName, reason := "body", err.Error()
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			fieldName = strings.Join(pointer, ".")
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		fieldName = requestError.Parameter.Name
	}
	return apperror.NewInvalidField(fieldName, reason)
}

func newBodyTooLargeError(sizeError *http.MaxBytesError) *apperror.Error {
	return apperror.New(apperror.KindTooLarge, api.ErrorCodeBodyTooLarge, fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit))
}
