package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/config"
	"bimmel/server/internal/geo"
)

type variables map[string]string

func (v variables) get(name string) string { return v[name] }

func loadWith(overrides variables) (config.Config, error) {
	all := variables{"DATABASE_URL": "postgres://localhost/bimmel", "JWT_SECRET": strings.Repeat("s", 32), "GTFS_URL": "feed.zip"}
	maps.Copy(all, overrides)
	return config.Load(all.get)
}

func TestDefaults(t *testing.T) {
	loaded, err := loadWith(nil)

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", loaded.ListenAddress)
	assert.Equal(t, 600, loaded.RateLimitPerMinute)
	assert.Empty(t, loaded.TrustedProxies)
	assert.Equal(t, config.Feeds{DataDirectory: "data", Region: config.DefaultRegion, GTFSURL: "feed.zip"}, loaded.Feeds)
}

func TestValuesAreParsed(t *testing.T) {
	loaded, err := loadWith(variables{
		"RATE_LIMIT_PER_MINUTE": "0",
		"TRUSTED_PROXIES":       "10.0.0.0/8, ::1",
		"REGION_BOUNDS":         "-180,-90,180,90",
		"PUBLIC_BASE_URL":       "https://api.example.org/",
	})

	require.NoError(t, err)
	assert.Zero(t, loaded.RateLimitPerMinute)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, loaded.TrustedProxies)
	assert.Equal(t, geo.World, loaded.Feeds.Region)
	assert.Equal(t, "https://api.example.org", loaded.PublicBaseURL)
}

func TestInvalidValueIsNamed(t *testing.T) {
	tests := []struct{ name, value, expected string }{
		{"LISTEN_ADDRESS", "8080", `LISTEN_ADDRESS "8080" must have the form host:port`},
		{"LISTEN_ADDRESS", ":70000", `LISTEN_ADDRESS ":70000"`},
		{"DATABASE_URL", "mysql://localhost", "DATABASE_URL must be a URL that starts with postgres://"},
		{"JWT_SECRET", "short", "JWT_SECRET must have at least 32 bytes, but has 5"},
		{"SMTP_URL", "smtp://localhost", "MAIL_FROM is required when SMTP_URL is set"},
		{"MAIL_FROM", "Bimmel", `MAIL_FROM "Bimmel" must be an e-mail address`},
		{"PUBLIC_BASE_URL", "https://example.org?a=b", "PUBLIC_BASE_URL must be a URL without a query"},
		{"GTFS_URL", "ftp://example.org/feed.zip", "GTFS_URL must be a URL that starts with http:// or https://"},
		{"STEP_FREE_URL", "https:///items", "STEP_FREE_URL must be a URL with a host"},
		{"DEUTSCHE_BAHN_API_URL", "https://example.org", "DEUTSCHE_BAHN_API_KEY is required when DEUTSCHE_BAHN_API_URL is set"},
		{"REGION_BOUNDS", "1,2,3", `REGION_BOUNDS: bounds "1,2,3"`},
		{"RATE_LIMIT_PER_MINUTE", "-1", `RATE_LIMIT_PER_MINUTE "-1"`},
		{"TRUSTED_PROXIES", "proxy.local", `TRUSTED_PROXIES: "proxy.local"`},
	}
	for _, test := range tests {
		t.Run(test.name+"="+test.value, func(t *testing.T) {
			_, err := loadWith(variables{test.name: test.value})

			assert.ErrorContains(t, err, test.expected)
		})
	}
}

func TestErrorListsEveryMissingVariable(t *testing.T) {
	_, err := config.Load(variables{}.get)

	assert.EqualError(t, err, "DATABASE_URL is required\nJWT_SECRET must have at least 32 bytes, but has 0\nGTFS_URL is required")
}

func TestErrorQuotesNoSecret(t *testing.T) {
	_, err := loadWith(variables{"DATABASE_URL": "postgres://user:hunter2@host:port/db", "JWT_SECRET": "hunter2"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLoadFeedsNeedsNoDatabase(t *testing.T) {
	feeds, err := config.LoadFeeds(variables{"GTFS_URL": "feed.zip"}.get)

	require.NoError(t, err)
	assert.Equal(t, "feed.zip", feeds.GTFSURL)
}

func TestLoadDatabaseURLNeedsNoFeed(t *testing.T) {
	databaseURL, err := config.LoadDatabaseURL(variables{"DATABASE_URL": "postgres:///bimmel"}.get)

	require.NoError(t, err)
	assert.Equal(t, "postgres:///bimmel", databaseURL)
}
