package usersync_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/database/databasetest"
	"bimmel/server/internal/usersync"
)

func TestLaterEditWinsWhateverTheOrderOfArrival(t *testing.T) {
	f := newFixture(t)
	starred := newFavourite("A", f.getTime(-10))
	f.pushFavourites(markDeleted(starred, f.getTime(-5)))

	f.pushFavourites(starred)

	assert.True(t, f.pullOnlyFavourite().Deleted)
}

func TestLaterStarRestoresADeletedFavourite(t *testing.T) {
	f := newFixture(t)
	f.pushFavourites(markDeleted(newFavourite("A", f.getTime(-10)), f.getTime(-5)))

	f.pushFavourites(newFavourite("A", f.getTime(-1)))

	assert.False(t, f.pullOnlyFavourite().Deleted)
}

func TestTieKeepsTheStoredRecord(t *testing.T) {
	f := newFixture(t)
	first := newFavourite("A", f.getTime(-1))
	f.pushFavourites(first)

	f.pushFavourites(newFavourite("A", f.getTime(-1)))

	assert.Equal(t, first.ID, f.pullOnlyFavourite().ID)
}

func TestSameStopFromTwoDevicesIsOneFavourite(t *testing.T) {
	f := newFixture(t)
	f.pushFavourites(newFavourite("A", f.getTime(-2)))

	f.pushFavourites(newFavourite("A", f.getTime(-1)))

	assert.Equal(t, []string{"A"}, listStopIDs(f.pull("")))
}

func TestReorderDoesNotUndoADeletion(t *testing.T) {
	f := newFixture(t)
	starred := newFavourite("A", f.getTime(-10))
	f.pushFavourites(markDeleted(starred, f.getTime(-5)))

	f.pushFavourites(markMoved(starred, 3, f.getTime(-1)))

	assert.True(t, f.pullOnlyFavourite().Deleted)
}

func TestLineFilterEditKeepsAConcurrentReorder(t *testing.T) {
	f := newFixture(t)
	starred := newFavourite("A", f.getTime(-10))
	f.pushFavourites(markMoved(starred, 3, f.getTime(-5)))
	starred.LineFilter, starred.UpdatedAt = []string{"11"}, f.getTime(-1)

	f.pushFavourites(starred)

	stored := f.pullOnlyFavourite()
	assert.EqualValues(t, 3, stored.SortIndex)
	assert.Equal(t, []string{"11"}, stored.LineFilter)
}

func TestLatestSettingsWin(t *testing.T) {
	f := newFixture(t)
	f.pushSettings("light", f.getTime(-3))
	f.pushSettings("dark", f.getTime(-1))

	changes := f.pushSettings("system", f.getTime(-2))

	assert.Equal(t, "dark", changes.Settings.Theme)
}

func TestFutureTimestampIsClampedToTheServerTime(t *testing.T) {
	f := newFixture(t)

	changes := f.pushSettings("dark", f.getTime(60))

	assert.WithinDuration(t, f.getTime(0), changes.Settings.UpdatedAt, 0)
}

func TestRepeatedRequestChangesNothing(t *testing.T) {
	f := newFixture(t)
	favourite := newFavourite("A", f.getTime(-1).Add(time.Nanosecond))
	first := f.pushFavourites(favourite)

	assert.Equal(t, first, f.pushFavourites(favourite))
}

func TestRepeatedFutureTimestampDoesNotOverwriteALaterEdit(t *testing.T) {
	f := newFixture(t)
	fromFastClock := newFavourite("A", f.getTime(10))
	f.pushFavourites(fromFastClock)
	f.accounts.AdvanceClock(time.Minute)
	f.pushFavourites(markDeleted(f.pullOnlyFavourite(), f.getTime(0)))
	f.accounts.AdvanceClock(time.Hour)

	f.pushFavourites(fromFastClock)

	assert.True(t, f.pullOnlyFavourite().Deleted)
}

func TestPurgeExpiredDeletesOnlyOldClampedTimestamps(t *testing.T) {
	f := newFixture(t)
	f.pushSettings("dark", f.getTime(1))
	f.accounts.AdvanceClock(90 * 24 * time.Hour)
	f.pushSettings("light", f.getTime(1))

	require.NoError(t, f.PurgeExpired(t.Context()))

	assert.Equal(t, 1, databasetest.CountRows(t, f.accounts.DB, "clamped_timestamps"))
}

func TestPushRejectsAnInvalidFavourite(t *testing.T) {
	tests := map[string]func(*usersync.Favourite){
		"stopId is empty":                   func(v *usersync.Favourite) { v.StopID = "" },
		`stopId "A" occurs twice`:           func(v *usersync.Favourite) { v.StopID = "A" },
		"lat 91 and lon 0":                  func(v *usersync.Favourite) { v.Lat = 91 },
		"name has 201 bytes":                func(v *usersync.Favourite) { v.Name = strings.Repeat("a", 201) },
		`town "\x00" contains a NUL`:        func(v *usersync.Favourite) { v.Town = "\x00" },
		"lineFilter has 201 items":          func(v *usersync.Favourite) { v.LineFilter = make([]string, 201) },
		"updatedAt is missing":              func(v *usersync.Favourite) { v.UpdatedAt = time.Time{} },
		"sortedAt 1800-01-01T00:00:00Z is ": func(v *usersync.Favourite) { v.SortedAt = time.Date(1800, 1, 1, 0, 0, 0, 0, time.UTC) },
	}
	f := newFixture(t)
	for expected, modify := range tests {
		invalid := newFavourite("B", f.getTime(0))
		modify(&invalid)

		_, err := f.tryPush(usersync.Records{Favourites: []usersync.Favourite{newFavourite("A", f.getTime(0)), invalid}})

		assert.ErrorContains(t, err, "favourites[1]: "+expected)
	}
	assert.Empty(t, f.pull("").Favourites)
}

func TestPushRejectsAnOversizedBatch(t *testing.T) {
	f := newFixture(t)

	_, err := f.tryPush(usersync.Records{Favourites: append(newBatch(0, f.getTime(0)), newFavourite("A", f.getTime(0)))})

	assert.ErrorContains(t, err, "101 items, the maximum is 100")
}

func TestPushPastTheAccountLimitStoresNothing(t *testing.T) {
	f := newFixture(t)
	cursor := ""
	for prefix := range 50 {
		changes, err := f.Push(t.Context(), f.tokens.AccountID, cursor, usersync.Records{Favourites: newBatch(prefix, f.getTime(0))})
		require.NoError(t, err)
		cursor = changes.Cursor
	}

	_, err := f.tryPush(usersync.Records{Favourites: []usersync.Favourite{newFavourite("A", f.getTime(0))}})

	require.ErrorIs(t, err, usersync.ErrTooManyFavourites)
	assert.Empty(t, f.pull(cursor).Favourites)
}
