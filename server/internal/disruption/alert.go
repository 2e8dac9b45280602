package disruption

import (
	"iter"
	"slices"
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// sourceCreditPrefix starts the credit that gtfs.de attaches to every trip as an alert.
const sourceCreditPrefix = "Echtzeitdaten aufbereitet von"

// ConvertAlerts returns a draft for Merge for each alert that concerns an area of tt.
// It drops source credits and notes on a vehicle's equipment.
func ConvertAlerts(tt *timetable.Timetable, alerts iter.Seq[*gtfsrt.Alert]) []Disruption {
	var drafts []Disruption
	for alert := range alerts {
		draft := Disruption{Severity: deriveAlertSeverity(alert)}
		for _, selector := range alert.GetInformedEntity() {
			draft.addSelector(tt, selector)
		}
		if draft.Areas == 0 {
			continue
		}
		draft.Title, draft.Body = convertText(selectTranslation(alert.GetHeaderText()), selectTranslation(alert.GetDescriptionText()))
		if draft.Title == "" || strings.HasPrefix(draft.Title, sourceCreditPrefix) || isVehicleNote(alert, draft) {
			continue
		}
		for _, period := range alert.GetActivePeriod() {
			draft.Periods = append(draft.Periods, Period{
				Start: realtime.ConvertUnixSeconds(period.GetStart()),
				End:   realtime.ConvertUnixSeconds(period.GetEnd()),
			})
		}
		drafts = append(drafts, draft)
	}
	return drafts
}

// isVehicleNote recognizes "WLAN verfügbar" and the like: a title without details or effect, on single trips.
func isVehicleNote(alert *gtfsrt.Alert, draft Disruption) bool {
	namesNoTrip := func(selector *gtfsrt.EntitySelector) bool { return selector.Trip == nil }
	return draft.Severity == SeverityInfo && draft.Body == "" && selectTranslation(alert.GetHeaderText()) != "" &&
		!slices.ContainsFunc(alert.GetInformedEntity(), namesNoTrip)
}

// selectTranslation prefers German, the language of the other sources.
func selectTranslation(text *gtfsrt.TranslatedString) string {
	translations := text.GetTranslation()
	if len(translations) == 0 {
		return ""
	}
	german := slices.IndexFunc(translations, func(translation *gtfsrt.TranslatedString_Translation) bool {
		return strings.HasPrefix(translation.GetLanguage(), "de")
	})
	return translations[max(german, 0)].GetText()
}

func deriveAlertSeverity(alert *gtfsrt.Alert) Severity {
	switch alert.GetSeverityLevel() {
	case gtfsrt.Alert_SEVERE:
		return SeveritySevere
	case gtfsrt.Alert_WARNING:
		return SeverityWarning
	case gtfsrt.Alert_INFO:
		return SeverityInfo
	}
	switch alert.GetEffect() {
	case gtfsrt.Alert_NO_SERVICE:
		return SeveritySevere
	case gtfsrt.Alert_REDUCED_SERVICE, gtfsrt.Alert_SIGNIFICANT_DELAYS, gtfsrt.Alert_DETOUR,
		gtfsrt.Alert_MODIFIED_SERVICE, gtfsrt.Alert_STOP_MOVED, gtfsrt.Alert_ACCESSIBILITY_ISSUE:
		return SeverityWarning
	default:
		return SeverityInfo
	}
}

// addSelector adds what selector names. Its fields are combined with AND, so an unknown one selects nothing.
func (d *Disruption) addSelector(tt *timetable.Timetable, selector *gtfsrt.EntitySelector) {
	lines := findSelectorLines(tt, selector)
	if len(lines) == 0 && (selector.RouteId != nil || selector.Trip != nil) {
		return
	}
	if selector.StopId == nil {
		d.addLines(tt, lines)
		return
	}
	if stop, ok := tt.FindStop(selector.GetStopId()); ok {
		d.Lines = append(d.Lines, lines...)
		d.Stops = append(d.Stops, stop)
		d.Areas |= tt.Stops[stop].Areas
	}
}

func (d *Disruption) addLines(tt *timetable.Timetable, lines []timetable.LineIndex) {
	d.Lines = append(d.Lines, lines...)
	for _, line := range lines {
		d.Areas |= tt.Lines[line].Areas
	}
}

func findSelectorLines(tt *timetable.Timetable, selector *gtfsrt.EntitySelector) []timetable.LineIndex {
	if line, ok := tt.FindLineByTrip(selector.GetTrip().GetTripId()); ok {
		return []timetable.LineIndex{line}
	}
	for _, routeID := range []string{selector.GetRouteId(), selector.GetTrip().GetRouteId()} {
		if line, ok := tt.FindLineByRoute(routeID); ok {
			return []timetable.LineIndex{line}
		}
	}
	if !realtime.IsAgencyWide(selector) {
		return nil
	}
	var lines []timetable.LineIndex
	for index := range tt.Lines {
		if slices.Contains(tt.Lines[index].AgencyIDs, selector.GetAgencyId()) {
			lines = append(lines, timetable.LineIndex(index))
		}
	}
	return lines
}
