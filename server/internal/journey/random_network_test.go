package journey

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"bimmel/server/internal/feed"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

const (
	randomStationCount = 14
	randomLineCount    = 10
	// Random trips start within three hours of 22:30, so many cross midnight.
	randomFirstMinute = 22*60 + 30
	randomMinuteCount = 180
)

type randomTrip struct {
	id, route string
	platforms []string
	endMinute int
}

// randomNetwork generates a small feed with overtaking, loops, boarding rules, transfer rules and stay-seated
// connections, and real-time data for it.
type randomNetwork struct {
	*rand.Rand
	builder   *timetabletest.Builder
	trips     []randomTrip
	positions map[string]geo.Point
}

func buildRandomSnapshot(t *testing.T, random *rand.Rand, now time.Time) *feed.Snapshot {
	network := &randomNetwork{Rand: random, builder: timetabletest.NewBuilder(), positions: map[string]geo.Point{}}
	network.builder.AddService("both", "20270111", "20270112").AddService("first", "20270111")
	network.addStations()
	for line := range randomLineCount {
		network.addLine(fmt.Sprint("line", line))
	}
	network.addContinuations()
	network.addTransferRules()
	snapshot := feed.NewSnapshot(network.builder.Build(t))
	snapshot.Overlay = realtimetest.BuildOverlay(t, snapshot.Timetable, now, network.generateUpdates(now)...)
	return snapshot
}

func (n *randomNetwork) hasChance(oneIn int) bool {
	return n.IntN(oneIn) == 0
}

func (n *randomNetwork) pickPlatform() string {
	return fmt.Sprintf("S%d-%d", n.IntN(randomStationCount), n.IntN(2))
}

func (n *randomNetwork) pickTrip() randomTrip {
	return n.trips[n.IntN(len(n.trips))]
}

// addStations places stations in pairs, most of which are within walking distance of each other.
func (n *randomNetwork) addStations() {
	for station := range randomStationCount {
		lat, lon := 51+float64(station/2)*0.03+n.Float64()*0.005, 13.7
		for platform := range 2 {
			id, position := fmt.Sprintf("S%d-%d", station, platform), geo.Point{Lat: lat, Lon: lon + float64(platform)*0.001}
			n.positions[id] = position
			n.builder.AddStop(timetabletest.Stop{
				ID: id, Parent: fmt.Sprint("S", station),
				Lat: position.Lat, Lon: position.Lon, Wheelchair: []int{0, 0, 1, 1, 1, 2}[n.IntN(6)],
			})
		}
	}
}

func (n *randomNetwork) addLine(route string) {
	n.builder.AddRoute(timetabletest.Route{ID: route, Type: []int{0, 3, 106, 200}[n.IntN(4)]})
	platforms := make([]string, 2+n.IntN(4))
	for position := range platforms {
		platforms[position] = n.pickPlatform()
	}
	for range 2 + n.IntN(5) {
		n.addTrip(route, platforms, randomFirstMinute+n.IntN(randomMinuteCount))
	}
}

func (n *randomNetwork) addTrip(route string, platforms []string, minute int) randomTrip {
	calls := make([]string, len(platforms))
	// Seconds that differ between trips keep the importer from merging duplicates.
	second := len(n.trips) % 60 * n.IntN(2)
	for position, platform := range platforms {
		arrival := minute + 1 + n.IntN(9)
		minute = arrival + n.IntN(2)
		rule := []string{"no-pickup", "no-drop-off", ""}[min(n.IntN(25), 2)]
		calls[position] = fmt.Sprintf("%s %02d:%02d:%02d/%02d:%02d:%02d %s", platform, arrival/60, arrival%60, second, minute/60, minute%60, second, rule)
	}
	trip := randomTrip{id: fmt.Sprint("trip", len(n.trips)), route: route, platforms: platforms, endMinute: minute}
	n.builder.AddTrip(timetabletest.Trip{ID: trip.id, Route: route, Calls: strings.Join(calls, ","), Service: []string{"both", "both", "first"}[n.IntN(3)]})
	n.trips = append(n.trips, trip)
	return trip
}

func (n *randomNetwork) addContinuations() {
	for range 8 {
		previous := n.pickTrip()
		junction := previous.platforms[len(previous.platforms)-1]
		next := n.addTrip(n.pickTrip().route, []string{junction, n.pickPlatform(), n.pickPlatform()}, previous.endMinute+1)
		n.builder.AddTransfer(timetabletest.Transfer{From: junction, To: junction, Type: 4, FromTrip: previous.id, ToTrip: next.id})
	}
}

func (n *randomNetwork) addTransferRules() {
	for range 150 {
		from, to := n.pickTrip(), n.pickTrip()
		rule := timetabletest.Transfer{
			From: from.platforms[n.IntN(len(from.platforms))], To: to.platforms[n.IntN(len(to.platforms))],
			Type: []int{1, 2, 2, 3}[n.IntN(4)], Seconds: 60 * n.IntN(12),
		}
		meters := geo.Distance(n.positions[rule.From], n.positions[rule.To])
		if meters > geo.MaxAccessMeters {
			continue
		}
		// The importer skips a rule that is too short for its distance.
		rule.Seconds += int(meters) / 100 * 60
		switch n.IntN(3) {
		case 0:
			rule.FromTrip = from.id
		case 1:
			rule.FromRoute = from.route
		}
		switch n.IntN(3) {
		case 0:
			rule.ToTrip = to.id
		case 1:
			rule.ToRoute = to.route
		}
		n.builder.AddTransfer(rule)
	}
}

func (n *randomNetwork) generateUpdates(now time.Time) []realtimetest.Trip {
	updates := []realtimetest.Trip{{ID: "added", IsAdded: true, Route: n.pickTrip().route, Stops: []realtimetest.Stop{
		{ID: "S0-0", Time: now.Add(20 * time.Minute)},
		{ID: "S5-1", Time: now.Add(30 * time.Minute)},
		{ID: "S9-0", Time: now.Add(40 * time.Minute)},
	}}}
	for _, trip := range n.trips {
		if n.hasChance(2) {
			continue
		}
		update := realtimetest.Trip{ID: trip.id, Date: "20270111", IsCancelled: n.hasChance(8)}
		for position, platform := range trip.platforms {
			stop := realtimetest.Stop{Sequence: uint32(position + 1), Delay: n.Int32N(900) - 60, IsSkipped: position > 0 && n.hasChance(10)}
			if n.hasChance(10) {
				stop.NewPlatform = fmt.Sprint(platform[:len(platform)-1], n.IntN(2))
			}
			update.Stops = append(update.Stops, stop)
		}
		updates = append(updates, update)
	}
	return updates
}
