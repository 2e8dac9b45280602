// Package timetable is the immutable in-memory model of a GTFS feed.
//
// Entities refer to each other by index. A Timetable is never modified after Build returns, so any number of
// goroutines may read it. Times are seconds since the start of a service day and may exceed 24 hours.
package timetable

import (
	"iter"
	"time"

	"bimmel/server/internal/geo"
)

// Indexes into the slices of a Timetable. They are valid for that Timetable only.
type (
	// StopIndex indexes Timetable.Stops.
	StopIndex int32
	// PlatformIndex indexes Timetable.Platforms.
	PlatformIndex int32
	// LineIndex indexes Timetable.Lines.
	LineIndex int32
	// PatternIndex indexes Timetable.Patterns.
	PatternIndex int32
	// TripIndex indexes Timetable.Trips.
	TripIndex int32
	// ServiceIndex identifies a set of service dates.
	ServiceIndex int32
	// ShapeIndex indexes Timetable.Shapes.
	ShapeIndex int32
)

// NoShape is the ShapeIndex of a trip without a shape.
const NoShape ShapeIndex = -1

// Timetable holds the scheduled service of one feed. Callers must not modify it.
type Timetable struct {
	// Version identifies the content of the feed and the region that it was filtered to.
	Version string
	// Location is the time zone of the feed's agencies.
	Location *time.Location
	// FirstDate and LastDate are the first and the last service date with a trip.
	FirstDate, LastDate Date
	// MaxTime is the latest stop time of any trip.
	MaxTime int32

	Stops     []Stop
	Platforms []Platform
	Lines     []Line
	Patterns  []Pattern
	Trips     []Trip
	Shapes    [][]geo.Point

	calendar      calendar
	stopsByID     map[string]StopIndex
	platformsByID map[string]PlatformIndex
	linesByID     map[string]LineIndex
	linesByRoute  map[string]LineIndex
	feedTrips     map[string]FeedTrip
	platformIndex *geo.Index
	transferRules map[PlatformIndex][]TransferRule
	nextTrips     map[TripIndex][]TripIndex
	previousTrips map[TripIndex][]TripIndex
}

// FindStop resolves a Stop.ID, or the feed's ID of a station or of any of its platforms.
func (t *Timetable) FindStop(id string) (StopIndex, bool) {
	if stop, ok := t.stopsByID[id]; ok {
		return stop, true
	}
	if platform, ok := t.platformsByID[id]; ok {
		return t.Platforms[platform].Stop, true
	}
	return 0, false
}

// FindPlatform resolves a stop_id of the feed. IDs that differ only by a "_G" suffix are one platform.
func (t *Timetable) FindPlatform(feedID string) (PlatformIndex, bool) {
	platform, ok := t.platformsByID[feedID]
	return platform, ok
}

// FindLine resolves a Line.ID.
func (t *Timetable) FindLine(id string) (LineIndex, bool) {
	line, ok := t.linesByID[id]
	return line, ok
}

// FindLineByRoute resolves a route_id of the feed.
func (t *Timetable) FindLineByRoute(routeID string) (LineIndex, bool) {
	line, ok := t.linesByRoute[routeID]
	return line, ok
}

// FindLineByTrip resolves a trip_id of the feed to its line.
func (t *Timetable) FindLineByTrip(tripID string) (LineIndex, bool) {
	trips := t.feedTrips[tripID].Trips
	if len(trips) == 0 {
		return 0, false
	}
	return t.PatternOf(trips[0]).Line, true
}

// FindFeedTrip resolves a trip_id of the feed, including that of a merged duplicate, or a Trip.ID.
func (t *Timetable) FindFeedTrip(id string) (FeedTrip, bool) {
	feedTrip, ok := t.feedTrips[id]
	return feedTrip, ok
}

// FindTrip resolves a Trip.ID, or a trip_id of the feed that stands for exactly one trip.
func (t *Timetable) FindTrip(id string) (TripIndex, bool) {
	trips := t.feedTrips[id].Trips
	if len(trips) != 1 {
		return 0, false
	}
	return trips[0], true
}

// FindPlatformsWithin yields each served platform within radiusMeters of center, with its straight-line
// distance in metres, in no particular order.
func (t *Timetable) FindPlatformsWithin(center geo.Point, radiusMeters float64) iter.Seq2[PlatformIndex, float64] {
	return func(yield func(PlatformIndex, float64) bool) {
		for platform, meters := range t.platformIndex.FindWithin(center, radiusMeters) {
			if len(t.Platforms[platform].Visits) > 0 && !yield(PlatformIndex(platform), meters) {
				return
			}
		}
	}
}
