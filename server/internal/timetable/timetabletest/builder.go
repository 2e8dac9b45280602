// Package timetabletest builds small GTFS feeds for tests, and imports them through the real importer.
package timetabletest

import (
	"cmp"
	"encoding/csv"
	"fmt"
	"slices"
	"strings"

	"bimmel/server/internal/geo"
)

// Stop is a row of stops.txt. Name defaults to ID. Without a position, the stop is placed 2 km from the others.
type Stop struct {
	ID, Name string
	Lat, Lon float64
	// Parent is the ID of a station, which is created unless AddStop declares it.
	Parent     string
	Code       string
	Wheelchair int
}

// Route is a row of routes.txt. Name defaults to ID, and Type to a tram.
type Route struct {
	ID, Name      string
	Type          int
	Agency, Color string
}

// Trip is a row of trips.txt with its stop times. Route defaults to "1", and Service to every day of 2027.
type Trip struct {
	ID, Route string
	// Calls has the form "A 08:00, B 08:05/08:06, C 08:10:30 no-pickup, D 24:30 no-drop-off".
	// A stop without a time gets empty fields. stop_sequence counts from 1.
	Calls                           string
	Service, Headsign, Shape, Block string
	Direction                       int
}

// Transfer is a row of transfers.txt.
type Transfer struct {
	From, To           string
	Type, Seconds      int
	FromTrip, ToTrip   string
	FromRoute, ToRoute string
}

var headers = map[string]string{
	"agency.txt":         "agency_id,agency_name,agency_url,agency_timezone",
	"stops.txt":          "stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,platform_code,wheelchair_boarding",
	"routes.txt":         "route_id,agency_id,route_short_name,route_type,route_color",
	"trips.txt":          "route_id,service_id,trip_id,trip_headsign,direction_id,block_id,shape_id",
	"stop_times.txt":     "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type",
	"calendar.txt":       "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date",
	"calendar_dates.txt": "service_id,date,exception_type",
	"frequencies.txt":    "trip_id,start_time,end_time,headway_secs",
	"shapes.txt":         "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence",
	"transfers.txt":      "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_trip_id,to_trip_id,from_route_id,to_route_id",
}

// Builder collects the rows of a feed in Europe/Berlin. Stops and routes that a trip names need no declaration.
type Builder struct {
	stops  []Stop
	routes []Route
	rows   tables
}

// NewBuilder returns a feed without trips.
func NewBuilder() *Builder {
	b := &Builder{rows: tables{}}
	b.rows.add("calendar.txt", "daily", 1, 1, 1, 1, 1, 1, 1, "20270101", "20271231")
	return b
}

// AddStop declares a stop, or replaces the one with the same ID.
func (b *Builder) AddStop(stop Stop) *Builder {
	if index := b.findStop(stop.ID); index >= 0 {
		b.stops[index] = stop
	} else {
		b.stops = append(b.stops, stop)
	}
	return b
}

// AddRoute declares a route, or replaces the one with the same ID.
func (b *Builder) AddRoute(route Route) *Builder {
	b.routes = append(slices.DeleteFunc(b.routes, func(other Route) bool { return other.ID == route.ID }), route)
	return b
}

// AddTrip adds a trip.
func (b *Builder) AddTrip(trip Trip) *Builder {
	routeID := cmp.Or(trip.Route, "1")
	if !slices.ContainsFunc(b.routes, func(route Route) bool { return route.ID == routeID }) {
		b.AddRoute(Route{ID: routeID})
	}
	b.rows.add("trips.txt", routeID, cmp.Or(trip.Service, "daily"), trip.ID, trip.Headsign, trip.Direction, trip.Block, trip.Shape)
	for i, call := range strings.Split(trip.Calls, ",") {
		words := append(strings.Fields(call), "")
		if b.findStop(words[0]) < 0 {
			b.AddStop(Stop{ID: words[0]})
		}
		arrival, departure, _ := strings.Cut(words[1], "/")
		b.rows.add("stop_times.txt", trip.ID, addSeconds(arrival), addSeconds(cmp.Or(departure, arrival)), words[0], i+1,
			toFlag(slices.Contains(words, "no-pickup")), toFlag(slices.Contains(words, "no-drop-off")))
	}
	return b
}

// AddService declares a service that runs on the given YYYYMMDD dates.
func (b *Builder) AddService(id string, dates ...string) *Builder {
	for _, date := range dates {
		b.rows.add("calendar_dates.txt", id, date, 1)
	}
	return b
}

// AddFrequency repeats a trip from start until before end, both HH:MM or HH:MM:SS.
func (b *Builder) AddFrequency(tripID, start, end string, headwaySeconds int) *Builder {
	b.rows.add("frequencies.txt", tripID, addSeconds(start), addSeconds(end), headwaySeconds)
	return b
}

// AddShape declares a shape.
func (b *Builder) AddShape(id string, points ...geo.Point) *Builder {
	for i, point := range points {
		b.rows.add("shapes.txt", id, point.Lat, point.Lon, i)
	}
	return b
}

// AddTransfer adds a row to transfers.txt.
func (b *Builder) AddTransfer(t Transfer) *Builder {
	b.rows.add("transfers.txt", t.From, t.To, t.Type, t.Seconds, t.FromTrip, t.ToTrip, t.FromRoute, t.ToRoute)
	return b
}

// Files returns the text of each file, by name.
func (b *Builder) Files() map[string]string {
	declared := tables{}
	b.addStopRows(declared)
	agencies := map[string]bool{}
	for _, route := range b.routes {
		agency := cmp.Or(route.Agency, "Agency")
		if !agencies[agency] {
			agencies[agency] = true
			declared.add("agency.txt", agency, agency, "https://example.invalid", "Europe/Berlin")
		}
		declared.add("routes.txt", route.ID, agency, cmp.Or(route.Name, route.ID), route.Type, route.Color)
	}

	files := map[string]string{}
	for name, header := range headers {
		var text strings.Builder
		// A strings.Builder never fails.
		_ = csv.NewWriter(&text).WriteAll(slices.Concat(declared[name], b.rows[name]))
		files[name] = header + "\n" + text.String()
	}
	return files
}

func (b *Builder) addStopRows(rows tables) {
	const gridColumns, latStep, lonStep = 8, 0.018, 0.0286
	createdParents := map[string]bool{}
	for i, stop := range b.stops {
		if stop.Lat == 0 && stop.Lon == 0 {
			stop.Lat, stop.Lon = 51.0+float64(i/gridColumns)*latStep, 13.6+float64(i%gridColumns)*lonStep
		}
		name := cmp.Or(stop.Name, stop.ID)
		isStation := slices.ContainsFunc(b.stops, func(other Stop) bool { return other.Parent == stop.ID })
		rows.add("stops.txt", stop.ID, name, stop.Lat, stop.Lon, toFlag(isStation), stop.Parent, stop.Code, stop.Wheelchair)
		if stop.Parent != "" && b.findStop(stop.Parent) < 0 && !createdParents[stop.Parent] {
			createdParents[stop.Parent] = true
			rows.add("stops.txt", stop.Parent, cmp.Or(stop.Name, stop.Parent), stop.Lat, stop.Lon, 1, "", "", 0)
		}
	}
}

func (b *Builder) findStop(id string) int {
	return slices.IndexFunc(b.stops, func(stop Stop) bool { return stop.ID == id })
}

// tables holds rows by file name.
type tables map[string][][]string

func (t tables) add(name string, values ...any) {
	fields := make([]string, len(values))
	for i, value := range values {
		fields[i] = fmt.Sprint(value)
	}
	t[name] = append(t[name], fields)
}

func addSeconds(clock string) string {
	if strings.Count(clock, ":") == 1 {
		return clock + ":00"
	}
	return clock
}

func toFlag(value bool) int {
	if value {
		return 1
	}
	return 0
}
