// Package httpapi implements api/openapi.yaml on Fiber. A handler decodes, validates, calls and encodes.
package httpapi

import (
	"log/slog"
	"sync"
	"time"

	"bimmel/server/internal/account"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/usersync"
	"bimmel/server/internal/vehicle"
)

// Server holds the dependencies of the handlers.
type Server struct {
	Store        *feed.Store
	FeedStatuses func() []feed.Status
	Planner      *journey.Planner
	Accounts     *account.Service
	Sync         *usersync.Service
	Now          func() time.Time
	Logger       *slog.Logger

	stopIndex documentCache
	networks  sync.Map // timetable.Area to *documentCache
	tracker   vehicle.Tracker
}
