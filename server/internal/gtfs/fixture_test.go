package gtfs_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable/timetabletest"
)

var saxony = gtfs.Options{Region: geo.Bounds{West: 11.36, South: 50.17, East: 15.05, North: 52.11}}

// newFiles returns a clean feed. The trip "train" enters the region at its last stop; "remote" never does.
func newFiles() map[string]string {
	return map[string]string{
		"agency.txt": "agency_id,agency_name,agency_timezone\na,Agency,Europe/Berlin\n",
		"stops.txt": `stop_id,stop_name,stop_lat,stop_lon
A,Löbtau,51.00,13.7
B,"Gasthof ""Zur Post""",51.01,13.7
C,"Am ""Alten"" Markt",51.02,13.7
X,Berlin,52.52,13.4
Y,Hamburg,53.55,10.0
`,
		"routes.txt": "route_id,agency_id,route_short_name,route_type\nr1,a,11,0\nr2,a,ICE 28,101\nr3,a,RE1,106\n",
		"trips.txt":  "route_id,service_id,trip_id\nr1,weekdays,tram\nr2,weekdays,train\nr3,weekdays,remote\n",
		"stop_times.txt": `trip_id,arrival_time,departure_time,stop_id,stop_sequence
tram,08:00:00,08:00:00,A,0
tram,08:05:00,08:05:00,B,5
tram,08:10:00,08:11:00,C,10
train,22:00:00,22:00:00,Y,1
train,23:45:00,23:50:00,X,2
train,25:30:00,25:30:00,A,3
remote,09:00:00,09:00:00,X,1
remote,11:00:00,11:00:00,Y,2
`,
		"calendar.txt": "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n" +
			"weekdays,1,1,1,1,1,0,0,20270104,20270129\n",
	}
}

// editFiles returns the clean feed with one replacement in the file name.
func editFiles(t *testing.T, name, old, replacement string) map[string]string {
	t.Helper()
	files := newFiles()
	require.Contains(t, files[name], old)
	files[name] = strings.ReplaceAll(files[name], old, replacement)
	return files
}

func readFeed(t *testing.T, files map[string]string) *gtfs.Feed {
	t.Helper()
	feed, err := timetabletest.ReadFiles(t, files, saxony)
	require.NoError(t, err)
	return feed
}

// describeTrips returns text that does not depend on the order of rows, by trip ID.
func describeTrips(feed *gtfs.Feed) map[string][]string {
	descriptions := map[string][]string{}
	for _, trip := range feed.Trips {
		lines := []string{fmt.Sprint(feed.Routes[trip.Route], feed.Services[trip.Service])}
		for _, stopTime := range trip.StopTimes {
			lines = append(lines, fmt.Sprint(feed.Stops[stopTime.Stop], stopTime.Sequence, stopTime.Arrival, stopTime.Departure))
		}
		descriptions[trip.ID] = lines
	}
	return descriptions
}

func findTrip(t *testing.T, feed *gtfs.Feed, id string) gtfs.Trip {
	t.Helper()
	index := slices.IndexFunc(feed.Trips, func(trip gtfs.Trip) bool { return trip.ID == id })
	require.GreaterOrEqual(t, index, 0, "trip %q is missing", id)
	return feed.Trips[index]
}
