package httpapi

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/auth"
	"nightjar/internal/database"
)

const (
	publicRole         = "public"
	renewedTokenHeader = "X-Renewed-Token" //nolint:gosec // A header name, not a credential.
	actorKey           = "actor"
	operationKey       = "operation"
)

type routeKey struct{ method, path string }

// operation is one operation of the contract, with the roles that may call it.
type operation struct {
	route *routers.Route
	roles []any
}

func (o *operation) allowsRole(role string) bool {
	return slices.Contains(o.roles, any(role))
}

// indexOperations keys the contract's operations by their Gin route.
func indexOperations(document *openapi3.T) (map[routeKey]*operation, error) {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operationsByRoute := map[routeKey]*operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			roles, _ := definition.Extensions["x-roles"].([]any)
			if len(roles) == 0 {
				return nil, fmt.Errorf("operation %s declares no x-roles", definition.OperationID)
			}
			operationsByRoute[routeKey{method, toGinPath.Replace(path)}] = &operation{
				route: &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				roles: roles,
			}
		}
	}
	return operationsByRoute, nil
}

// authorize admits a request only if its operation lists the caller's current role.
func (s *server) authorize(c *gin.Context) {
	operation := s.operationsByRoute[routeKey{c.Request.Method, c.FullPath()}]
	c.Set(operationKey, operation)
	if operation.allowsRole(publicRole) {
		return
	}
	if !operation.allowsRole(string(api.RoleGuest)) {
		c.Request = c.Request.WithContext(database.UseStaffPool(c.Request.Context()))
	}
	actor, renewedToken, err := s.Auth.Authenticate(c.Request.Context(), strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(actorKey, actor)
	c.Header("Cache-Control", "no-store")
	c.Header(renewedTokenHeader, renewedToken)
	if !operation.allowsRole(string(actor.Role)) {
		abortWithError(c, apperror.New(apperror.KindForbidden, api.ErrorCodeForbidden,
			fmt.Sprintf("role %s may not call %s", actor.Role, operation.route.Operation.OperationID)))
	}
}

// getActor returns the caller of an operation that is not public.
func getActor(c *gin.Context) auth.Actor {
	return c.MustGet(actorKey).(auth.Actor)
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}
