// Package migrations embeds the goose migrations of the database schema.
package migrations

import "embed"

// Files holds every migration. A released migration is never edited.
//
//go:embed *.sql
var Files embed.FS
