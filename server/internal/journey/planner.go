package journey

import (
	"context"
	"errors"
	"runtime"
	"sync/atomic"
	"time"

	"bimmel/server/internal/feed"
)

const (
	// searchTimeout bounds one search.
	searchTimeout = 3 * time.Second
	// queueTimeout bounds the wait for a free worker.
	queueTimeout = 250 * time.Millisecond
	// maxSearchesPerWorker bounds the searches that run or wait. Further ones are refused at once.
	maxSearchesPerWorker = 64
)

// Errors of a Planner. A search that runs out of time returns context.DeadlineExceeded.
var (
	ErrOverloaded            = errors.New("every journey worker is busy")
	ErrSameLocation          = errors.New("origin and destination are the same")
	ErrDateOutsideTimetable  = errors.New("the date is outside the timetable")
	ErrNoStopNearOrigin      = errors.New("no stop is near the origin")
	ErrNoStopNearDestination = errors.New("no stop is near the destination")
)

// Planner plans journeys on any snapshot. It is safe for concurrent use.
type Planner struct {
	networks networkCache
	// workers holds the idle workers. Its capacity limits the number of concurrent searches.
	workers chan *worker
	// searchCount counts the searches that run or wait for a worker.
	searchCount atomic.Int64
}

// worker is the memory of one search, kept for the next.
type worker struct {
	search    rangeSearch
	deadlines []deadline
}

// NewPlanner returns a planner that leaves one core free for other requests, if there are several.
func NewPlanner() *Planner {
	return newPlanner(max(runtime.GOMAXPROCS(0)-1, 1))
}

func newPlanner(workerCount int) *Planner {
	planner := &Planner{workers: make(chan *worker, workerCount)}
	for range workerCount {
		planner.workers <- &worker{}
	}
	return planner
}

// Watch prepares the search data for the current date after each change of the snapshot, so that requests do not
// wait for it and a replaced timetable is released. It returns when ctx ends. A Planner also works without it.
func (p *Planner) Watch(ctx context.Context, store *feed.Store, getTime func() time.Time) {
	for {
		snapshot, replaced := store.Watch()
		if snapshot != nil {
			now := getTime()
			p.loadNetwork(snapshot, now, now)
		}
		select {
		case <-replaced:
		case <-ctx.Done():
			return
		}
	}
}

func (p *Planner) loadNetwork(snapshot *feed.Snapshot, searchTime, now time.Time) *network {
	return p.networks.load(snapshot.Timetable, snapshot.RealtimeAt(now), snapshot.Timetable.DateOf(searchTime))
}

// runOnWorker calls search with an idle worker and a context that ends after searchTimeout.
func (p *Planner) runOnWorker(ctx context.Context, search func(context.Context, *worker) error) error {
	defer p.searchCount.Add(-1)
	if p.searchCount.Add(1) > int64(maxSearchesPerWorker*cap(p.workers)) {
		return ErrOverloaded
	}
	select {
	case worker := <-p.workers:
		defer func() {
			worker.search.release()
			p.workers <- worker
		}()
		ctx, cancel := context.WithTimeout(ctx, searchTimeout)
		defer cancel()
		return search(ctx, worker)
	case <-time.After(queueTimeout):
		return ErrOverloaded
	case <-ctx.Done():
		return ctx.Err()
	}
}

// buildRequest returns a request without sources and targets.
func (w *worker) buildRequest(snapshot *feed.Snapshot, network *network, direction direction, filters Filters, start, now time.Time) searchRequest {
	w.deadlines = fillSlice(w.deadlines, len(network.graph.nodes), noDeadline)
	if filters.StepFreeOnly {
		for node, end := range network.graph.nodes {
			if hasKnownBarrier(snapshot.Timetable, snapshot.Accessibility, end.Platform, now) {
				w.deadlines[node] = blocked
			}
		}
	}
	return searchRequest{
		network:           network,
		direction:         direction,
		ticketCoveredOnly: filters.TicketCoveredOnly,
		startTime:         direction.convertTime(int32(start.Unix() - network.epoch)),
		deadlines:         w.deadlines,
	}
}
