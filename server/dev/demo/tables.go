package demo

import (
	"embed"
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"bimmel/server/internal/geo"
)

//go:embed data/*.csv
var tableFiles embed.FS

func readStops() ([]*Stop, error) {
	var stops []*Stop
	err := readTable("data/stops.csv", func(row map[string]string) error {
		stop := &Stop{ID: row["id"], Name: row["name"], SteplessAccess: row["stepless_access"]}
		lat, latErr := strconv.ParseFloat(row["lat"], 64)
		lon, lonErr := strconv.ParseFloat(row["lon"], 64)
		stop.Position = geo.Point{Lat: lat, Lon: lon}
		var numberErr error
		if row["station_number"] != "" {
			stop.StationNumber, numberErr = strconv.Atoi(row["station_number"])
		}
		stops = append(stops, stop)
		return errors.Join(latErr, lonErr, numberErr)
	})
	return stops, err
}

func readLines(stops []*Stop) ([]*Line, error) {
	stopsByName := make(map[string]*Stop, len(stops))
	for _, stop := range stops {
		stopsByName[stop.Name] = stop
	}
	var lines []*Line
	err := readTable("data/lines.csv", func(row map[string]string) error {
		line, err := parseLine(row, stopsByName)
		lines = append(lines, line)
		return err
	})
	return lines, err
}

func parseLine(row map[string]string, stopsByName map[string]*Stop) (*Line, error) {
	line := &Line{ID: row["id"], Name: row["name"], Agency: row["agency"], Color: row["color"]}
	for column, field := range map[string]*int{
		"route_type":    &line.RouteType,
		"day_headway":   &line.dayHeadway,
		"night_headway": &line.nightHeadway,
		"offset":        &line.offset,
	} {
		value, err := strconv.Atoi(row[column])
		if err != nil {
			return nil, fmt.Errorf("%s: %w", column, err)
		}
		*field = value
	}
	if _, isKnown := speedProfiles[line.RouteType]; !isKnown {
		return nil, fmt.Errorf("route_type %d has no speed profile", line.RouteType)
	}
	if line.dayHeadway <= 0 {
		return nil, fmt.Errorf("day_headway %d must be positive", line.dayHeadway)
	}

	var outbound []waypoint
	for entry := range strings.SplitSeq(row["stops"], "|") {
		name, isPassed := strings.CutPrefix(entry, "~")
		stop, isKnown := stopsByName[name]
		if !isKnown {
			return nil, fmt.Errorf("stop %q is not in stops.csv", name)
		}
		outbound = append(outbound, waypoint{stop: stop, isPassed: isPassed})
	}
	inbound := slices.Clone(outbound)
	slices.Reverse(inbound)
	line.Patterns = [2]*Pattern{
		{Line: line, Direction: 0, Headsign: row["outbound_headsign"], waypoints: outbound},
		{Line: line, Direction: 1, Headsign: row["inbound_headsign"], waypoints: inbound},
	}
	return line, nil
}

// readTable calls parseRow with each row of an embedded table, keyed by column name.
func readTable(path string, parseRow func(row map[string]string) error) error {
	file, err := tableFiles.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	records, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	for recordIndex, record := range records[1:] {
		row := make(map[string]string, len(record))
		for column, name := range records[0] {
			row[name] = record[column]
		}
		if err := parseRow(row); err != nil {
			return fmt.Errorf("%s line %d: %w", path, recordIndex+2, err)
		}
	}
	return nil
}
