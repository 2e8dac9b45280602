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

// TransferEnd is the arriving or the departing side of a transfer. No rule for a trip matches AnyTrip, and no
// rule for a line matches AnyLine.
type TransferEnd struct {
	Platform PlatformIndex
	Trip     TripIndex
	Line     LineIndex
}

// FindMinTransferBetween returns the minimum time in seconds from the arrival to the departure. It returns
// false if the transfer is forbidden or has no footpath.
func (t *Timetable) FindMinTransferBetween(from, to TransferEnd) (int32, bool) {
	for _, rule := range t.transferRules[from.Platform] {
		if rule.To == to.Platform && from.matches(rule.FromTrip, rule.FromLine) && to.matches(rule.ToTrip, rule.ToLine) {
			return rule.MinTransfer, rule.MinTransfer != TransferForbidden
		}
	}
	platform := &t.Platforms[from.Platform]
	if from.Platform == to.Platform {
		return platform.MinTransfer, platform.MinTransfer != TransferForbidden
	}
	for _, footpath := range platform.Footpaths {
		if footpath.Platform == to.Platform {
			return footpath.MinTransfer, true
		}
	}
	return TransferForbidden, false
}

func (e TransferEnd) matches(ruleTrip TripIndex, ruleLine LineIndex) bool {
	return (ruleTrip == AnyTrip || ruleTrip == e.Trip) && (ruleLine == AnyLine || ruleLine == e.Line)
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
