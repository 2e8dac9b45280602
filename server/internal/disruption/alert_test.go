package disruption

import (
	"slices"
	"testing"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/proto"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

var (
	routeSelector = &gtfsrt.EntitySelector{RouteId: new("re50")}
	tripSelector  = &gtfsrt.EntitySelector{Trip: &gtfsrt.TripDescriptor{TripId: new("trip-leipzig-11")}}
)

func newText(text string) *gtfsrt.TranslatedString {
	return &gtfsrt.TranslatedString{Translation: []*gtfsrt.TranslatedString_Translation{{Text: &text}}}
}

func newAlert(header, description string, selector *gtfsrt.EntitySelector) *gtfsrt.Alert {
	return &gtfsrt.Alert{HeaderText: newText(header), DescriptionText: newText(description), InformedEntity: []*gtfsrt.EntitySelector{selector}}
}

func convertAlert(tt *timetable.Timetable, alert *gtfsrt.Alert) []Disruption {
	return ConvertAlerts(tt, slices.Values([]*gtfsrt.Alert{alert}))
}

func TestAlertSelectors(t *testing.T) {
	tt := buildTimetable(t)
	leipzig := []timetable.Area{timetable.AreaLeipzig}
	station := []timetable.StopIndex{timetabletest.FindStop(t, tt, "de:14713:1")}
	tests := []struct {
		name           string
		selector       *gtfsrt.EntitySelector
		expectedRoutes []string
		expectedStops  []timetable.StopIndex
		expectedAreas  []timetable.Area
	}{
		{"route", routeSelector, []string{"re50"}, nil, []timetable.Area{timetable.AreaDresden, timetable.AreaLeipzig}},
		{"trip", tripSelector, []string{"leipzig-11"}, nil, leipzig},
		{"agency", &gtfsrt.EntitySelector{AgencyId: new("LVB")}, []string{"leipzig-11"}, nil, leipzig},
		{"stop", &gtfsrt.EntitySelector{StopId: new("de:14713:1")}, nil, station, leipzig},
		{"route at a stop", &gtfsrt.EntitySelector{RouteId: new("re50"), StopId: new("de:14713:1")}, []string{"re50"}, station, leipzig},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			drafts := convertAlert(tt, newAlert("Sperrung", "Umleitung", test.selector))

			require.Len(t, drafts, 1)
			assert.Equal(t, test.expectedRoutes, listRouteIDs(tt, drafts[0].Lines))
			assert.Equal(t, test.expectedStops, drafts[0].Stops)
			assert.Equal(t, test.expectedAreas, drafts[0].Areas.List())
		})
	}
}

func TestAlertIsDropped(t *testing.T) {
	tt := buildTimetable(t)
	tests := map[string]*gtfsrt.Alert{
		"source credit":                  newAlert("", "Echtzeitdaten aufbereitet von GTFS.de, bereitgestellt von DELFI", tripSelector),
		"vehicle note":                   newAlert("Niederflur", "Niederflur", tripSelector),
		"no text":                        newAlert("", "<p></p>", routeSelector),
		"unknown route at a known stop":  newAlert("Sperrung", "", &gtfsrt.EntitySelector{RouteId: new("U3"), StopId: new("de:14713:1")}),
		"known route at an unknown stop": newAlert("Sperrung", "", &gtfsrt.EntitySelector{RouteId: new("re50"), StopId: new("elsewhere")}),
	}
	for name, alert := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Empty(t, convertAlert(tt, alert))
		})
	}
}

func TestDelayCauseOnATripIsKept(t *testing.T) {
	alert := newAlert("Unwetter", "Unwetter", tripSelector)
	alert.SeverityLevel = gtfsrt.Alert_WARNING.Enum()

	assert.Equal(t, []string{"Unwetter"}, listTitles(convertAlert(buildTimetable(t), alert)))
}

func TestAlertPrefersGerman(t *testing.T) {
	alert := newAlert("Closure", "", routeSelector)
	alert.HeaderText.Translation = append(alert.HeaderText.Translation, &gtfsrt.TranslatedString_Translation{Text: new("Sperrung"), Language: new("de-DE")})

	assert.Equal(t, []string{"Sperrung"}, listTitles(convertAlert(buildTimetable(t), alert)))
}

func TestAlertSeverity(t *testing.T) {
	tests := []struct {
		name     string
		alert    *gtfsrt.Alert
		expected Severity
	}{
		{"level wins over effect", &gtfsrt.Alert{SeverityLevel: gtfsrt.Alert_INFO.Enum(), Effect: gtfsrt.Alert_NO_SERVICE.Enum()}, SeverityInfo},
		{"no service", &gtfsrt.Alert{Effect: gtfsrt.Alert_NO_SERVICE.Enum()}, SeveritySevere},
		{"detour", &gtfsrt.Alert{Effect: gtfsrt.Alert_DETOUR.Enum()}, SeverityWarning},
		{"neither", &gtfsrt.Alert{}, SeverityInfo},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, deriveAlertSeverity(test.alert))
		})
	}
}

func TestAlertWithAHugeEndIsOpenEnded(t *testing.T) {
	alert := newAlert("Sperrung", "", routeSelector)
	alert.ActivePeriod = []*gtfsrt.TimeRange{{Start: new(uint64(newDay(1).Unix())), End: new(uint64(1 << 63))}}

	assert.Equal(t, []Period{{Start: newDay(1).Local()}}, convertAlert(buildTimetable(t), alert)[0].Periods)
}

func FuzzConvertAlerts(f *testing.F) {
	tt := buildTimetable(f)
	alert := newAlert("Sperrung", "<p>Umleitung</p>", routeSelector)
	alert.ActivePeriod = []*gtfsrt.TimeRange{{Start: new(uint64(1798761600)), End: new(uint64(1799107200))}}
	seed, err := proto.Marshal(alert)
	require.NoError(f, err)
	f.Add(seed)

	f.Fuzz(func(t *testing.T, encoded []byte) {
		message := &realtime.Message{Alerts: [][]byte{encoded}}
		requireWellFormed(t, Merge(ConvertAlerts(tt, message.DecodeAlerts()), newDay(13)))
	})
}
