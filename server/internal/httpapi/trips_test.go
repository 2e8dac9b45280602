package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

const tripEleven = "/trips?tripId=t11&serviceDate=2027-01-11"

func TestTripListsStopsInOrder(t *testing.T) {
	trip := decodeBody[api.Trip](newTestClient(t, newPostplatzServer(t)).get(tripEleven))

	var stops []string
	for _, stop := range trip.Stops {
		stops = append(stops, stop.Name+stop.PlannedArrival.Format(" 15:04")+stop.PlannedDeparture.Format(" 15:04"))
	}
	assert.Equal(t, []string{"Albertplatz 07:58 07:58", "Postplatz 08:04 08:05", "Zschertnitz 08:20 08:20"}, stops)
}

func TestTripShowsDelayFromUpdatedStopOnward(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t11", Stops: []realtimetest.Stop{{Sequence: 2, Delay: 120}}})

	stops := decodeBody[api.Trip](newTestClient(t, server).get(tripEleven)).Stops

	assert.Equal(t, []*int{nil, new(120), new(120)}, []*int{stops[0].DepartureDelaySec, stops[1].DepartureDelaySec, stops[2].ArrivalDelaySec})
}

func TestTripShowsCancellation(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t11", IsCancelled: true})

	assert.True(t, decodeBody[api.Trip](newTestClient(t, server).get(tripEleven)).Cancelled)
}

func TestLongDistanceTripIsNamedByTrainNumber(t *testing.T) {
	source := timetabletest.NewBuilder().
		AddRoute(timetabletest.Route{ID: "50", Type: 101}).
		AddTrip(timetabletest.Trip{ID: "ice", Route: "50", Calls: "A 08:10, B 09:20"}).Feed(t)
	source.Trips[0].ShortName = "001558"
	tt, err := timetable.Build(source)
	require.NoError(t, err)
	client := newTestClient(t, newTestServer(feed.NewSnapshot(tt), timetabletest.ParseTime(t, "2027-01-11 08:00")))

	assert.Equal(t, new("ICE 1558"), decodeBody[api.Trip](client.get("/trips?tripId=ice&serviceDate=2027-01-11")).TripName)
}

func TestTripOutsideItsServiceIsNotFound(t *testing.T) {
	newTestClient(t, newPostplatzServer(t)).get("/trips?tripId=t11&serviceDate=2028-01-11").requireError(http.StatusNotFound, "trip_not_found")
}

func TestTripRejectsBadServiceDate(t *testing.T) {
	response := newTestClient(t, newPostplatzServer(t)).get("/trips?tripId=t11&serviceDate=11.01.2027")

	assert.Contains(t, response.requireError(http.StatusBadRequest, "invalid_parameter"), `serviceDate "11.01.2027"`)
}
