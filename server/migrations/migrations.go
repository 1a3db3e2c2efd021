// Package migrations embeds the SQL files that goose applies when the server starts.
package migrations

import "embed"

// Files holds the migrations, named <version>_<subject>.sql.
//
//go:embed *.sql
var Files embed.FS
