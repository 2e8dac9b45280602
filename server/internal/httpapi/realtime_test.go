package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// newRealtimeServer applies stops to the trip "t1", with the clock and the feed's header at clock on 2027-01-13.
func newRealtimeServer(t *testing.T, builder *timetabletest.Builder, clock string, stops ...realtimetest.Stop) *Server {
	now, snapshot := timetabletest.ParseTime(t, "2027-01-13 "+clock), feed.NewSnapshot(builder.Build(t))
	snapshot.Overlay = realtimetest.BuildOverlay(t, snapshot.Timetable, now, realtimetest.Trip{ID: "t1", Stops: stops})
	server := newTestServer(snapshot, now)
	server.Planner = journey.NewPlanner()
	return server
}

func newSingleTripFeed(calls string) *timetabletest.Builder {
	return timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t1", Calls: calls})
}

func newTwoPlatformFeed() *timetabletest.Builder {
	return newSingleTripFeed("A3 09:20, B 09:30").
		AddStop(timetabletest.Stop{ID: "A3", Parent: "A", Code: "3", Lat: 51.04, Lon: 13.73}).
		AddStop(timetabletest.Stop{ID: "A5", Parent: "A", Code: "5", Lat: 51.04, Lon: 13.7301})
}

func fetchRows(t *testing.T, server *Server, query string) []api.Departure {
	return decodeBody[api.Board](newTestClient(t, server).get("/departures?" + query)).Departures
}

func TestLateTripStaysOnTheBoardInOrderOfExpectedTime(t *testing.T) {
	builder := newSingleTripFeed("A 09:20, B 09:30").AddTrip(timetabletest.Trip{ID: "punctual", Calls: "A 09:25, B 09:35"})
	server := newRealtimeServer(t, builder, "09:23", realtimetest.Stop{Sequence: 1, Delay: 420})

	rows := fetchRows(t, server, "stopId=A&limit=2")

	require.Equal(t, []string{"punctual", "t1"}, []string{rows[0].TripID, rows[1].TripID})
	assert.Equal(t, 4*time.Minute, rows[1].PlannedTime.Add(time.Duration(*rows[1].DelaySec)*time.Second).Sub(server.Now()))
}

func TestUpdateWithoutStartDateLeavesTheNextNightsRowUnchanged(t *testing.T) {
	server := newRealtimeServer(t, newSingleTripFeed("A 25:10, B 25:20"), "01:05", realtimetest.Stop{Sequence: 1, Delay: 60})

	assert.Equal(t, new(60), fetchRows(t, server, "stopId=A")[0].DelaySec)
	assert.Nil(t, fetchRows(t, server, "stopId=A&time=2027-01-14T00:05:00Z")[0].DelaySec)
}

func TestDelayAtTheEndOfALoopLeavesTheFirstVisitUnchanged(t *testing.T) {
	server := newRealtimeServer(t, newSingleTripFeed("A 09:20, B 09:30, A 09:40"), "09:00", realtimetest.Stop{Sequence: 3, ID: "A", Delay: 600})

	assert.Nil(t, fetchRows(t, server, "stopId=A")[0].DelaySec)
	assert.Equal(t, new(600), fetchRows(t, server, "stopId=A&type=arrivals")[0].DelaySec)
}

func TestSkippedAndScheduledAtTwoPlatformsGiveOneRow(t *testing.T) {
	server := newRealtimeServer(t, newTwoPlatformFeed(), "09:00",
		realtimetest.Stop{Sequence: 1, ID: "A3", IsSkipped: true}, realtimetest.Stop{Sequence: 1, ID: "A5"})

	rows := fetchRows(t, server, "stopId=A")

	require.Len(t, rows, 1)
	assert.Equal(t, new("5"), rows[0].Platform)
	assert.False(t, rows[0].Cancelled)
}

func TestChangedPlatformIsServedWithThePlannedOne(t *testing.T) {
	server := newRealtimeServer(t, newTwoPlatformFeed(), "09:00", realtimetest.Stop{Sequence: 1, NewPlatform: "A5"})

	row := fetchRows(t, server, "stopId=A")[0]

	assert.Equal(t, []*string{new("3"), new("5")}, []*string{row.PlannedPlatform, row.Platform})
}

func TestSkippedStopRemovesOnlyItsOwnJourneys(t *testing.T) {
	builder := timetabletest.NewBuilder().AddService("today", "20270113").
		AddTrip(timetabletest.Trip{ID: "t1", Service: "today", Calls: "A 09:20, B 09:30, C 09:40"})
	client := newTestClient(t, newRealtimeServer(t, builder, "09:00", realtimetest.Stop{Sequence: 2, IsSkipped: true}))
	countRides := func(query string) (rideCount int) {
		for _, option := range decodeBody[api.JourneyList](client.get("/journeys?" + query)).Journeys {
			for _, leg := range option.Legs {
				if leg.Ride != nil {
					rideCount++
				}
			}
		}
		return rideCount
	}

	assert.Equal(t, []int{0, 0, 1}, []int{countRides("from=A&to=B"), countRides("from=B&to=C"), countRides("from=A&to=C")})
}

func TestDelayIsNullOnceTheHeaderIsOverTenMinutesOld(t *testing.T) {
	server := newRealtimeServer(t, newSingleTripFeed("A 09:20, B 09:30"), "09:00", realtimetest.Stop{Sequence: 1, Delay: 120})
	fetchDelayAt := func(clock string) *int {
		return fetchRows(t, newTestServer(server.Store.Load(), timetabletest.ParseTime(t, "2027-01-13 "+clock)), "stopId=A")[0].DelaySec
	}

	assert.Equal(t, new(120), fetchDelayAt("09:10:00"))
	assert.Nil(t, fetchDelayAt("09:10:01"))
}
