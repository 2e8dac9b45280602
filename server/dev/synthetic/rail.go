package synthetic

import (
	"cmp"
	"fmt"
	"slices"

	"bimmel/server/dev/demo"
	"bimmel/server/internal/geo"
)

const (
	stationSpacingMeters = 5000
	// linksPerDistrict is the number of railways from a district to earlier ones.
	linksPerDistrict     = 2
	maxExpressStopCount  = 5
	longDistanceInterval = 6
)

// addRailways links each district to its nearest earlier districts, which connects all of them.
func (n *Network) addRailways() {
	for _, current := range n.districts[1:] {
		neighbours := slices.Clone(n.districts[:current.index])
		slices.SortStableFunc(neighbours, func(a, b *district) int {
			return cmp.Compare(geo.Distance(a.position, current.position), geo.Distance(b.position, current.position))
		})
		current.upstream = neighbours[0]
		for _, neighbour := range neighbours[:min(linksPerDistrict, len(neighbours))] {
			n.addLine(current, localTrain, fmt.Sprintf("RB%d", n.lineCount%99+1), n.generateRailway(current, neighbour))
		}

		var mainStations []*stop
		for district := current; district != nil; district = district.upstream {
			mainStations = append(mainStations, district.mainStation)
		}
		n.addLine(current, expressTrain, fmt.Sprintf("RE%d", current.index%99+1), mainStations[:min(maxExpressStopCount, len(mainStations))])
		if current.index%longDistanceInterval == 0 {
			n.addLine(current, longDistanceTrain, fmt.Sprint(10+current.index/longDistanceInterval), mainStations)
		}
	}
}

// generateRailway returns the stations from one main station to another. Buses can call at the new ones.
func (n *Network) generateRailway(from, to *district) []*stop {
	segmentCount := int(geo.Distance(from.position, to.position) / stationSpacingMeters)
	route := []*stop{from.mainStation}
	for segment := 1; segment < segmentCount; segment++ {
		position := geo.Interpolate(from.position, to.position, float64(segment)/float64(segmentCount))
		position = demo.MovePoint(position, n.random.Float64()*360, stationSpacingMeters/5)
		owner := from
		if segment > segmentCount/2 {
			owner = to
		}
		station := n.addStop(owner, n.generateTownName()+", Bahnhof", position)
		if geo.Distance(position, owner.position) < ruralRadiusMeters {
			owner.rural.insertStop(owner.rural.findCell(position), station)
		}
		route = append(route, station)
	}
	return append(route, to.mainStation)
}
