package demo_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"bimmel/server/dev/demo"
	"bimmel/server/internal/config"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

func TestImportedDemo(t *testing.T) {
	date := gtfs.NewDate(2031, 6, 1)
	network, err := demo.Load()
	require.NoError(t, err)
	var archive bytes.Buffer
	require.NoError(t, network.WriteFeed(&archive, date))
	feed, err := gtfs.Read(t.Context(), bytes.NewReader(archive.Bytes()), int64(archive.Len()), gtfs.Options{Region: config.DefaultRegion})
	require.NoError(t, err)
	tt, err := timetable.Build(feed)
	require.NoError(t, err)

	t.Run("has at least 30 lines and 300 stops", func(t *testing.T) {
		require.GreaterOrEqual(t, len(tt.Lines), 30)
		require.GreaterOrEqual(t, len(tt.Stops), 300)
	})

	t.Run("keeps every stop and line apart", func(t *testing.T) {
		require.Equal(t, len(network.Stops), len(tt.Stops))
		require.Equal(t, len(network.Lines), len(tt.Lines))
	})

	t.Run("is valid for the week before and after its date", func(t *testing.T) {
		require.True(t, tt.RunsOn(0, date-7))
		require.True(t, tt.RunsOn(0, date+7))
	})

	t.Run("has trams and regional trains in every area", func(t *testing.T) {
		for _, area := range timetable.Areas {
			for _, mode := range []timetable.Mode{timetable.ModeTram, timetable.ModeRegionalRail} {
				hasLine := slices.ContainsFunc(tt.Lines, func(line timetable.Line) bool { return line.Mode == mode && line.Areas.Contains(area) })
				require.True(t, hasLine, "area %s, mode %v", area, mode)
			}
		}
	})

	t.Run("has an ICE and a ferry", func(t *testing.T) {
		for _, mode := range []timetable.Mode{timetable.ModeLongDistanceRail, timetable.ModeFerry} {
			require.True(t, slices.ContainsFunc(tt.Lines, func(line timetable.Line) bool { return line.Mode == mode }), "mode %v", mode)
		}
	})

	t.Run("has a shape for every trip", func(t *testing.T) {
		require.False(t, slices.ContainsFunc(tt.Trips, func(trip timetable.Trip) bool { return trip.Shape == timetable.NoShape }))
	})
}

func TestEveryTramLineRunsInEveryHour(t *testing.T) {
	network, err := demo.Load()
	require.NoError(t, err)
	for _, pattern := range network.ListPatterns() {
		if pattern.Line.RouteType != demo.RouteTypeTram {
			continue
		}
		hours := map[int]bool{}
		for _, trip := range pattern.Trips {
			hours[trip.Start/3600%24] = true
		}
		require.Len(t, hours, 24, "line %s", pattern.Line.ID)
	}
}
