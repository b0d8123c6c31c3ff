package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Client calls the API as one user, and validates every response against the contract.
type Client struct {
	UserID uuid.UUID
	Email  string
	Token  string
	server *Server
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequestOption changes a request before it is sent.
type RequestOption func(*http.Request)

// WithHeader sets a request header.
func WithHeader(name, value string) RequestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

// WithIdempotencyKey replaces the new key that each request gets by default.
func WithIdempotencyKey(key uuid.UUID) RequestOption {
	return WithHeader("Idempotency-Key", key.String())
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// ConnectTo returns the same user as a client of another instance.
func (c *Client) ConnectTo(instance *Server) *Client {
	client := *c
	client.server = instance
	return &client
}

// Get sends a GET request.
func (c *Client) Get(path string, options ...RequestOption) Response {
	return c.Send(http.MethodGet, path, nil, options...)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any, options ...RequestOption) Response {
	return c.Send(http.MethodPost, path, body, options...)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any, options ...RequestOption) Response {
	return c.Send(http.MethodPut, path, body, options...)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string, options ...RequestOption) Response {
	return c.Send(http.MethodDelete, path, nil, options...)
}

// Send sends body as JSON, or unchanged when it is a []byte.
func (c *Client) Send(method, path string, body any, options ...RequestOption) Response {
	t := c.server.t
	t.Helper()
	bodyBytes, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		bodyBytes, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(bodyBytes))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	for _, option := range options {
		option(request)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	response.assertMatchesContract(request)
	return response
}

// RequireStatus ends the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireRefusal ends the test unless the response is a refusal with expectedCode, and returns it.
func (r Response) RequireRefusal(expectedCode api.ErrorCode) (refusal api.ErrorBody) {
	r.t.Helper()
	require.GreaterOrEqual(r.t, r.Status, http.StatusBadRequest, "response body: %s", r.Body)
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	require.Equal(r.t, expectedCode, refusal.Code, refusal.Message)
	return refusal
}

// Decode ends the test unless the response is a success, and returns its body.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (r Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return // Media files and unknown routes are not part of the contract.
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
	}))
}
