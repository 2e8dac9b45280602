package feed

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable/timetabletest"
)

// serveFeedEnding serves a feed whose calendar ends on lastDate.
func serveFeedEnding(f *fixture, lastDate string) {
	files := newFeed("train", 4).Files()
	files["calendar.txt"] = strings.Replace(files["calendar.txt"], "20271231", lastDate, 1)
	f.serveBody(timetablePath, timetabletest.ZipFiles(f.t, files))
}

// holdTimetable returns a manager that holds back a feed with the trip "new", in which Leipzig has lost most trips.
func holdTimetable(f *fixture) *Manager {
	manager := f.loadManager()
	f.serveFeed(newFeed("new", 1))
	require.NoError(f.t, manager.Refresh(f.t.Context()))
	require.False(f.t, hasTrip(manager, "new"))
	return manager
}

func TestNewTimetableReplacesTheActiveOne(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	f.serveFeed(newFeed("new", 2))

	require.NoError(t, manager.Refresh(t.Context()))

	assert.True(t, hasTrip(manager, "new"))
}

func TestUnusableTimetableKeepsTheActiveOne(t *testing.T) {
	archive := newFeed("new", 4).Zip(t)
	withoutStopTimes := newFeed("new", 4).Files()
	delete(withoutStopTimes, "stop_times.txt")
	tests := map[string][]byte{
		"truncated zip": archive[:len(archive)/2],
		"HTML page":     []byte("<html>Maintenance</html>"),
		"missing file":  timetabletest.ZipFiles(t, withoutStopTimes),
	}
	for name, body := range tests {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			manager := f.loadManager()
			f.serveBody(timetablePath, body)

			require.Error(t, manager.Refresh(t.Context()))

			assert.True(t, hasTrip(manager, "train"))
			assert.True(t, hasTrip(f.restoreManager(), "train"))
		})
	}
}

func TestLocalFileIsReloadedWhenItChanges(t *testing.T) {
	f := newFixture(t)
	f.settings.GTFSURL = filepath.Join(t.TempDir(), "gtfs.zip")
	require.NoError(t, os.WriteFile(f.settings.GTFSURL, newFeed("train", 4).Zip(t), 0o600))
	manager := f.loadManager()

	require.NoError(t, os.WriteFile(f.settings.GTFSURL, newFeed("new", 5).Zip(t), 0o600))
	require.NoError(t, manager.Refresh(t.Context()))

	assert.True(t, hasTrip(manager, "new"))
}

func TestExpiredTimetableLoadsWithAWarning(t *testing.T) {
	f := newFixture(t)
	serveFeedEnding(f, "20270110")

	status := findStatus(f.loadManager(), SourceTimetable)

	assert.Equal(t, StateStale, status.State)
	assert.Equal(t, []string{"the timetable expired after 2027-01-10"}, status.Warnings)
}

func TestLossOfAnAreaIsNamedInStatusAndLog(t *testing.T) {
	const expected = "held back until 2027-01-15T08:00:00+01:00: area leipzig has 1 trips instead of 4 on 2027-01-13"
	f := newFixture(t)

	manager := holdTimetable(f)

	assert.Contains(t, findStatus(manager, SourceTimetable).Warnings[0], expected)
	assert.Contains(t, f.log.String(), expected)
}

func TestHoldEndsAfter48HoursEvenWithTheProviderDown(t *testing.T) {
	f := newFixture(t)
	manager := holdTimetable(f)
	f.server.Close()

	f.advanceClock(48*time.Hour - time.Second)
	manager.releaseHeldTimetable()
	require.False(t, hasTrip(manager, "new"))

	f.advanceClock(time.Second)
	manager.releaseHeldTimetable()
	assert.True(t, hasTrip(manager, "new"))
	assert.Contains(t, findStatus(manager, SourceTimetable).Warnings[0], "the active timetable has lost trips: area leipzig")
}

func TestHoldEndsAfterTheLastDateOfTheActiveTimetable(t *testing.T) {
	f := newFixture(t)
	serveFeedEnding(f, "20270113")
	manager := holdTimetable(f)

	f.advanceClock(16 * time.Hour)
	manager.releaseHeldTimetable()

	assert.True(t, hasTrip(manager, "new"))
}

func TestRestartDoesNotExtendTheHold(t *testing.T) {
	f := newFixture(t)
	holdTimetable(f)
	f.advanceClock(47 * time.Hour)
	restarted := f.restoreManager()
	require.False(t, hasTrip(restarted, "new"))

	f.advanceClock(time.Hour)
	restarted.releaseHeldTimetable()

	assert.True(t, hasTrip(restarted, "new"))
}

func TestFurtherReleaseDoesNotExtendTheHold(t *testing.T) {
	f := newFixture(t)
	manager := holdTimetable(f)
	f.advanceClock(47 * time.Hour)
	f.serveFeed(newFeed("newer", 1))
	require.NoError(t, manager.Refresh(t.Context()))

	f.advanceClock(time.Hour)
	manager.releaseHeldTimetable()

	assert.True(t, hasTrip(manager, "newer"))
}

func TestCorrectedReleaseEndsTheHold(t *testing.T) {
	f := newFixture(t)
	manager := holdTimetable(f)
	f.serveFeed(newFeed("corrected", 4))
	require.NoError(t, manager.Refresh(t.Context()))

	f.advanceClock(48 * time.Hour)
	manager.releaseHeldTimetable()

	assert.True(t, hasTrip(manager, "corrected"))
	assert.True(t, hasTrip(f.restoreManager(), "corrected"))
	assert.Empty(t, findStatus(manager, SourceTimetable).Warnings)
}

func TestChangedLocationSkipsCacheAndHold(t *testing.T) {
	f := newFixture(t)
	f.loadManager()
	f.settings.GTFSURL += "?other"
	f.serveFeed(newFeed("new", 1))
	manager := f.restoreManager()
	require.Nil(t, manager.Store().Load())

	require.NoError(t, manager.Refresh(t.Context()))

	assert.True(t, hasTrip(manager, "new"))
}

func TestChangedLocationFallsBackToTheCache(t *testing.T) {
	f := newFixture(t)
	f.loadManager()
	f.settings.GTFSURL += "?other"
	f.refuseRequests(timetablePath)
	manager := f.restoreManager()

	require.Error(t, manager.Refresh(t.Context()))

	assert.True(t, hasTrip(manager, "train"))
}

func TestCacheOfAnotherRegionIsIgnored(t *testing.T) {
	f := newFixture(t)
	f.loadManager()
	f.settings.Region = geo.World

	assert.Nil(t, f.restoreManager().Store().Load())
}
