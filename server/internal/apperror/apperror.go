// Package apperror defines the refusals that the API reports as {code, message}.
package apperror

import (
	"fmt"

	"nightjar/api"
)

// Kind classifies a refusal. Package httpapi maps it to an HTTP status.
type Kind int

// The kinds of refusal.
const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRateLimited
	KindUnavailable
)

// Error is a refusal that is safe to show to the caller. Any other error is an internal fault.
type Error struct {
	Kind    Kind
	Code    api.ErrorCode
	Message string
	Fields  map[string]string
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns a refusal of any kind.
func New(kind Kind, code api.ErrorCode, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewConflict returns the refusal of a well-formed request that a business rule forbids.
func NewConflict(code api.ErrorCode, message string) *Error {
	return New(KindConflict, code, message)
}

// NewNotFound returns the refusal for a resource that is missing or belongs to another user.
func NewNotFound(resourceName string) *Error {
	return New(KindNotFound, api.ErrorCodeNotFound, resourceName+" not found")
}

// NewInvalidField returns a validation error that names one request field.
func NewInvalidField(fieldName, reason string) *Error {
	return &Error{
		Kind:    KindInvalid,
		Code:    api.ErrorCodeValidationFailed,
		Message: fieldName + ": " + reason,
		Fields:  map[string]string{fieldName: reason},
	}
}

// RequireVersion refuses an edit that is based on an outdated version of a record.
func RequireVersion(submittedVersion, currentVersion int) error {
	if submittedVersion != currentVersion {
		return NewConflict(api.ErrorCodeEditConflict,
			fmt.Sprintf("version %d is outdated; the current version is %d", submittedVersion, currentVersion))
	}
	return nil
}
