package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// newJourneyClient serves, at 07:55, a tram from A to C and a connection of two minutes to an ICE to D.
// stops updates the tram.
func newJourneyClient(t *testing.T, stops ...realtimetest.Stop) *testClient {
	builder := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "A", Name: "Dresden, Postplatz", Code: "2", Wheelchair: 1, Lat: 51.2, Lon: 13.7}).
		AddStop(timetabletest.Stop{ID: "D", Wheelchair: 2, Lat: 51.34, Lon: 12.38}).
		AddRoute(timetabletest.Route{ID: "ICE", Type: 101}).
		AddTrip(timetabletest.Trip{ID: "t1", Route: "11", Calls: "A 08:00, B 08:05, C 08:10"}).
		AddTrip(timetabletest.Trip{ID: "ice1", Route: "ICE", Calls: "C 08:12, D 09:12"}).
		AddTrip(timetabletest.Trip{ID: "ice2", Route: "ICE", Calls: "C 09:12, D 10:12"})
	return newTestClient(t, newRealtimeServer(t, builder, "07:55", append(stops, realtimetest.Stop{Sequence: 3})...))
}

func getJourneys(client *testClient, query string) []api.Journey {
	return decodeBody[api.JourneyList](client.get("/journeys?" + query)).Journeys
}

func TestJourneyDescribesItsRide(t *testing.T) {
	journey := getJourneys(newJourneyClient(t, realtimetest.Stop{Sequence: 1, Delay: 60}), "from=A&to=C")[0]

	require.Len(t, journey.Legs, 1)
	leg := journey.Legs[0]
	assert.Equal(t, "2027-01-13T08:01:00+01:00", journey.DepartTime.Format(time.RFC3339))
	assert.Equal(t, "2027-01-13T08:00:00+01:00", leg.Depart.Format(time.RFC3339))
	assert.Equal(t, new(60), leg.DelaySec)
	assert.Equal(t, api.LegEndpoint{
		StopID: new("A"), Name: "Postplatz", Town: "Dresden", Lat: 51.2, Lon: 13.7,
		Platform: new("2"), PlannedPlatform: new("2"), StepFree: api.StepFreeYes,
	}, leg.From)
	assert.Equal(t, &api.Ride{
		TripID: "t1", ServiceDate: "2027-01-13", Line: leg.Ride.Line, Headsign: "C", FromStopSequence: 1, ToStopSequence: 3, StopCount: 2,
	}, leg.Ride)
	assert.Equal(t, "11", leg.Ride.Line.ShortName)
}

func TestJourneyIsCoveredOnlyWithoutALongDistanceTrain(t *testing.T) {
	client := newJourneyClient(t)

	assert.Equal(t, new(true), getJourneys(client, "from=A&to=C")[0].TicketCovered)
	assert.Equal(t, new(false), getJourneys(client, "from=A&to=D")[0].TicketCovered)
}

func TestJourneyMarksATransferOfTwoMinutesAsTight(t *testing.T) {
	journey := getJourneys(newJourneyClient(t), "from=A&to=D")[0]

	assert.Equal(t, 1, journey.Transfers)
	assert.Equal(t, []bool{false, true}, []bool{journey.Legs[0].Tight, journey.Legs[1].Tight})
	assert.Equal(t, 60, journey.Legs[1].MinTransferSec)
	assert.Equal(t, new(120), journey.Legs[1].TransferGapSec)
}

func TestWalkFromAPositionHasNoStopAndNoCoverage(t *testing.T) {
	journey := getJourneys(newJourneyClient(t), "from=51.202,13.7&to=A")[0]

	assert.Nil(t, journey.TicketCovered)
	assert.Equal(t, api.LegTypeWalk, journey.Legs[0].Type)
	assert.Equal(t, "51.202,13.7", journey.Legs[0].FromStopID)
	assert.Nil(t, journey.Legs[0].From.StopID)
}

func TestJourneyFiltersReachTheSearch(t *testing.T) {
	client := newJourneyClient(t)

	assert.Empty(t, getJourneys(client, "from=A&to=D&ticketCoveredOnly=true"))
	assert.Empty(t, getJourneys(client, "from=A&to=D&stepFreeOnly=true"))
}

func TestStepFreeJourneyMarksUnknownAccess(t *testing.T) {
	journey := getJourneys(newJourneyClient(t), "from=A&to=C&stepFreeOnly=true")[0]

	assert.Equal(t, api.StepFreeUnknown, journey.Legs[0].To.StepFree)
}

func TestArriveByReturnsNoLaterArrival(t *testing.T) {
	journeys := getJourneys(newJourneyClient(t), "from=C&to=D&time=2027-01-13T10:00:00%2B01:00&arriveBy=true")

	assert.Equal(t, "2027-01-13T09:12:00+01:00", journeys[len(journeys)-1].ArriveTime.Format(time.RFC3339))
}

func TestJourneyDetailAddsIntermediateStopsAndTheNextConnection(t *testing.T) {
	client := newJourneyClient(t)

	detail := decodeBody[api.Journey](client.get("/journeys/detail?id=" + getJourneys(client, "from=A&to=D")[0].ID))

	require.Len(t, *detail.Legs[0].Ride.IntermediateStops, 1)
	assert.Equal(t, "B", (*detail.Legs[0].Ride.IntermediateStops)[0].StopID)
	assert.Equal(t, "2027-01-13T10:12:00+01:00", detail.Legs[1].NextConnectionArrival.Format(time.RFC3339))
}

func TestJourneyDetailExpiresWithTheTimetable(t *testing.T) {
	id := getJourneys(newJourneyClient(t), "from=A&to=D")[0].ID
	client := newTestClient(t, newRealtimeServer(t, newSingleTripFeed("A 11:00, D 12:00"), "07:55", realtimetest.Stop{Sequence: 1}))

	client.get("/journeys/detail?id="+id).requireError(http.StatusNotFound, "journey_expired")
}

func TestJourneyErrorsNameTheParameter(t *testing.T) {
	client := newJourneyClient(t)

	for _, test := range []struct {
		target        string
		status        int
		code, message string
	}{
		{"/journeys?from=A&to=A", http.StatusBadRequest, "same_stop", `from "A"`},
		{"/journeys?from=A&to=Z", http.StatusNotFound, "stop_not_found", `to "Z"`},
		{"/journeys?from=91,13&to=A", http.StatusBadRequest, "invalid_parameter", `from "91,13"`},
		{"/journeys?from=NaN,13&to=A", http.StatusBadRequest, "invalid_parameter", `from "NaN,13"`},
		{"/journeys?from=A&to=48.1,11.5", http.StatusBadRequest, "no_stop_nearby", `to "48.1,11.5"`},
		{"/journeys?from=A&to=C&time=tomorrow", http.StatusBadRequest, "invalid_parameter", `time "tomorrow"`},
		{"/journeys?from=A&to=C&time=2030-01-01T08:00:00Z", http.StatusBadRequest, "date_outside_timetable", "2027-01-01 to 2027-12-31"},
		{"/journeys/detail?id=x", http.StatusBadRequest, "invalid_parameter", `id "x"`},
	} {
		assert.Contains(t, client.get(test.target).requireError(test.status, test.code), test.message)
	}
}
