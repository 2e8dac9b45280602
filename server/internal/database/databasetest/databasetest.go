// Package databasetest gives each test a schema of its own on a real PostgreSQL server.
package databasetest

import (
	"cmp"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/database"
)

// DefaultURL is the address of the PostgreSQL server when DATABASE_URL is unset.
const DefaultURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres"

// CreateSchema creates an empty schema that is dropped after the test, and returns a URL that selects it.
func CreateSchema(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), DefaultURL))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")

	server := Open(t, serverURL.String())
	schema := "test_" + strings.ToLower(rand.Text())
	require.NoError(t, server.Exec("CREATE SCHEMA "+schema).Error,
		"this test needs PostgreSQL at %s: start it or set DATABASE_URL", serverURL.Redacted())
	t.Cleanup(func() { require.NoError(t, server.Exec("DROP SCHEMA "+schema+" CASCADE").Error) })

	query := serverURL.Query()
	query.Set("search_path", schema)
	serverURL.RawQuery = query.Encode()
	return serverURL.String()
}

// Open returns a pool that is closed after the test.
func Open(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	return db
}

// OpenMigrated returns a pool at databaseURL with every migration applied.
func OpenMigrated(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db := Open(t, databaseURL)
	_, err := db.Migrate(t.Context())
	require.NoError(t, err)
	return db
}

// New returns a pool on a new, migrated schema.
func New(t testing.TB) *database.DB {
	t.Helper()
	return OpenMigrated(t, CreateSchema(t))
}

// CountRows returns the row count of a table.
func CountRows(t testing.TB, db *database.DB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, db.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
