package journey

import (
	"slices"
	"sync"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// maxCachedNetworks bounds the memory for searches on different dates.
const maxCachedNetworks = 3

// networkCache holds the most recently used networks of the active timetable and overlay. It holds no results.
type networkCache struct {
	mutex     sync.Mutex
	timetable *timetable.Timetable
	overlay   *realtime.Overlay
	getGraph  func() *transferGraph
	// entries is ordered by last use, the latest first.
	entries []networkEntry
}

type networkEntry struct {
	date       timetable.Date
	getNetwork func() *network
}

// load returns the network of date. Concurrent calls build it once, without blocking calls for other dates.
func (c *networkCache) load(tt *timetable.Timetable, overlay *realtime.Overlay, date timetable.Date) *network {
	return c.findOrAddEntry(tt, overlay, date).getNetwork()
}

func (c *networkCache) findOrAddEntry(tt *timetable.Timetable, overlay *realtime.Overlay, date timetable.Date) networkEntry {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if tt != c.timetable {
		c.getGraph = sync.OnceValue(func() *transferGraph { return buildTransferGraph(tt) })
	}
	if tt != c.timetable || overlay != c.overlay {
		c.timetable, c.overlay, c.entries = tt, overlay, nil
	}

	var entry networkEntry
	if index := slices.IndexFunc(c.entries, func(entry networkEntry) bool { return entry.date == date }); index >= 0 {
		entry = c.entries[index]
		c.entries = slices.Delete(c.entries, index, index+1)
	} else {
		getGraph := c.getGraph
		entry = networkEntry{date: date, getNetwork: sync.OnceValue(func() *network { return buildNetwork(getGraph(), overlay, date) })}
	}
	c.entries = slices.Insert(c.entries[:min(len(c.entries), maxCachedNetworks-1)], 0, entry)
	return entry
}
