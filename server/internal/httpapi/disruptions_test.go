package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/api"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func newDisruptionClient(t *testing.T) *testClient {
	tt := newSingleTripFeed("A 09:20, B 09:30").Build(t)
	parseTime := func(text string) time.Time { return timetabletest.ParseTime(t, text).UTC() }
	snapshot := feed.NewSnapshot(tt)
	snapshot.Disruptions = []disruption.Disruption{{
		ID: "works", Title: "Gleisbau", Severity: disruption.SeverityWarning,
		Areas: timetable.NewAreaSet(timetable.AreaDresden),
		Lines: []timetable.LineIndex{0},
		Stops: []timetable.StopIndex{timetabletest.FindStop(t, tt, "B")},
		Periods: []disruption.Period{
			{Start: parseTime("2027-01-05 04:00"), End: parseTime("2027-01-06 04:00")},
			{Start: parseTime("2027-01-20 04:00")},
		},
	}}
	return newTestClient(t, newTestServer(snapshot, parseTime("2027-01-13 08:00")))
}

func TestDisruptionNamesItsLinesAndStops(t *testing.T) {
	items := decodeBody[api.DisruptionList](newDisruptionClient(t).get("/disruptions?areaId=dresden")).Disruptions

	require.Len(t, items, 1)
	assert.Equal(t, "1", items[0].Lines[0].ShortName)
	assert.Equal(t, []string{items[0].Lines[0].ID}, items[0].LineIds)
	assert.Equal(t, []string{"B"}, items[0].StopIds)
}

func TestDisruptionIsValidFromItsNextPeriod(t *testing.T) {
	item := decodeBody[api.DisruptionList](newDisruptionClient(t).get("/disruptions?areaId=dresden")).Disruptions[0]

	assert.Equal(t, "2027-01-20T04:00:00+01:00", item.ValidFrom.Format(time.RFC3339))
	assert.Nil(t, item.ValidTo)
}

func TestAreaWithoutDisruptionsGetsAnEmptyList(t *testing.T) {
	assert.JSONEq(t, `{"disruptions": []}`, string(newDisruptionClient(t).get("/disruptions?areaId=vogtland").body))
}

func TestDisruptionsNameAnUnknownArea(t *testing.T) {
	message := newDisruptionClient(t).get("/disruptions?areaId=berlin").requireError(http.StatusBadRequest, "invalid_parameter")

	assert.Contains(t, message, `areaId "berlin"`)
}
