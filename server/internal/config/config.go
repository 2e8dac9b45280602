// Package config reads and validates the server's environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"net/netip"
	"net/url"

	"bimmel/server/internal/geo"
)

// Defaults of the optional variables.
const (
	DefaultListenAddress      = "127.0.0.1:8080"
	DefaultDataDirectory      = "data"
	DefaultRateLimitPerMinute = 600
)

// MinJWTSecretBytes is the minimum length of JWT_SECRET.
const MinJWTSecretBytes = 32

// DefaultRegion covers Saxony and the MDV area.
var DefaultRegion = geo.Bounds{West: 11.36, South: 50.17, East: 15.05, North: 52.11}

// Config holds every setting of the server.
type Config struct {
	ListenAddress string
	DatabaseURL   string
	JWTSecret     string
	// SMTPURL is empty if magic links are off. Otherwise MailFrom and PublicBaseURL are set too.
	SMTPURL  string
	MailFrom string
	// PublicBaseURL has no trailing slash.
	PublicBaseURL string
	// RateLimitPerMinute limits the transit requests of one client. 0 means no limit.
	RateLimitPerMinute int
	// TrustedProxies holds the IP addresses and CIDR ranges whose forwarding header counts.
	TrustedProxies []string
	Feeds          Feeds
}

// Feeds holds the settings of the data sources. An empty URL turns an optional source off.
type Feeds struct {
	DataDirectory string
	Region        geo.Bounds
	// GTFSURL and RealtimeURL are HTTP(S) addresses or file paths.
	GTFSURL           string
	RealtimeURL       string
	VVODisruptionsURL string
	StepFreeURL       string
	// DeutscheBahnURL is the common prefix of the FaSta and StaDa APIs, without a trailing slash.
	DeutscheBahnURL      string
	DeutscheBahnClientID string
	DeutscheBahnAPIKey   string
}

// Load reads all variables through getenv, usually os.Getenv. The error lists every invalid variable.
func Load(getenv func(string) string) (Config, error) {
	env := &environment{getenv: getenv}
	config := Config{
		ListenAddress:      env.readListenAddress("LISTEN_ADDRESS", DefaultListenAddress),
		DatabaseURL:        readDatabaseURL(env),
		JWTSecret:          env.readSecret("JWT_SECRET", MinJWTSecretBytes),
		SMTPURL:            env.readURL("SMTP_URL", "smtp", "smtps"),
		MailFrom:           env.readMailAddress("MAIL_FROM"),
		PublicBaseURL:      env.readBaseURL("PUBLIC_BASE_URL"),
		RateLimitPerMinute: env.readCount("RATE_LIMIT_PER_MINUTE", DefaultRateLimitPerMinute),
		TrustedProxies:     env.readNetworks("TRUSTED_PROXIES"),
		Feeds:              readFeeds(env),
	}
	env.requireWith("SMTP_URL", "MAIL_FROM", "PUBLIC_BASE_URL")
	return config, errors.Join(env.problems...)
}

// LoadFeeds reads only the variables of the data sources, for commands that need no database.
func LoadFeeds(getenv func(string) string) (Feeds, error) {
	env := &environment{getenv: getenv}
	feeds := readFeeds(env)
	return feeds, errors.Join(env.problems...)
}

// LoadDatabaseURL reads only DATABASE_URL, for commands that need no data source.
func LoadDatabaseURL(getenv func(string) string) (string, error) {
	env := &environment{getenv: getenv}
	databaseURL := readDatabaseURL(env)
	return databaseURL, errors.Join(env.problems...)
}

// IsHTTPURL reports whether location is an HTTP(S) address rather than a file path.
func IsHTTPURL(location string) bool {
	parsed, err := url.Parse(location)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https")
}

// ParseNetwork parses an IP address or a CIDR range.
func ParseNetwork(text string) (netip.Prefix, error) {
	if address, err := netip.ParseAddr(text); err == nil {
		return address.Prefix(address.BitLen())
	}
	prefix, err := netip.ParsePrefix(text)
	if err != nil {
		return netip.Prefix{}, fmt.Errorf("%q must be an IP address or a CIDR range", text)
	}
	return prefix, nil
}

func readDatabaseURL(env *environment) string {
	env.require("DATABASE_URL")
	return env.readURL("DATABASE_URL", "postgres", "postgresql")
}

func readFeeds(env *environment) Feeds {
	env.require("GTFS_URL")
	env.requireWith("DEUTSCHE_BAHN_API_URL", "DEUTSCHE_BAHN_CLIENT_ID", "DEUTSCHE_BAHN_API_KEY")
	return Feeds{
		DataDirectory:        cmp.Or(env.getenv("DATA_DIRECTORY"), DefaultDataDirectory),
		Region:               env.readBounds("REGION_BOUNDS", DefaultRegion),
		GTFSURL:              env.readURLOrPath("GTFS_URL"),
		RealtimeURL:          env.readURLOrPath("GTFS_REALTIME_URL"),
		VVODisruptionsURL:    env.readURL("VVO_DISRUPTIONS_URL", "http", "https"),
		StepFreeURL:          env.readURL("STEP_FREE_URL", "http", "https"),
		DeutscheBahnURL:      env.readBaseURL("DEUTSCHE_BAHN_API_URL"),
		DeutscheBahnClientID: env.getenv("DEUTSCHE_BAHN_CLIENT_ID"),
		DeutscheBahnAPIKey:   env.getenv("DEUTSCHE_BAHN_API_KEY"),
	}
}
