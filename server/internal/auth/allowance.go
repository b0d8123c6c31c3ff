package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"strings"
	"time"

	"nightjar/api"
	"nightjar/internal/apperror"
	"nightjar/internal/database"
	"nightjar/internal/database/sqlc"
)

const (
	requestWindow       = 15 * time.Minute
	maximumCodeRequests = 5
	// maximumNetworkCodeRequests lets 500 guests behind one address each use their whole allowance.
	maximumNetworkCodeRequests = 500 * maximumCodeRequests
	ipv6NetworkBits            = 64

	failureWindow         = 24 * time.Hour
	maximumFailedAttempts = 30
)

// allowance is what one sign-in draws its codes and attempts from. A device that has signed in to
// the account has its own; all other devices share the address's.
type allowance struct {
	email string
	// deviceTokenHash is empty for the shared allowance.
	deviceTokenHash []byte
	codeCount       int
}

// lockAllowance serializes the sign-in steps of an address until tx ends, so that concurrent
// requests cannot exceed a limit. It refuses an allowance whose failed attempts are used up.
func (s *Service) lockAllowance(ctx context.Context, tx *database.Tx, email string, deviceToken *string) (allowance, error) {
	if err := tx.Pipelined.AcquireExclusiveLock(ctx, "sign-in:"+email); err != nil {
		return allowance{}, err
	}
	deviceTokenHash, err := s.findKnownDevice(ctx, tx, email, deviceToken)
	if err != nil {
		return allowance{}, err
	}
	now := s.clock.Now()
	usage, err := tx.GetOTPUsage(ctx, sqlc.GetOTPUsageParams{
		Email:              email,
		DeviceTokenHash:    deviceTokenHash,
		RequestWindowStart: now.Add(-requestWindow),
		FailureWindowStart: now.Add(-failureWindow),
	})
	if err != nil {
		return allowance{}, fmt.Errorf("read sign-in usage: %w", err)
	}
	if usage.FailedAttemptCount >= maximumFailedAttempts {
		return allowance{}, newRateLimitError(maximumFailedAttempts, "failed attempts per address", failureWindow)
	}
	return allowance{email: email, deviceTokenHash: deviceTokenHash, codeCount: usage.CodeCount}, nil
}

// findKnownDevice returns the hash of a deviceToken that has signed in to email, and otherwise an empty one.
func (s *Service) findKnownDevice(ctx context.Context, tx *database.Tx, email string, deviceToken *string) ([]byte, error) {
	if deviceToken == nil {
		return []byte{}, nil
	}
	tokenHash := s.computeHash("device", *deviceToken)
	isKnown, err := tx.IsDeviceKnownToAddress(ctx, sqlc.IsDeviceKnownToAddressParams{TokenHash: tokenHash, Email: email})
	if err != nil {
		return nil, fmt.Errorf("look up device token: %w", err)
	}
	if !isKnown {
		return []byte{}, nil
	}
	return tokenHash, nil
}

// requireCodeAvailable refuses a code request that exceeds the allowance or the network's limit.
// A known device is exempt from the latter, which a stranger on the same network could use up.
func (s *Service) requireCodeAvailable(ctx context.Context, tx *database.Tx, allowance allowance, networkHash []byte) error {
	if allowance.codeCount >= maximumCodeRequests {
		return newRateLimitError(maximumCodeRequests, "codes per address", requestWindow)
	}
	if len(allowance.deviceTokenHash) > 0 {
		return nil
	}
	codeCount, err := tx.CountNetworkOTPCodes(ctx, sqlc.CountNetworkOTPCodesParams{
		NetworkHash: networkHash, WindowStart: s.clock.Now().Add(-requestWindow),
	})
	if err != nil {
		return fmt.Errorf("count codes of the client's network: %w", err)
	}
	if codeCount >= maximumNetworkCodeRequests {
		return newRateLimitError(maximumNetworkCodeRequests, "codes per IP address", requestWindow)
	}
	return nil
}

// hashNetwork identifies an IPv4 address, or the /64 within which an IPv6 client picks its addresses.
func (s *Service) hashNetwork(clientIP string) []byte {
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return s.computeHash("network", netip.PrefixFrom(address, ipv6NetworkBits).Masked().String())
	}
	return s.computeHash("network", clientIP)
}

// computeHash returns a keyed hash, so that a copy of the database does not reveal values. purpose
// keeps the hashes of different kinds of value apart.
func (s *Service) computeHash(purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, s.signingKey)
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}

func newRateLimitError(limit int, unit string, window time.Duration) error {
	return apperror.New(apperror.KindRateLimited, api.ErrorCodeRateLimited,
		fmt.Sprintf("the limit of %d %s in %s is reached", limit, unit, window))
}
