package main

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/api"
)

// sendRequest sends a browser's GET request, or a POST request when body is set.
func sendRequest(t *testing.T, url, token, body string) (status int, header http.Header, responseBody []byte) {
	t.Helper()
	method := http.MethodGet
	if body != "" {
		method = http.MethodPost
	}
	request, err := http.NewRequestWithContext(t.Context(), method, url, strings.NewReader(body))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + token}, "Origin": {"http://preview.example"}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	return response.StatusCode, response.Header, responseBody
}

func fetchJSON[Result any](t *testing.T, url, token, body string) (result Result) {
	t.Helper()
	status, _, responseBody := sendRequest(t, url, token, body)
	require.Equal(t, http.StatusOK, status, "response body: %s", responseBody)
	require.NoError(t, json.Unmarshal(responseBody, &result))
	return result
}

func createGuest(t *testing.T, serverURL string) userSession {
	t.Helper()
	return fetchJSON[userSession](t, serverURL+"/dev/users", "", `{"email":"guest@example.com","role":"guest","balanceCents":2500,"coinBalance":40}`)
}

func TestCreateUserFundsWallet(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))

	wallet := fetchJSON[api.Wallet](t, serverURL+"/wallet", createGuest(t, serverURL).Token, "")

	assert.Equal(t, 2500, wallet.BalanceCents)
	assert.Equal(t, 40, wallet.CoinBalance)
}

func TestCreateUserRejectsUnknownRole(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))

	status, _, _ := sendRequest(t, serverURL+"/dev/users", "", `{"email":"guest@example.com","role":"owner"}`)

	assert.Equal(t, http.StatusBadRequest, status)
}

func TestMailboxHoldsWorkingSignInCode(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))
	sendRequest(t, serverURL+"/auth/request-code", "", `{"email":"guest@example.com"}`)

	messages := fetchJSON[[]mailboxMessage](t, serverURL+"/dev/mailbox?email=Guest@example.com", "", "")

	require.Len(t, messages, 1)
	session := fetchJSON[api.Session](t, serverURL+"/auth/verify", "", `{"email":"guest@example.com","otpCode":"`+messages[0].OTPCode+`"}`)
	assert.NotEmpty(t, session.Token)
}

func TestAdvanceClockMovesDateHeader(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))

	sendRequest(t, serverURL+"/dev/clock", "", `{"advanceSeconds":86400}`)

	_, header, _ := sendRequest(t, serverURL+"/venues", "", "")
	serverTime, err := http.ParseTime(header.Get("Date"))
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(24*time.Hour), serverTime, time.Minute)
}

func TestResponseExposesHeadersToBrowser(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))

	_, header, _ := sendRequest(t, serverURL+"/venues", "", "")

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "X-Renewed-Token,Date,Etag", header.Get("Access-Control-Expose-Headers"))
}

func TestWebSocketAcceptsBrowserOrigin(t *testing.T) {
	t.Parallel()
	serverURL, _ := startServer(t, newOptions(t))
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(serverURL, "http")+"/ws", http.Header{"Origin": {"http://preview.example"}})
	require.NoError(t, err)
	defer response.Body.Close()
	defer connection.Close()

	require.NoError(t, connection.WriteJSON(api.RealtimeAuthentication{Type: api.RealtimeAuthenticationTypeAuthenticate, Token: createGuest(t, serverURL).Token}))

	var message api.RealtimeMessage
	require.NoError(t, connection.ReadJSON(&message))
	assert.Equal(t, api.RealtimeMessageTypeReady, message.Type)
}
