package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/database"
	"bimmel/server/internal/database/databasetest"
)

func TestMigrateAppliesEachMigrationOnce(t *testing.T) {
	appliedCount, err := databasetest.New(t).Migrate(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
}

func TestOpenErrorOmitsThePassword(t *testing.T) {
	_, err := database.Open("postgres://user:secret@localhost:port/db")

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestIsUnavailableForAnUnreachableServer(t *testing.T) {
	proxy := databasetest.NewProxy(t, databasetest.CreateSchema(t))
	proxy.Stop()

	err := databasetest.Open(t, proxy.URL).Exec("SELECT 1").Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestIsUnavailableForAConnectionLostInATransaction(t *testing.T) {
	proxy := databasetest.NewProxy(t, databasetest.CreateSchema(t))
	tx := databasetest.Open(t, proxy.URL).Begin()
	defer tx.Rollback()
	proxy.Stop()

	err := tx.Exec("SELECT 1").Error

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestIsUnavailableIsFalseForAnInvalidQuery(t *testing.T) {
	err := databasetest.Open(t, databasetest.CreateSchema(t)).Exec("SELECT missing").Error

	require.Error(t, err)
	assert.False(t, database.IsUnavailable(err))
}
