package timetable

import (
	"cmp"
	"maps"
	"slices"

	"bimmel/server/internal/gtfs"
)

// maxBlockLayover is the longest wait in seconds between two trips of a block with riders on board.
const maxBlockLayover = 10 * 60

type tripLink struct {
	from, to TripIndex
}

// linkTrips finds the stay-seated connections: from block_id, overridden by transfer_type 4 and 5.
func (b *builder) linkTrips() {
	t := b.timetable
	links := b.findBlockLinks()
	for _, transfer := range b.feed.Transfers {
		from, hasFrom := t.FindTrip(transfer.FromTripID)
		to, hasTo := t.FindTrip(transfer.ToTripID)
		if !hasFrom || !hasTo || from == to {
			continue
		}
		switch transfer.Type {
		case gtfs.TransferInSeat:
			links[tripLink{from, to}] = true
		case gtfs.TransferReboard:
			delete(links, tripLink{from, to})
		}
	}

	t.nextTrips, t.previousTrips = map[TripIndex][]TripIndex{}, map[TripIndex][]TripIndex{}
	compareLinks := func(a, b tripLink) int { return cmp.Or(cmp.Compare(a.from, b.from), cmp.Compare(a.to, b.to)) }
	for _, link := range slices.SortedFunc(maps.Keys(links), compareLinks) {
		t.nextTrips[link.from] = append(t.nextTrips[link.from], link.to)
		t.previousTrips[link.to] = append(t.previousTrips[link.to], link.from)
	}
}

func (b *builder) findBlockLinks() map[tripLink]bool {
	t := b.timetable
	blocks := map[string][]TripIndex{}
	for _, run := range b.runs {
		if run.source.BlockID != "" && len(run.source.Frequencies) == 0 {
			blocks[run.source.BlockID] = append(blocks[run.source.BlockID], run.resolveTrip())
		}
	}

	links := map[tripLink]bool{}
	for _, trips := range blocks {
		slices.SortFunc(trips, func(a, b TripIndex) int {
			return cmp.Or(cmp.Compare(t.StopTimes(a)[0].Departure, t.StopTimes(b)[0].Departure), cmp.Compare(a, b))
		})
		trips = slices.Compact(trips)
		for i, from := range trips {
			times := t.StopTimes(from)
			for _, to := range trips[i+1:] {
				layover := t.StopTimes(to)[0].Departure - times[len(times)-1].Arrival
				if layover > maxBlockLayover {
					break
				}
				if !b.shareDate(t.Trips[from].Service, t.Trips[to].Service) {
					continue
				}
				// Overlapping trips cannot be one vehicle, so the block_id is not trustworthy.
				if layover < 0 {
					break
				}
				if t.continuesOnward(from, to) {
					links[tripLink{from, to}] = true
				}
			}
		}
	}
	return links
}

// continuesOnward reports whether to starts at the last stop of from and does not turn back.
func (t *Timetable) continuesOnward(from, to TripIndex) bool {
	inbound, outbound := t.PatternOf(from).Platforms, t.PatternOf(to).Platforms
	last := len(inbound) - 1
	return t.StopOf(inbound[last]) == t.StopOf(outbound[0]) && t.StopOf(inbound[last-1]) != t.StopOf(outbound[1])
}
