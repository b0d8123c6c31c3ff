package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// FormatSubstringPattern returns the LIKE pattern that finds the trimmed searchText literally.
func FormatSubstringPattern(searchText string) string {
	return "%" + likeEscaper.Replace(strings.TrimSpace(searchText)) + "%"
}
