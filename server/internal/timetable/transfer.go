package timetable

// TransferForbidden replaces the minimum transfer time where transfers.txt forbids the transfer.
const TransferForbidden int32 = -1

// Wildcards in a TransferRule.
const (
	AnyTrip TripIndex = -1
	AnyLine LineIndex = -1
)

// Footpath is a permitted transfer between two different platforms.
type Footpath struct {
	// Platform is the other end.
	Platform PlatformIndex
	// MinTransfer is the minimum time in seconds from the arrival to the departure, walk included.
	MinTransfer int32
	// Meters is the estimated walking distance.
	Meters int32
}

// TransferRule is a row of transfers.txt that applies only to certain trips or lines. Rows that name only
// stops are already part of Platform.MinTransfer and Platform.Footpaths.
type TransferRule struct {
	From, To         PlatformIndex
	FromTrip, ToTrip TripIndex
	FromLine, ToLine LineIndex
	// MinTransfer is in seconds, or TransferForbidden.
	MinTransfer int32
}

// TransferRulesFrom returns the rules for arrivals at platform, the most specific first.
func (t *Timetable) TransferRulesFrom(platform PlatformIndex) []TransferRule {
	return t.transferRules[platform]
}

// FindMinTransfer returns the minimum time in seconds to change from fromTrip at platform from to toTrip at
// platform to. It returns false if that transfer is forbidden or has no footpath.
func (t *Timetable) FindMinTransfer(fromTrip TripIndex, from PlatformIndex, toTrip TripIndex, to PlatformIndex) (int32, bool) {
	for _, rule := range t.transferRules[from] {
		if rule.To == to && t.matchesTrip(fromTrip, rule.FromTrip, rule.FromLine) && t.matchesTrip(toTrip, rule.ToTrip, rule.ToLine) {
			return rule.MinTransfer, rule.MinTransfer != TransferForbidden
		}
	}
	platform := &t.Platforms[from]
	if from == to {
		return platform.MinTransfer, platform.MinTransfer != TransferForbidden
	}
	for _, footpath := range platform.Footpaths {
		if footpath.Platform == to {
			return footpath.MinTransfer, true
		}
	}
	return TransferForbidden, false
}

func (t *Timetable) matchesTrip(trip, ruleTrip TripIndex, ruleLine LineIndex) bool {
	if ruleTrip != AnyTrip {
		return ruleTrip == trip
	}
	return ruleLine == AnyLine || ruleLine == t.PatternOf(trip).Line
}

// NextTrips returns the trips that the vehicle continues as after the last stop of trip, with riders staying
// seated. A link holds on the dates on which both run. A next trip that departs before trip arrives belongs
// to the following service date.
func (t *Timetable) NextTrips(trip TripIndex) []TripIndex {
	return t.nextTrips[trip]
}

// PreviousTrips is the inverse of NextTrips.
func (t *Timetable) PreviousTrips(trip TripIndex) []TripIndex {
	return t.previousTrips[trip]
}
