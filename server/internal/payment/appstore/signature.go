package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"nightjar/internal/payment"
)

const chainLength = 3

// Apple's root also signs certificates for developers. These extensions mark the App Store's own.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload is the body of a JWS that the App Store has signed.
type signedPayload interface {
	jwt.Claims
	getSignedDate() time.Time
}

// signedFields holds what every signedPayload has.
type signedFields struct {
	jwt.RegisteredClaims
	SignedDateMilliseconds int64 `json:"signedDate"`
}

func (f *signedFields) getSignedDate() time.Time {
	return time.UnixMilli(f.SignedDateMilliseconds)
}

// verifySignature decodes jws into payload, and refuses it unless the App Store has signed it.
func (v *Verifier) verifySignature(jws string, payload signedPayload) error {
	_, err := jwt.ParseWithClaims(jws, payload, func(token *jwt.Token) (any, error) {
		certificates, err := parseCertificates(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return certificates[0].PublicKey, v.verifyChain(certificates[0], certificates[1], payload.getSignedDate())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return fmt.Errorf("%w: %w", payment.ErrInvalidReceipt, err)
	}
	return nil
}

// verifyChain trusts only the configured root, never the token's own. It checks validity at
// signedDate, so that a transaction outlives the certificate that signed it.
func (v *Verifier) verifyChain(leaf, intermediate *x509.Certificate, signedDate time.Time) error {
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedDate,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	switch {
	case err != nil:
		return fmt.Errorf("verify certificate chain: %w", err)
	case len(chains[0]) != chainLength:
		return errors.New("the leaf certificate is not signed by the intermediate certificate")
	case !hasExtension(leaf, leafExtensionID):
		return fmt.Errorf("the leaf certificate lacks extension %s", leafExtensionID)
	case !hasExtension(intermediate, intermediateExtensionID):
		return fmt.Errorf("the intermediate certificate lacks extension %s", intermediateExtensionID)
	}
	return nil
}

func parseCertificates(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("header x5c holds %d certificates; expected %d", len(entries), chainLength)
	}
	certificates := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encodedCertificate, _ := entry.(string)
		derBytes, err := base64.StdEncoding.DecodeString(encodedCertificate)
		if err == nil {
			certificates[index], err = x509.ParseCertificate(derBytes)
		}
		if err != nil {
			return nil, fmt.Errorf("parse certificate %d of header x5c: %w", index, err)
		}
	}
	return certificates, nil
}

func hasExtension(certificate *x509.Certificate, extensionID asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(extensionID) })
}
