package journey

import (
	"context"
	"runtime"
	"sync"
	"testing"
	"testing/synctest"
	"time"
	"weak"

	"github.com/stretchr/testify/assert"

	"bimmel/server/internal/feed"
)

func TestConcurrentSearchesOnSeveralDatesGiveTheirOwnResults(t *testing.T) {
	f := newFixture(t, newFrequentFeed())
	planner, firstQuery := newPlanner(8), f.buildQuery("A", "B", "08:00")

	var searches sync.WaitGroup
	for day := range 2 * maxCachedNetworks {
		searches.Go(func() {
			query := firstQuery
			query.Time = query.Time.AddDate(0, 0, day)
			for range 10 {
				if journeys, err := planner.Plan(t.Context(), f.snapshot, query, f.now); assert.NoError(t, err) {
					assert.Equal(t, query.Time.Unix(), journeys[0].Departure().Unix())
				}
			}
		})
	}
	searches.Wait()

	assert.Len(t, planner.networks.entries, maxCachedNetworks)
}

func TestWatchReleasesAReplacedTimetable(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f, store := newFixture(t, newFrequentFeed()), feed.NewStore()
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		store.Publish(f.snapshot)
		go f.planner.Watch(ctx, store, func() time.Time { return f.now })
		f.planAllDays("A", "B", "08:00")
		replaced := weak.Make(f.snapshot.Timetable)

		f.snapshot = feed.NewSnapshot(newConnectionFeed().Build(t))
		store.Publish(f.snapshot)
		synctest.Wait()
		runtime.GC()

		assert.Nil(t, replaced.Value())
	})
}
