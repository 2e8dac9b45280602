package httpapi

import (
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
)

// newRateLimiter exempts the health endpoints, which a load balancer polls.
func newRateLimiter(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		Next:         func(c *fiber.Ctx) bool { return c.Path() == "/healthz" || c.Path() == "/readyz" },
		KeyGenerator: func(c *fiber.Ctx) string { return getClient(c.UserContext()).getRateLimitKey() },
		LimitReached: func(*fiber.Ctx) error {
			return newError(http.StatusTooManyRequests, "rate_limited", "the client exceeded the limit of %d requests a minute", requestsPerMinute)
		},
	})
}
