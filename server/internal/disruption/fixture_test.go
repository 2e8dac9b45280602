package disruption

import (
	"testing"

	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

func buildTimetable(t testing.TB) *timetable.Timetable {
	const postplatz, albertplatz, leipzig, markt = "de:14612:37", "de:14612:13", "de:14713:1", "de:14713:2"
	b := timetabletest.NewBuilder().
		AddStop(timetabletest.Stop{ID: leipzig, Lat: 51.345, Lon: 12.38}).
		AddStop(timetabletest.Stop{ID: markt, Lat: 51.34, Lon: 12.37}).
		AddStop(timetabletest.Stop{ID: "de:14627:1", Name: "Meißen Markt", Lat: 51.16, Lon: 13.47}).
		AddStop(timetabletest.Stop{ID: "de:14627:2", Name: "Meißen Porzellan", Lat: 51.15, Lon: 13.46}).
		AddStop(timetabletest.Stop{ID: "de:14628:1", Name: "Pirna Markt", Lat: 50.96, Lon: 13.94}).
		AddStop(timetabletest.Stop{ID: "de:14628:2", Name: "Pirna Sonnenstein", Lat: 50.95, Lon: 13.95})
	addLine := func(route timetabletest.Route, from, to string) {
		b.AddRoute(route).AddTrip(timetabletest.Trip{ID: "trip-" + route.ID, Route: route.ID, Calls: from + " 08:00, " + to + " 09:00"})
	}
	addLine(timetabletest.Route{ID: "de:vvo:11-1_0", Name: "1", Agency: "DVB"}, postplatz, albertplatz)
	addLine(timetabletest.Route{ID: "de:vvo:11-11_0", Name: "11", Agency: "DVB"}, albertplatz, postplatz)
	addLine(timetabletest.Route{ID: "leipzig-11", Name: "11", Agency: "LVB"}, leipzig, markt)
	addLine(timetabletest.Route{ID: "re50", Name: "RE50", Type: 106}, postplatz, leipzig)
	addLine(timetabletest.Route{ID: "meissen-a", Name: "A", Type: 3}, "de:14627:1", "de:14627:2")
	addLine(timetabletest.Route{ID: "pirna-a", Name: "A", Type: 3}, "de:14628:1", "de:14628:2")
	return b.Build(t)
}

func listRouteIDs(tt *timetable.Timetable, lines []timetable.LineIndex) []string {
	var routeIDs []string
	for _, line := range buildUnion(lines) {
		routeIDs = append(routeIDs, tt.Lines[line].RouteIDs...)
	}
	return routeIDs
}
