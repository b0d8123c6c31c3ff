// Package googleplay verifies, consumes and refunds purchases through the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const (
	// ProductionURL is the address of Google's API.
	ProductionURL = "https://androidpublisher.googleapis.com"

	oauthScope = "https://www.googleapis.com/auth/androidpublisher"
	// An access token and one call together stay within the 15 s that the app waits.
	requestTimeout       = 6 * time.Second
	maximumResponseBytes = 64 << 10
)

// Config names the app whose purchases are accepted.
type Config struct {
	BaseURL     string
	PackageName string
	// ServiceAccountKey is the content of the account's JSON key file.
	ServiceAccountKey []byte
	// AllowTestPurchases accepts the free purchases of license testers.
	AllowTestPurchases bool
}

// Client implements payment.ReceiptVerifier and payment.Settler.
type Client struct {
	httpClient         *http.Client
	applicationURL     string
	allowTestPurchases bool
}

// statusError is a response of the API that is not a success.
type statusError struct {
	status int
}

func (e *statusError) Error() string {
	return fmt.Sprintf("the Play API answered with status %d", e.status)
}

// NewClient validates config without calling Google.
func NewClient(config Config) (*Client, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(config.ServiceAccountKey, &key); err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("the service account key lacks client_email, private_key or token_uri")
	}
	credentials := jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{oauthScope},
	}
	// The client fetches its access tokens with this context, not with a request's.
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	httpClient := credentials.Client(tokenContext)
	httpClient.Timeout = requestTimeout
	return &Client{
		httpClient:         httpClient,
		applicationURL:     config.BaseURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName),
		allowTestPurchases: config.AllowTestPurchases,
	}, nil
}

// callAPI sends a request without a body, and decodes the response into result unless that is nil.
func (c *Client) callAPI(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.applicationURL+path, nil)
	if err != nil {
		return fmt.Errorf("create Play API request: %w", err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The *url.Error quotes the URL, which holds the purchase token and must stay out of the log.
		return fmt.Errorf("call the Play API: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return &statusError{status: response.StatusCode}
	}
	if result == nil {
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maximumResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("decode Play API response: %w", err)
	}
	return nil
}
