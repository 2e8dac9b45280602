package main

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"bimmel/server/dev/accounts"
	"bimmel/server/dev/faults"
	"bimmel/server/internal/config"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/service"
)

const faultsPath = "/dev/faults"

// refreshIntervals are short, so that a provider's injected fault shows within seconds.
var refreshIntervals = feed.Intervals{
	Timetable:   time.Minute,
	Realtime:    10 * time.Second,
	Disruptions: 10 * time.Second,
	Lifts:       10 * time.Second,
	Stations:    time.Minute,
	StepFree:    time.Minute,
}

func serveAPI(ctx context.Context, sources *sources, options options) error {
	address, err := net.ResolveTCPAddr("tcp", options.listenAddress)
	if err != nil {
		return fmt.Errorf("-listen: %w", err)
	}
	apiURL, previewURL := buildOrigins(address)

	// A frozen server serves tests, which must not share accounts with development or with an earlier run.
	databaseName := "bimmel_dev"
	if options.isFrozen {
		databaseName = fmt.Sprintf("bimmel_test_%d", address.Port)
	}
	databaseURL, err := accounts.PrepareDatabase(ctx, databaseName, options.isFrozen)
	switch {
	case databaseURL == "":
		return err
	case err != nil:
		slog.Warn(err.Error())
	default:
		slog.Info("test logins", "emails", strings.Join(accounts.TestEmails, ", "), "password", accounts.TestPassword)
	}

	inbox := accounts.NewInbox(previewURL)
	server, err := service.New(config.Config{
		ListenAddress: options.listenAddress,
		DatabaseURL:   databaseURL,
		JWTSecret:     accounts.JWTSecret,
		PublicBaseURL: apiURL,
		Feeds:         sources.feeds,
	}, service.Options{
		Now:              sources.now,
		RefreshIntervals: refreshIntervals,
		MailSender:       inbox,
		Middleware: []fiber.Handler{
			cors.New(cors.Config{ExposeHeaders: "Date, ETag, Retry-After"}),
			inbox.Handle,
			newRoute(faultsPath, sources.injector.ServeControl),
			sources.injector.NewMiddleware(faults.TargetAPI),
		},
	})
	if err != nil {
		return err
	}
	return server.Run(ctx)
}

// newRoute returns a middleware that passes requests for path to handler.
func newRoute(path string, handler fiber.Handler) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if c.Path() == path {
			return handler(c)
		}
		return c.Next()
	}
}

// buildOrigins returns the origins in magic links: the API's as a phone reaches it, and the browser preview's,
// whose port is APP_PORT or else follows the API's.
func buildOrigins(address *net.TCPAddr) (apiURL, previewURL string) {
	apiHost, previewHost := address.IP.String(), address.IP.String()
	if address.IP == nil || address.IP.IsUnspecified() {
		apiHost, previewHost = findNetworkHost(), "localhost"
	}
	previewPort := cmp.Or(os.Getenv("APP_PORT"), strconv.Itoa(address.Port+1))
	return "http://" + net.JoinHostPort(apiHost, strconv.Itoa(address.Port)), "http://" + net.JoinHostPort(previewHost, previewPort)
}

// findNetworkHost returns this computer's IPv4 address on the local network, or "localhost".
func findNetworkHost() string {
	addresses, _ := net.InterfaceAddrs()
	for _, address := range addresses {
		if network, isIP := address.(*net.IPNet); isIP && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}

func exportStops(ctx context.Context, sources *sources, path string) error {
	var stopIndex bytes.Buffer
	if err := service.ExportStops(ctx, sources.feeds, sources.now, &stopIndex); err != nil {
		return err
	}
	return os.WriteFile(path, stopIndex.Bytes(), 0o644)
}
