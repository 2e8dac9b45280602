package synthetic

import (
	"fmt"
	"iter"
	"math"
	"slices"

	"bimmel/server/internal/geo"
)

// period is a span of regular service. Its hours count from the start of the service day; headway is in minutes.
type period struct {
	dayType            dayType
	startHour, endHour int
	headway            int
}

// lineKind holds what the lines of one mode have in common.
type lineKind struct {
	routeType       int
	metersPerSecond float64
	dwellSeconds    int
	periods         []period
	// shortTurnPeriods are extra trips on the middle part of the route.
	shortTurnPeriods []period
}

var (
	tram = &lineKind{
		routeType: 0, metersPerSecond: 5.5,
		periods:          []period{{workday, 5, 20, 10}, {workday, 20, 28, 40}, {saturday, 6, 26, 30}, {sunday, 7, 24, 30}},
		shortTurnPeriods: []period{{workday, 6, 9, 20}},
	}
	cityBus = &lineKind{
		routeType: 3, metersPerSecond: 5,
		periods:          []period{{workday, 5, 20, 20}, {workday, 20, 25, 60}, {saturday, 7, 24, 60}, {sunday, 8, 23, 60}},
		shortTurnPeriods: []period{{workday, 6, 9, 20}, {workday, 14, 18, 30}},
	}
	ruralBus = &lineKind{
		routeType: 700, metersPerSecond: 10,
		periods:          []period{{workday, 5, 9, 60}, {workday, 9, 20, 120}, {saturday, 8, 18, 240}, {sunday, 10, 18, 240}},
		shortTurnPeriods: []period{{workday, 6, 8, 60}, {workday, 13, 16, 60}},
	}
	localTrain = &lineKind{
		routeType: 106, metersPerSecond: 20, dwellSeconds: 30,
		periods: []period{{workday, 4, 25, 60}, {saturday, 5, 26, 60}, {sunday, 6, 24, 60}},
	}
	expressTrain = &lineKind{
		routeType: 106, metersPerSecond: 27, dwellSeconds: 120,
		periods: []period{{workday, 5, 23, 60}, {saturday, 6, 23, 120}, {sunday, 7, 23, 120}},
	}
	longDistanceTrain = &lineKind{
		routeType: 101, metersPerSecond: 36, dwellSeconds: 180,
		periods: []period{{workday, 5, 24, 120}, {saturday, 5, 24, 120}, {sunday, 5, 24, 120}},
	}
)

func (k *lineKind) isRail() bool {
	return k.routeType >= 100 && k.routeType < 200
}

type line struct {
	routeID, name string
	kind          *lineKind
	district      *district
}

// pattern is a stop sequence of a line with its trips. Its index in Network.patterns is its shape ID.
type pattern struct {
	line      *line
	direction int
	calls     []call
	periods   []period
	// offsetSeconds shifts every trip from the start of its period.
	offsetSeconds  int
	serviceVariant int
}

// call has its times in seconds from the trip's start.
type call struct {
	stop               *stop
	platformID         string
	arrival, departure int
}

type trip struct {
	id, patternIndex int
	pattern          *pattern
	service          *service
	start            int
}

func (n *Network) addLine(district *district, kind *lineKind, name string, route []*stop) {
	if len(route) < 2 {
		return
	}
	n.lineCount++
	added := &line{
		routeID:  fmt.Sprintf("de:%s:%d-%s_%d", district.key, n.lineCount, name, kind.routeType),
		name:     name,
		kind:     kind,
		district: district,
	}
	for _, stop := range route {
		stop.lineCount++
	}
	route = slices.Clone(route)
	for direction := range 2 {
		n.addPattern(added, direction, route, kind.periods)
		if len(kind.shortTurnPeriods) > 0 {
			n.addPattern(added, direction, route[len(route)/5:len(route)-len(route)/5], kind.shortTurnPeriods)
		}
		slices.Reverse(route)
	}
}

func (n *Network) addPattern(line *line, direction int, route []*stop, periods []period) {
	slot := direction
	if line.kind.isRail() {
		slot += firstTrackSlot
	}
	calls := make([]call, len(route))
	for i, stop := range route {
		calls[i] = call{stop: stop, platformID: n.addPlatform(stop, slot)}
		if i > 0 {
			runningMinutes := math.Round(geo.Distance(route[i-1].position, stop.position) / line.kind.metersPerSecond / 60)
			calls[i].arrival = calls[i-1].departure + max(int(runningMinutes), 1)*60
			calls[i].departure = calls[i].arrival + line.kind.dwellSeconds
		}
	}
	n.patterns = append(n.patterns, &pattern{
		line:           line,
		direction:      direction,
		calls:          calls,
		periods:        periods,
		offsetSeconds:  n.random.IntN(periods[0].headway) * 60,
		serviceVariant: n.random.IntN(serviceVariantCount),
	})
}

// iterateTrips yields every trip, in the same order and with the same IDs on each call.
func (n *Network) iterateTrips() iter.Seq[trip] {
	return func(yield func(trip) bool) {
		const firstTripID = 2_900_000_000
		id := firstTripID
		for patternIndex, pattern := range n.patterns {
			for _, period := range pattern.periods {
				service := pattern.line.district.services[period.dayType][pattern.serviceVariant]
				for start := period.startHour * 3600; start < period.endHour*3600; start += period.headway * 60 {
					if !yield(trip{id: id, patternIndex: patternIndex, pattern: pattern, service: service, start: start + pattern.offsetSeconds}) {
						return
					}
					id++
				}
			}
		}
	}
}
