package gtfs

import (
	"context"
	"errors"
	"math"
	"regexp"
	"strings"
	"time"
	_ "time/tzdata" // A container image may have no time zone database.
)

var hexColor = regexp.MustCompile(`^[0-9A-F]{6}$`)

// readAgencies takes the feed's time zone from the first agency; GTFS requires all to have the same.
func (im *importer) readAgencies(ctx context.Context) error {
	im.agencyNames = map[string]string{}
	err := im.readTable(ctx, table{name: "agency.txt", hasFreeText: true, bind: func(header *header) func(*row) {
		id, name, timezone := header.findColumn("agency_id"), header.requireColumn("agency_name"), header.requireColumn("agency_timezone")
		return func(row *row) {
			im.agencyNames[row.getString(id)] = row.getText(name)
			row.retain(entityBytes)
			if im.feed.Timezone != "" {
				return
			}
			im.feed.Timezone = row.getID(timezone)
			// routes.txt may omit agency_id if there is one agency.
			im.agencyNames[""] = row.getText(name)
			if _, err := time.LoadLocation(im.feed.Timezone); err != nil {
				row.fail("agency_timezone %.80q is not an IANA time zone", im.feed.Timezone)
			}
		}
	}})
	if err == nil && im.feed.Timezone == "" {
		return errors.New("agency.txt: the file has no rows")
	}
	return err
}

// readRoutes fills in the routes of the kept trips. A route that the file lacks keeps an empty ID.
func (im *importer) readRoutes(ctx context.Context) error {
	im.feed.Routes = make([]Route, im.routeIDs.count())
	return im.readTable(ctx, table{name: "routes.txt", hasFreeText: true, bind: func(header *header) func(*row) {
		id, routeType := header.requireColumn("route_id"), header.requireColumn("route_type")
		shortName, longName := header.findColumn("route_short_name"), header.findColumn("route_long_name")
		agency, colorColumn := header.findColumn("agency_id"), header.findColumn("route_color")
		if longName.index < 0 {
			header.requireColumn(shortName.name)
		}
		return func(row *row) {
			index, ok := im.routeIDs.find(row.getRaw(id))
			if !ok {
				return
			}
			if im.feed.Routes[index].ID != "" {
				im.skipRow("routes.txt: duplicate route_id")
				return
			}
			color := strings.ToUpper(strings.TrimPrefix(row.getString(colorColumn), "#"))
			if color != "" && !hexColor.MatchString(color) {
				im.skipRow("routes.txt: route_color is not RRGGBB, so the default colour applies")
				color = ""
			}
			agencyName, hasAgency := im.agencyNames[row.getRaw(agency)]
			if !hasAgency {
				im.skipRow("routes.txt: agency_id is not in agency.txt, so the route has no agency")
			}
			im.feed.Routes[index] = Route{
				ID:        row.getID(id),
				ShortName: row.getText(shortName),
				LongName:  row.getText(longName),
				AgencyID:  row.getString(agency),
				Agency:    agencyName,
				Color:     color,
				Type:      row.getRequiredInt(routeType, math.MaxInt32),
			}
		}
	}})
}
