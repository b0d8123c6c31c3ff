package testutil

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// AppID is the bundle ID and package name of the app in tests.
const AppID = "com.example.nightjar"

// AppStoreChain is a generated certificate chain in the shape of Apple's, valid for a year before
// and after StartTime.
type AppStoreChain struct {
	Leaf, Intermediate, Root *x509.Certificate

	leafKey *ecdsa.PrivateKey
	t       testing.TB
}

// NewAppStoreChain generates a chain. Each option can change the templates before they are signed.
func NewAppStoreChain(t testing.TB, options ...func(leaf, intermediate *x509.Certificate)) *AppStoreChain {
	t.Helper()
	root, intermediate, leaf := newCertificateTemplate("Root", true), newCertificateTemplate("Intermediate", true), newCertificateTemplate("Leaf", false)
	intermediate.ExtraExtensions = []pkix.Extension{{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}}
	leaf.ExtraExtensions = []pkix.Extension{{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}}
	for _, option := range options {
		option(leaf, intermediate)
	}
	rootKey, intermediateKey := generateECDSAKey(t), generateECDSAKey(t)
	chain := &AppStoreChain{leafKey: generateECDSAKey(t), t: t}
	chain.Root = signCertificate(t, root, rootKey, root, rootKey)
	chain.Intermediate = signCertificate(t, intermediate, intermediateKey, chain.Root, rootKey)
	chain.Leaf = signCertificate(t, leaf, chain.leafKey, chain.Intermediate, intermediateKey)
	return chain
}

// SignPayload returns the JWS of payload, with the chain in its x5c header.
func (c *AppStoreChain) SignPayload(payload jwt.MapClaims) string {
	return c.SignPayloadWithCertificates(payload, c.Leaf, c.Intermediate, c.Root)
}

// SignPayloadWithCertificates is SignPayload with other certificates in the x5c header.
func (c *AppStoreChain) SignPayloadWithCertificates(payload jwt.MapClaims, certificates ...*x509.Certificate) string {
	c.t.Helper()
	var encodedCertificates []string
	for _, certificate := range certificates {
		encodedCertificates = append(encodedCertificates, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = encodedCertificates
	jws, err := token.SignedString(c.leafKey)
	require.NoError(c.t, err)
	return jws
}

func newCertificateTemplate(commonName string, isAuthority bool) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             StartTime.AddDate(-1, 0, 0),
		NotAfter:              StartTime.AddDate(1, 0, 0),
		IsCA:                  isAuthority,
		BasicConstraintsValid: true,
	}
}

func generateECDSAKey(t testing.TB) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

func signCertificate(t testing.TB, template *x509.Certificate, key *ecdsa.PrivateKey, issuer *x509.Certificate, issuerKey *ecdsa.PrivateKey) *x509.Certificate {
	derBytes, err := x509.CreateCertificate(rand.Reader, template, issuer, &key.PublicKey, issuerKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(derBytes)
	require.NoError(t, err)
	return certificate
}
