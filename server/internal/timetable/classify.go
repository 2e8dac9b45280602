package timetable

import (
	"cmp"
	"regexp"
	"strings"

	"bimmel/server/internal/gtfs"
)

// Extended route types.
const (
	typeHighSpeedRail    = 101
	typeLongDistanceRail = 102
	typeSleeperRail      = 105
	typeSuburbanRail     = 109
)

const longDistanceCategories = `ICE|IC|ECE|ECM|EC|EN|NJ|RJX|RJ|FLX|TGV`

var (
	replacementBusName = regexp.MustCompile(`^S?EV(?:$|\PL)`)
	cablewayName       = regexp.MustCompile(`(?i)seilbahn|schwebebahn`)
	coachAgency        = regexp.MustCompile(`(?i)flixbus|blablacar`)
	longDistanceAgency = regexp.MustCompile(`(?i)fernverkehr|flixtrain|european sleeper|leo express|regiojet|pkp intercity`)
	longDistanceName   = regexp.MustCompile(`^(?:` + longDistanceCategories + `|(?i:intercity|eurocity|nightjet|railjet|flixtrain))(?:$|\PL)`)
	longDistanceNumber = regexp.MustCompile(`^(` + longDistanceCategories + `) ?(\d.*)$`)
	suburbanName       = regexp.MustCompile(`^S ?\d`)
	regionalName       = regexp.MustCompile(`^(?:(?:RE|RB|IRE|MEX|FEX|Os|Sp)(?:$|\PL)|[CLTU] ?\d)`)
	bareNumber         = regexp.MustCompile(`^\d+$`)
	nightTrainNumber   = regexp.MustCompile(`^\d+N$`)
	czechAgency        = regexp.MustCompile(`(?i)[cč]esk[eé] dr[aá]hy`)
)

// classifyRoute returns the mode and the name on the badge. route_type alone is unreliable in the national
// feed, so names and agencies take precedence.
func classifyRoute(route *gtfs.Route) (Mode, string) {
	name := cmp.Or(route.ShortName, route.LongName, route.ID)
	mode := classifyRouteType(route.Type)
	isBus := mode == ModeBus || replacementBusName.MatchString(name)
	switch {
	case isBus && isLongDistanceBus(route, name):
		return ModeCoach, name
	case replacementBusName.MatchString(name):
		return ModeBus, name
	case cablewayName.MatchString(route.ShortName):
		return ModeCableway, name
	case !mode.IsRail():
		return mode, name
	case longDistanceAgency.MatchString(route.Agency) || longDistanceName.MatchString(name):
		return ModeLongDistanceRail, formatLongDistanceName(route, name)
	case suburbanName.MatchString(name):
		return ModeSuburbanRail, name
	case regionalName.MatchString(name) && mode != ModeSuburbanRail:
		return ModeRegionalRail, name
	case mode == ModeLongDistanceRail:
		return mode, formatLongDistanceName(route, name)
	default:
		return mode, name
	}
}

// isLongDistanceBus includes a bus that replaces a long-distance train, because it needs that train's ticket.
func isLongDistanceBus(route *gtfs.Route, name string) bool {
	replacedName := strings.TrimSpace(replacementBusName.ReplaceAllString(name, ""))
	return coachAgency.MatchString(route.Agency) || longDistanceAgency.MatchString(route.Agency) || longDistanceNumber.MatchString(replacedName)
}

// classifyRouteType covers basic and extended types. An unknown type is a bus.
func classifyRouteType(routeType int) Mode {
	category := routeType / 100
	switch {
	case routeType == 0 || category == 9:
		return ModeTram
	case routeType == 1 || routeType == 12 || routeType == typeSuburbanRail || (category >= 3 && category <= 6):
		return ModeSuburbanRail
	case routeType == typeHighSpeedRail || routeType == typeLongDistanceRail || routeType == typeSleeperRail:
		return ModeLongDistanceRail
	case routeType == 2 || category == 1:
		return ModeRegionalRail
	case category == 2 || category == 11:
		return ModeCoach
	case routeType == 4 || category == 10 || category == 12:
		return ModeFerry
	case (routeType >= 5 && routeType <= 7) || category == 13 || category == 14:
		return ModeCableway
	default:
		return ModeBus
	}
}

// formatLongDistanceName returns the category and the number, such as "ICE 50". The national feed gives most
// of these lines only a number.
func formatLongDistanceName(route *gtfs.Route, name string) string {
	if match := longDistanceNumber.FindStringSubmatch(name); match != nil {
		return match[1] + " " + match[2]
	}
	switch {
	case nightTrainNumber.MatchString(name):
		return "EN " + name
	case !bareNumber.MatchString(name):
		return name
	case czechAgency.MatchString(route.Agency):
		return "EC " + name
	case route.Type == typeHighSpeedRail:
		return "ICE " + name
	default:
		return "IC " + name
	}
}
