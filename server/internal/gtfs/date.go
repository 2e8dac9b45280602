package gtfs

import (
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a service date, counted in days since 1970-01-01. Adding 1 gives the next day.
type Date int32

// NewDate returns the Date of a calendar day.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// ParseDate parses YYYYMMDD, the format of GTFS and GTFS-Realtime.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse("20060102", text)
	if err != nil {
		return 0, fmt.Errorf("%.80q is not a date of the form YYYYMMDD", text)
	}
	return NewDate(parsed.Date()), nil
}

// UTC returns midnight of d in UTC.
func (d Date) UTC() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// Midnight returns the start of the calendar day d in location.
func (d Date) Midnight(location *time.Location) time.Time {
	year, month, day := d.UTC().Date()
	return time.Date(year, month, day, 0, 0, 0, 0, location)
}

// ServiceStart returns the instant that the stop times of d count from: noon in location minus 12 hours.
// It differs from Midnight on the days of a clock change.
func (d Date) ServiceStart(location *time.Location) time.Time {
	year, month, day := d.UTC().Date()
	return time.Date(year, month, day, 12, 0, 0, 0, location).Add(-12 * time.Hour)
}

// String formats d as YYYY-MM-DD.
func (d Date) String() string {
	return d.UTC().Format(time.DateOnly)
}
