package providers

import (
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
)

// demoLabel ends the text of every alert and notice.
const demoLabel = "Demo-Meldung, kein echtes Ereignis."

// serviceBreakTime is the time of day at which periods end, after the last night trips.
const serviceBreakTime = 4 * time.Hour

// validity is a period in whole days from the start of the current service date. An endDay of 0 means no end.
type validity struct {
	startDay, endDay int
}

// alert is a GTFS-Realtime alert. Like the real ones, its texts are German.
type alert struct {
	id, title, body   string
	severity          gtfsrt.Alert_SeverityLevel
	effect            gtfsrt.Alert_Effect
	routeIDs, stopIDs []string
	validity          validity
}

// The Vogtland and Upper Lusatia have no alerts, so that the app's empty state can be seen.
var alerts = []alert{
	{
		id:       "lift-dresden-hbf",
		title:    "Dresden Hauptbahnhof: Aufzug zu Gleis 1/2 außer Betrieb",
		body:     "Der Aufzug wird repariert. Wer auf ihn angewiesen ist, nutzt bitte den Bahnhof Dresden Mitte.",
		severity: gtfsrt.Alert_WARNING,
		effect:   gtfsrt.Alert_ACCESSIBILITY_ISSUE,
		stopIDs:  []string{mainStationID + ":9:1", mainStationID + ":9:2"},
		validity: validity{startDay: -1, endDay: 3},
	},
	{
		id:       "leipzig-signal-fault",
		title:    "Signalstörung am Goerdelerring",
		body:     "Auf den Linien 3, 7 und 15 kommt es in beiden Richtungen zu Verspätungen und einzelnen Ausfällen.",
		severity: gtfsrt.Alert_SEVERE,
		effect:   gtfsrt.Alert_SIGNIFICANT_DELAYS,
		routeIDs: []string{"de:mdv:lvb-3_0", "de:mdv:lvb-7_0", "de:mdv:lvb-15_0"},
		validity: validity{startDay: 0},
	},
	{
		id:       "leipzig-trade-fair",
		title:    "Hohe Nachfrage zur Leipziger Messe",
		body:     "Die Bahnen der Linie 16 sind stark ausgelastet. Bitte planen Sie mehr Zeit ein.",
		severity: gtfsrt.Alert_INFO,
		effect:   gtfsrt.Alert_OTHER_EFFECT,
		routeIDs: []string{"de:mdv:lvb-16_0"},
		validity: validity{startDay: -1, endDay: 2},
	},
	{
		id:       "chemnitz-track-works",
		title:    "Gleisarbeiten in der Reichenhainer Straße",
		body:     "Zwischen Stadlerplatz und TU Campus fährt die Linie 3 langsamer. Anschlüsse können nicht immer warten.",
		severity: gtfsrt.Alert_WARNING,
		effect:   gtfsrt.Alert_MODIFIED_SERVICE,
		routeIDs: []string{"de:vms:11-3_0"},
		validity: validity{startDay: -3, endDay: 9},
	},
}

func (s *server) buildAlerts(now time.Time) []*gtfsrt.FeedEntity {
	var entities []*gtfsrt.FeedEntity
	for _, alert := range alerts {
		start, end := s.resolveValidity(alert.validity, now)
		period := &gtfsrt.TimeRange{Start: new(uint64(start.Unix()))}
		if !end.IsZero() {
			period.End = new(uint64(end.Unix()))
		}
		var selectors []*gtfsrt.EntitySelector
		for _, routeID := range alert.routeIDs {
			selectors = append(selectors, &gtfsrt.EntitySelector{RouteId: new(routeID)})
		}
		for _, stopID := range alert.stopIDs {
			selectors = append(selectors, &gtfsrt.EntitySelector{StopId: new(stopID)})
		}
		entities = append(entities, &gtfsrt.FeedEntity{Id: new(alert.id), Alert: &gtfsrt.Alert{
			ActivePeriod:    []*gtfsrt.TimeRange{period},
			InformedEntity:  selectors,
			Effect:          alert.effect.Enum(),
			SeverityLevel:   alert.severity.Enum(),
			HeaderText:      encodeGermanText(alert.title),
			DescriptionText: encodeGermanText(alert.body + "\n\n" + demoLabel),
		}})
	}
	return entities
}

// resolveValidity returns the instants of period. end is zero if the period has no end.
func (s *server) resolveValidity(period validity, now time.Time) (start, end time.Time) {
	today := s.getDate(now).ServiceStart(s.network.Location)
	if period.endDay != 0 {
		end = today.AddDate(0, 0, period.endDay).Add(serviceBreakTime)
	}
	return today.AddDate(0, 0, period.startDay), end
}

func encodeGermanText(text string) *gtfsrt.TranslatedString {
	return &gtfsrt.TranslatedString{Translation: []*gtfsrt.TranslatedString_Translation{{Text: new(text), Language: new("de")}}}
}
