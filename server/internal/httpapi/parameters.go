package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// The generated code checks neither ranges nor enumerations, so handlers pass every parameter through these.

// loadSnapshot returns the snapshot for one request, or a 503 error before the first timetable is loaded.
func (s *Server) loadSnapshot() (*feed.Snapshot, error) {
	snapshot := s.Store.Load()
	if snapshot == nil {
		return nil, newError(http.StatusServiceUnavailable, "timetable_unavailable", "the timetable is not loaded yet")
	}
	return snapshot, nil
}

// parseTime returns fallback for an absent parameter.
func parseTime(name string, value *string, fallback time.Time) (time.Time, error) {
	if value == nil {
		return fallback, nil
	}
	// An unescaped "+" in the offset arrives as a space.
	parsed, err := time.Parse(time.RFC3339, strings.Replace(*value, " ", "+", 1))
	if err != nil {
		return time.Time{}, newParameterError(name, *value, "must be an RFC 3339 time such as 2027-01-13T08:00:00+01:00")
	}
	return parsed, nil
}

// parseInt returns fallback for an absent parameter.
func parseInt(name string, value *int, fallback, minimum, maximum int) (int, error) {
	if value == nil {
		return fallback, nil
	}
	if *value < minimum || *value > maximum {
		return 0, newParameterError(name, *value, fmt.Sprintf("must be from %d to %d", minimum, maximum))
	}
	return *value, nil
}

func parseArea(id api.AreaID) (timetable.Area, error) {
	area := timetable.Area(id)
	if !slices.Contains(timetable.Areas, area) {
		return "", newParameterError("areaId", id, fmt.Sprintf("must be one of %v", timetable.Areas))
	}
	return area, nil
}

// findStop resolves the parameter name, which holds a stop ID or a platform ID.
func findStop(tt *timetable.Timetable, name, id string) (timetable.StopIndex, error) {
	if id == "" {
		return 0, newParameterError(name, id, "must not be empty")
	}
	stop, ok := tt.FindStop(id)
	if !ok {
		return 0, newError(http.StatusNotFound, "stop_not_found", "%s %.100q is not a known stop", name, id)
	}
	return stop, nil
}

// findRun resolves the parameters tripId and serviceDate.
func findRun(snapshot *feed.Snapshot, now time.Time, tripID, serviceDate string) (realtime.Run, error) {
	date, err := time.Parse(time.DateOnly, serviceDate)
	if err != nil {
		return realtime.Run{}, newParameterError("serviceDate", serviceDate, "must be a date of the form YYYY-MM-DD")
	}
	run, ok := snapshot.RealtimeAt(now).FindRun(snapshot.Timetable, tripID, gtfs.NewDate(date.Date()))
	if !ok {
		return realtime.Run{}, newError(http.StatusNotFound, "trip_not_found", "tripId %.100q does not run on serviceDate %s", tripID, serviceDate)
	}
	return run, nil
}

func getValueOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
