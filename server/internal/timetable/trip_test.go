package timetable_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
	"bimmel/server/internal/timetable/timetabletest"
)

// listDays returns the days of January 2027 on which the trip runs.
func listDays(t *testing.T, tt *timetable.Timetable, tripID string) []int {
	t.Helper()
	var days []int
	for day := 1; day <= 31; day++ {
		if tt.RunsOn(timetabletest.FindTrip(t, tt, tripID), gtfs.NewDate(2027, 1, day)) {
			days = append(days, day)
		}
	}
	return days
}

func TestCalendarCombinesWeekdaysAndExceptions(t *testing.T) {
	files := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Service: "mondays", Calls: "A 08:00, B 08:05"}).Files()
	files["calendar.txt"] += "mondays,1,0,0,0,0,0,0,20270104,20270118\n"
	files["calendar_dates.txt"] += "mondays,20270111,2\nmondays,20270130,1\n"

	assert.Equal(t, []int{4, 18, 30}, listDays(t, buildFiles(t, files), "t"))
}

func TestCalendarWithoutEndIsCutOff(t *testing.T) {
	files := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Calls: "A 08:00, B 08:05"}).Files()
	files["calendar.txt"] = strings.Replace(files["calendar.txt"], "20271231", "99991231", 1)

	assert.Equal(t, "2099-12-31", buildFiles(t, files).LastDate.String())
}

func TestFrequencyRunsEndBeforeEndTime(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Calls: "A 00:10, B 00:15"}).AddFrequency("t", "08:00", "08:20", 600).Build(t)

	feedTrip, _ := tt.FindFeedTrip("t")
	require.Len(t, feedTrip.Trips, 2)
	assert.EqualValues(t, 8*3600+15*60, tt.StopTimes(timetabletest.FindTrip(t, tt, "t@08:10:00"))[1].Arrival)
}

func TestExpandedFrequenciesAreLimited(t *testing.T) {
	builder := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Calls: "A 00:10, B 00:15"})
	for range 10 {
		builder.AddFrequency("t", "00:00", "200:00", 1)
	}

	_, err := timetable.Build(builder.Feed(t))

	assert.ErrorContains(t, err, "exceed the limit")
}

func TestDuplicateUnderAnotherAgencyIsMerged(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddRoute(route{ID: "a", Name: "501", Type: 3, Agency: "VVO"}).
		AddRoute(route{ID: "b", Name: "501", Type: 700, Agency: "ZVON"}).
		AddTrip(trip{ID: "first", Route: "a", Calls: "de:14625:7501:0:7 08:00, B 08:05"}).
		AddTrip(trip{ID: "second", Route: "b", Calls: "de:14625:7501:0:7_G 08:00, B 08:05"}).
		Build(t)

	assert.Len(t, tt.Trips, 1)
	assert.Equal(t, timetabletest.FindTrip(t, tt, "first"), timetabletest.FindTrip(t, tt, "second"))
}

func TestMergedTripRunsOnDatesOfAllDuplicates(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddService("early", "20270104").AddService("late", "20270106").AddService("all", "20270104", "20270105", "20270106").
		AddTrip(trip{ID: "a", Service: "early", Calls: "A 08:00, B 08:05"}).
		AddTrip(trip{ID: "b", Service: "late", Calls: "A 08:00, B 08:05"}).
		AddTrip(trip{ID: "c", Service: "all", Calls: "A 08:00, B 08:05"}).
		Build(t)

	assert.Len(t, tt.Trips, 1)
	assert.Equal(t, []int{4, 5, 6}, listDays(t, tt, "b"))
}

func TestSimilarTripsStaySeparate(t *testing.T) {
	testCases := map[string]trip{
		"other dates": {ID: "b", Service: "tuesday", Calls: "A 08:00, B 08:05"},
		"other line":  {ID: "b", Service: "monday", Route: "2", Calls: "A 08:00, B 08:05"},
		"other time":  {ID: "b", Service: "monday", Calls: "A 08:00, B 08:06"},
	}
	for name, other := range testCases {
		t.Run(name, func(t *testing.T) {
			tt := timetabletest.NewBuilder().AddService("monday", "20270104").AddService("tuesday", "20270105").
				AddTrip(trip{ID: "a", Service: "monday", Calls: "A 08:00, B 08:05"}).AddTrip(other).Build(t)

			assert.Len(t, tt.Trips, 2)
		})
	}
}

func TestOvertakingTripGetsItsOwnPattern(t *testing.T) {
	tt := timetabletest.NewBuilder().
		AddTrip(trip{ID: "slow", Calls: "A 08:00, B 09:00"}).
		AddTrip(trip{ID: "fast", Calls: "A 08:10, B 08:30"}).
		AddTrip(trip{ID: "later", Calls: "A 08:20, B 09:20"}).
		Build(t)

	slow := tt.PatternOf(timetabletest.FindTrip(t, tt, "slow"))
	assert.NotSame(t, slow, tt.PatternOf(timetabletest.FindTrip(t, tt, "fast")))
	assert.Same(t, slow, tt.PatternOf(timetabletest.FindTrip(t, tt, "later")))
}

func TestHeadsignDefaultsToLastStop(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Calls: "A 08:00, Zschertnitz 08:05"}).Build(t)

	assert.Equal(t, "Zschertnitz", tt.Trips[0].Headsign)
}

func TestStopHeadsignAppliesToItsOwnRow(t *testing.T) {
	files := timetabletest.NewBuilder().AddTrip(trip{ID: "t", Headsign: "Ring", Calls: "A 08:00, B 08:05"}).Files()
	files["stop_times.txt"] = "trip_id,arrival_time,departure_time,stop_id,stop_sequence,stop_headsign\n" +
		"t,08:00:00,08:00:00,A,4,Markt\nt,08:05:00,08:05:00,B,7,\n"
	built := buildFiles(t, files).Trips[0]

	assert.Equal(t, []string{"Markt", "Ring"}, []string{built.HeadsignAt(0), built.HeadsignAt(1)})
}
