// Package realtime turns a GTFS-Realtime feed into an immutable overlay on one timetable.
package realtime

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"bimmel/server/internal/timetable"
)

// MaxAge is the age of a feed's header beyond which its data is no longer used.
const MaxAge = 10 * time.Minute

// Overlay holds the trip updates of one feed message. Callers must not modify what it returns.
// Every method accepts a nil Overlay, which has no real-time data.
type Overlay struct {
	timestamp time.Time
	// updates is ordered by trip and date. Those of trip t are updates[offsets[t]:offsets[t+1]].
	updates       []TripUpdate
	offsets       []int32
	stopDelays    []DelayRange
	patternDelays []DelayRange
	delays        DelayRange
	addedTrips    []*AddedTrip
	addedByID     map[addedTripKey]*AddedTrip
	addedCalls    map[timetable.StopIndex][]AddedCall
}

type addedTripKey struct {
	id   string
	date timetable.Date
}

func newOverlay(tt *timetable.Timetable, timestamp time.Time, updates []TripUpdate, added map[addedTripKey]*AddedTrip) *Overlay {
	overlay := &Overlay{
		timestamp:     timestamp,
		updates:       updates,
		offsets:       make([]int32, len(tt.Trips)+1),
		stopDelays:    make([]DelayRange, len(tt.Stops)),
		patternDelays: make([]DelayRange, len(tt.Patterns)),
		addedByID:     added,
		addedCalls:    map[timetable.StopIndex][]AddedCall{},
	}
	overlay.indexUpdates(tt)
	overlay.indexAddedTrips(tt)
	return overlay
}

func (o *Overlay) indexUpdates(tt *timetable.Timetable) {
	slices.SortFunc(o.updates, func(a, b TripUpdate) int {
		return cmp.Or(cmp.Compare(a.Trip, b.Trip), cmp.Compare(a.Date, b.Date))
	})
	for _, update := range o.updates {
		o.offsets[update.Trip+1]++
		pattern := tt.Trips[update.Trip].Pattern
		for position, platform := range tt.Patterns[pattern].Platforms {
			o.stopDelays[tt.Platforms[platform].Stop].include(update.Stops[position])
			o.patternDelays[pattern].include(update.Stops[position])
			o.delays.include(update.Stops[position])
		}
	}
	for trip := range tt.Trips {
		o.offsets[trip+1] += o.offsets[trip]
	}
}

func (o *Overlay) indexAddedTrips(tt *timetable.Timetable) {
	o.addedTrips = slices.SortedFunc(maps.Values(o.addedByID), func(a, b *AddedTrip) int {
		return cmp.Or(cmp.Compare(a.ID, b.ID), cmp.Compare(a.Date, b.Date))
	})
	for _, trip := range o.addedTrips {
		for position, platform := range trip.Platforms {
			stop := tt.Platforms[platform].Stop
			o.addedCalls[stop] = append(o.addedCalls[stop], AddedCall{Trip: trip, Position: position})
		}
	}
}

// Timestamp returns the time in the feed's header.
func (o *Overlay) Timestamp() time.Time {
	if o == nil {
		return time.Time{}
	}
	return o.timestamp
}

// IsStale reports whether the feed's header is older than MaxAge at now.
func (o *Overlay) IsStale(now time.Time) bool {
	return now.Sub(o.Timestamp()) > MaxAge
}

// FindUpdate returns the update of trip on the service date, or nil.
func (o *Overlay) FindUpdate(trip timetable.TripIndex, date timetable.Date) *TripUpdate {
	if o == nil {
		return nil
	}
	for index := o.offsets[trip]; index < o.offsets[trip+1]; index++ {
		if o.updates[index].Date == date {
			return &o.updates[index]
		}
	}
	return nil
}

// Updates returns every update, ordered by trip and date.
func (o *Overlay) Updates() []TripUpdate {
	if o == nil {
		return nil
	}
	return o.updates
}

// Delays bounds the delays of all scheduled trips.
func (o *Overlay) Delays() DelayRange {
	if o == nil {
		return DelayRange{}
	}
	return o.delays
}

// StopDelays bounds the delays of the scheduled calls at stop.
func (o *Overlay) StopDelays(stop timetable.StopIndex) DelayRange {
	if o == nil {
		return DelayRange{}
	}
	return o.stopDelays[stop]
}

// PatternDelays bounds the delays of the trips of pattern.
func (o *Overlay) PatternDelays(pattern timetable.PatternIndex) DelayRange {
	if o == nil {
		return DelayRange{}
	}
	return o.patternDelays[pattern]
}

// AddedTrips returns every added trip, ordered by ID and date.
func (o *Overlay) AddedTrips() []*AddedTrip {
	if o == nil {
		return nil
	}
	return o.addedTrips
}

// AddedCalls returns the calls of added trips at stop.
func (o *Overlay) AddedCalls(stop timetable.StopIndex) []AddedCall {
	if o == nil {
		return nil
	}
	return o.addedCalls[stop]
}

// FindAddedTrip returns the added trip with the ID and service date, or nil.
func (o *Overlay) FindAddedTrip(id string, date timetable.Date) *AddedTrip {
	if o == nil {
		return nil
	}
	return o.addedByID[addedTripKey{id, date}]
}
