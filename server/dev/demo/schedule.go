package demo

import (
	"fmt"
	"math"

	"bimmel/server/internal/geo"
)

// Minutes from the start of the service day. Night trips belong to the day before, as in real feeds.
const (
	firstTripMinute = 4 * 60
	lastTripMinute  = 28*60 - 1
	dayStartMinute  = 5 * 60
	dayEndMinute    = 22 * 60
)

// speedProfile gives the running times of a route type.
type speedProfile struct {
	metersPerSecond float64
	// stopPenaltySeconds is the time lost to braking and accelerating at each call.
	stopPenaltySeconds float64
	// dwellSeconds is the scheduled time between arrival and departure.
	dwellSeconds int
}

var speedProfiles = map[int]speedProfile{
	RouteTypeTram:      {metersPerSecond: 8, stopPenaltySeconds: 30},
	RouteTypeBus:       {metersPerSecond: 8, stopPenaltySeconds: 30},
	RouteTypeFerry:     {metersPerSecond: 1.5, stopPenaltySeconds: 60},
	RouteTypeFunicular: {metersPerSecond: 2, stopPenaltySeconds: 30},
	RouteTypeTramTrain: {metersPerSecond: 15, stopPenaltySeconds: 50},
	RouteTypeICE:       {metersPerSecond: 37, stopPenaltySeconds: 210, dwellSeconds: 120},
	RouteTypeRegional:  {metersPerSecond: 29, stopPenaltySeconds: 50, dwellSeconds: 60},
	RouteTypeSuburban:  {metersPerSecond: 24, stopPenaltySeconds: 80},
}

// buildCalls derives a pattern's platforms and times, in whole minutes, from the positions of its waypoints.
func buildCalls(pattern *Pattern) []Call {
	profile := speedProfiles[pattern.Line.RouteType]
	waypoints := pattern.waypoints
	var calls []Call
	var elapsedSeconds float64
	for i, current := range waypoints {
		previous, next := waypoints[max(i-1, 0)].stop, waypoints[min(i+1, len(waypoints)-1)].stop
		elapsedSeconds += geo.Distance(previous.Position, current.stop.Position) / profile.metersPerSecond
		if current.isPassed {
			continue
		}

		call := Call{Platform: assignPlatform(current.stop, pattern.Line, geo.Bearing(previous.Position, next.Position))}
		if i > 0 {
			elapsedSeconds += profile.stopPenaltySeconds
			call.Arrival = max(int(math.Round(elapsedSeconds/60))*60, calls[len(calls)-1].Departure+60)
			call.Departure = call.Arrival
		}
		if i > 0 && i < len(waypoints)-1 {
			call.Departure += profile.dwellSeconds
			elapsedSeconds += float64(profile.dwellSeconds)
		}
		calls = append(calls, call)
	}
	return calls
}

// buildTrips returns a pattern's trips of one service day. Their IDs are numbers, as in the DELFI feed.
func buildTrips(pattern *Pattern, lineIndex int) []Trip {
	line := pattern.Line
	var trips []Trip
	for minute := firstTripMinute; minute <= lastTripMinute; minute += line.dayHeadway {
		isDayTrip := minute >= dayStartMinute && minute < dayEndMinute
		isNightTrip := line.nightHeadway > 0 && minute%line.nightHeadway == 0
		if isDayTrip || isNightTrip {
			trips = append(trips, Trip{
				ID:    fmt.Sprintf("%d%d%04d", 100+lineIndex, pattern.Direction, minute),
				Start: (minute + line.offset) * 60,
			})
		}
	}
	return trips
}
