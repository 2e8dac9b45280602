package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func listStopIDs(index api.StopIndex) []string {
	var ids []string
	for _, stop := range index.Stops {
		ids = append(ids, stop.ID)
	}
	return ids
}

func TestStopsListsEachStationOnce(t *testing.T) {
	index := decodeBody[api.StopIndex](newTestClient(t, newPostplatzServer(t)).get("/stops"))

	assert.Equal(t, []string{"Radebeul", "Zschertnitz", "de:14612:13", "de:14612:37"}, listStopIDs(index))
}

func TestStopsOmitsStopsBeyondRegion(t *testing.T) {
	files := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "Berlin", Lat: 52.52, Lon: 13.37}).
		AddTrip(timetabletest.Trip{ID: "t", Calls: "Dresden 08:00, Berlin 10:00"}).Files()
	source, err := timetabletest.ReadFiles(t, files, gtfs.Options{Region: geo.Bounds{West: 13, South: 50, East: 14, North: 52}})
	require.NoError(t, err)
	tt, err := timetable.Build(source)
	require.NoError(t, err)

	assert.Equal(t, []string{"Dresden"}, listStopIDs(EncodeStopIndex(feed.NewSnapshot(tt))))
}

func TestStopsIsNotModifiedForCurrentETag(t *testing.T) {
	client := newTestClient(t, newPostplatzServer(t))
	client.header.Set("If-None-Match", client.get("/stops").header.Get("ETag"))

	response := client.get("/stops")

	assert.Equal(t, http.StatusNotModified, response.status)
	assert.Empty(t, response.body)
}

func TestStopsFollowsNewTimetable(t *testing.T) {
	server := newPostplatzServer(t)
	client := newTestClient(t, server)
	client.header.Set("If-None-Match", client.get("/stops").header.Get("ETag"))

	server.Store.Publish(feed.NewSnapshot(timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t", Calls: "A 08:00, B 08:05"}).Build(t)))

	assert.Equal(t, []string{"A", "B"}, listStopIDs(decodeBody[api.StopIndex](client.get("/stops"))))
}
