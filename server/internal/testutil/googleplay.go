package testutil

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

var loadServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// PlayPurchase is the JSON of a purchase in the Google Play Developer API.
type PlayPurchase = map[string]any

// MockPlayAPI is a local Google Play Developer API for AppID, with its OAuth token endpoint. It
// refuses to consume or refund a purchase twice.
type MockPlayAPI struct {
	*httptest.Server
	ServiceAccountKey []byte

	publicKey        *rsa.PublicKey
	accessToken      string
	mutex            sync.Mutex
	purchasesByToken map[string]PlayPurchase
	failureStatus    int
}

// NewMockPlayAPI starts a mock that has no purchases.
func NewMockPlayAPI(t testing.TB) *MockPlayAPI {
	t.Helper()
	key, err := loadServiceAccountKey()
	require.NoError(t, err)
	mock := &MockPlayAPI{publicKey: &key.PublicKey, accessToken: rand.Text(), purchasesByToken: map[string]PlayPurchase{}}
	const applicationPath = "/androidpublisher/v3/applications/" + AppID
	routes := http.NewServeMux()
	routes.HandleFunc("POST /token", mock.issueAccessToken)
	routes.Handle("GET "+applicationPath+"/purchases/products/{productId}/tokens/{token}", mock.newAPIHandler(mock.getPurchase))
	routes.Handle("POST "+applicationPath+"/purchases/products/{productId}/tokens/{action}", mock.newAPIHandler(mock.consumePurchase))
	routes.Handle("POST "+applicationPath+"/orders/{action}", mock.newAPIHandler(mock.refundOrder))
	mock.Server = httptest.NewServer(routes)
	t.Cleanup(mock.Close)
	mock.ServiceAccountKey, err = json.Marshal(map[string]string{
		"client_email": "server@example.com",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    mock.URL + "/token",
	})
	require.NoError(t, err)
	return mock
}

// AddPurchase stores purchase under purchaseToken, and returns the receipt that a phone would send.
func (m *MockPlayAPI) AddPurchase(purchaseToken string, purchase PlayPurchase) (receipt string) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.purchasesByToken[purchaseToken] = purchase
	return fmt.Sprintf(`{"productId":%q,"purchaseToken":%q}`, purchase["productId"], purchaseToken)
}

// GetPurchase returns the current state of a purchase.
func (m *MockPlayAPI) GetPurchase(purchaseToken string) PlayPurchase {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return maps.Clone(m.purchasesByToken[purchaseToken])
}

// SetFailureStatus makes the API answer with status until it is called with 0.
func (m *MockPlayAPI) SetFailureStatus(status int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.failureStatus = status
}

func (m *MockPlayAPI) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return m.publicKey, nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{"access_token": m.accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (m *MockPlayAPI) newAPIHandler(handle func(*http.Request) (status int, body PlayPurchase)) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		m.mutex.Lock()
		defer m.mutex.Unlock()
		switch {
		case request.Header.Get("Authorization") != "Bearer "+m.accessToken:
			writer.WriteHeader(http.StatusUnauthorized)
		case m.failureStatus != 0:
			writer.WriteHeader(m.failureStatus)
		default:
			status, body := handle(request)
			writer.WriteHeader(status)
			_ = json.NewEncoder(writer).Encode(body) // A 204 takes no body.
		}
	}
}

func (m *MockPlayAPI) getPurchase(request *http.Request) (int, PlayPurchase) {
	if purchase, exists := m.purchasesByToken[request.PathValue("token")]; exists {
		return http.StatusOK, purchase
	}
	return http.StatusBadRequest, nil
}

func (m *MockPlayAPI) consumePurchase(request *http.Request) (int, PlayPurchase) {
	purchaseToken, isConsumeCall := strings.CutSuffix(request.PathValue("action"), ":consume")
	purchase := m.purchasesByToken[purchaseToken]
	if !isConsumeCall || purchase["purchaseState"] != 0 || purchase["consumptionState"] != 0 {
		return http.StatusBadRequest, nil
	}
	purchase["consumptionState"] = 1
	return http.StatusNoContent, nil
}

func (m *MockPlayAPI) refundOrder(request *http.Request) (int, PlayPurchase) {
	orderID, isRefundCall := strings.CutSuffix(request.PathValue("action"), ":refund")
	for _, purchase := range m.purchasesByToken {
		if isRefundCall && purchase["orderId"] == orderID && purchase["purchaseState"] == 0 {
			purchase["purchaseState"] = 1
			return http.StatusNoContent, nil
		}
	}
	return http.StatusBadRequest, nil
}
