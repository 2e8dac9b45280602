package httpapi

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/journey"
)

var transitPaths = []string{
	"/departures", "/trips", "/trips/path", "/offline-packs", "/journeys", "/journeys/detail",
	"/disruptions", "/lifts", "/network", "/vehicles", "/line-trips",
}

// FuzzQueryParameters sends one query string to every GET operation on the timetable. The client also checks
// each response against the specification.
func FuzzQueryParameters(f *testing.F) {
	f.Add("stopId=de:14612:37&type=arrivals&limit=5&lineIds=tram-dresden-2,x&time=2027-01-11T08:00:00+01:00")
	f.Add("stopId=Radebeul&time=9999-12-31T23:59:59-23:59")
	f.Add("stopId=Radebeul&time=0000-01-01T00:00:00Z")
	f.Add("tripId=t11&serviceDate=2027-01-11&fromStopSequence=1&toStopSequence=3")
	f.Add("stationId=%ff&areaId=dresden&bounds=13,51,14,52&modes=tram&lineId=tram-dresden-2&hours=3")
	f.Add("from=de:14612:13&to=51.05,13.733&arriveBy=true&stepFreeOnly=true&time=2027-01-11T09:00:00Z&id=x")
	server := newPostplatzServer(f)
	server.Planner = journey.NewPlanner()
	app := newTestClient(f, server).app

	f.Fuzz(func(t *testing.T, query string) {
		values, _ := url.ParseQuery(query)
		if len(values.Encode()) > maxHeaderBytes/2 {
			t.Skip()
		}
		client := &testClient{t: t, app: app}
		for _, path := range transitPaths {
			assert.Less(t, client.get(path+"?"+values.Encode()).status, http.StatusInternalServerError, path)
		}
	})
}
