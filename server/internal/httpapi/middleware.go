package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
)

// logRequest logs the route but never the URL or the client: queries hold coordinates and tokens.
func (s *Server) logRequest(c *fiber.Ctx) error {
	if !s.Logger.Enabled(c.UserContext(), slog.LevelDebug) {
		return c.Next()
	}
	start := time.Now()
	err := c.Next()
	status := c.Response().StatusCode()
	if err != nil {
		response, _ := toAPIError(err)
		status = response.status
	}
	s.Logger.Debug("request", "method", c.Method(), "route", c.Route().Path, "status", status, "duration", time.Since(start))
	return err
}

func recoverPanic(c *fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}

// newContextMiddleware gives the handler's context a deadline and the client, and sets the default headers.
func newContextMiddleware(proxies trustedProxies) fiber.Handler {
	return func(c *fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.UserContext(), handlerTimeout)
		defer cancel()
		c.SetUserContext(context.WithValue(ctx, clientKey{}, client{
			address:       proxies.findClientAddress(c),
			authorization: c.Get(fiber.HeaderAuthorization),
		}))
		c.Set(fiber.HeaderCacheControl, "no-store")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		return c.Next()
	}
}

// requireJSONBody refuses a missing body, and what Fiber would otherwise decode: forms, XML, and compressed
// bodies, whose expanded size has no limit.
func requireJSONBody(c *fiber.Ctx) error {
	if c.Method() != fiber.MethodPost && c.Method() != fiber.MethodPut {
		return c.Next()
	}
	if len(c.Request().Body()) == 0 {
		return newError(http.StatusBadRequest, "invalid_parameter", "a %s request needs a JSON body", c.Method())
	}
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" {
		return newError(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Encoding %.100q is not supported", encoding)
	}
	if !c.Is("json") {
		return newError(http.StatusUnsupportedMediaType, "unsupported_media_type", "Content-Type %.100q must be application/json", c.Get(fiber.HeaderContentType))
	}
	return c.Next()
}
