package synthetic

import (
	"math"
	"slices"
	"strconv"

	"bimmel/server/dev/demo"
	"bimmel/server/internal/geo"
)

const (
	citySpacingMeters  = 400
	ruralSpacingMeters = 1200
	ruralRadiusMeters  = 24_000

	averageCityLineCount = 12
	ruralLineCount       = 57
)

type cell struct {
	east, north int
}

// lattice places at most one stop in each square cell around a district's main station. Lines that cross share the
// stop of their common cell.
type lattice struct {
	district      *district
	spacingMeters float64
	generateName  func() string
	stops         map[cell]*stop
	// occupied lists the keys of stops in insertion order, since the iteration order of a map is random.
	occupied []cell
}

func newLattice(district *district, spacingMeters float64, generateName func() string) *lattice {
	created := &lattice{district: district, spacingMeters: spacingMeters, generateName: generateName, stops: map[cell]*stop{}}
	created.insertStop(cell{}, district.mainStation)
	return created
}

func (l *lattice) insertStop(key cell, stop *stop) {
	if l.stops[key] == nil {
		l.stops[key] = stop
		l.occupied = append(l.occupied, key)
	}
}

func (l *lattice) findCell(position geo.Point) cell {
	east, north := math.Sincos(geo.Bearing(l.district.position, position) * math.Pi / 180)
	radius := geo.Distance(l.district.position, position) / l.spacingMeters
	return cell{int(math.Round(east * radius)), int(math.Round(north * radius))}
}

func (n *Network) addLocalLines(district *district) {
	for number := range int(math.Round(district.size * averageCityLineCount)) {
		kind := cityBus
		if district.size >= 1 && number%3 == 0 {
			kind = tram
		}
		n.addLine(district, kind, strconv.Itoa(number+1), n.generateRoute(district.city, 9+n.random.IntN(7), number < 4))
	}
	for number := range ruralLineCount {
		n.addLine(district, ruralBus, strconv.Itoa(number+100), n.generateRoute(district.rural, 5+n.random.IntN(7), number < 4))
	}
}

// generateRoute returns stops that extend armLength cells to both sides of an existing stop, so the network stays
// connected. That stop is the main station if isCentral is set.
func (n *Network) generateRoute(lattice *lattice, armLength int, isCentral bool) []*stop {
	origin := cell{}
	if !isCentral {
		// The smaller of two indexes favours early stops, which lie near the centre or on a railway.
		origin = lattice.occupied[min(n.random.IntN(len(lattice.occupied)), n.random.IntN(len(lattice.occupied)))]
	}
	heading := n.random.Float64() * 2 * math.Pi
	cells := n.generateArm(origin, heading, armLength)
	slices.Reverse(cells)
	cells = slices.Concat(cells, []cell{origin}, n.generateArm(origin, heading+math.Pi, armLength))

	var route []*stop
	for _, key := range cells {
		if lattice.stops[key] == nil {
			position := demo.MovePoint(lattice.district.position, 90, (float64(key.east)+n.random.Float64()*0.6-0.3)*lattice.spacingMeters)
			position = demo.MovePoint(position, 0, (float64(key.north)+n.random.Float64()*0.6-0.3)*lattice.spacingMeters)
			if geo.Distance(position, lattice.district.position) > ruralRadiusMeters {
				continue
			}
			lattice.insertStop(key, n.addStop(lattice.district, lattice.generateName(), position))
		}
		if stop := lattice.stops[key]; !slices.Contains(route, stop) {
			route = append(route, stop)
		}
	}
	return route
}

// generateArm returns the cells of a slightly winding path from origin, at heading in radians.
func (n *Network) generateArm(origin cell, heading float64, length int) []cell {
	east, north := float64(origin.east), float64(origin.north)
	cells := make([]cell, length)
	for i := range cells {
		heading += n.random.NormFloat64() * 0.2
		east += math.Sin(heading) * 1.2
		north += math.Cos(heading) * 1.2
		cells[i] = cell{int(math.Round(east)), int(math.Round(north))}
	}
	return cells
}
