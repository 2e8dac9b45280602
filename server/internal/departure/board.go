// Package departure lists the departures and arrivals of a stop in order of expected time.
package departure

import (
	"cmp"
	"slices"
	"time"

	"bimmel/server/internal/realtime"
	"bimmel/server/internal/timetable"
)

// Query selects the rows of a board.
type Query struct {
	Stop       timetable.StopIndex
	IsArrivals bool
	// From is the earliest expected time. Until is exclusive.
	From, Until time.Time
	// Lines restricts the board unless it is nil.
	Lines []timetable.LineIndex
	// Limit is the maximum number of rows, or 0 for no limit.
	Limit int
}

// Row is one call of one trip.
type Row struct {
	// Planned and Expected are Unix times of the departure, or of the arrival.
	Planned, Expected int64
	Line              timetable.LineIndex
	// Position indexes the slices of the row's run.
	Position int

	trip  timetable.TripIndex
	date  timetable.Date
	added *realtime.AddedTrip
}

// GetRun returns the row's trip. The arguments must be those that List received.
func (r *Row) GetRun(tt *timetable.Timetable, overlay *realtime.Overlay) realtime.Run {
	if r.added != nil {
		return r.added.Run()
	}
	return overlay.ScheduledRun(tt, r.trip, r.date)
}

// List returns the rows of query. It includes cancelled trips and skipped stops. overlay may be nil.
func List(tt *timetable.Timetable, overlay *realtime.Overlay, query Query) []Row {
	b := board{tt: tt, overlay: overlay, query: query, from: query.From.Unix(), latest: query.Until.Unix() - 1}
	b.rows = make([]Row, 0, query.Limit+1)

	// A call's expected time is between Call.Departure + minOffset and Call.Departure + maxOffset.
	delays := overlay.StopDelays(query.Stop)
	b.minOffset, b.maxOffset = int64(delays.Min), int64(delays.Max)
	if query.IsArrivals {
		b.minOffset -= int64(tt.Stops[query.Stop].MaxDwell)
	}
	firstDate, lastDate := tt.DatesBetween(time.Unix(b.from-b.maxOffset, 0), time.Unix(b.latest-b.minOffset, 0))
	for date := firstDate; date <= lastDate; date++ {
		b.addScheduledCalls(date)
	}
	for _, call := range overlay.AddedCalls(query.Stop) {
		b.addRealtimeCall(call)
	}
	return b.rows
}

type board struct {
	tt      *timetable.Timetable
	overlay *realtime.Overlay
	query   Query

	minOffset, maxOffset int64
	// from and latest bound the expected time, inclusively. latest decreases once the board is full.
	from, latest int64
	rows         []Row
}

func (b *board) addScheduledCalls(date timetable.Date) {
	dayStart, services := b.tt.DayStart(date), b.tt.ServicesOn(date)
	calls := b.tt.Stops[b.query.Stop].Calls
	first, _ := slices.BinarySearchFunc(calls, b.from-b.maxOffset-dayStart, func(call timetable.Call, seconds int64) int {
		return cmp.Compare(int64(call.Departure), seconds)
	})
	for _, call := range calls[first:] {
		if dayStart+int64(call.Departure)+b.minOffset > b.latest {
			return
		}
		if !services.Contains(call.Service) {
			continue
		}
		pattern, position := b.tt.PatternOf(call.Trip), int(call.Position)
		isAllowed := pattern.CanBoard[position]
		if b.query.IsArrivals {
			isAllowed = pattern.CanAlight[position]
		}
		update := b.overlay.FindUpdate(call.Trip, date)
		if isAllowed && b.connectsOtherStop(pattern.Platforms, position) && (update == nil || !update.IsHidden) {
			row := Row{Line: pattern.Line, Position: position, trip: call.Trip, date: date}
			b.insertRow(row, dayStart, b.tt.StopTimes(call.Trip)[position], update.StopAt(position))
		}
	}
}

func (b *board) addRealtimeCall(call realtime.AddedCall) {
	trip, position := call.Trip, call.Position
	if b.connectsOtherStop(trip.Platforms, position) {
		row := Row{Line: trip.Line, Position: position, trip: realtime.NoTrip, date: trip.Date, added: trip}
		b.insertRow(row, b.tt.DayStart(trip.Date), trip.StopTimes[position], trip.Stops[position])
	}
}

// connectsOtherStop reports whether the trip goes on to another stop after position, or for arrivals comes from
// one. At a terminus, many trips call at an arrival platform and then at a second platform.
func (b *board) connectsOtherStop(platforms []timetable.PlatformIndex, position int) bool {
	others := platforms[position+1:]
	if b.query.IsArrivals {
		others = platforms[:position]
	}
	return slices.ContainsFunc(others, func(platform timetable.PlatformIndex) bool { return b.tt.Platforms[platform].Stop != b.query.Stop })
}

// insertRow sets the times of row and keeps it if it is among the first rows of the query.
func (b *board) insertRow(row Row, dayStart int64, planned timetable.StopTime, update realtime.StopUpdate) {
	seconds, delay := planned.Departure, update.DepartureDelay
	if b.query.IsArrivals {
		seconds, delay = planned.Arrival, update.ArrivalDelay
	}
	row.Planned = dayStart + int64(seconds)
	row.Expected = row.Planned
	// The order must match the times that riders see, and they see only predicted delays.
	if update.IsPredicted {
		row.Expected += int64(delay)
	}
	if row.Expected < b.from || row.Expected > b.latest || (b.query.Lines != nil && !slices.Contains(b.query.Lines, row.Line)) {
		return
	}

	// Rows arrive nearly in order, so a search from the end is short.
	index := len(b.rows)
	for index > 0 && row.precedes(&b.rows[index-1]) {
		index--
	}
	b.rows = slices.Insert(b.rows, index, row)
	if limit := b.query.Limit; limit > 0 && len(b.rows) >= limit {
		b.rows = b.rows[:limit]
		b.latest = b.rows[limit-1].Expected
	}
}

func (r *Row) precedes(other *Row) bool {
	return cmp.Or(
		cmp.Compare(r.Expected, other.Expected), cmp.Compare(r.Planned, other.Planned),
		cmp.Compare(r.Line, other.Line), cmp.Compare(r.trip, other.trip), cmp.Compare(r.Position, other.Position),
	) < 0
}
