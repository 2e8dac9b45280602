package timetable

import (
	"errors"
	"math/big"
	"slices"

	"bimmel/server/internal/gtfs"
)

// Feeds use dates such as 99991231 for "no end". Service outside this range is ignored.
var (
	earliestDate = gtfs.NewDate(2000, 1, 1)
	latestDate   = gtfs.NewDate(2099, 12, 31)
)

// dateSet has bit n set if it contains Timetable.FirstDate + n.
type dateSet = *big.Int

// buildDateSets sets FirstDate, LastDate and the dates of each service that a trip uses.
func (b *builder) buildDateSets() error {
	isUsed := make([]bool, len(b.feed.Services))
	for i := range b.feed.Trips {
		isUsed[b.feed.Trips[i].Service] = true
	}
	b.dateSets = make([]dateSet, len(b.feed.Services))
	firstBit, bitCount := int(latestDate-earliestDate), 0
	for i := range b.feed.Services {
		dates := new(big.Int)
		if isUsed[i] {
			dates = computeServiceDates(&b.feed.Services[i])
		}
		if dates.Sign() != 0 {
			firstBit, bitCount = min(firstBit, int(dates.TrailingZeroBits())), max(bitCount, dates.BitLen())
		}
		b.dateSets[i] = dates
	}
	if bitCount == 0 {
		return errors.New("calendar.txt and calendar_dates.txt: no trip runs on any date from 2000 to 2099")
	}
	for i, dates := range b.dateSets {
		b.dateSets[i] = new(big.Int).Rsh(dates, uint(firstBit))
	}
	b.timetable.FirstDate, b.timetable.LastDate = earliestDate+Date(firstBit), earliestDate+Date(bitCount-1)
	return nil
}

// computeServiceDates returns a bit set that counts from earliestDate.
func computeServiceDates(service *gtfs.Service) *big.Int {
	dates := new(big.Int)
	setDate := func(date Date, bit uint) {
		if date >= earliestDate && date <= latestDate {
			dates.SetBit(dates, int(date-earliestDate), bit)
		}
	}
	// Descending order allocates the bit set once.
	for date := min(service.Period.End, latestDate); date >= max(service.Period.Start, earliestDate); date-- {
		if service.Period.Weekdays[date.UTC().Weekday()] {
			setDate(date, 1)
		}
	}
	for _, date := range service.Added {
		setDate(date, 1)
	}
	for _, date := range service.Removed {
		setDate(date, 0)
	}
	return dates
}

func (b *builder) shareDate(first, second ServiceIndex) bool {
	return new(big.Int).And(b.dateSets[first], b.dateSets[second]).Sign() != 0
}

// uniteServices returns a service that runs whenever first or second does.
func (b *builder) uniteServices(first, second ServiceIndex) ServiceIndex {
	union := new(big.Int).Or(b.dateSets[first], b.dateSets[second])
	for _, service := range []ServiceIndex{first, second} {
		if union.Cmp(b.dateSets[service]) == 0 {
			return service
		}
	}
	b.dateSets = append(b.dateSets, union)
	return ServiceIndex(len(b.dateSets) - 1)
}

func (b *builder) buildCalendar() {
	t := b.timetable
	t.calendar = make(calendar, t.LastDate-t.FirstDate+1)
	for day := range t.calendar {
		services := make(ServiceSet, (len(b.dateSets)+63)/64)
		for service, dates := range b.dateSets {
			services[service/64] |= uint64(dates.Bit(day)) << (service % 64)
		}
		// Sharing equal weeks keeps a calendar without an end small.
		if day >= 7 && slices.Equal(services, t.calendar[day-7].services) {
			services = t.calendar[day-7].services
		}
		date := t.FirstDate + Date(day)
		t.calendar[day] = serviceDay{start: date.ServiceStart(t.Location).Unix(), services: services}
	}
}

// countDailyCalls looks for the busiest date in the first year only, which bounds the work.
func (b *builder) countDailyCalls() {
	t := b.timetable
	tripCounts := make([]int, len(b.dateSets))
	for i := range t.Trips {
		tripCounts[t.Trips[i].Service]++
	}
	var busiest ServiceSet
	busiestTripCount := 0
	for _, day := range t.calendar[:min(len(t.calendar), 366)] {
		tripCount := 0
		for service, count := range tripCounts {
			if day.services.Contains(ServiceIndex(service)) {
				tripCount += count
			}
		}
		if tripCount > busiestTripCount {
			busiest, busiestTripCount = day.services, tripCount
		}
	}
	for i := range t.Stops {
		for _, call := range t.Stops[i].Calls {
			if busiest.Contains(call.Service) {
				t.Stops[i].DailyCallCount++
			}
		}
	}
}
