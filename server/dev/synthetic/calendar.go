package synthetic

import (
	"slices"
	"time"

	"bimmel/server/internal/gtfs"
)

const (
	validDaysBefore = 14
	validDaysAfter  = 150

	// serviceVariantCount is the number of calendars of each day type in a district. They differ in their exceptions.
	serviceVariantCount = 6
)

type dayType int

const (
	workday dayType = iota
	saturday
	sunday
	dayTypeCount
)

type service struct {
	id      int
	dayType dayType
	// exceptions are sorted dates that invert the weekly rule.
	exceptions []gtfs.Date
}

func (s *service) runsOnWeekday(weekday time.Weekday) bool {
	switch weekday {
	case time.Saturday:
		return s.dayType == saturday
	case time.Sunday:
		return s.dayType == sunday
	default:
		return s.dayType == workday
	}
}

func (s *service) runsOn(date gtfs.Date) bool {
	return s.runsOnWeekday(date.UTC().Weekday()) != slices.Contains(s.exceptions, date)
}

// addServices adds a district's calendars. Exceptions begin a week after the network's date, so that all lines run then.
func (n *Network) addServices(district *district) {
	for dayType := range dayTypeCount {
		for variant := range serviceVariantCount {
			added := &service{id: len(n.services) + 1, dayType: dayType}
			for date := n.date + 7; date <= n.date+validDaysAfter; date++ {
				if n.random.IntN(25) < variant {
					added.exceptions = append(added.exceptions, date)
				}
			}
			district.services[dayType][variant] = added
			n.services = append(n.services, added)
		}
	}
}
