package bonus

const codeLength = 4

// ScoreGuess compares two strings of 4 digits. Each digit of secretCode matches at most once, exact
// matches first.
func ScoreGuess(secretCode, guess string) (exactCount, misplacedCount int) {
	var unmatchedCodeDigits, unmatchedGuessDigits [10]int
	for index := range codeLength {
		if secretCode[index] == guess[index] {
			exactCount++
			continue
		}
		unmatchedCodeDigits[secretCode[index]-'0']++
		unmatchedGuessDigits[guess[index]-'0']++
	}
	for digit := range unmatchedCodeDigits {
		misplacedCount += min(unmatchedCodeDigits[digit], unmatchedGuessDigits[digit])
	}
	return exactCount, misplacedCount
}
