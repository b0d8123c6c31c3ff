package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/idempotency"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// deletedUserErrors covers every operation that loses a race with the deletion of an account.
var deletedUserErrors = database.ConstraintErrors{"user_not_deleted": apperror.NewNotFound("user")}

// noContent is the result of an operation that answers 204.
type noContent struct{}

// respond runs an operation without a request body and writes its result or refusal.
func respond[Result any](c *gin.Context, status int, run func(ctx context.Context) (Result, error)) {
	result, err := run(c.Request.Context())
	if err != nil {
		abortWithError(c, err)
		return
	}
	if status == http.StatusNoContent {
		c.Status(status)
		return
	}
	body, err := json.Marshal(result)
	if err != nil {
		abortWithError(c, fmt.Errorf("encode response: %w", err))
		return
	}
	if c.Request.Method == http.MethodGet && getOperation(c).allowsRole(publicRole) {
		entityTag := fmt.Sprintf(`W/"%.16x"`, sha256.Sum256(body))
		c.Header("ETag", entityTag)
		c.Header("Cache-Control", "no-cache")
		if c.GetHeader("If-None-Match") == entityTag {
			status = http.StatusNotModified
		}
	}
	c.Data(status, "application/json; charset=utf-8", body)
}

// respondToBody is respond for an operation with a JSON request body.
func respondToBody[Input, Result any](c *gin.Context, status int, run func(ctx context.Context, input Input) (Result, error)) {
	respond(c, status, func(ctx context.Context) (result Result, err error) {
		var input Input
		if err := json.NewDecoder(c.Request.Body).Decode(&input); err != nil {
			return result, newMalformedRequestError(err)
		}
		return run(ctx, input)
	})
}

// respondNoContent is respond for an operation without a request body or a result.
func respondNoContent(c *gin.Context, run func(ctx context.Context) error) {
	respond(c, http.StatusNoContent, func(ctx context.Context) (noContent, error) { return noContent{}, run(ctx) })
}

// newIdempotencyRequest describes the current request. input is its decoded body, or nil.
func (s *server) newIdempotencyRequest(c *gin.Context, key uuid.UUID, input any) idempotency.Request {
	hash := sha256.New()
	_ = json.NewEncoder(hash).Encode([]any{c.Request.URL.Path, input}) // input was decoded from JSON.
	return idempotency.Request{
		Key:        key,
		UserID:     getActor(c).ID,
		Operation:  getOperation(c).route.Operation.OperationID,
		Hash:       hash.Sum(nil),
		ReceivedAt: s.clock.Now(),
	}
}

// abortWithError writes a refusal as it is. Any other error is logged and hidden from the caller.
func abortWithError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](deletedUserErrors.Translate(err))
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		refusal, isRefusal = newBodyTooLargeError(sizeError), true
	}
	if !isRefusal {
		abortWithFault(c, err)
		return
	}
	c.AbortWithStatusJSON(statusByKind[refusal.Kind], api.ErrorBody{Code: refusal.Code, Message: refusal.Message, Fields: refusal.Fields})
}

func recoverPanic(c *gin.Context, panicValue any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack()))
}
