// Package migrations embeds the schema migrations in golang-migrate's file format.
package migrations

import "embed"

// Files holds one up file and one down file for each schema version.
//
//go:embed *.sql
var Files embed.FS
