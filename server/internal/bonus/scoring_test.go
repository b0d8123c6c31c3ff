package bonus_test

import (
	"errors"
	"flag"
	"log"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"nightjar/internal/bonus"
)

const propertySeed = "20270612"

// TestMain seeds the property tests. It runs before the flags are parsed, so -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", propertySeed), flag.Set("rapid.checks", "5000")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

// scoreByRemovingMatches is the reference: it removes the exact matches, and then removes one code
// digit for each remaining guess digit that it finds.
func scoreByRemovingMatches(code, guess string) (exactCount, misplacedCount int) {
	var remainingCode, remainingGuess string
	for index := range len(code) {
		if code[index] != guess[index] {
			remainingCode += code[index : index+1]
			remainingGuess += guess[index : index+1]
		}
	}
	for _, digit := range remainingGuess {
		if before, after, isFound := strings.Cut(remainingCode, string(digit)); isFound {
			remainingCode = before + after
			misplacedCount++
		}
	}
	return len(code) - len(remainingGuess), misplacedCount
}

func TestScoreGuessMatchesEachDigitAtMostOnce(t *testing.T) {
	t.Parallel()
	testCases := []struct {
		code, guess                                string
		expectedExactCount, expectedMisplacedCount int
	}{
		{"1123", "1211", 1, 2},
		{"0007", "0007", 4, 0},
		{"1234", "4321", 0, 4},
		{"1234", "2222", 1, 0},
		{"1234", "5678", 0, 0},
	}

	for _, testCase := range testCases {
		exactCount, misplacedCount := bonus.ScoreGuess(testCase.code, testCase.guess)

		assert.Equal(t, testCase.expectedExactCount, exactCount, testCase)
		assert.Equal(t, testCase.expectedMisplacedCount, misplacedCount, testCase)
	}
}

func TestScoreGuessAgreesWithReference(t *testing.T) {
	t.Parallel()
	// The smaller alphabet makes repeated digits frequent.
	digits := rapid.OneOf(rapid.StringMatching(`[0-9]{4}`), rapid.StringMatching(`[0-2]{4}`))

	rapid.Check(t, func(t *rapid.T) {
		code, guess := digits.Draw(t, "code"), digits.Draw(t, "guess")
		expectedExactCount, expectedMisplacedCount := scoreByRemovingMatches(code, guess)

		exactCount, misplacedCount := bonus.ScoreGuess(code, guess)

		assert.Equal(t, expectedExactCount, exactCount)
		assert.Equal(t, expectedMisplacedCount, misplacedCount)
	})
}
