// Package config reads the production server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
)

const minimumSecretBytes = 32

// Database holds the settings that every command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"12"`
}

// Server holds the settings of `nightjar serve`.
type Server struct {
	Database       Database
	HTTPAddress    string        `env:"HTTP_ADDRESS" envDefault:":8080"`
	MetricsAddress string        `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	TrustedProxies []string      `env:"TRUSTED_PROXIES"`
	ShutdownDelay  time.Duration `env:"SHUTDOWN_DELAY" envDefault:"0s"`
	LogLevel       slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	MediaDirectory string        `env:"MEDIA_DIRECTORY,notEmpty"`
	TokenSecret    string        `env:"TOKEN_SECRET,notEmpty"`
	QRSecret       string        `env:"QR_SECRET,notEmpty"`
	SMTP           SMTP          `envPrefix:"SMTP_"`
	AppStore       AppStore      `envPrefix:"APP_STORE_"`
	GooglePlay     GooglePlay    `envPrefix:"GOOGLE_PLAY_"`
}

// SMTP has the fields of mail.SMTPConfig.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	Security string `env:"SECURITY" envDefault:"starttls"`
}

// AppStore is enabled when BundleID is set.
type AppStore struct {
	BundleID    string `env:"BUNDLE_ID"`
	Environment string `env:"ENVIRONMENT" envDefault:"Production"`
	// RootCertificate is the content of the named file.
	RootCertificate string `env:"ROOT_CERTIFICATE_FILE,file"`
}

// GooglePlay is enabled when PackageName is set.
type GooglePlay struct {
	PackageName string `env:"PACKAGE_NAME"`
	// ServiceAccountKey is the content of the named file.
	ServiceAccountKey  string `env:"SERVICE_ACCOUNT_FILE,file"`
	AllowTestPurchases bool   `env:"ALLOW_TEST_PURCHASES"`
}

// LoadDatabase reads the Database settings from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	settings, err := env.ParseAsWithOptions[Database](env.Options{Environment: environment})
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validate()
}

// LoadServer reads the Server settings from environment. Its error never quotes a secret.
func LoadServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	return settings, settings.validate()
}

func (d Database) validate() error {
	return requireCondition(d.MaxConnections >= 1, "DATABASE_MAX_CONNECTIONS must be at least 1")
}

func (s Server) validate() error {
	return errors.Join(
		s.Database.validate(),
		requireSecretLength("TOKEN_SECRET", s.TokenSecret),
		requireSecretLength("QR_SECRET", s.QRSecret),
		requireCondition(s.TokenSecret != s.QRSecret, "TOKEN_SECRET and QR_SECRET must differ"),
		requireCondition(s.ShutdownDelay >= 0, "SHUTDOWN_DELAY must not be negative"),
		requireBothOrNeither("SMTP_USERNAME", s.SMTP.Username, "SMTP_PASSWORD", s.SMTP.Password),
		requireBothOrNeither("APP_STORE_BUNDLE_ID", s.AppStore.BundleID, "APP_STORE_ROOT_CERTIFICATE_FILE", s.AppStore.RootCertificate),
		requireBothOrNeither("GOOGLE_PLAY_PACKAGE_NAME", s.GooglePlay.PackageName, "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", s.GooglePlay.ServiceAccountKey),
	)
}

func requireSecretLength(name, secret string) error {
	return requireCondition(len(secret) >= minimumSecretBytes,
		fmt.Sprintf("%s must have at least %d characters; generate one with `openssl rand -hex 32`", name, minimumSecretBytes))
}

func requireBothOrNeither(firstName, firstValue, secondName, secondValue string) error {
	return requireCondition((firstValue == "") == (secondValue == ""), fmt.Sprintf("set both %s and %s, or neither", firstName, secondName))
}

func requireCondition(isMet bool, message string) error {
	if isMet {
		return nil
	}
	return errors.New(message)
}
