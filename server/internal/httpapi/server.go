// Package httpapi implements api/openapi.yaml on Fiber. A handler decodes, validates, calls and encodes.
package httpapi

import (
	"log/slog"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
)

// Server holds the dependencies of the handlers.
type Server struct {
	api.StrictServerInterface

	Store  *feed.Store
	Now    func() time.Time
	Logger *slog.Logger

	stopIndex documentCache
}
