package timetable

import (
	"fmt"
	"maps"
	"slices"

	"bimmel/server/internal/geo"
)

// Minimum transfer times in seconds where transfers.txt gives none.
const (
	samePlatformTransfer = 60
	minWalkTransfer      = 120
	minRailTransfer      = 240
)

// maxTransferCount limits footpaths and rules, whose number is quadratic in the platforms at one position.
const maxTransferCount = 5_000_000

var errTooManyTransfers = fmt.Errorf("stops.txt and transfers.txt: the platforms need more than the limit of %d transfers", maxTransferCount)

// buildTransfers creates the transfer rules, and the footpaths. Platforms without scheduled service get
// footpaths too, because real-time data may move a trip there.
func (b *builder) buildTransfers() error {
	t := b.timetable
	rulesByPlatform, err := b.expandTransferRules()
	if err != nil {
		return err
	}
	t.transferRules = map[PlatformIndex][]TransferRule{}
	footpathCount := 0
	for i := range t.Platforms {
		from := PlatformIndex(i)
		minTransfers := t.computeDefaultTransfers(from)
		// In reverse order, the most specific rule is applied last.
		for _, rule := range slices.Backward(rulesByPlatform[from]) {
			if rule.appliesToAllTrips() {
				minTransfers[rule.To] = rule.MinTransfer
			}
		}
		if rules := slices.DeleteFunc(rulesByPlatform[from], TransferRule.appliesToAllTrips); len(rules) > 0 {
			t.transferRules[from] = slices.Clone(rules)
		}
		if footpathCount += len(minTransfers); footpathCount > maxTransferCount {
			return errTooManyTransfers
		}
		t.addFootpaths(from, minTransfers)
	}
	return nil
}

func (t *Timetable) addFootpaths(from PlatformIndex, minTransfers map[PlatformIndex]int32) {
	platform := &t.Platforms[from]
	platform.Footpaths = make([]Footpath, 0, len(minTransfers)-1)
	for _, to := range slices.Sorted(maps.Keys(minTransfers)) {
		if to == from {
			platform.MinTransfer = minTransfers[to]
		} else if minTransfers[to] != TransferForbidden {
			footpath := Footpath{Platform: to, MinTransfer: minTransfers[to], Meters: t.estimateWalk(from, to).Meters}
			platform.Footpaths = append(platform.Footpaths, footpath)
			footpath.Platform = from
			t.Platforms[to].IncomingFootpaths = append(t.Platforms[to].IncomingFootpaths, footpath)
		}
	}
}

// computeDefaultTransfers covers the platforms of the same stop, and those within walking distance.
func (t *Timetable) computeDefaultTransfers(from PlatformIndex) map[PlatformIndex]int32 {
	minTransfers := map[PlatformIndex]int32{}
	for to := range t.platformIndex.FindWithin(t.Platforms[from].Position, geo.MaxTransferMeters) {
		minTransfers[PlatformIndex(to)] = t.computeDefaultTransfer(from, PlatformIndex(to))
	}
	for _, to := range t.StopOf(from).Platforms {
		if _, exists := minTransfers[to]; !exists {
			minTransfers[to] = t.computeDefaultTransfer(from, to)
		}
	}
	return minTransfers
}

func (t *Timetable) computeDefaultTransfer(from, to PlatformIndex) int32 {
	if from == to {
		return samePlatformTransfer
	}
	if t.Platforms[from].IsRail || t.Platforms[to].IsRail {
		return max(t.estimateWalk(from, to).Seconds, minRailTransfer)
	}
	return max(t.estimateWalk(from, to).Seconds, minWalkTransfer)
}

func (t *Timetable) estimateWalk(from, to PlatformIndex) geo.Walk {
	return geo.EstimateWalk(geo.Distance(t.Platforms[from].Position, t.Platforms[to].Position))
}
