// Package accounts provides the database, the test logins and the mail inbox of the development server.
package accounts

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"bimmel/server/internal/database"
)

const (
	defaultServerURL = "postgres://postgres:postgres@127.0.0.1:5432/postgres"

	// JWTSecret signs the development server's access tokens.
	JWTSecret = "bimmel-development-secret-not-for-production"
	// TestPassword is the password of every address in TestEmails.
	TestPassword = "bimmel-dev"
)

// TestEmails are the seeded accounts.
var TestEmails = []string{"rider@example.org", "commuter@example.org"}

// PrepareDatabase creates, migrates and seeds a database on the server that DATABASE_URL names.
// With reset, it first drops that database. It returns the database's URL even with an error,
// so that the caller can serve transit data while PostgreSQL is unreachable.
func PrepareDatabase(ctx context.Context, name string, reset bool) (string, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil || serverURL.Scheme == "" {
		return "", fmt.Errorf("DATABASE_URL must be a URL such as %s", defaultServerURL)
	}
	databaseURL := *serverURL
	databaseURL.Path = "/" + name

	err = createDatabase(ctx, serverURL.String(), name, reset)
	if err == nil {
		err = migrateAndSeed(ctx, databaseURL.String())
	}
	if err != nil {
		err = fmt.Errorf("accounts and sync are unavailable: start PostgreSQL at %s, or set DATABASE_URL to a server "+
			"whose user may create databases, then restart: %w", serverURL.Redacted(), err)
	}
	return databaseURL.String(), err
}

func createDatabase(ctx context.Context, serverURL, name string, reset bool) error {
	server, err := database.Open(serverURL)
	if err != nil {
		return err
	}
	defer server.Close()
	db := server.WithContext(ctx)

	identifier := pgx.Identifier{name}.Sanitize()
	if reset {
		if err := db.Exec("DROP DATABASE IF EXISTS " + identifier + " WITH (FORCE)").Error; err != nil {
			return err
		}
	}
	var matchCount int64
	if err := db.Table("pg_database").Where("datname = ?", name).Count(&matchCount).Error; err != nil || matchCount > 0 {
		return err
	}
	return db.Exec("CREATE DATABASE " + identifier).Error
}

func migrateAndSeed(ctx context.Context, databaseURL string) error {
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if _, err := db.Migrate(ctx); err != nil {
		return err
	}

	passwordHash, err := bcrypt.GenerateFromPassword([]byte(TestPassword), bcrypt.MinCost)
	if err != nil {
		return err
	}
	for _, email := range TestEmails {
		err := db.WithContext(ctx).Exec(`INSERT INTO accounts (id, email, password_hash, created_at)
			VALUES (gen_random_uuid(), ?, ?, now()) ON CONFLICT (email) DO NOTHING`, email, passwordHash).Error
		if err != nil {
			return err
		}
	}
	return nil
}
