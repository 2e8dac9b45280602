// Package synthetic generates a timetable and a real-time feed with the size and shape of the German national feeds,
// for benchmarks. The same Options always give the same bytes.
//
// At scale 1 the timetable has about 40 million stop times. About 5 % of them, and 30,000 platforms, lie in
// config.DefaultRegion. Only the stops and patterns are held in memory; trips and stop times are streamed.
package synthetic

import (
	"fmt"
	"math/rand/v2"
	"time"

	"bimmel/server/dev/demo"
	"bimmel/server/internal/geo"
	"bimmel/server/internal/gtfs"
)

// MinScale gives one district in the region.
const MinScale = 0.05

// Options selects a network.
type Options struct {
	Seed uint64
	// Scale is the share of the national size, from MinScale to 1.
	Scale float64
	// Time is the instant of the real-time feed. The timetable is valid from two weeks before it.
	Time time.Time
}

// Network is a generated country: districts with a city and its countryside, joined by railways.
type Network struct {
	options  Options
	date     gtfs.Date
	random   *rand.Rand
	stops    []*stop
	patterns []*pattern
	services []*service

	districts []*district
	lineCount int
}

// Generate builds the network for options.
func Generate(options Options) (*Network, error) {
	if !(options.Scale >= MinScale && options.Scale <= 1) {
		return nil, fmt.Errorf("scale %v must be from %v to 1", options.Scale, MinScale)
	}
	location, err := time.LoadLocation(demo.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %s: %w", demo.TimeZone, err)
	}
	options.Time = options.Time.In(location)
	network := &Network{
		options: options,
		date:    gtfs.NewDate(options.Time.Date()),
		random:  rand.New(rand.NewPCG(options.Seed, 0)),
	}
	network.addDistricts()
	network.addRailways()
	for _, district := range network.districts {
		network.addLocalLines(district)
	}
	return network, nil
}

type stop struct {
	id, name  string
	position  geo.Point
	hasParent bool
	// platformIDs is indexed by platform slot, and is empty at slots that no line uses.
	platformIDs [platformSlotCount]string
	lineCount   int
}

// A stop has two street platforms and two tracks, one for each direction.
const (
	firstTrackSlot    = 2
	platformSlotCount = 4
)

// addStop adds a stop with one of the ID styles of the DELFI feed.
func (n *Network) addStop(district *district, name string, position geo.Point) *stop {
	number := len(n.stops) + 1
	added := &stop{id: fmt.Sprintf("de:%s:%d", district.key, number), name: name, position: position, hasParent: number%4 == 0}
	if number%12 == 0 {
		added.id = fmt.Sprintf("%010d", number)
	}
	n.stops = append(n.stops, added)
	return added
}

// addPlatform returns the ID of the platform in slot, and creates it on first use.
func (n *Network) addPlatform(stop *stop, slot int) string {
	switch {
	case stop.platformIDs[slot] != "":
	case stop.id[0] == '0':
		stop.platformIDs[slot] = fmt.Sprintf("%s%02d", stop.id, slot+1)
	case n.random.IntN(50) == 0:
		stop.platformIDs[slot] = fmt.Sprintf("%s:%d:%d_G", stop.id, slot/2+1, slot+1)
	default:
		stop.platformIDs[slot] = fmt.Sprintf("%s:%d:%d", stop.id, slot/2+1, slot+1)
	}
	return stop.platformIDs[slot]
}
