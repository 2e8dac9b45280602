package gtfs

import (
	"context"
	"errors"
	"strings"
	"time"
)

const (
	exceptionAdded   = "1"
	exceptionRemoved = "2"
)

func (im *importer) readServices(ctx context.Context) error {
	if im.archive.findFile("calendar.txt") == nil && im.archive.findFile("calendar_dates.txt") == nil {
		return errors.New("calendar.txt and calendar_dates.txt: both files are missing from the zip")
	}
	im.feed.Services = make([]Service, im.serviceIDs.count())
	if err := im.readTable(ctx, table{name: "calendar.txt", isOptional: true, bind: im.bindCalendar}); err != nil {
		return err
	}
	return im.readTable(ctx, table{name: "calendar_dates.txt", isOptional: true, bind: im.bindCalendarDates})
}

func (im *importer) bindCalendar(header *header) func(*row) {
	id, start, end := header.requireColumn("service_id"), header.requireColumn("start_date"), header.requireColumn("end_date")
	var weekdays [7]column
	for weekday := range weekdays {
		weekdays[weekday] = header.requireColumn(strings.ToLower(time.Weekday(weekday).String()))
	}
	return func(row *row) {
		service := im.findService("calendar.txt", row.getRaw(id))
		if service == nil {
			return
		}
		if service.Period != (Period{}) {
			im.skipRow("calendar.txt: duplicate service_id")
			return
		}
		service.Period = Period{Start: row.getDate(start), End: row.getDate(end)}
		for weekday, column := range weekdays {
			service.Period.Weekdays[weekday] = row.getRequiredInt(column, 1) == 1
		}
	}
}

func (im *importer) bindCalendarDates(header *header) func(*row) {
	id, date, exception := header.requireColumn("service_id"), header.requireColumn("date"), header.requireColumn("exception_type")
	return func(row *row) {
		service := im.findService("calendar_dates.txt", row.getRaw(id))
		if service == nil {
			return
		}
		switch exceptionType := row.getRaw(exception); exceptionType {
		case exceptionAdded:
			service.Added = append(service.Added, row.getDate(date))
		case exceptionRemoved:
			service.Removed = append(service.Removed, row.getDate(date))
		default:
			row.fail("exception_type %.80q is neither 1 nor 2", exceptionType)
		}
		row.retain(dateBytes)
	}
}

// findService returns nil if no kept trip has serviceID. If no trip at all has it, it counts the row of fileName.
func (im *importer) findService(fileName, serviceID string) *Service {
	if index, ok := im.serviceIDs.find(serviceID); ok {
		return &im.feed.Services[index]
	}
	if !im.usedServiceIDs[serviceID] {
		im.skipRow(fileName + ": service_id is not in trips.txt")
	}
	return nil
}
