package timetable

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
)

// modeOrder is the display order of lines. Buses follow trains, because a main station has dozens of them.
var modeOrder = []Mode{
	ModeTram, ModeSuburbanRail, ModeRegionalRail, ModeLongDistanceRail, ModeBus, ModeFerry, ModeCableway, ModeCoach,
}

// routeGroup is a set of routes with the same mode and name that are connected by shared stops.
type routeGroup struct {
	mode   Mode
	name   string
	routes []int32
	stops  map[StopIndex]bool
}

func (b *builder) buildLines() {
	t := b.timetable
	linesByID := map[string]*Line{}
	routesByLine := map[string][]int32{}
	for _, group := range b.groupRoutes() {
		id := b.computeLineID(group)
		if linesByID[id] == nil {
			linesByID[id] = &Line{ID: id, ShortName: group.name, Mode: group.mode}
		}
		for stop := range group.stops {
			linesByID[id].Areas |= t.Stops[stop].Areas
		}
		routesByLine[id] = append(routesByLine[id], group.routes...)
	}

	collator := collate.New(language.German, collate.Numeric)
	lines := slices.SortedFunc(maps.Values(linesByID), func(a, b *Line) int {
		return cmp.Or(
			cmp.Compare(slices.Index(modeOrder, a.Mode), slices.Index(modeOrder, b.Mode)),
			collator.CompareString(a.ShortName, b.ShortName),
			cmp.Compare(a.ID, b.ID),
		)
	})
	t.linesByID, t.linesByRoute = map[string]LineIndex{}, map[string]LineIndex{}
	b.lineByRoute = make([]LineIndex, len(b.feed.Routes))
	for i, line := range lines {
		for _, routeIndex := range routesByLine[line.ID] {
			route := &b.feed.Routes[routeIndex]
			line.Color = cmp.Or(line.Color, route.Color)
			line.RouteIDs = append(line.RouteIDs, route.ID)
			if !slices.Contains(line.AgencyIDs, route.AgencyID) {
				line.AgencyIDs = append(line.AgencyIDs, route.AgencyID)
			}
			t.linesByRoute[route.ID], b.lineByRoute[routeIndex] = LineIndex(i), LineIndex(i)
		}
		line.Color = "#" + cmp.Or(line.Color, lineColors[line.ID], modeColors[line.Mode])
		t.linesByID[line.ID] = LineIndex(i)
		t.Lines = append(t.Lines, *line)
	}
}

// groupRoutes joins the routes of one line, which the national feed splits by operator and by type.
func (b *builder) groupRoutes() []*routeGroup {
	stopsByRoute := b.collectRouteStops()
	groupsByName := map[string][]*routeGroup{}
	routes := slices.SortedFunc(maps.Keys(stopsByRoute), func(first, second int32) int {
		return cmp.Compare(b.feed.Routes[first].ID, b.feed.Routes[second].ID)
	})
	for _, route := range routes {
		mode, name := classifyRoute(&b.feed.Routes[route])
		group := &routeGroup{mode: mode, name: name, routes: []int32{route}, stops: stopsByRoute[route]}
		key := string(mode) + " " + FoldText(name)
		var separate []*routeGroup
		for _, other := range groupsByName[key] {
			if !group.sharesStop(other) {
				separate = append(separate, other)
				continue
			}
			other.routes = append(other.routes, group.routes...)
			maps.Copy(other.stops, group.stops)
			group = other
		}
		groupsByName[key] = append(separate, group)
	}

	var groups []*routeGroup
	for _, key := range slices.Sorted(maps.Keys(groupsByName)) {
		groups = append(groups, groupsByName[key]...)
	}
	return groups
}

func (b *builder) collectRouteStops() map[int32]map[StopIndex]bool {
	stopsByRoute := map[int32]map[StopIndex]bool{}
	// lastRoutes is parallel to feed.Stops. Adjacent trips mostly have one route, so it saves most map writes.
	lastRoutes := slices.Repeat([]int32{-1}, len(b.feed.Stops))
	for i := range b.feed.Trips {
		trip := &b.feed.Trips[i]
		if stopsByRoute[trip.Route] == nil {
			stopsByRoute[trip.Route] = map[StopIndex]bool{}
		}
		for _, stopTime := range trip.StopTimes {
			if lastRoutes[stopTime.Stop] != trip.Route {
				lastRoutes[stopTime.Stop] = trip.Route
				stopsByRoute[trip.Route][b.getStopIndex(stopTime)] = true
			}
		}
	}
	return stopsByRoute
}

func (g *routeGroup) sharesStop(other *routeGroup) bool {
	for stop := range g.stops {
		if other.stops[stop] {
			return true
		}
	}
	return false
}

// computeLineID returns an ID such as "tram-dresden-11" or "regional-re50". It uses no route or agency ID,
// because those change between feed releases and favourites store line IDs.
func (b *builder) computeLineID(group *routeGroup) string {
	localityCounts := map[string]int{}
	for stop := range group.stops {
		if locality := findLocality(&b.timetable.Stops[stop], group.mode); locality != "" {
			localityCounts[locality]++
		}
	}
	kind := strings.ReplaceAll(strings.TrimSuffix(string(group.mode), "_rail"), "_", "-")
	parts := []string{kind, findMostFrequent(localityCounts), FoldText(group.name)}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), "-")
}

// findLocality names the territory around stop within which line names of mode are unique.
func findLocality(stop *Stop, mode Mode) string {
	var area string
	if areas := stop.Areas.List(); len(areas) > 0 {
		area = string(areas[0])
	}
	switch mode {
	case ModeRegionalRail, ModeLongDistanceRail, ModeCoach:
		return ""
	case ModeSuburbanRail:
		return area
	default:
		key := findDistrictKey(stop.ID)
		town, _, _ := strings.Cut(stop.Town, "(")
		return cmp.Or(districts[key].name, key, FoldText(town), area)
	}
}
