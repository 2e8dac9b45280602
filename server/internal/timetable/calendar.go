package timetable

import (
	"time"

	"bimmel/server/internal/gtfs"
)

// Date is a service date.
type Date = gtfs.Date

// ServiceSet is the set of services that run on one date.
type ServiceSet []uint64

// Contains reports whether service is in the set.
func (s ServiceSet) Contains(service ServiceIndex) bool {
	word := int(service / 64)
	return word < len(s) && s[word]&(1<<(service%64)) != 0
}

// calendar holds one entry for each date from Timetable.FirstDate to Timetable.LastDate.
type calendar []serviceDay

type serviceDay struct {
	start    int64
	services ServiceSet
}

// ServicesOn returns the services that run on date. The set is empty outside the timetable.
func (t *Timetable) ServicesOn(date Date) ServiceSet {
	if date < t.FirstDate || date > t.LastDate {
		return nil
	}
	return t.calendar[date-t.FirstDate].services
}

// RunsOn reports whether trip is scheduled on the service date.
func (t *Timetable) RunsOn(trip TripIndex, date Date) bool {
	return t.ServicesOn(date).Contains(t.Trips[trip].Service)
}

// DayStart returns the Unix time that the stop times of date count from.
func (t *Timetable) DayStart(date Date) int64 {
	if date < t.FirstDate || date > t.LastDate {
		return date.ServiceStart(t.Location).Unix()
	}
	return t.calendar[date-t.FirstDate].start
}

// TimeAt returns the instant of a stop time on the service date, in the feed's time zone.
func (t *Timetable) TimeAt(date Date, seconds int32) time.Time {
	return time.Unix(t.DayStart(date)+int64(seconds), 0).In(t.Location)
}

// DateOf returns the calendar date of instant in the feed's time zone.
func (t *Timetable) DateOf(instant time.Time) Date {
	return gtfs.NewDate(instant.In(t.Location).Date())
}

// DatesBetween returns the inclusive range of service dates that can have a stop time between from and to.
// If there is none, first is greater than last.
func (t *Timetable) DatesBetween(from, to time.Time) (first, last Date) {
	first = max(t.DateOf(from.Add(-time.Duration(t.MaxTime)*time.Second))-1, t.FirstDate)
	for first <= t.LastDate && t.DayStart(first)+int64(t.MaxTime) < from.Unix() {
		first++
	}
	last = min(t.DateOf(to)+1, t.LastDate)
	for last >= t.FirstDate && t.DayStart(last) > to.Unix() {
		last--
	}
	return first, last
}
