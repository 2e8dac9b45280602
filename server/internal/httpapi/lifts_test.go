package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable/timetabletest"
)

func newLiftClient(t *testing.T) *testClient {
	tt := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: "A10", Parent: "A", Code: "10", Lat: 51.04, Lon: 13.73}).
		AddStop(timetabletest.Stop{ID: "A2", Parent: "A", Code: "2", Lat: 51.04, Lon: 13.7301}).
		AddRoute(timetabletest.Route{ID: "S1", Type: 109}).
		AddTrip(timetabletest.Trip{ID: "t1", Route: "S1", Calls: "A10 09:20, B 09:30, A2 09:40"}).Build(t)
	now := timetabletest.ParseTime(t, "2027-01-13 08:00")
	snapshot := feed.NewSnapshot(tt)
	snapshot.Accessibility, _ = accessibility.Build(tt, accessibility.Sources{
		Boarding:            map[string]accessibility.StepFree{"A10": accessibility.StepFreeNo},
		BoardingCheckedAt:   now.UTC(),
		Stations:            []accessibility.Station{{Number: 1, NationalID: "A", StepFree: accessibility.StepFreeYes}},
		Facilities:          []accessibility.Facility{{Number: 7, StationNumber: 1, Description: "zu Gleis 2", State: accessibility.LiftInactive}},
		FacilitiesCheckedAt: now.UTC(),
	})
	return newTestClient(t, newTestServer(snapshot, now))
}

func TestLiftsAreServedWithEachPlatform(t *testing.T) {
	assert.JSONEq(t, `{
		"lifts": [{"stationId": "A", "liftId": "7", "description": "zu Gleis 2", "state": "inactive", "checkedAt": "2027-01-13T08:00:00+01:00"}],
		"stepFree": "no",
		"platforms": [{"platform": "2", "stepFree": "yes"}, {"platform": "10", "stepFree": "no"}],
		"platformsCheckedAt": "2027-01-13T08:00:00+01:00"
	}`, string(newLiftClient(t).get("/lifts?stationId=A2").body))
}

func TestStopWithoutAccessDataIsUnknown(t *testing.T) {
	assert.JSONEq(t,
		`{"lifts": [], "stepFree": "unknown", "platforms": [{"platform": null, "stepFree": "unknown"}], "platformsCheckedAt": null}`,
		string(newLiftClient(t).get("/lifts?stationId=B").body))
}

func TestLiftsNameAnUnknownStation(t *testing.T) {
	message := newLiftClient(t).get("/lifts?stationId=Z").requireError(http.StatusNotFound, "stop_not_found")

	assert.Contains(t, message, `stationId "Z"`)
}
