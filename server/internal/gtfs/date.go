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

// String formats d as YYYY-MM-DD.
func (d Date) String() string {
	return d.UTC().Format(time.DateOnly)
}
