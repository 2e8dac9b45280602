package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

// newMapServer serves a tram line at 08:05 whose first trip is two minutes late.
func newMapServer(t *testing.T) *Server {
	t.Helper()
	builder := timetabletest.NewBuilder()
	builder.AddTrip(timetabletest.Trip{ID: "first", Route: "11", Calls: "A 08:00, B 08:10, C 08:20"})
	builder.AddTrip(timetabletest.Trip{ID: "second", Route: "11", Calls: "A 08:30, B 08:40, C 08:50"})
	tt, now := builder.Build(t), timetabletest.ParseTime(t, "2027-01-13 08:05")
	snapshot := feed.NewSnapshot(tt)
	snapshot.Overlay = realtimetest.BuildOverlay(t, tt, now, realtimetest.Trip{ID: "first", Stops: []realtimetest.Stop{{Sequence: 1, Delay: 120}}})
	return newTestServer(snapshot, now)
}

func TestGetVehiclesCarriesTheDelay(t *testing.T) {
	set := decodeBody[api.TrackSet](newTestClient(t, newMapServer(t)).get("/vehicles?areaId=dresden&bounds=11,50,16,53"))

	require.Len(t, set.Tracks, 1)
	assert.Equal(t, new(120), set.Tracks[0].Calls[1].ArrivalDelaySec)
}

func TestGetVehiclesFiltersByMode(t *testing.T) {
	set := decodeBody[api.TrackSet](newTestClient(t, newMapServer(t)).get("/vehicles?areaId=dresden&bounds=11,50,16,53&modes=bus,ferry"))

	assert.Empty(t, set.Tracks)
}

func TestGetLineTripsIgnoresDelays(t *testing.T) {
	set := decodeBody[api.TrackSet](newTestClient(t, newMapServer(t)).get("/line-trips?lineId=tram-dresden-11&hours=1"))

	assert.Nil(t, set.Tracks[0].Calls[1].ArrivalDelaySec)
}

func TestGetLineTripsListsASharedPathOnce(t *testing.T) {
	set := decodeBody[api.TrackSet](newTestClient(t, newMapServer(t)).get("/line-trips?lineId=tram-dresden-11&hours=1"))

	assert.Len(t, set.Tracks, 2)
	assert.Len(t, set.Paths, 1)
}

func TestGetNetworkLinksLinesToShapes(t *testing.T) {
	network := decodeBody[api.Network](newTestClient(t, newMapServer(t)).get("/network?areaId=dresden"))

	require.Len(t, network.Shapes, 1)
	assert.Equal(t, []string{network.Shapes[0].ID}, network.Lines[0].ShapeIds)
}

func TestGetNetworkAnswersAKnownETagWith304(t *testing.T) {
	client := newTestClient(t, newMapServer(t))
	client.header.Set("If-None-Match", client.get("/network?areaId=dresden").header.Get("ETag"))

	assert.Equal(t, http.StatusNotModified, client.get("/network?areaId=dresden").status)
}

func TestGetTripPathCoversOnlyTheRequestedStops(t *testing.T) {
	path := decodeBody[api.Path](newTestClient(t, newMapServer(t)).get("/trips/path?tripId=first&serviceDate=2027-01-13&fromStopSequence=2"))

	assert.Equal(t, []int{0, 1}, path.StopPointIndexes)
}

func TestMapEndpointsNameTheInvalidParameter(t *testing.T) {
	client := newTestClient(t, newMapServer(t))
	for target, expected := range map[string]string{
		"/network?areaId=berlin":                                                              `areaId "berlin"`,
		"/vehicles?areaId=dresden&bounds=14,50,13,51":                                         `bounds "14,50,13,51"`,
		"/vehicles?areaId=dresden&bounds=13,50,14,51&modes=rocket":                            `modes "rocket"`,
		"/line-trips?lineId=tram-dresden-11&hours=7":                                          `hours "7"`,
		"/trips/path?tripId=first&serviceDate=2027-01-13&toStopSequence=9":                    `toStopSequence "9"`,
		"/trips/path?tripId=first&serviceDate=2027-01-13&fromStopSequence=3&toStopSequence=1": `fromStopSequence "3"`,
	} {
		assert.Contains(t, client.get(target).requireError(http.StatusBadRequest, "invalid_parameter"), expected)
	}
}

func TestGetLineTripsRefusesAnUnknownLine(t *testing.T) {
	newTestClient(t, newMapServer(t)).get("/line-trips?lineId=unknown&hours=1").requireError(http.StatusNotFound, "line_not_found")
}
