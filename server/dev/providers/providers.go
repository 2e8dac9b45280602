// Package providers imitates the open data providers for the demo network, each in its own wire format.
// Every response is a function of the clock, so a frozen clock gives the same data on every run.
package providers

import (
	"bytes"
	"time"

	"github.com/gofiber/fiber/v2"

	"bimmel/server/dev/demo"
	"bimmel/server/dev/faults"
	"bimmel/server/dev/gtfszip"
	"bimmel/server/internal/config"
	"bimmel/server/internal/gtfs"
)

const (
	timetablePath    = "/gtfs.zip"
	realtimePath     = "/gtfsrt"
	vvoPath          = "/vvo/rc"
	stepFreePath     = "/dresden/collections/L1233/items"
	deutscheBahnPath = "/deutsche-bahn"

	deutscheBahnClientID = "demo-client"
	deutscheBahnAPIKey   = "demo-key"
)

type server struct {
	network *demo.Network
	now     func() time.Time
}

// NewApp returns an app that serves all providers. Each one obeys its fault in injector.
func NewApp(network *demo.Network, now func() time.Time, injector *faults.Injector) *fiber.App {
	s := &server{network: network, now: now}
	app := fiber.New(fiber.Config{DisableStartupMessage: true})
	app.Get(timetablePath, injector.NewMiddleware(faults.TargetTimetable), s.serveTimetable)
	app.Get(realtimePath, injector.NewMiddleware(faults.TargetRealtime), s.serveRealtime)
	app.Post(vvoPath, injector.NewMiddleware(faults.TargetDisruptions), s.serveNotices)
	app.Get(stepFreePath, injector.NewMiddleware(faults.TargetStepFree), s.serveStepFreeLayer)
	deutscheBahn := app.Group(deutscheBahnPath, requireCredentials)
	deutscheBahn.Get("/fasta/v2/facilities", injector.NewMiddleware(faults.TargetLifts), s.serveFacilities)
	deutscheBahn.Get("/station-data/v2/stations", injector.NewMiddleware(faults.TargetStations), s.serveStations)
	return app
}

// BuildConfig returns the feed configuration for an app from NewApp that listens at baseURL.
func BuildConfig(baseURL string) config.Feeds {
	return config.Feeds{
		GTFSURL:              baseURL + timetablePath,
		RealtimeURL:          baseURL + realtimePath,
		VVODisruptionsURL:    baseURL + vvoPath,
		StepFreeURL:          baseURL + stepFreePath,
		DeutscheBahnURL:      baseURL + deutscheBahnPath,
		DeutscheBahnClientID: deutscheBahnClientID,
		DeutscheBahnAPIKey:   deutscheBahnAPIKey,
		Region:               config.DefaultRegion,
	}
}

func (s *server) serveTimetable(c *fiber.Ctx) error {
	today := s.getDate(s.now())
	etag := `"` + gtfszip.FormatDate(today) + `"`
	c.Set(fiber.HeaderETag, etag)
	if c.Get(fiber.HeaderIfNoneMatch) == etag {
		return c.SendStatus(fiber.StatusNotModified)
	}
	var archive bytes.Buffer
	if err := s.network.WriteFeed(&archive, today); err != nil {
		return err
	}
	return c.Type("zip").Send(archive.Bytes())
}

// getDate returns the local calendar date of instant.
func (s *server) getDate(instant time.Time) gtfs.Date {
	return gtfs.NewDate(instant.In(s.network.Location).Date())
}
