package config

import (
	"cmp"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"bimmel/server/internal/geo"
)

// environment reads typed variables and collects one problem for each invalid value.
// Problems never quote secrets or URLs, which can hold passwords.
type environment struct {
	getenv   func(string) string
	problems []error
}

func (e *environment) addProblem(format string, arguments ...any) {
	e.problems = append(e.problems, fmt.Errorf(format, arguments...))
}

func (e *environment) require(name string) {
	if e.getenv(name) == "" {
		e.addProblem("%s is required", name)
	}
}

// requireWith requires each of dependencies if the variable name is set.
func (e *environment) requireWith(name string, dependencies ...string) {
	for _, dependency := range dependencies {
		if e.getenv(name) != "" && e.getenv(dependency) == "" {
			e.addProblem("%s is required when %s is set", dependency, name)
		}
	}
}

func (e *environment) readSecret(name string, minBytes int) string {
	value := e.getenv(name)
	if len(value) < minBytes {
		e.addProblem("%s must have at least %d bytes, but has %d", name, minBytes, len(value))
	}
	return value
}

func (e *environment) readListenAddress(name, defaultValue string) string {
	value := cmp.Or(e.getenv(name), defaultValue)
	_, port, err := net.SplitHostPort(value)
	if err == nil {
		_, err = strconv.ParseUint(port, 10, 16)
	}
	if err != nil {
		e.addProblem("%s %q must have the form host:port, with a port from 0 to 65535", name, value)
	}
	return value
}

func (e *environment) readURL(name string, schemes ...string) string {
	value := e.getenv(name)
	if value == "" {
		return ""
	}
	parsed, err := url.Parse(value)
	switch {
	case err != nil || !slices.Contains(schemes, parsed.Scheme):
		e.addProblem("%s must be a URL that starts with %s://", name, strings.Join(schemes, ":// or "))
	// A PostgreSQL URL without a host selects a Unix socket.
	case parsed.Hostname() == "" && !strings.HasPrefix(parsed.Scheme, "postgres"):
		e.addProblem("%s must be a URL with a host", name)
	}
	return value
}

// readBaseURL reads an HTTP(S) URL that paths are appended to.
func (e *environment) readBaseURL(name string) string {
	value := e.readURL(name, "http", "https")
	if strings.ContainsAny(value, "?#") {
		e.addProblem("%s must be a URL without a query or a fragment", name)
	}
	return strings.TrimRight(value, "/")
}

func (e *environment) readURLOrPath(name string) string {
	if strings.Contains(e.getenv(name), "://") {
		return e.readURL(name, "http", "https")
	}
	return e.getenv(name)
}

func (e *environment) readMailAddress(name string) string {
	value := e.getenv(name)
	if _, err := mail.ParseAddress(value); value != "" && err != nil {
		e.addProblem("%s %q must be an e-mail address: %w", name, value, err)
	}
	return value
}

func (e *environment) readCount(name string, defaultValue int) int {
	value := e.getenv(name)
	if value == "" {
		return defaultValue
	}
	count, err := strconv.Atoi(value)
	if err != nil || count < 0 {
		e.addProblem("%s %q must be an integer of at least 0", name, value)
	}
	return count
}

func (e *environment) readBounds(name string, defaultValue geo.Bounds) geo.Bounds {
	value := e.getenv(name)
	if value == "" {
		return defaultValue
	}
	bounds, err := geo.ParseBounds(value)
	if err != nil {
		e.addProblem("%s: %w", name, err)
	}
	return bounds
}

func (e *environment) readNetworks(name string) []string {
	networks := strings.Fields(strings.ReplaceAll(e.getenv(name), ",", " "))
	for _, network := range networks {
		if _, err := ParseNetwork(network); err != nil {
			e.addProblem("%s: %w", name, err)
		}
	}
	return networks
}
