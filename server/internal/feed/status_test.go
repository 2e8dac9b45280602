package feed

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/config"
	"bimmel/server/internal/realtime/realtimetest"
)

func listStates(manager *Manager) []State {
	var states []State
	for _, status := range manager.Statuses() {
		states = append(states, status.State)
	}
	return states
}

func TestOptionalSourcesAreOffUnlessSet(t *testing.T) {
	manager := NewManager(Options{Config: config.Feeds{GTFSURL: "gtfs.zip"}})

	assert.Equal(t, []State{StateLoading, StateDisabled, StateDisabled, StateDisabled, StateDisabled, StateDisabled}, listStates(manager))
}

func TestLoadedSourcesAreOK(t *testing.T) {
	assert.Equal(t, []State{StateOK, StateOK, StateOK, StateOK, StateOK, StateOK}, listStates(newFixture(t).loadManager()))
}

func TestFailureKeepsTheTimeOfTheLastSuccess(t *testing.T) {
	f := newFixture(t)
	manager, loadedAt := f.loadManager(), f.getTime()
	f.refuseRequests(liftsPath)
	f.advanceClock(5 * time.Minute)

	require.Error(t, manager.Refresh(t.Context()))

	assert.Equal(t, Status{
		Name: SourceLifts, State: StateFailed, Error: "provider responded with status 503",
		LastAttemptAt: f.getTime(), LastSuccessAt: loadedAt, DataTime: loadedAt, MatchRate: new(1.0),
	}, findStatus(manager, SourceLifts))
}

func TestFrozenRealtimeFeedIsStale(t *testing.T) {
	f := newFixture(t)
	manager := f.loadManager()
	f.advanceClock(11 * time.Minute)

	require.NoError(t, manager.Refresh(t.Context()))

	assert.Equal(t, StateStale, findStatus(manager, SourceRealtime).State)
}

func TestLowMatchRateNamesTheArea(t *testing.T) {
	f := newFixture(t)
	updates := []realtimetest.Trip{{ID: "tram0"}}
	for index := range 19 {
		updates = append(updates, realtimetest.Trip{ID: fmt.Sprint("old", index), Route: "1"})
	}
	f.serveBody(realtimePath, realtimetest.Encode(t, f.getTime(), updates...))

	status := findStatus(f.loadManager(), SourceRealtime)

	assert.Equal(t, new(0.05), status.MatchRate)
	assert.Equal(t, []string{"area leipzig: only 1 of 20 trip updates match"}, status.Warnings)
}

func TestUnreachableProviderRevealsNoAddress(t *testing.T) {
	f := newFixture(t)
	f.settings.GTFSURL += "?key=secret"
	f.server.Close()
	manager := NewManager(f.getOptions())

	require.Error(t, manager.Refresh(t.Context()))

	assert.Equal(t, "provider is unreachable", findStatus(manager, SourceTimetable).Error)
	assert.NotContains(t, f.log.String(), "secret")
}

func TestMissingFileRevealsNoPath(t *testing.T) {
	f := newFixture(t)
	f.settings.GTFSURL = t.TempDir() + "/missing.zip"
	manager := NewManager(f.getOptions())

	require.Error(t, manager.Refresh(t.Context()))

	assert.Equal(t, "stat file: no such file or directory", findStatus(manager, SourceTimetable).Error)
}
