package providers

import (
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"
)

// notice is an entry of VVO's route changes. Its description is HTML.
type notice struct {
	id, changeType, title, description string
	lines                              []noticeLine
	validity                           validity
}

type noticeLine struct {
	name, mode, divaNumber string
}

var notices = []notice{
	{
		id:         "510001",
		changeType: "ShortTerm",
		title:      "Oberleitungsschaden in Radebeul",
		description: "<p>Wegen eines Schadens an der Oberleitung fallen auf der <strong>Linie 4</strong> einzelne Fahrten " +
			"Richtung Weinb&ouml;hla aus.</p><p>Bitte nutzen Sie zwischen Dresden und Coswig die S1.</p>",
		lines:    []noticeLine{{"4", "Tram", "11004"}},
		validity: validity{startDay: 0},
	},
	{
		id:         "510002",
		changeType: "Scheduled",
		title:      "Gleisbau auf der Bautzner Straße",
		description: "<h2>Beschreibung</h2><p>Zwischen Waldschl&ouml;&szlig;chen und Plattleite f&auml;hrt die Linie 11 " +
			"an der Baustelle langsamer. Rechnen Sie mit wenigen Minuten Versp&auml;tung.</p>",
		lines:    []noticeLine{{"11", "Tram", "11011"}},
		validity: validity{startDay: -9, endDay: 19},
	},
	{
		id:         "510003",
		changeType: "AmplifyingTransport",
		title:      "Größere Bahnen zum Heimspiel",
		description: "<p>Zum Spiel im Rudolf-Harbig-Stadion fahren auf den Linien 10 und 13 gr&ouml;&szlig;ere Bahnen. " +
			"Die n&auml;chste Haltestelle ist der Lenn&eacute;platz.</p>",
		lines:    []noticeLine{{"10", "Tram", "11010"}, {"13", "Tram", "11013"}},
		validity: validity{startDay: 0, endDay: 1},
	},
	{
		id:         "510004",
		changeType: "Scheduled",
		title:      "Wartung am Blauen Wunder",
		description: "<h2>Beschreibung</h2><p>Auf der Br&uuml;cke ist nur ein Fahrstreifen frei. Die Linien 61 und 63 " +
			"k&ouml;nnen sich zwischen Schillerplatz und K&ouml;rnerplatz versp&auml;ten.</p>",
		lines:    []noticeLine{{"61", "CityBus", "21061"}, {"63", "CityBus", "21063"}},
		validity: validity{startDay: 3, endDay: 5},
	},
}

func (s *server) serveNotices(c *fiber.Ctx) error {
	now := s.now()
	var changes []fiber.Map
	linesByID := map[string]fiber.Map{}
	for _, notice := range notices {
		var lineIDs []string
		for _, line := range notice.lines {
			lineID := line.divaNumber + ":voe"
			lineIDs = append(lineIDs, lineID)
			linesByID[lineID] = fiber.Map{
				"Id":                    lineID,
				"Name":                  line.name,
				"Mot":                   line.mode,
				"TransportationCompany": "DVB",
				"Divas":                 []fiber.Map{{"Network": "voe", "Number": line.divaNumber}},
			}
		}
		start, end := s.resolveValidity(notice.validity, now)
		period := fiber.Map{"Begin": formatVVODate(start)}
		if !end.IsZero() {
			period["End"] = formatVVODate(end)
		}
		changes = append(changes, fiber.Map{
			"Id":              notice.id,
			"Type":            notice.changeType,
			"Title":           notice.title,
			"Description":     notice.description + "<p>" + demoLabel + "</p>",
			"PublishDate":     formatVVODate(start.AddDate(0, 0, -7)),
			"ValidityPeriods": []fiber.Map{period},
			"LineIds":         lineIDs,
		})
	}

	var lines []fiber.Map
	for _, lineID := range slices.Sorted(maps.Keys(linesByID)) {
		lines = append(lines, linesByID[lineID])
	}
	return c.JSON(fiber.Map{
		"Status":         fiber.Map{"Code": "Ok"},
		"ExpirationTime": formatVVODate(now.Add(5 * time.Minute)),
		"Changes":        changes,
		"Lines":          lines,
		"Banners":        []fiber.Map{},
	})
}

func formatVVODate(instant time.Time) string {
	return fmt.Sprintf("/Date(%d%s)/", instant.UnixMilli(), instant.Format("-0700"))
}
