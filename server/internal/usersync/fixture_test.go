package usersync_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/account"
	"bimmel/server/internal/account/accounttest"
	"bimmel/server/internal/database"
	"bimmel/server/internal/database/databasetest"
	"bimmel/server/internal/usersync"
)

type fixture struct {
	*usersync.Service
	accounts *accounttest.Fixture
	tokens   account.Tokens
	t        testing.TB
}

func newFixture(t testing.TB) fixture {
	return newFixtureOn(t, databasetest.New(t))
}

func newFixtureOn(t testing.TB, db *database.DB) fixture {
	accounts := accounttest.New(db)
	return fixture{usersync.NewService(accounts.DB, accounts.Now), accounts, accounts.CreateAccount(t, accounttest.Email), t}
}

// getTime returns the server's time plus a number of minutes.
func (f fixture) getTime(minutes int) time.Time {
	return f.accounts.Time.Add(time.Duration(minutes) * time.Minute)
}

func (f fixture) tryPush(records usersync.Records) (usersync.Changes, error) {
	return f.Push(f.t.Context(), f.tokens.AccountID, "", records)
}

func (f fixture) pushFavourites(favourites ...usersync.Favourite) usersync.Changes {
	changes, err := f.tryPush(usersync.Records{Favourites: favourites})
	require.NoError(f.t, err)
	return changes
}

func (f fixture) pushSettings(theme string, updatedAt time.Time) usersync.Changes {
	changes, err := f.tryPush(usersync.Records{Settings: &usersync.Settings{Theme: theme, UpdatedAt: updatedAt}})
	require.NoError(f.t, err)
	return changes
}

func (f fixture) pull(cursor string) usersync.Changes {
	changes, err := f.Pull(f.t.Context(), f.tokens.AccountID, cursor)
	require.NoError(f.t, err)
	return changes
}

func (f fixture) pullOnlyFavourite() usersync.Favourite {
	favourites := f.pull("").Favourites
	require.Len(f.t, favourites, 1)
	return favourites[0]
}

func newFavourite(stopID string, starredAt time.Time) usersync.Favourite {
	return usersync.Favourite{ID: uuid.New(), StopID: stopID, Name: "Postplatz", CreatedAt: starredAt, UpdatedAt: starredAt, SortedAt: starredAt}
}

func newBatch(prefix int, starredAt time.Time) []usersync.Favourite {
	batch := make([]usersync.Favourite, 100)
	for index := range batch {
		batch[index] = newFavourite(fmt.Sprintf("%d:%d", prefix, index), starredAt)
	}
	return batch
}

func markDeleted(favourite usersync.Favourite, deletedAt time.Time) usersync.Favourite {
	favourite.Deleted, favourite.UpdatedAt = true, deletedAt
	return favourite
}

func markMoved(favourite usersync.Favourite, sortIndex int32, sortedAt time.Time) usersync.Favourite {
	favourite.SortIndex, favourite.SortedAt = sortIndex, sortedAt
	return favourite
}

func listStopIDs(changes usersync.Changes) []string {
	var stopIDs []string
	for _, favourite := range changes.Favourites {
		stopIDs = append(stopIDs, favourite.StopID)
	}
	return stopIDs
}
