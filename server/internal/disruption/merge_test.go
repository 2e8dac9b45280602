package disruption

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/timetable"
)

type lineIndexes = []timetable.LineIndex

var dresden = timetable.NewAreaSet(timetable.AreaDresden)

// newDay returns a day of January 2027, or the zero Time for 0.
func newDay(day int) time.Time {
	if day == 0 {
		return time.Time{}
	}
	return time.Date(2027, time.January, day, 0, 0, 0, 0, time.UTC)
}

// newPeriods takes pairs of start and end days.
func newPeriods(days ...int) []Period {
	var periods []Period
	for index := 0; index < len(days); index += 2 {
		periods = append(periods, Period{Start: newDay(days[index]), End: newDay(days[index+1])})
	}
	return periods
}

func listTitles(disruptions []Disruption) []string {
	titles := []string{}
	for _, disruption := range disruptions {
		titles = append(titles, disruption.Title)
	}
	return titles
}

func TestMergeJoinsOneTextFromTwoSources(t *testing.T) {
	merged := Merge([]Disruption{
		{Title: "Gleisbau", Body: "Linie 4:\nUmleitung", Severity: SeverityWarning, Lines: lineIndexes{4}, Periods: newPeriods(1, 20)},
		{Title: "Gleisbau", Body: "Linie 4:Umleitung ", Severity: SeverityInfo, Lines: lineIndexes{4, 2}},
	}, newDay(13))

	require.Len(t, merged, 1)
	assert.Equal(t, lineIndexes{2, 4}, merged[0].Lines)
	assert.Equal(t, SeverityWarning, merged[0].Severity)
	assert.Equal(t, newPeriods(1, 20), merged[0].Periods)
}

func TestMergeKeepsOtherLinesOnOtherDatesApart(t *testing.T) {
	merged := Merge([]Disruption{
		{Title: "Gleisbau", Lines: lineIndexes{1}, Periods: newPeriods(1, 2)},
		{Title: "Gleisbau", Lines: lineIndexes{2}, Periods: newPeriods(5, 6)},
	}, newDay(13))

	require.Len(t, merged, 2)
	assert.NotEqual(t, merged[0].ID, merged[1].ID)
}

func TestMergeJoinsTheDatesOfOneLine(t *testing.T) {
	merged := Merge([]Disruption{
		{Title: "Gleisbau", Lines: lineIndexes{1}, Periods: newPeriods(5, 6)},
		{Title: "Gleisbau", Lines: lineIndexes{1}, Periods: newPeriods(1, 2)},
	}, newDay(13))

	require.Len(t, merged, 1)
	assert.Equal(t, newPeriods(1, 2, 5, 6), merged[0].Periods)
}

func TestIDDoesNotDependOnOtherMessages(t *testing.T) {
	alone := Merge([]Disruption{{Title: "Gleisbau"}}, newDay(13))
	second := Merge([]Disruption{{Title: "Unfall"}, {Title: "Gleisbau"}}, newDay(14))

	assert.Equal(t, alone[0].ID, second[1].ID)
}

func TestNormalizePeriods(t *testing.T) {
	tests := []struct {
		name              string
		periods, expected []Period
	}{
		{"none", nil, newPeriods(13, 0)},
		{"no start", newPeriods(0, 20), newPeriods(13, 20)},
		{"overlapping", newPeriods(3, 8, 1, 4, 5, 6), newPeriods(1, 8)},
		{"open end absorbs later periods", newPeriods(1, 3, 2, 0, 5, 6), newPeriods(1, 0)},
		{"end before start", newPeriods(5, 4), nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, normalizePeriods(test.periods, newDay(13)))
		})
	}
}

func TestSelectCurrentOrdersByValidityAndSeverity(t *testing.T) {
	all := []Disruption{
		{Title: "later", Areas: dresden, Severity: SeveritySevere, Periods: newPeriods(20, 0)},
		{Title: "soon", Areas: dresden, Severity: SeverityInfo, Periods: newPeriods(14, 0)},
		{Title: "old warning", Areas: dresden, Severity: SeverityWarning, Periods: newPeriods(1, 0)},
		{Title: "new warning", Areas: dresden, Severity: SeverityWarning, Periods: newPeriods(13, 0)},
		{Title: "severe", Areas: dresden, Severity: SeveritySevere, Periods: newPeriods(2, 0)},
	}

	assert.Equal(t, []string{"severe", "new warning", "old warning", "soon", "later"}, listTitles(SelectCurrent(all, timetable.AreaDresden, newDay(13))))
}

func TestSelectCurrentOmitsEndedMessagesAndOtherAreas(t *testing.T) {
	all := []Disruption{
		{Title: "ends now", Areas: dresden, Periods: newPeriods(1, 13)},
		{Title: "Leipzig", Areas: timetable.NewAreaSet(timetable.AreaLeipzig), Periods: newPeriods(1, 0)},
	}

	assert.Empty(t, SelectCurrent(all, timetable.AreaDresden, newDay(13)))
}

func TestSelectCurrentOmitsPastPeriods(t *testing.T) {
	all := []Disruption{{Areas: dresden, Periods: newPeriods(1, 2, 15, 16)}}

	assert.Equal(t, newPeriods(15, 16), SelectCurrent(all, timetable.AreaDresden, newDay(13))[0].Periods)
}
