package disruption

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/timetable"
)

const vvoBody = `{
	"Status": {"Code": "Ok"},
	"Changes": [{
		"Id": "1", "Type": "Scheduled", "Title": "Gleisbau", "Description": "<P>Umleitung</P>", "LineIds": ["11011:voe", "missing"],
		"ValidityPeriods": [{"Begin": "\/Date(1798761600000+0100)\/", "End": "/Date(1798848000000-0000)/"}, {"Begin": "/Date(1799107200000+0100)/"}]
	}],
	"Banners": [{"Title": "Streik", "Description": "Keine Fahrten", "Type": "Other"}],
	"Lines": [{"Id": "11011:voe", "Name": "11", "Mot": "Tram", "Diva": {"Number": "11011", "Network": "voe"}}]
}`

func convertVVOBody(t *testing.T, tt *timetable.Timetable) []Disruption {
	response, err := ParseVVO([]byte(vvoBody))
	require.NoError(t, err)
	drafts, _ := response.Convert(tt)
	require.Len(t, drafts, 2)
	return drafts
}

func TestVVONoticeBecomesPlainTextOnItsLines(t *testing.T) {
	tt := buildTimetable(t)

	notice := convertVVOBody(t, tt)[0]

	assert.Equal(t, []string{"Gleisbau", "Umleitung"}, []string{notice.Title, notice.Body})
	assert.Equal(t, []string{"de:vvo:11-11_0"}, listRouteIDs(tt, notice.Lines))
}

func TestVVODateIgnoresItsOffset(t *testing.T) {
	periods := convertVVOBody(t, buildTimetable(t))[0].Periods

	assert.Equal(t, []time.Time{newDay(1), newDay(2), newDay(5), {}},
		[]time.Time{periods[0].Start.UTC(), periods[0].End.UTC(), periods[1].Start.UTC(), periods[1].End})
}

func TestVVOBannerBelongsToDresden(t *testing.T) {
	assert.Equal(t, dresden, convertVVOBody(t, buildTimetable(t))[1].Areas)
}

func TestVVOSeverityFollowsTheType(t *testing.T) {
	expected := map[string]Severity{"ShortTerm": SeveritySevere, "Scheduled": SeverityWarning, "AmplifyingTransport": SeverityInfo, "New": SeverityInfo}
	for noticeType, severity := range expected {
		assert.Equal(t, severity, convertNotice(VVONotice{Type: noticeType}).Severity, noticeType)
	}
}

func TestVVOLineMatching(t *testing.T) {
	tt := buildTimetable(t)
	tests := []struct {
		name     string
		line     VVOLine
		expected []string
	}{
		{"Diva number of line 1 does not match line 11", VVOLine{Divas: []VVODiva{{"voe", "11001"}}}, []string{"de:vvo:11-1_0"}},
		{"name matches only in VVO's area", VVOLine{Name: "11", Mot: "Tram"}, []string{"de:vvo:11-11_0"}},
		{"name needs the same mode", VVOLine{Name: "11", Mot: "CityBus"}, nil},
		{"train name with a space", VVOLine{Name: "RE 50", Mot: "Train", Diva: VVODiva{"ddb", "11001"}}, []string{"re50"}},
		{"town suffix", VVOLine{Name: "A (Meißen)", Mot: "CityBus"}, []string{"meissen-a"}},
		{"ambiguous bus", VVOLine{Name: "A", Mot: "CityBus"}, nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, listRouteIDs(tt, newVVOLineMatcher(tt).findLines(test.line)))
		})
	}
}

func TestVVOServiceErrorIsAFailure(t *testing.T) {
	_, err := ParseVVO([]byte(`{"Status": {"Code": "ServiceError", "Message": "backend down"}}`))

	assert.ErrorContains(t, err, `"ServiceError", expected "Ok": "backend down"`)
}

func FuzzParseVVO(f *testing.F) {
	tt := buildTimetable(f)
	f.Add([]byte(vvoBody))

	f.Fuzz(func(t *testing.T, body []byte) {
		response, err := ParseVVO(body)
		if err != nil {
			return
		}
		drafts, _ := response.Convert(tt)
		requireWellFormed(t, Merge(drafts, newDay(13)))
	})
}

func requireWellFormed(t *testing.T, disruptions []Disruption) {
	for _, disruption := range disruptions {
		require.NotEmpty(t, disruption.Title)
		require.NotEmpty(t, disruption.Periods)
		for _, period := range disruption.Periods {
			require.True(t, period.End.IsZero() || period.End.After(period.Start))
			require.Less(t, max(period.Start.Year(), period.End.Year()), 10000, "JSON cannot encode the year")
		}
	}
}
