package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

const postplatzBoard = "/departures?stopId=de:14612:37"

// newPostplatzBuilder has the trams 11 at 08:05 from platform 3, and 2 at 08:10 from platform 5.
func newPostplatzBuilder() *timetabletest.Builder {
	return timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "de:14612:13", Name: "Dresden Albertplatz"}).
		AddStop(timetabletest.Stop{ID: "de:14612:37:1:3", Name: "Dresden Postplatz", Lat: 51.05, Lon: 13.733, Code: "3", Wheelchair: 1}).
		AddStop(timetabletest.Stop{ID: "de:14612:37:2:5", Name: "Dresden Postplatz", Lat: 51.05, Lon: 13.735, Code: "5", Wheelchair: 2}).
		AddTrip(timetabletest.Trip{
			ID: "t11", Route: "11", Headsign: "Dresden Zschertnitz", Direction: 1,
			Calls: "de:14612:13 07:58, de:14612:37:1:3 08:04/08:05, Zschertnitz 08:20",
		}).
		AddTrip(timetabletest.Trip{ID: "t2", Route: "2", Headsign: "Radebeul West", Calls: "de:14612:37:2:5 08:10, Radebeul 08:30"})
}

// newPostplatzServer applies updates as a real-time feed from Monday 2027-01-11 08:00, which is also the clock.
func newPostplatzServer(t testing.TB, updates ...realtimetest.Trip) *Server {
	t.Helper()
	now := timetabletest.ParseTime(t, "2027-01-11 08:00")
	snapshot := feed.NewSnapshot(newPostplatzBuilder().Build(t))
	snapshot.Overlay = realtimetest.BuildOverlay(t, snapshot.Timetable, now, updates...)
	return newTestServer(snapshot, now)
}

func getDepartures(t *testing.T, server *Server, target string) []api.Departure {
	t.Helper()
	return decodeBody[api.Board](newTestClient(t, server).get(target)).Departures
}

func listTripIDs(departures []api.Departure) []string {
	ids := []string{}
	for _, departure := range departures {
		ids = append(ids, departure.TripID)
	}
	return ids
}

func TestBoardBody(t *testing.T) {
	response := newTestClient(t, newPostplatzServer(t)).get(postplatzBoard + "&limit=1")

	assert.JSONEq(t, `{
		"stop": {"id": "de:14612:37", "name": "Postplatz", "town": "Dresden", "lat": 51.05, "lon": 13.734, "areaIds": ["dresden"],
			"isRailStation": false, "stepFree": "no", "modes": ["tram"], "importance": 2},
		"lines": [
			{"id": "tram-dresden-2", "shortName": "2", "mode": "tram", "color": "#EB5B2D"},
			{"id": "tram-dresden-11", "shortName": "11", "mode": "tram", "color": "#C2DDAF"}
		],
		"lifts": [],
		"departures": [{"tripId": "t11", "serviceDate": "2027-01-11", "stopId": "de:14612:37", "stopSequence": 2,
			"lineId": "tram-dresden-11", "headsign": "Zschertnitz", "direction": "1", "plannedTime": "2027-01-11T08:05:00+01:00",
			"delaySec": null, "cancelled": false, "platform": "3", "plannedPlatform": "3", "stepFree": "yes"}]
	}`, string(response.body))
}

func TestBoardParametersSelectRows(t *testing.T) {
	testCases := map[string][]string{
		"/departures?stopId=de:14612:37:2:5":                         {"t11", "t2"},
		postplatzBoard + "&type=arrivals":                            {"t11"},
		postplatzBoard + "&lineIds=tram-dresden-2,tram-dresden-gone": {"t2"},
		postplatzBoard + "&lineIds=tram-dresden-gone":                {},
		postplatzBoard + "&lineIds=":                                 {"t11", "t2"},
		postplatzBoard + "&time=2027-01-11T08:05:01%2B01:00":         {"t2", "t11"},
		postplatzBoard + "&time=2027-01-11T08:05:01+01:00":           {"t2", "t11"},
		postplatzBoard + "&time=2027-01-11T15:05:01%2B08:00":         {"t2", "t11"},
		postplatzBoard + "&time=2030-01-01T08:00:00Z":                {},
	}
	server := newPostplatzServer(t)
	for target, expected := range testCases {
		assert.Equal(t, expected, listTripIDs(getDepartures(t, server, target)), target)
	}
}

func TestCurrentBoardKeepsRowForOneMinute(t *testing.T) {
	snapshot := newPostplatzServer(t).Store.Load()
	for clock, expected := range map[string]string{"08:05:59": "t11", "08:06:00": "t2"} {
		server := newTestServer(snapshot, timetabletest.ParseTime(t, "2027-01-11 "+clock))

		assert.Equal(t, expected, getDepartures(t, server, postplatzBoard)[0].TripID, clock)
	}
}

func TestArrivalHasOriginAndArrivalTime(t *testing.T) {
	arrival := getDepartures(t, newPostplatzServer(t), postplatzBoard+"&type=arrivals")[0]

	assert.Equal(t, new("Albertplatz"), arrival.Origin)
	assert.Equal(t, "08:04", arrival.PlannedTime.Format("15:04"))
}

func TestPlannedTimeOnClockChangeDays(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t", Calls: "A 06:30, B 06:40"}).Build(t)
	for date, expected := range map[string]string{"2027-03-28": "2027-03-28T06:30:00+02:00", "2027-10-31": "2027-10-31T06:30:00+01:00"} {
		server := newTestServer(feed.NewSnapshot(tt), timetabletest.ParseTime(t, date+" 00:00").UTC())

		assert.Equal(t, expected, getDepartures(t, server, "/departures?stopId=A")[0].PlannedTime.Format(time.RFC3339))
	}
}

func TestBoardShowsDelay(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t11", Stops: []realtimetest.Stop{{Sequence: 1, Delay: 120}}})

	assert.Equal(t, new(120), getDepartures(t, server, postplatzBoard)[0].DelaySec)
}

func TestBoardIgnoresStaleRealtimeData(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t2", Stops: []realtimetest.Stop{{Sequence: 1, Delay: 120}}})
	server = newTestServer(server.Store.Load(), timetabletest.ParseTime(t, "2027-01-11 08:10:30"))

	departure := getDepartures(t, server, postplatzBoard)[0]

	assert.Equal(t, "t2", departure.TripID)
	assert.Nil(t, departure.DelaySec)
}

func TestBoardMarksRowAsCancelled(t *testing.T) {
	testCases := map[string]realtimetest.Trip{
		"cancelled trip": {ID: "t11", IsCancelled: true},
		"skipped stop":   {ID: "t11", Stops: []realtimetest.Stop{{Sequence: 2, IsSkipped: true}}},
	}
	for name, update := range testCases {
		departures := getDepartures(t, newPostplatzServer(t, update), postplatzBoard)

		assert.Equal(t, []bool{true, false}, []bool{departures[0].Cancelled, departures[1].Cancelled}, name)
	}
}

func TestBoardShowsBothPlatformsAndAccessOfNewOne(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t11", Stops: []realtimetest.Stop{{Sequence: 2, NewPlatform: "de:14612:37:2:5"}}})

	departure := getDepartures(t, server, postplatzBoard)[0]

	assert.Equal(t, new("3"), departure.PlannedPlatform)
	assert.Equal(t, new("5"), departure.Platform)
	assert.Equal(t, api.StepFreeNo, departure.StepFree)
}

func TestDuplicateTripIsOneRowWithDelayOfEitherID(t *testing.T) {
	now := timetabletest.ParseTime(t, "2027-01-11 08:00")
	tt := newPostplatzBuilder().
		AddRoute(timetabletest.Route{ID: "other", Name: "2", Agency: "Other"}).
		AddTrip(timetabletest.Trip{ID: "duplicate", Route: "other", Calls: "de:14612:37:2:5_G 08:10, Radebeul 08:30"}).Build(t)
	for _, tripID := range []string{"t2", "duplicate"} {
		snapshot := feed.NewSnapshot(tt)
		snapshot.Overlay = realtimetest.BuildOverlay(t, tt, now, realtimetest.Trip{ID: tripID, Stops: []realtimetest.Stop{{Sequence: 1, Delay: 60}}})

		departures := getDepartures(t, newTestServer(snapshot, now), postplatzBoard+"&lineIds=tram-dresden-2")

		require.Len(t, departures, 1)
		assert.Equal(t, new(60), departures[0].DelaySec)
	}
}

func TestBoardListsLineOfAddedTrip(t *testing.T) {
	start := timetabletest.ParseTime(t, "2027-01-11 08:02")
	server := newPostplatzServer(t, realtimetest.Trip{ID: "extra", IsAdded: true, Route: "2", Stops: []realtimetest.Stop{
		{ID: "de:14612:13", Time: start}, {ID: "Radebeul", Time: start.Add(time.Hour)},
	}})

	board := decodeBody[api.Board](newTestClient(t, server).get("/departures?stopId=de:14612:13"))

	assert.Equal(t, "extra", board.Departures[0].TripID)
	assert.Equal(t, board.Departures[0].LineID, board.Lines[0].ID)
}

func TestBoardRejectsBadParameter(t *testing.T) {
	testCases := map[string]string{
		"/departures":                       "stopId",
		"/departures?stopId=":               "stopId",
		postplatzBoard + "&type=both":       `type "both"`,
		postplatzBoard + "&limit=0":         `limit "0"`,
		postplatzBoard + "&limit=201":       `limit "201"`,
		postplatzBoard + "&limit=ten":       "ten",
		postplatzBoard + "&time=2027-01-11": `time "2027-01-11"`,
	}
	client := newTestClient(t, newPostplatzServer(t))
	for target, expected := range testCases {
		assert.Contains(t, client.get(target).requireError(http.StatusBadRequest, "invalid_parameter"), expected)
	}
}

func TestBoardOfUnknownStopIsNotFound(t *testing.T) {
	response := newTestClient(t, newPostplatzServer(t)).get("/departures?stopId=nowhere")

	assert.Contains(t, response.requireError(http.StatusNotFound, "stop_not_found"), `stopId "nowhere"`)
}

func TestBatchAppliesFilterOfEachStop(t *testing.T) {
	batch := decodeBody[api.BoardBatch](newTestClient(t, newPostplatzServer(t)).sendJSON(http.MethodPost, "/departures/batch", api.BoardBatchRequest{
		Stops: []api.BoardQuery{{StopID: "de:14612:37", LineIds: &[]string{"tram-dresden-2"}}, {StopID: "de:14612:13"}},
	}))

	require.Len(t, batch.Boards, 2)
	assert.Equal(t, []string{"t2"}, listTripIDs(batch.Boards[0].Departures))
	assert.Equal(t, []string{"t11"}, listTripIDs(batch.Boards[1].Departures))
}

func TestBatchReportsUnknownStop(t *testing.T) {
	batch := decodeBody[api.BoardBatch](newTestClient(t, newPostplatzServer(t)).sendJSON(http.MethodPost, "/departures/batch", api.BoardBatchRequest{
		Stops: []api.BoardQuery{{StopID: "gone"}, {StopID: "de:14612:37"}},
	}))

	assert.Equal(t, []string{"gone"}, batch.UnknownStopIds)
	assert.Len(t, batch.Boards, 1)
}

func TestBatchSizeIsLimited(t *testing.T) {
	request := api.BoardBatchRequest{Stops: make([]api.BoardQuery, maxBatchStops+1)}

	response := newTestClient(t, newPostplatzServer(t)).sendJSON(http.MethodPost, "/departures/batch", request)

	assert.Contains(t, response.requireError(http.StatusBadRequest, "invalid_parameter"), "at most 50")
}
