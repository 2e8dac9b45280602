package journey

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

const (
	// testDate is a Monday.
	testDate = "2027-01-11"

	routeTypeLongDistance = 101
	routeTypeRegional     = 106
)

// newFeed returns a feed with one trip for each "ID: CALLS". A trip's line is its ID without trailing digits.
func newFeed(trips ...string) *timetabletest.Builder {
	builder := timetabletest.NewBuilder()
	for _, trip := range trips {
		id, calls, _ := strings.Cut(trip, ": ")
		builder.AddTrip(timetabletest.Trip{ID: id, Route: strings.TrimRight(id, "0123456789"), Calls: calls})
	}
	return builder
}

// addNearbyStops places the stops on one street, 250 m apart and far from all undeclared stops.
func addNearbyStops(builder *timetabletest.Builder, ids ...string) *timetabletest.Builder {
	for index, id := range ids {
		builder.AddStop(timetabletest.Stop{ID: id, Lat: 51.2 + 0.00225*float64(index), Lon: 13.7})
	}
	return builder
}

type fixture struct {
	t        *testing.T
	planner  *Planner
	snapshot *feed.Snapshot
	// now is 07:30 on testDate.
	now      time.Time
	arriveBy bool
	filters  Filters
}

func newFixture(t *testing.T, builder *timetabletest.Builder, updates ...realtimetest.Trip) *fixture {
	f := &fixture{t: t, planner: newPlanner(1), snapshot: feed.NewSnapshot(builder.Build(t))}
	f.now = f.parseTime("07:30")
	f.setUpdates(updates...)
	return f
}

func (f *fixture) setUpdates(updates ...realtimetest.Trip) {
	f.snapshot.Overlay = realtimetest.BuildOverlay(f.t, f.snapshot.Timetable, f.now, updates...)
}

// parseTime accepts "08:00" on testDate, or a date and a time.
func (f *fixture) parseTime(text string) time.Time {
	if !strings.Contains(text, " ") {
		text = testDate + " " + text
	}
	return timetabletest.ParseTime(f.t, text)
}

func (f *fixture) buildQuery(from, to, clock string) Query {
	origin, hasOrigin := ParseLocation(f.snapshot.Timetable, from)
	destination, hasDestination := ParseLocation(f.snapshot.Timetable, to)
	require.True(f.t, hasOrigin && hasDestination)
	return Query{From: origin, To: destination, Time: f.parseTime(clock), ArriveBy: f.arriveBy, Filters: f.filters}
}

func (f *fixture) planAllDays(from, to, clock string) []Journey {
	journeys, err := f.planner.Plan(f.t.Context(), f.snapshot, f.buildQuery(from, to, clock), f.now)
	require.NoError(f.t, err)
	return journeys
}

// planJourneys returns the journeys on the date of clock. The daily trips of a fixture repeat on the other days.
func (f *fixture) planJourneys(from, to, clock string) []Journey {
	var journeys []Journey
	for _, journey := range f.planAllDays(from, to, clock) {
		if journey.Departure().Day() == f.parseTime(clock).Day() {
			journeys = append(journeys, journey)
		}
	}
	return journeys
}

func (f *fixture) planSingleJourney(from, to, clock string) Journey {
	journeys := f.planJourneys(from, to, clock)
	require.Len(f.t, journeys, 1)
	return journeys[0]
}

// describeJourneys plans journeys and returns them in the form "A tram1 B walk C".
func (f *fixture) describeJourneys(from, to, clock string) []string {
	var descriptions []string
	for _, journey := range f.planJourneys(from, to, clock) {
		description := journey.Legs[0].From.Format(f.snapshot.Timetable)
		for _, leg := range journey.Legs {
			name := "walk"
			if leg.Ride != nil {
				name = leg.Ride.Run.ID
			}
			description += fmt.Sprintf(" %s %s", name, leg.To.Format(f.snapshot.Timetable))
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func delayTrip(id string, seconds int32) realtimetest.Trip {
	return realtimetest.Trip{ID: id, Date: "20270111", Stops: []realtimetest.Stop{{Sequence: 1, Delay: seconds}}}
}
