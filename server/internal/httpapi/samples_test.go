package httpapi_test

import (
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nightjar/api"
	"nightjar/internal/testutil"
)

// contractOperation is one operation of the OpenAPI file, from which the tests derive requests.
type contractOperation struct {
	*openapi3.Operation
	method string
	path   string
}

// sampleRequest is a request that a test may corrupt before sending it.
type sampleRequest struct {
	id    string
	query url.Values
	body  any
}

func listOperations(t *testing.T) (operations []contractOperation) {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		for method, operation := range document.Paths.Value(path).Operations() {
			operations = append(operations, contractOperation{Operation: operation, method: method, path: path})
		}
	}
	return operations
}

func (o contractOperation) String() string {
	return o.method + " " + o.path
}

func (o contractOperation) allowsRole(role string) bool {
	return slices.Contains(o.Extensions["x-roles"].([]any), any(role))
}

// getBodySchema returns nil for an operation without a JSON body.
func (o contractOperation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.GetMediaType("application/json") == nil {
		return nil
	}
	return o.RequestBody.Value.GetMediaType("application/json").Schema.Value
}

func (o contractOperation) listQueryParameters() (parameters []*openapi3.Parameter) {
	for _, parameter := range o.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			parameters = append(parameters, parameter.Value)
		}
	}
	return parameters
}

// newSampleRequest returns a request that satisfies the contract, and whose IDs name nothing.
func (o contractOperation) newSampleRequest() sampleRequest {
	request := sampleRequest{id: uuid.NewString(), query: url.Values{}}
	for _, parameter := range o.listQueryParameters() {
		if parameter.Required {
			request.query.Set(parameter.Name, formatQueryValue(newSampleValue(parameter.Name, parameter.Schema.Value)))
		}
	}
	if schema := o.getBodySchema(); schema != nil {
		request.body = newSampleValue("", schema)
	}
	return request
}

func (o contractOperation) send(client *testutil.Client, request sampleRequest, options ...testutil.RequestOption) testutil.Response {
	path := strings.Replace(o.path, "{id}", url.PathEscape(request.id), 1)
	return client.Send(o.method, path+"?"+request.query.Encode(), request.body, options...)
}

var sampleStringsByName = map[string]string{"email": "sample@example.com", "timeZone": "Europe/Berlin"}

func newSampleValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for _, propertyName := range schema.Required {
			object[propertyName] = newSampleValue(propertyName, schema.Properties[propertyName].Value)
		}
		return object
	case schema.Type.Is(openapi3.TypeArray):
		return []any{newSampleValue(name, schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeInteger):
		return int(max(*schema.Min, 1))
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date":
		return "2000-03-14"
	case schema.Format == "date-time" && name == "endsAt":
		return testutil.StartTime.Add(2 * time.Hour)
	case schema.Format == "date-time":
		return testutil.StartTime.Add(time.Hour)
	case sampleStringsByName[name] != "":
		return sampleStringsByName[name]
	default:
		return "1234"
	}
}
