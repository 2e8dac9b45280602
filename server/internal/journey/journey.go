// Package journey plans journeys with range RAPTOR on a timetable and its real-time overlay.
//
// Planner is the entry point. docs/journeys.md describes the algorithm, the rules and the limits.
package journey

import (
	"slices"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// Filters restrict the search itself, not only its results.
type Filters struct {
	TicketCoveredOnly bool
	StepFreeOnly      bool
}

// Journey leads from an origin to a destination. It has at least one leg.
type Journey struct {
	From, To Location
	Filters  Filters
	Legs     []Leg
}

// Leg is a ride, or a walk if Ride is nil.
type Leg struct {
	From, To           Endpoint
	Departure, Arrival Event
	Meters             int32
	Ride               *Ride
}

// Endpoint is the start or the end of a leg.
type Endpoint struct {
	Location
	// Call is the ride's call there. Its Run is nil at the outer end of a walk from the origin or to the destination.
	Call Call
}

// Event is a departure or an arrival. A walk takes the delay of the ride that it depends on.
type Event struct {
	Planned      time.Time
	DelaySeconds int32
	// IsPredicted is false without real-time data.
	IsPredicted bool
}

// Ride is the part of one trip between two positions.
type Ride struct {
	Run           realtime.Run
	Board, Alight int
	// StaysSeated is true if the vehicle of the previous ride continues as this one.
	StaysSeated bool
	// Transfer is the change onto this ride. It is nil for the first ride and if StaysSeated is true.
	Transfer *Transfer
}

// Call is one position of a run.
type Call struct {
	Run      *realtime.Run
	Position int
}

// Departure returns the expected departure from the origin.
func (j *Journey) Departure() time.Time {
	return j.Legs[0].Departure.Expected()
}

// Arrival returns the expected arrival at the destination.
func (j *Journey) Arrival() time.Time {
	return j.Legs[len(j.Legs)-1].Arrival.Expected()
}

// Rides returns the rides of the journey in order.
func (j *Journey) Rides() []*Ride {
	var rides []*Ride
	for _, leg := range j.Legs {
		if leg.Ride != nil {
			rides = append(rides, leg.Ride)
		}
	}
	return rides
}

// CountTransfers returns the number of changes of vehicle.
func (j *Journey) CountTransfers() int {
	count := 0
	for _, leg := range j.Legs {
		if leg.Ride != nil && leg.Ride.Transfer != nil {
			count++
		}
	}
	return count
}

// IsTicketCovered reports whether the Deutschlandticket covers every ride.
func (j *Journey) IsTicketCovered(tt *timetable.Timetable) bool {
	return !slices.ContainsFunc(j.Rides(), func(ride *Ride) bool { return !IsTicketCovered(tt.Lines[ride.Run.Line].Mode) })
}

// Expected returns the planned time plus the delay.
func (e Event) Expected() time.Time {
	return e.Planned.Add(time.Duration(e.DelaySeconds) * time.Second)
}

func (e Event) addSeconds(seconds int32) Event {
	e.Planned = e.Planned.Add(time.Duration(seconds) * time.Second)
	return e
}

// IsCancelled reports whether the trip is cancelled or skips the stop of boarding or alighting.
func (r *Ride) IsCancelled() bool {
	return r.Run.IsCancelled || r.Run.StopAt(r.Board).IsSkipped || r.Run.StopAt(r.Alight).IsSkipped
}

// PlannedPlatform returns the platform in the timetable.
func (c Call) PlannedPlatform() timetable.PlatformIndex {
	return c.Run.Platforms[c.Position]
}

// Platform returns the platform after any real-time change.
func (c Call) Platform() timetable.PlatformIndex {
	return c.Run.StopAt(c.Position).PlatformOr(c.PlannedPlatform())
}

func (c Call) getTransferEnd() timetable.TransferEnd {
	end := timetable.TransferEnd{Platform: c.Platform(), Trip: c.Run.Trip, Line: c.Run.Line}
	if c.Run.IsAdded() {
		end.Trip = timetable.AnyTrip
	}
	return end
}
