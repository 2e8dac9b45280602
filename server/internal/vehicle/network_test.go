package vehicle

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestBuildNetworkHasTheAreasLinesAndAllTrains(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "dresden-tram", Route: "1", Calls: "A 08:00, B 08:10"},
		timetabletest.Trip{ID: "leipzig-tram", Route: "2", Calls: "de:14713:1 08:00, de:14713:2 08:10"},
		timetabletest.Trip{ID: "leipzig-train", Route: "re", Calls: "de:14713:1 08:01, de:14713:2 08:06"},
	)

	var names []string
	for _, line := range BuildNetwork(tt, timetable.AreaDresden) {
		names = append(names, tt.Lines[line.Line].ShortName)
	}

	assert.Equal(t, []string{"1", "RE1"}, names)
}

func TestBuildNetworkDrawsBothDirectionsOnce(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "outbound", Route: "1", Calls: "A 08:00, B 08:10, C 08:20"},
		timetabletest.Trip{ID: "inbound", Route: "1", Calls: "C 09:00, B 09:10, A 09:20"},
	)

	assert.Len(t, BuildNetwork(tt, timetable.AreaDresden)[0].Polylines, 1)
}

func TestBuildNetworkAddsOnlyTheNewPartOfABranch(t *testing.T) {
	tt := buildTimetable(t,
		timetabletest.Trip{ID: "main-1", Route: "1", Calls: "A 08:00, B 08:10, C 08:20"},
		timetabletest.Trip{ID: "main-2", Route: "1", Calls: "A 09:00, B 09:10, C 09:20"},
		timetabletest.Trip{ID: "branch", Route: "1", Calls: "A 10:00, B 10:10, D 10:20"},
	)
	branch := []geo.Point{tt.Stops[timetabletest.FindStop(t, tt, "B")].Position, tt.Stops[timetabletest.FindStop(t, tt, "D")].Position}

	polylines := BuildNetwork(tt, timetable.AreaDresden)[0].Polylines

	require.Len(t, polylines, 2)
	assert.Equal(t, encodePolyline(branch), polylines[1])
}
