package demo

import (
	"fmt"
	"math"
	"strconv"

	"bimmel/server/internal/geo"
)

const (
	// maxBearingDifference is the angle in degrees up to which two lines share a platform.
	maxBearingDifference = 50
	// platformOffsetMeters is the distance from a stop's centre to a platform, to the right of the vehicle.
	platformOffsetMeters = 12

	// The fourth part of a platform's national ID.
	streetArea = 1
	railArea   = 9
)

// Platform is a boarding position at a stop.
type Platform struct {
	ID, Code string
	Stop     *Stop
	Position geo.Point
	IsRail   bool

	bearing   float64
	routeType int
}

// assignPlatform returns the platform of stop for a vehicle of line that passes at bearing, and adds it if it is
// missing. Trams and buses share platforms, while each kind of train has its own tracks.
func assignPlatform(stop *Stop, line *Line, bearing float64) *Platform {
	isRail := line.IsRail() && stop.StationNumber != 0
	number := 1
	for _, platform := range stop.Platforms {
		if platform.IsRail != isRail {
			continue
		}
		isAligned := math.Abs(math.Remainder(platform.bearing-bearing, 360)) <= maxBearingDifference
		if isAligned && (!isRail || platform.routeType == line.RouteType) {
			return platform
		}
		number++
	}

	area, code := streetArea, strconv.Itoa(number)
	if isRail {
		area = railArea
	} else if stop.StationNumber != 0 {
		// Letters keep the street platforms of a railway station apart from its tracks.
		code = string(rune('A' + number - 1))
	}
	platform := &Platform{
		ID:        fmt.Sprintf("%s:%d:%d", stop.ID, area, number),
		Code:      code,
		Stop:      stop,
		Position:  MovePoint(stop.Position, bearing+90, platformOffsetMeters),
		IsRail:    isRail,
		bearing:   bearing,
		routeType: line.RouteType,
	}
	stop.Platforms = append(stop.Platforms, platform)
	return platform
}

// MovePoint returns the point at a distance of meters from origin, at bearing degrees clockwise from north.
func MovePoint(origin geo.Point, bearing, meters float64) geo.Point {
	east, north := math.Sincos(bearing * math.Pi / 180)
	degrees := meters / geo.MetersPerDegree
	return geo.Point{
		Lat: origin.Lat + north*degrees,
		Lon: origin.Lon + east*degrees/math.Cos(origin.Lat*math.Pi/180),
	}
}
