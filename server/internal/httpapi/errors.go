package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/api"
)

// apiError is an error whose code and message the client may see. Any other error is logged and hidden.
type apiError struct {
	status  int
	code    string
	message string
}

func (e *apiError) Error() string {
	return e.message
}

// newError returns an error for a handler to return. code is in snake case.
func newError(status int, code, format string, arguments ...any) error {
	return &apiError{status: status, code: code, message: fmt.Sprintf(format, arguments...)}
}

// newParameterError returns a 400 error such as `limit "0" must be from 1 to 200`.
func newParameterError(name string, value any, requirement string) error {
	return newError(http.StatusBadRequest, "invalid_parameter", "%s %.100q %s", name, fmt.Sprint(value), requirement)
}

func (s *Server) writeError(c *fiber.Ctx, err error) error {
	response, isExpected := toAPIError(err)
	if !isExpected {
		s.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
	}
	c.Response().Header.Del(fiber.HeaderContentEncoding)
	return c.Status(response.status).JSON(api.Error{Code: response.code, Message: response.message})
}

func toAPIError(err error) (response *apiError, isExpected bool) {
	if errors.As(err, &response) {
		return response, true
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return &apiError{http.StatusServiceUnavailable, "timeout", "the request did not finish in time"}, false
	}
	var fiberError *fiber.Error
	if !errors.As(err, &fiberError) || fiberError.Code == http.StatusInternalServerError {
		return &apiError{http.StatusInternalServerError, "internal_error", "the server failed to handle the request"}, false
	}

	status := fiberError.Code
	switch status {
	case http.StatusBadRequest:
		// The generated code reports parameters and bodies that it cannot decode.
		return &apiError{status, "invalid_parameter", fmt.Sprintf("%.300s", fiberError.Message)}, true
	case http.StatusRequestEntityTooLarge:
		return &apiError{status, "body_too_large", fmt.Sprintf("the request body exceeds the limit of %d bytes", maxBodyBytes)}, true
	case http.StatusRequestHeaderFieldsTooLarge:
		return &apiError{status, "header_too_large", fmt.Sprintf("the URL and headers exceed the limit of %d bytes", maxHeaderBytes)}, true
	default:
		code := strings.ReplaceAll(strings.ToLower(http.StatusText(status)), " ", "_")
		return &apiError{status, code, fmt.Sprintf("%.300s", fiberError.Message)}, true
	}
}
