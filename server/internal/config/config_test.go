package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nightjar/internal/config"
)

func newEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://localhost/nightjar",
		"MEDIA_DIRECTORY": "/var/lib/nightjar/media",
		"TOKEN_SECRET":    strings.Repeat("t", 32),
		"QR_SECRET":       strings.Repeat("q", 32),
		"SMTP_HOST":       "localhost",
		"SMTP_FROM":       "hello@example.com",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestLoadServerDefaultsToSafeSettings(t *testing.T) {
	t.Parallel()

	settings, err := config.LoadServer(newEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:9464", settings.MetricsAddress)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Equal(t, "Production", settings.AppStore.Environment)
	assert.False(t, settings.GooglePlay.AllowTestPurchases)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoadServerNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()

	_, err := config.LoadServer(map[string]string{"LOG_LEVEL": "info"})

	for name := range newEnvironment(nil) {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadServerRejectsInvalidValue(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, value, expectedError string }{
		{"TOKEN_SECRET", strings.Repeat("t", 31), "TOKEN_SECRET must have at least 32"},
		{"QR_SECRET", strings.Repeat("q", 31), "QR_SECRET must have at least 32"},
		{"QR_SECRET", strings.Repeat("t", 32), "must differ"},
		{"DATABASE_MAX_CONNECTIONS", "0", "DATABASE_MAX_CONNECTIONS"},
		{"SHUTDOWN_DELAY", "-1s", "SHUTDOWN_DELAY"},
		{"LOG_LEVEL", "verbose", "LogLevel"},
		{"SMTP_USERNAME", "nightjar", "SMTP_PASSWORD"},
		{"APP_STORE_BUNDLE_ID", "com.example.nightjar", "APP_STORE_ROOT_CERTIFICATE_FILE"},
		{"APP_STORE_ROOT_CERTIFICATE_FILE", t.TempDir() + "/missing.cer", "APP_STORE_ROOT_CERTIFICATE_FILE"},
		{"GOOGLE_PLAY_PACKAGE_NAME", "com.example.nightjar", "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"},
	}
	for _, testCase := range testCases {
		_, err := config.LoadServer(newEnvironment(map[string]string{testCase.name: testCase.value}))

		assert.ErrorContains(t, err, testCase.expectedError, testCase.name)
	}
}

func TestLoadServerDoesNotQuoteSecret(t *testing.T) {
	t.Parallel()

	_, err := config.LoadServer(newEnvironment(map[string]string{"TOKEN_SECRET": "short-value"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "short-value")
}
