package timetable

import (
	"cmp"
	"slices"

	"bimmel/server/internal/gtfs"
)

// expandTransferRules turns transfers.txt into rules between platforms, keyed by TransferRule.From and
// with the most specific rule first.
func (b *builder) expandTransferRules() (map[PlatformIndex][]TransferRule, error) {
	t := b.timetable
	transfers := slices.Clone(b.feed.Transfers)
	slices.SortStableFunc(transfers, func(first, second gtfs.Transfer) int {
		return cmp.Compare(t.computeSpecificity(&second), t.computeSpecificity(&first))
	})

	rules := map[PlatformIndex][]TransferRule{}
	ruleCount := 0
	for _, transfer := range transfers {
		fromTrip, fromLine, hasFrom := t.resolveRuleScope(transfer.FromTripID, transfer.FromRouteID)
		toTrip, toLine, hasTo := t.resolveRuleScope(transfer.ToTripID, transfer.ToRouteID)
		if !hasFrom || !hasTo || transfer.Type >= gtfs.TransferInSeat {
			continue
		}
		toPlatforms := t.findRulePlatforms(transfer.ToStopID)
		for _, from := range t.findRulePlatforms(transfer.FromStopID) {
			if ruleCount += len(toPlatforms); ruleCount > maxTransferCount {
				return nil, errTooManyTransfers
			}
			for _, to := range toPlatforms {
				rules[from] = append(rules[from], TransferRule{
					From: from, To: to, FromTrip: fromTrip, ToTrip: toTrip, FromLine: fromLine, ToLine: toLine,
					MinTransfer: t.computeRuleTransfer(&transfer, from, to),
				})
			}
		}
	}
	return rules, nil
}

// computeSpecificity follows GTFS: a trip outranks two routes, and a route outranks two platforms.
func (t *Timetable) computeSpecificity(transfer *gtfs.Transfer) int {
	const tripWeight, routeWeight, platformWeight = 9, 3, 1
	computeEnd := func(tripID, routeID, stopID string) int {
		weight := 0
		if _, isPlatform := t.FindPlatform(stopID); isPlatform {
			weight = platformWeight
		}
		if tripID != "" {
			return weight + tripWeight
		}
		if routeID != "" {
			return weight + routeWeight
		}
		return weight
	}
	return computeEnd(transfer.FromTripID, transfer.FromRouteID, transfer.FromStopID) +
		computeEnd(transfer.ToTripID, transfer.ToRouteID, transfer.ToStopID)
}

// resolveRuleScope returns false if an ID is set but not part of the timetable.
func (t *Timetable) resolveRuleScope(tripID, routeID string) (TripIndex, LineIndex, bool) {
	if tripID != "" {
		trip, ok := t.FindTrip(tripID)
		return trip, AnyLine, ok
	}
	if routeID != "" {
		line, ok := t.FindLineByRoute(routeID)
		return AnyTrip, line, ok
	}
	return AnyTrip, AnyLine, true
}

// findRulePlatforms resolves the ID of a platform or of a station.
func (t *Timetable) findRulePlatforms(feedID string) []PlatformIndex {
	if platform, ok := t.FindPlatform(feedID); ok {
		return []PlatformIndex{platform}
	}
	if stop, ok := t.stopsByID[feedID]; ok {
		return t.Stops[stop].Platforms
	}
	return nil
}

func (t *Timetable) computeRuleTransfer(transfer *gtfs.Transfer, from, to PlatformIndex) int32 {
	switch {
	case transfer.Type == gtfs.TransferImpossible:
		return TransferForbidden
	case transfer.HasMinTime():
		return transfer.MinSeconds
	case transfer.Type == gtfs.TransferTimed && t.StopOf(from) == t.StopOf(to):
		// The connection waits.
		return 0
	default:
		return t.computeDefaultTransfer(from, to)
	}
}

func (r TransferRule) appliesToAllTrips() bool {
	return r.FromTrip == AnyTrip && r.ToTrip == AnyTrip && r.FromLine == AnyLine && r.ToLine == AnyLine
}
