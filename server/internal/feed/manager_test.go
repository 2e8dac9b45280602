package feed

import (
	"io"
	"net/http"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/config"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

func listLifts(t *testing.T, manager *Manager) []accessibility.Lift {
	snapshot := manager.Store().Load()
	return snapshot.Accessibility.Lifts(timetabletest.FindStop(t, snapshot.Timetable, station), manager.now())
}

func assertHasAllData(t *testing.T, manager *Manager) {
	t.Helper()
	snapshot := manager.Store().Load()
	assert.EqualValues(t, 120, getMaxDelay(manager))
	assert.Len(t, snapshot.Disruptions, 1)
	assert.Len(t, listLifts(t, manager), 1)
	for _, stopID := range []string{station, "de:14612:16"} {
		assert.Equal(t, accessibility.StepFreeYes, snapshot.Accessibility.StopStepFree(timetabletest.FindStop(t, snapshot.Timetable, stopID)))
	}
}

func TestRefreshLoadsEverySource(t *testing.T) {
	assertHasAllData(t, newFixture(t).loadManager())
}

func TestOutageKeepsTheLastGoodData(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	f.server.Close()

	require.Error(t, manager.Refresh(t.Context()))

	assertHasAllData(t, manager)
}

func TestRestartServesFromTheCacheWithEveryProviderDown(t *testing.T) {
	f := newFixture(t)
	f.loadManager()
	f.server.Close()

	manager := f.startManager(Intervals{})
	waitUntil(t, func() bool { return manager.Store().Load() != nil })

	assertHasAllData(t, manager)
}

func TestRestartDoesNotRequestTheStationListAgain(t *testing.T) {
	f := newFixture(t)
	f.loadManager()

	_, err := LoadSnapshot(t.Context(), f.getOptions())

	require.NoError(t, err)
	assert.Len(t, f.listRequests(stationsPath), 1)
}

func TestLoadSnapshotFailsWithoutATimetable(t *testing.T) {
	f := newFixture(t)
	f.refuseRequests(timetablePath)

	_, err := LoadSnapshot(t.Context(), f.getOptions())

	assert.EqualError(t, err, "refresh timetable: provider responded with status 503")
}

func TestFirstTimetableIsFollowedByRealtimeDataAtOnce(t *testing.T) {
	manager := newFixture(t).startManager(Intervals{Realtime: time.Hour})

	waitUntil(t, func() bool { return getMaxDelay(manager) == 120 })
}

func TestScheduleRefreshesASource(t *testing.T) {
	f := newFixture(t)
	manager := f.startManager(Intervals{Realtime: time.Second})
	waitUntil(t, func() bool { return getMaxDelay(manager) == 120 })

	f.serveDelay("train", 300)

	waitUntil(t, func() bool { return getMaxDelay(manager) == 300 })
}

func TestFailedTimetableIsRetriedBeforeItsInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.refuseRequests(timetablePath)
	manager := f.startManager(Intervals{})
	waitUntil(t, func() bool { return findStatus(manager, SourceTimetable).State == StateFailed })

	f.serveFeed(newFeed("train", 4))

	waitUntil(t, func() bool { return hasTrip(manager, "train") })
}

func TestStopCancelsARunningDownload(t *testing.T) {
	f := newFixture(t)
	f.setHandler(timetablePath, func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	manager := f.startManager(Intervals{})
	waitUntil(t, func() bool { return len(f.listRequests(timetablePath)) > 0 })

	manager.Stop()

	assert.Equal(t, StateLoading, findStatus(manager, SourceTimetable).State)
}

func TestNewTimetableGetsItsOwnRealtimeData(t *testing.T) {
	f := newFixture(t)
	f.serveDelay("renumbered", 300)
	manager := f.loadManager()
	f.serveFeed(newFeed("renumbered", 4))

	require.NoError(t, manager.refreshSource(t.Context(), manager.timetable))

	assert.EqualValues(t, 300, getMaxDelay(manager))
}

func TestImplausibleRealtimeHeaderIsRejected(t *testing.T) {
	for expected, offset := range map[string]time.Duration{"before that of the active data": -time.Minute, "in the future": time.Hour} {
		t.Run(expected, func(t *testing.T) {
			f := newFixture(t)
			manager := f.loadManager()
			f.serveBody(realtimePath, realtimetest.Encode(t, f.getTime().Add(offset)))

			assert.ErrorContains(t, manager.Refresh(t.Context()), expected)
			assert.EqualValues(t, 120, getMaxDelay(manager))
		})
	}
}

func TestAlertsOfAStaleFeedAreDropped(t *testing.T) {
	f := newFixture(t)
	f.settings.VVODisruptionsURL = ""
	f.serveBody(realtimePath, realtimetest.EncodeEntities(t, f.getTime(), &gtfsrt.FeedEntity{Alert: &gtfsrt.Alert{
		HeaderText:     &gtfsrt.TranslatedString{Translation: []*gtfsrt.TranslatedString_Translation{{Text: new("Sperrung")}}},
		InformedEntity: []*gtfsrt.EntitySelector{{RouteId: new("S1")}},
	}}))
	manager := f.loadManager()
	require.Len(t, manager.Store().Load().Disruptions, 1)

	f.advanceClock(11 * time.Minute)
	require.NoError(t, manager.Refresh(t.Context()))

	assert.Empty(t, manager.Store().Load().Disruptions)
}

func TestNoticesAreDroppedAfterADayOfFailures(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	f.refuseRequests(noticesPath)

	f.advanceClock(25 * time.Hour)
	require.Error(t, manager.Refresh(t.Context()))

	assert.Empty(t, manager.Store().Load().Disruptions)
}

func TestLiftsOfAFailedSourceAreUnknownUntilItRecovers(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	workingHandler := f.handlers[liftsPath]

	f.refuseRequests(liftsPath)
	require.Error(t, manager.Refresh(t.Context()))
	assert.Equal(t, accessibility.LiftUnknown, listLifts(t, manager)[0].State)

	f.setHandler(liftsPath, workingHandler)
	require.NoError(t, manager.Refresh(t.Context()))
	assert.Equal(t, accessibility.LiftActive, listLifts(t, manager)[0].State)
}

func TestUnchangedLiftsCountAsChecked(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()

	f.advanceClock(time.Hour)
	require.NoError(t, manager.Refresh(t.Context()))

	assert.Equal(t, []accessibility.Lift{{ID: "10", State: accessibility.LiftActive, CheckedAt: f.getTime()}}, listLifts(t, manager))
}

func TestParserPanicBecomesAFailure(t *testing.T) {
	manager := newFixture(t).loadManager()
	manager.realtime.loader = &document[int]{
		dependencies: manager.dependencies,
		endpoint:     manager.realtime.endpoint,
		parse:        func(io.Reader) (int, error) { panic("index out of range") },
	}

	assert.EqualError(t, manager.Refresh(t.Context()), "refresh realtime: internal error")
}

func TestStartFailsWithAnUnusableDataDirectory(t *testing.T) {
	manager := NewManager(Options{Config: config.Feeds{DataDirectory: "manager_test.go/data"}})

	assert.ErrorContains(t, manager.Start(t.Context()), "create DATA_DIRECTORY")
}

func TestWatchSignalsAReplacement(t *testing.T) {
	store := NewStore()
	_, replaced := store.Watch()
	published := &Snapshot{}

	store.Publish(published)

	<-replaced
	assert.Same(t, published, store.Load())
}
