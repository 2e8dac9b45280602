package httpapi

import (
	"cmp"
	"time"

	json "github.com/goccy/go-json"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"

	"bimmel/server/api"
)

// Limits of one request.
const (
	maxBodyBytes   = 256 << 10
	maxHeaderBytes = 8 << 10

	defaultReadTimeout = 10 * time.Second
	handlerTimeout     = 10 * time.Second
	writeTimeout       = 60 * time.Second
	idleTimeout        = 75 * time.Second
)

// AppOptions configures NewApp.
type AppOptions struct {
	// RateLimitPerMinute limits the requests of one client. Zero means no limit.
	RateLimitPerMinute int
	// TrustedProxies holds the IP addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies []string
	// ReadTimeout limits the time to receive one request. Zero selects 10 seconds.
	ReadTimeout time.Duration
	// Middleware runs before the limits and the API's routes.
	Middleware []fiber.Handler
}

// NewApp returns the Fiber app that serves server.
func NewApp(server *Server, options AppOptions) (*fiber.App, error) {
	proxies, err := parseTrustedProxies(options.TrustedProxies)
	if err != nil {
		return nil, err
	}
	app := fiber.New(fiber.Config{
		// Without Immutable, request strings point into buffers that the next request reuses.
		Immutable:                    true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  cmp.Or(options.ReadTimeout, defaultReadTimeout),
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		JSONEncoder:                  json.Marshal,
		ErrorHandler:                 server.writeError,
	})

	// Otherwise the error for a malformed request quotes its bytes, tokens included.
	app.Server().SecureErrorLogMessage = true

	app.Use(server.logRequest, recoverPanic)
	for _, middleware := range options.Middleware {
		app.Use(middleware)
	}
	app.Use(newContextMiddleware(proxies))
	if options.RateLimitPerMinute > 0 {
		app.Use(newRateLimiter(options.RateLimitPerMinute))
	}
	app.Use(requireJSONBody, compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	app.Get("/live", newLiveHandler(server, defaultLiveLimits))
	api.RegisterHandlers(app, api.NewStrictHandler(server, nil))
	return app, nil
}
