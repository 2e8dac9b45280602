package usersync_test

import (
	"fmt"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"bimmel/server/internal/database/databasetest"
	"bimmel/server/internal/usersync"
)

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	f := newFixture(t)
	f.pushSettings("dark", f.getTime(-1))
	cursor := f.pushFavourites(newFavourite("A", f.getTime(-1))).Cursor
	f.pushFavourites(newFavourite("B", f.getTime(-60)))

	changes := f.pull(cursor)

	assert.Equal(t, []string{"B"}, listStopIDs(changes))
	assert.Nil(t, changes.Settings)
}

func TestPushReturnsTheStoredVersionOfALosingRecord(t *testing.T) {
	f := newFixture(t)
	starred := newFavourite("A", f.getTime(-10))
	cursor := f.pushFavourites(markDeleted(starred, f.getTime(-1))).Cursor

	changes, err := f.Push(t.Context(), f.tokens.AccountID, cursor, usersync.Records{Favourites: []usersync.Favourite{starred}})

	require.NoError(t, err)
	require.Len(t, changes.Favourites, 1)
	assert.True(t, changes.Favourites[0].Deleted)
}

func TestPullRejectsACursorThatTheServerDidNotIssue(t *testing.T) {
	f := newFixture(t)
	for _, cursor := range []string{"1", "-1", "2027-01-13T08:00:00Z"} {
		_, err := f.Pull(t.Context(), f.tokens.AccountID, cursor)

		assert.ErrorIs(t, err, usersync.ErrInvalidCursor, cursor)
	}
}

func TestCursorMissesNoConcurrentCommit(t *testing.T) {
	const writeCount = 60
	f := newFixture(t)
	var writers errgroup.Group
	for index := range writeCount {
		writers.Go(func() error {
			_, err := f.tryPush(usersync.Records{Favourites: []usersync.Favourite{newFavourite(strconv.Itoa(index), f.getTime(0))}})
			return err
		})
	}
	finished := make(chan error, 1)
	go func() { finished <- writers.Wait() }()

	seenStopIDs, cursor := map[string]bool{}, ""
	for isLastPull := false; !isLastPull; {
		isLastPull = len(finished) > 0
		changes := f.pull(cursor)
		cursor = changes.Cursor
		for _, stopID := range listStopIDs(changes) {
			seenStopIDs[stopID] = true
		}
	}

	require.NoError(t, <-finished)
	assert.Len(t, seenStopIDs, writeCount)
}

func TestAccountsDoNotShareRecords(t *testing.T) {
	f := newFixture(t)
	starred := newFavourite("A", f.getTime(-10))
	f.pushFavourites(starred)
	f.pushSettings("dark", f.getTime(-1))
	other := f
	other.tokens = f.accounts.CreateAccount(t, "other@example.org")
	require.Equal(t, usersync.Records{Favourites: []usersync.Favourite{}}, other.pull("").Records)

	other.pushFavourites(markDeleted(starred, f.getTime(0)))

	assert.False(t, f.pullOnlyFavourite().Deleted)
}

func TestAccountDeletionRemovesEveryRecord(t *testing.T) {
	f := newFixture(t)
	f.pushFavourites(newFavourite("A", f.getTime(0)))
	f.pushSettings("dark", f.getTime(1))
	identity, err := f.accounts.Authenticate(t.Context(), f.tokens.AccessToken)
	require.NoError(t, err)

	require.NoError(t, f.accounts.Delete(t.Context(), identity))

	for _, table := range []string{"favourites", "settings", "clamped_timestamps"} {
		assert.Zero(t, databasetest.CountRows(t, f.accounts.DB, table), table)
	}
}

// To PostgreSQL, a killed server is a connection that closes inside a transaction.
func TestPushInterruptedBeforeItsCommitStoresNothing(t *testing.T) {
	databaseURL := databasetest.CreateSchema(t)
	f := newFixtureOn(t, databasetest.OpenMigrated(t, databaseURL))
	proxy := databasetest.NewProxy(t, databaseURL)
	interruptedDB := databasetest.Open(t, proxy.URL)
	require.NoError(t, interruptedDB.Callback().Create().After("gorm:create").Register("interrupt", func(*gorm.DB) { proxy.Stop() }))
	batch := newBatch(0, f.getTime(0))

	_, err := usersync.NewService(interruptedDB, f.accounts.Now).Push(t.Context(), f.tokens.AccountID, "", usersync.Records{Favourites: batch})

	require.Error(t, err)
	require.Empty(t, f.pull("").Favourites)
	assert.Len(t, f.pushFavourites(batch...).Favourites, len(batch))
}

func BenchmarkSync(b *testing.B) {
	for _, batchCount := range []int{1, 10} {
		f := newFixture(b)
		var cursor string
		for prefix := range batchCount {
			cursor = f.pushFavourites(newBatch(prefix, f.getTime(0))...).Cursor
		}
		b.Run(fmt.Sprintf("pull all of %d", batchCount*100), func(b *testing.B) {
			for b.Loop() {
				f.pull("")
			}
		})
		b.Run(fmt.Sprintf("push one of %d", batchCount*100), func(b *testing.B) {
			for b.Loop() {
				f.accounts.AdvanceClock(time.Second)
				records := usersync.Records{Favourites: []usersync.Favourite{newFavourite("0:0", f.getTime(0))}}
				changes, err := f.Push(b.Context(), f.tokens.AccountID, cursor, records)
				require.NoError(b, err)
				cursor = changes.Cursor
			}
		})
	}
}
