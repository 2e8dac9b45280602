package main

import (
	"log/slog"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/config"
	"bimmel/server/internal/disruption"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

// loadDemoSnapshot loads every fake provider through the production downloaders and parsers.
func loadDemoSnapshot(t *testing.T, now time.Time) *feed.Snapshot {
	sources, err := startSources(options{startTime: now, isFrozen: true, region: config.DefaultRegion})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, sources.stop()) })
	manager := feed.NewManager(feed.Options{Config: sources.feeds, Now: sources.now, Logger: slog.New(slog.DiscardHandler)})
	require.NoError(t, manager.Refresh(t.Context()))
	return manager.Store().Load()
}

func TestScriptedEvents(t *testing.T) {
	now := timetabletest.ParseTime(t, "2027-01-13 08:02")
	snapshot := loadDemoSnapshot(t, now)
	tt := snapshot.Timetable

	// findPostplatzUpdate returns the update of the trip with headsign that leaves Postplatz at plannedTime.
	findPostplatzUpdate := func(t *testing.T, headsign, plannedTime string) realtime.StopUpdate {
		postplatz, date := timetabletest.FindStop(t, tt, "de:14612:37"), tt.DateOf(now)
		planned := timetabletest.ParseTime(t, "2027-01-13 "+plannedTime)
		for i := range tt.Trips {
			trip := timetable.TripIndex(i)
			for position, platform := range tt.PatternOf(trip).Platforms {
				isMatch := tt.Platforms[platform].Stop == postplatz && tt.Trips[trip].Headsign == headsign
				if isMatch && tt.TimeAt(date, tt.StopTimes(trip)[position].Departure).Equal(planned) {
					return snapshot.RealtimeAt(now).FindUpdate(trip, date).StopAt(position)
				}
			}
		}
		require.FailNow(t, "no such departure", "headsign %q at %s", headsign, plannedTime)
		return realtime.StopUpdate{}
	}

	t.Run("a tram is two minutes late", func(t *testing.T) {
		require.EqualValues(t, 120, findPostplatzUpdate(t, "Bühlau", "08:07").DepartureDelay)
	})

	t.Run("a tram changes its platform", func(t *testing.T) {
		planned := timetabletest.FindPlatform(t, tt, "de:14612:37:1:1")

		require.Equal(t, "4", tt.Platforms[findPostplatzUpdate(t, "Gorbitz", "08:08").PlatformOr(planned)].Code)
	})

	t.Run("a tram is cancelled", func(t *testing.T) {
		require.True(t, findPostplatzUpdate(t, "Weinböhla", "08:09").IsSkipped)
	})

	t.Run("Dresden has disruptions of each severity", func(t *testing.T) {
		current := disruption.SelectCurrent(snapshot.Disruptions, timetable.AreaDresden, now)
		for _, severity := range []disruption.Severity{disruption.SeverityInfo, disruption.SeverityWarning, disruption.SeveritySevere} {
			require.True(t, slices.ContainsFunc(current, func(d disruption.Disruption) bool { return d.Severity == severity }), "severity %v", severity)
		}
	})

	t.Run("a lift at Dresden Hauptbahnhof is out of service", func(t *testing.T) {
		require.True(t, snapshot.Accessibility.HasInactiveLift(timetabletest.FindStop(t, tt, "de:14612:28"), now))
	})

	t.Run("Postplatz is step-free", func(t *testing.T) {
		require.Equal(t, accessibility.StepFreeYes, snapshot.Accessibility.StopStepFree(timetabletest.FindStop(t, tt, "de:14612:37")))
	})
}

func TestNightTripsOfThePreviousServiceDateHaveUpdates(t *testing.T) {
	now := timetabletest.ParseTime(t, "2027-07-04 02:10")
	snapshot := loadDemoSnapshot(t, now)
	previousDate := snapshot.Timetable.DateOf(now) - 1

	updateCount := 0
	for trip := range snapshot.Timetable.Trips {
		if snapshot.RealtimeAt(now).FindUpdate(timetable.TripIndex(trip), previousDate) != nil {
			updateCount++
		}
	}

	require.Greater(t, updateCount, 100)
}
