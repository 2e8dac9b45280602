package timetable

import (
	"cmp"
	"regexp"
	"strings"
)

// minStopsPerTown is how many stop names must start with the same words for those to count as a town.
const minStopsPerTown = 2

var (
	// townPrefix splits a name without a comma, such as "Bad Schandau Elbkai", "Arnsdorf (b Dresden) Markt"
	// or "Cotta b Pirna Gasthof", into a possible town and the rest.
	townPrefix = regexp.MustCompile(`^(\S+/Kr [A-Z]+|(?:(?:Bad|Stadt|Dorf|Kurort|Groß|Klein|Lutherstadt|St\.) )?\pL[^ (]+` +
		`(?: ?\([^)]*\)| (?:b\.?|bei|a d|a\.?|am|in|an der) \S+)?)(.*)$`)
	// nonTown matches words that start street names.
	nonTown = regexp.MustCompile(`^(?:Am|An|Auf|Im|In|Zu[mr]|Abzw\.?|Abzweig|Bahnhof|Fährstelle|Straße|Platz|(?:Alte|Neue|Große|Kleine|Obere|Untere)[rs]?)(?: |$)`)
	// streetSuffix matches the rest of a name such as "Prager Straße".
	streetSuffix = regexp.MustCompile(`^(?:Straße|Str\.?|Platz|Weg|Allee|Landstraße|Ring)(?:$| ?[/(]| \p{Lu})`)

	// townAbbreviations holds the forms with which the Dresden area's data shortens long names.
	townAbbreviations = map[string]string{"DD": "Dresden", "Dipp.": "Dippoldiswalde", "FTL": "Freital", "KM": "Kamenz", "PIR": "Pirna"}

	platformPrefix = regexp.MustCompile(`(?i)^(?:gleis|gl\.?|bahnsteig|bstg\.?|steig) ?(\d)`)
	abbreviations  = strings.NewReplacer("hauptbahnhof", "hbf", "bahnhof", "bf", "strasse", "str")
)

// splitStopNames sets Name and Town from FullName. A comma separates the two. Without one, the first words
// count as a town only inside the areas, whose feeds put the town first, and only if other names confirm them.
func splitStopNames(stops []Stop) {
	stopCounts := map[string]int{}
	for i := range stops {
		stop := &stops[i]
		stop.Town, stop.Name = proposeTown(stop)
		stopCounts[stop.Town]++
	}
	for i := range stops {
		stop := &stops[i]
		isConfirmed := stopCounts[stop.Town] >= minStopsPerTown || strings.HasPrefix(stop.FullName, stop.Town+",")
		if stop.Town == "" || stop.Name == "" || !isConfirmed {
			stop.Town, stop.Name = "", stop.FullName
		}
		if stop.Name == "Hbf" {
			stop.Name = "Hauptbahnhof"
		}
	}
}

func proposeTown(stop *Stop) (town, name string) {
	if town, name, found := strings.Cut(stop.FullName, ", "); found && strings.Count(town, "(") == strings.Count(town, ")") {
		return town, name
	}
	match := townPrefix.FindStringSubmatch(stop.FullName)
	if match == nil || stop.Areas == 0 {
		return "", stop.FullName
	}
	town, name = cmp.Or(townAbbreviations[match[1]], match[1]), strings.TrimLeft(match[2], " -")
	if nonTown.MatchString(town) || streetSuffix.MatchString(name) {
		return "", stop.FullName
	}
	return town, name
}

// normalizePlatformCode returns "13" for "Gl.13".
func normalizePlatformCode(code string) string {
	return platformPrefix.ReplaceAllString(code, "$1")
}

// computeNameKey is equal for spellings such as "Dresden Hbf" and "Dresden, Hauptbahnhof".
func computeNameKey(name string) string {
	return abbreviations.Replace(FoldText(name))
}
