package timetable

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"bimmel/server/internal/geo"
)

// buildStops creates the stops that have a served platform, ordered by ID, and all their platforms.
func (b *builder) buildStops() {
	t, rows := b.timetable, b.feed.Stops
	isServed := make([]bool, len(rows))
	for i := range b.feed.Trips {
		for _, stopTime := range b.feed.Trips[i].StopTimes {
			isServed[stopTime.Stop] = true
		}
	}
	rowsByStopID := map[string][]int{}
	for row, stopID := range assignStopIDs(rows) {
		rowsByStopID[stopID] = append(rowsByStopID[stopID], row)
	}

	t.stopsByID, t.platformsByID = map[string]StopIndex{}, map[string]PlatformIndex{}
	b.platformByFeedStop = make([]PlatformIndex, len(rows))
	for _, stopID := range slices.Sorted(maps.Keys(rowsByStopID)) {
		group := rowsByStopID[stopID]
		slices.SortFunc(group, func(a, b int) int { return cmp.Compare(rows[a].ID, rows[b].ID) })
		served := slices.DeleteFunc(slices.Clone(group), func(row int) bool { return !isServed[row] })
		if len(served) > 0 {
			b.addStop(stopID, group, served)
		}
	}
	splitStopNames(t.Stops)

	positions := make([]geo.Point, len(t.Platforms))
	for i, platform := range t.Platforms {
		positions[i] = platform.Position
		// A stop under a parent with another ID is also found by its national ID.
		alias := findNationalStopID(platform.ID)
		if _, exists := t.stopsByID[alias]; alias != "" && !exists {
			t.stopsByID[alias] = platform.Stop
		}
	}
	t.platformIndex = geo.NewIndex(positions)
}

// addStop takes indexes into feed.Stops: all rows of the stop, and those that a trip calls at.
func (b *builder) addStop(id string, group, served []int) {
	t, rows := b.timetable, b.feed.Stops
	index := StopIndex(len(t.Stops))
	stop := Stop{ID: id}
	t.stopsByID[id] = index

	nameCounts := map[string]int{}
	for i, row := range served {
		nameCounts[rows[row].Name]++
		stop.Position = geo.Interpolate(stop.Position, rows[row].Position, 1/float64(i+1))
		stop.IsInRegion = stop.IsInRegion || b.feed.Region.Contains(rows[row].Position)
	}
	var stationName string
	var stationWheelchair Wheelchair
	for _, row := range group {
		if station := &rows[row]; station.IsStation {
			t.stopsByID[station.ID] = index
			stationName = cmp.Or(stationName, station.Name)
			stationWheelchair = cmp.Or(stationWheelchair, Wheelchair(station.Wheelchair))
		}
	}
	stop.FullName = strings.ReplaceAll(cmp.Or(stationName, findMostFrequent(nameCounts), id), " ,", ",")
	stop.Areas = findAreas(cmp.Or(findNationalStopID(id), rows[served[0]].ID), stop.Position)

	for _, row := range group {
		if !rows[row].IsStation {
			b.addPlatform(row, index, &stop)
		}
	}
	for _, platform := range stop.Platforms {
		t.Platforms[platform].Wheelchair = cmp.Or(t.Platforms[platform].Wheelchair, stationWheelchair)
	}
	t.Stops = append(t.Stops, stop)
}

// addPlatform creates the platform of a row of feed.Stops, or completes that of its duplicate.
func (b *builder) addPlatform(rowIndex int, stopIndex StopIndex, stop *Stop) {
	t, row := b.timetable, &b.feed.Stops[rowIndex]
	id := trimDuplicateSuffix(row.ID)
	index, exists := t.platformsByID[id]
	if !exists {
		index = PlatformIndex(len(t.Platforms))
	}
	if !exists || t.Platforms[index].Stop != stopIndex {
		// A duplicate under another parent stays a platform of that stop.
		if exists {
			id, index = row.ID, PlatformIndex(len(t.Platforms))
		}
		t.Platforms = append(t.Platforms, Platform{ID: id, Stop: stopIndex, Position: row.Position})
		stop.Platforms = append(stop.Platforms, index)
		t.platformsByID[id] = index
	}
	platform := &t.Platforms[index]
	platform.Code = cmp.Or(platform.Code, normalizePlatformCode(row.PlatformCode))
	platform.Wheelchair = cmp.Or(platform.Wheelchair, Wheelchair(row.Wheelchair))
	t.platformsByID[row.ID], b.platformByFeedStop[rowIndex] = index, index
}
