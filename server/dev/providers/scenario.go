package providers

import (
	"fmt"
	"hash/crc32"
	"slices"
	"time"

	"bimmel/server/dev/demo"
	"bimmel/server/internal/gtfs"
)

const (
	postplatzID   = "de:14612:37"
	mainStationID = "de:14612:28"

	// delayChangeInterval is the time after which a late trip's delay changes.
	delayChangeInterval = 2 * time.Minute
)

// tripStatus is the real-time state of one run.
type tripStatus struct {
	// isUnreported leaves the run out of the feed.
	isUnreported bool
	isCancelled  bool
	delaySeconds int
	// postplatzPlatformID replaces the planned platform at Postplatz, unless it is empty.
	postplatzPlatformID string
}

// postplatzDeparture selects the runs of a pattern that leave Postplatz at a minute past any hour.
type postplatzDeparture struct {
	lineID, headsign string
	minute           int
}

// scriptedStatuses recur every hour. Browser tests and screenshots depend on them.
var scriptedStatuses = map[postplatzDeparture]tripStatus{
	{"de:vvo:11-11", "Bühlau", 7}:   {delaySeconds: 120},
	{"de:vvo:11-2", "Gorbitz", 8}:   {postplatzPlatformID: postplatzID + ":1:4"},
	{"de:vvo:11-4", "Weinböhla", 9}: {isCancelled: true},
}

// punctualLineIDs are always on time, so that transfers between them keep their planned length.
var punctualLineIDs = []string{"de:vvo:11-3", "de:vvo:11-8", "de:ddb:98-50"}

// computeTripStatus returns the scripted status of a run, else a pseudo-random one that depends only on its arguments.
func computeTripStatus(pattern *demo.Pattern, trip demo.Trip, date gtfs.Date, now time.Time) tripStatus {
	line := pattern.Line
	if sequence := findCall(pattern, postplatzID); sequence >= 0 {
		minute := (trip.Start + pattern.Calls[sequence].Departure) / 60 % 60
		if status, isScripted := scriptedStatuses[postplatzDeparture{line.ID, pattern.Headsign, minute}]; isScripted {
			return status
		}
	}
	if slices.Contains(punctualLineIDs, line.ID) {
		return tripStatus{}
	}
	if line.RouteType == demo.RouteTypeFerry || line.RouteType == demo.RouteTypeFunicular {
		return tripStatus{isUnreported: true}
	}

	variationSeconds := computeHash(trip.ID, now.Truncate(delayChangeInterval).Unix()) % 3 * 60
	switch percentile := computeHash(trip.ID, int64(date)) % 100; {
	case percentile < 1:
		return tripStatus{isCancelled: true}
	case percentile < 6:
		return tripStatus{delaySeconds: 240 + variationSeconds}
	case percentile < 30:
		return tripStatus{delaySeconds: variationSeconds}
	case percentile < 38:
		return tripStatus{isUnreported: true}
	default:
		return tripStatus{}
	}
}

// findCall returns the stop_sequence of the pattern's call at a stop, or -1.
func findCall(pattern *demo.Pattern, stopID string) int {
	return slices.IndexFunc(pattern.Calls, func(call demo.Call) bool { return call.Platform.Stop.ID == stopID })
}

// computeHash returns a non-negative pseudo-random number for id and seed.
func computeHash(id string, seed int64) int {
	return int(crc32.ChecksumIEEE(fmt.Appendf(nil, "%s/%d", id, seed)) >> 1)
}
