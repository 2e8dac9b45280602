package service

import (
	"context"
	"os"
	"runtime"
	"runtime/debug"

	"bimmel/server/internal/feed"
)

const (
	// garbageBytes is the amount of garbage that should start a collection.
	garbageBytes = 32 << 20
	// minGCPercent bounds the CPU time of collections on a large heap, and maxGCPercent is Go's default.
	minGCPercent, maxGCPercent = 25, 100
)

// limitHeapGrowth sizes the collector's target to the first timetable, unless GOGC is set. Most of the heap is the
// timetable, so Go's default would double the memory of the process, and double it again during a swap.
func limitHeapGrowth(ctx context.Context, store *feed.Store) {
	if os.Getenv("GOGC") != "" {
		return
	}
	if snapshot, published := store.Watch(); snapshot == nil {
		select {
		case <-published:
		case <-ctx.Done():
			return
		}
	}
	runtime.GC()
	var stats runtime.MemStats
	runtime.ReadMemStats(&stats)
	debug.SetGCPercent(min(max(int(100*garbageBytes/stats.HeapAlloc), minGCPercent), maxGCPercent))
}
