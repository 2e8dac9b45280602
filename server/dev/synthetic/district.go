package synthetic

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"bimmel/server/internal/config"
	"bimmel/server/internal/geo"
)

const (
	outerDistrictCount = 380
	// regionMarginMeters keeps the buses of outer districts out of the region.
	regionMarginMeters = 22_000
)

// town is the centre of a district. size is the length of its city network relative to the average.
type town struct {
	key, name string
	position  geo.Point
	size      float64
}

// regionalTowns are ordered so that each town is near an earlier one, and small scales have a similar mix of sizes.
var regionalTowns = []town{
	{"14511", "Chemnitz", geo.Point{Lat: 50.840, Lon: 12.931}, 1.9},
	{"14522", "Freiberg", geo.Point{Lat: 50.909, Lon: 13.344}, 0.5},
	{"14612", "Dresden", geo.Point{Lat: 51.040, Lon: 13.733}, 3.4},
	{"14729", "Grimma", geo.Point{Lat: 51.235, Lon: 12.716}, 0.4},
	{"14522", "Döbeln", geo.Point{Lat: 51.126, Lon: 13.095}, 0.4},
	{"14625", "Bautzen", geo.Point{Lat: 51.173, Lon: 14.429}, 0.6},
	{"14627", "Riesa", geo.Point{Lat: 51.309, Lon: 13.288}, 0.5},
	{"14713", "Leipzig", geo.Point{Lat: 51.345, Lon: 12.382}, 3.4},
	{"14524", "Zwickau", geo.Point{Lat: 50.715, Lon: 12.475}, 1},
	{"14523", "Plauen", geo.Point{Lat: 50.506, Lon: 12.130}, 0.8},
	{"14626", "Görlitz", geo.Point{Lat: 51.147, Lon: 14.979}, 0.7},
	{"15002", "Halle", geo.Point{Lat: 51.478, Lon: 11.987}, 1.9},
	{"14628", "Pirna", geo.Point{Lat: 50.962, Lon: 13.932}, 0.6},
	{"14521", "Annaberg", geo.Point{Lat: 50.582, Lon: 12.998}, 0.5},
	{"14730", "Torgau", geo.Point{Lat: 51.563, Lon: 12.995}, 0.4},
	{"15084", "Naumburg", geo.Point{Lat: 51.163, Lon: 11.797}, 0.5},
	{"16077", "Altenburg", geo.Point{Lat: 50.997, Lon: 12.444}, 0.5},
	{"15001", "Dessau", geo.Point{Lat: 51.840, Lon: 12.235}, 0.9},
	{"14625", "Hoyerswerda", geo.Point{Lat: 51.434, Lon: 14.231}, 0.6},
	{"14626", "Zittau", geo.Point{Lat: 50.904, Lon: 14.806}, 0.5},
}

// district is a town with its countryside. Its index in Network.districts is its agency ID.
type district struct {
	town
	index       int
	mainStation *stop
	city, rural *lattice
	services    [dayTypeCount][serviceVariantCount]*service
	// upstream is the next district on the railway to the first district, and nil for that one.
	upstream *district
}

func (n *Network) addDistricts() {
	regionalCount := int(math.Round(n.options.Scale * float64(len(regionalTowns))))
	outerCount := int(math.Round(n.options.Scale * outerDistrictCount))
	for index, town := range slices.Concat(regionalTowns[:regionalCount], n.generateOuterTowns()[:outerCount]) {
		added := &district{town: town, index: index}
		added.mainStation = n.addStop(added, town.name+" Hbf", town.position)
		added.city = newLattice(added, citySpacingMeters, func() string { return town.name + ", " + n.generateStreetName() })
		added.rural = newLattice(added, ruralSpacingMeters, func() string { return n.generateTownName() + ", " + n.pickString(villageStopNames) })
		n.addServices(added)
		n.districts = append(n.districts, added)
	}
}

// generateOuterTowns returns towns on a grid over Germany without the region, nearest to the region first.
func (n *Network) generateOuterTowns() []town {
	region := config.DefaultRegion
	var towns []town
	for lat := 47.3; lat < 54.9; lat += 0.29 {
		for lon := 5.9; lon < 15; lon += 0.46 {
			position := geo.Point{Lat: lat, Lon: lon}
			nearestInRegion := geo.Point{Lat: min(max(lat, region.South), region.North), Lon: min(max(lon, region.West), region.East)}
			if geo.Distance(position, nearestInRegion) < regionMarginMeters {
				continue
			}
			towns = append(towns, town{
				key:      fmt.Sprintf("%02d%03d", 1+len(towns)%10, 100+len(towns)),
				name:     n.generateTownName(),
				position: position,
				size:     regionalTowns[len(towns)%len(regionalTowns)].size,
			})
		}
	}
	centre := geo.Point{Lat: (region.South + region.North) / 2, Lon: (region.West + region.East) / 2}
	slices.SortStableFunc(towns, func(a, b town) int {
		return cmp.Compare(geo.Distance(a.position, centre), geo.Distance(b.position, centre))
	})
	return towns
}
