package disruption

import (
	"regexp"
	"slices"
	"strings"

	"bimmel/server/internal/timetable"
)

// vvoRoutePattern captures the branch and the line number of a route_id such as "de:vvo:11-3_0".
var vvoRoutePattern = regexp.MustCompile(`^de:vvo:(\d+)-([^_:-]+)[_:-]`)

// vvoModes maps VVO's modes. Every train counts as regional rail, because the sources disagree on S-Bahn lines.
var vvoModes = map[string]timetable.Mode{
	"Tram":             timetable.ModeTram,
	"CityBus":          timetable.ModeBus,
	"IntercityBus":     timetable.ModeBus,
	"PlusBus":          timetable.ModeBus,
	"Bus":              timetable.ModeBus,
	"HailedSharedTaxi": timetable.ModeBus,
	"SuburbanRailway":  timetable.ModeRegionalRail,
	"RapidTransit":     timetable.ModeRegionalRail,
	"Train":            timetable.ModeRegionalRail,
	"Cableway":         timetable.ModeCableway,
	"Ferry":            timetable.ModeFerry,
}

type lineName struct {
	foldedName string
	mode       timetable.Mode
}

// vvoLineMatcher finds the timetable's lines for VVO's.
type vvoLineMatcher struct {
	tt          *timetable.Timetable
	linesByDiva map[string][]timetable.LineIndex
	// linesByName holds only lines that call in VVO's area.
	linesByName map[lineName][]timetable.LineIndex
}

func newVVOLineMatcher(tt *timetable.Timetable) *vvoLineMatcher {
	matcher := &vvoLineMatcher{tt: tt, linesByDiva: map[string][]timetable.LineIndex{}, linesByName: map[lineName][]timetable.LineIndex{}}
	for index := range timetable.LineIndex(len(tt.Lines)) {
		line := &tt.Lines[index]
		for _, routeID := range line.RouteIDs {
			if match := vvoRoutePattern.FindStringSubmatch(routeID); match != nil {
				key := buildDivaKey(match[1], match[2])
				matcher.linesByDiva[key] = append(matcher.linesByDiva[key], index)
			}
		}
		if line.Areas.Contains(timetable.AreaDresden) {
			name := lineName{foldedName: timetable.FoldText(line.ShortName), mode: line.Mode}
			if line.Mode.IsRail() {
				name.mode = timetable.ModeRegionalRail
			}
			matcher.linesByName[name] = append(matcher.linesByName[name], index)
		}
	}
	return matcher
}

// findLines matches by Diva number, and else by name and mode.
func (m *vvoLineMatcher) findLines(line VVOLine) []timetable.LineIndex {
	var lines []timetable.LineIndex
	for _, diva := range slices.Concat([]VVODiva{line.Diva}, line.Divas) {
		// The number has the form BBLLL: branch and line.
		if diva.Network == "voe" && len(diva.Number) > 2 {
			lines = append(lines, m.linesByDiva[buildDivaKey(diva.Number[:2], diva.Number[2:])]...)
		}
	}
	if len(lines) > 0 {
		return lines
	}
	return m.findLinesByName(line)
}

// findLinesByName uses a suffix as in "A (Meißen)" to tell town buses apart. It maps no bus that stays ambiguous.
func (m *vvoLineMatcher) findLinesByName(line VVOLine) []timetable.LineIndex {
	name, town, _ := strings.Cut(line.Name, "(")
	mode := vvoModes[line.Mot]
	lines := m.linesByName[lineName{foldedName: timetable.FoldText(name), mode: mode}]
	if town != "" {
		lines = slices.DeleteFunc(slices.Clone(lines), func(index timetable.LineIndex) bool { return !m.callsInTown(index, timetable.FoldText(town)) })
	}
	if len(lines) > 1 && mode == timetable.ModeBus {
		return nil
	}
	return lines
}

func (m *vvoLineMatcher) callsInTown(line timetable.LineIndex, foldedTown string) bool {
	for _, pattern := range m.tt.Lines[line].Patterns {
		for _, platform := range m.tt.Patterns[pattern].Platforms {
			if strings.Contains(timetable.FoldText(m.tt.StopOf(platform).FullName), foldedTown) {
				return true
			}
		}
	}
	return false
}

func buildDivaKey(branch, number string) string {
	return strings.TrimLeft(branch, "0") + "-" + strings.ToLower(strings.TrimLeft(number, "0"))
}
