package journey

// maxChainsPerTrip bounds the number of chains through a trip, which repeated splitting and joining would
// otherwise make exponential. A connection beyond the limit becomes an ordinary transfer.
const maxChainsPerTrip = 8

// addChains joins trips with stay-seated connections into single runs, so that RAPTOR counts no transfer between
// them. A train that splits or joins gives one run for each portion.
func (b *networkBuilder) addChains() {
	chainCounts := make(map[tripKey]int, len(b.linkedTrips))
	for _, key := range b.linkedTrips {
		chainCounts[key] = 0
	}
	successors := map[tripKey][]tripKey{}
	hasPredecessor := map[tripKey]bool{}
	for _, key := range b.linkedTrips {
		for _, next := range b.findNextTrips(key) {
			if _, isUsable := chainCounts[next]; isUsable && b.continuesInTime(key, next) {
				successors[key] = append(successors[key], next)
				hasPredecessor[next] = true
			}
		}
	}

	var extendChain func(chain []tripKey)
	extendChain = func(chain []tripKey) {
		isExtended := false
		for _, next := range successors[chain[len(chain)-1]] {
			if chainCounts[next] < maxChainsPerTrip {
				chainCounts[next]++
				isExtended = true
				extendChain(append(chain, next))
			}
		}
		if !isExtended {
			b.addIrregularRun(chain...)
		}
	}
	for _, key := range b.linkedTrips {
		if !hasPredecessor[key] {
			extendChain([]tripKey{key})
		}
	}
}

func (b *networkBuilder) findNextTrips(key tripKey) []tripKey {
	stopTimes := b.timetable.StopTimes(key.trip)
	var keys []tripKey
	for _, trip := range b.timetable.NextTrips(key.trip) {
		next := tripKey{trip: trip, date: key.date}
		if b.timetable.StopTimes(trip)[0].Departure < stopTimes[len(stopTimes)-1].Arrival {
			next.date++
		}
		keys = append(keys, next)
	}
	return keys
}

// continuesInTime reports whether next is expected to leave after previous arrives. Departures strictly increase
// along a chain, so it has no cycle.
func (b *networkBuilder) continuesInTime(previous, next tripKey) bool {
	previousDeparture, previousArrival := b.computeTimeSpan(new(b.resolveTrip(previous)))
	nextDeparture, _ := b.computeTimeSpan(new(b.resolveTrip(next)))
	return nextDeparture >= previousArrival && nextDeparture > previousDeparture
}
