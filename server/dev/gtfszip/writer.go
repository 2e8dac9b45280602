// Package gtfszip streams GTFS tables into a zip archive, in the column order and quoting of the DELFI feed.
package gtfszip

import (
	"archive/zip"
	"bufio"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"

	"github.com/klauspost/compress/flate"

	"bimmel/server/internal/gtfs"
)

// Table is a file of the archive and its comma-separated columns.
type Table struct {
	name, columns string
}

// The tables of a DELFI feed.
var (
	Agencies      = Table{"agency.txt", "agency_id,agency_name,agency_url,agency_timezone,agency_lang"}
	Calendar      = Table{"calendar.txt", "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date"}
	CalendarDates = Table{"calendar_dates.txt", "service_id,date,exception_type"}
	FeedInfo      = Table{"feed_info.txt", "feed_publisher_name,feed_publisher_url,feed_lang,feed_version"}
	Routes        = Table{"routes.txt", "route_id,agency_id,route_short_name,route_long_name,route_type,route_color,route_text_color,route_desc"}
	Shapes        = Table{"shapes.txt", "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence"}
	Stops         = Table{"stops.txt", "stop_id,stop_code,stop_name,stop_desc,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding,platform_code,level_id"}
	StopTimes     = Table{"stop_times.txt", "trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type,stop_headsign"}
	Transfers     = Table{"transfers.txt", "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id"}
	Trips         = Table{"trips.txt", "route_id,service_id,trip_id,trip_headsign,trip_short_name,direction_id,block_id,shape_id,wheelchair_accessible,bikes_allowed"}
)

// Seconds is a time from the start of the service day, written as HH:MM:SS.
type Seconds int

// Writer writes one table at a time. After an error it ignores every call, and Close returns that error.
type Writer struct {
	archive *zip.Writer
	table   *bufio.Writer
	row     []byte
	err     error
}

// NewWriter returns a Writer whose archive goes to output.
func NewWriter(output io.Writer) *Writer {
	archive := zip.NewWriter(output)
	archive.RegisterCompressor(zip.Deflate, func(compressed io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(compressed, flate.DefaultCompression)
	})
	return &Writer{archive: archive, table: bufio.NewWriterSize(io.Discard, 1<<16)}
}

// StartTable ends the current table and writes the header of table.
func (w *Writer) StartTable(table Table) {
	if w.err != nil {
		return
	}
	if w.err = w.table.Flush(); w.err != nil {
		return
	}
	var file io.Writer
	if file, w.err = w.archive.Create(table.name); w.err != nil {
		return
	}
	w.table.Reset(file)
	_, w.err = fmt.Fprintf(w.table, "\"%s\"\n", strings.ReplaceAll(table.columns, ",", `","`))
}

// WriteRow appends a row to the current table. It takes string, int, float64, Seconds and gtfs.Date values.
// DELFI quotes every string, which encoding/csv cannot do.
func (w *Writer) WriteRow(values ...any) {
	if w.err != nil {
		return
	}
	row := w.row[:0]
	for column, value := range values {
		if column > 0 {
			row = append(row, ',')
		}
		switch value := value.(type) {
		case string:
			row = append(row, '"')
			row = append(row, strings.ReplaceAll(value, `"`, `""`)...)
			row = append(row, '"')
		case int:
			row = strconv.AppendInt(row, int64(value), 10)
		case float64:
			row = strconv.AppendFloat(row, value, 'f', 6, 64)
		case Seconds:
			row = value.appendTo(row)
		case gtfs.Date:
			row = append(row, FormatDate(value)...)
		default:
			w.err = fmt.Errorf("value in column %d has an unsupported type", column)
			return
		}
	}
	w.row = append(row, '\n')
	_, w.err = w.table.Write(w.row)
}

// Close completes the archive and returns the first error of any call.
func (w *Writer) Close() error {
	if w.err != nil {
		return w.err
	}
	return errors.Join(w.table.Flush(), w.archive.Close())
}

// FormatDate formats date as YYYYMMDD.
func FormatDate(date gtfs.Date) string {
	return date.UTC().Format("20060102")
}

// String formats s as HH:MM:SS.
func (s Seconds) String() string {
	return string(s.appendTo(nil))
}

func (s Seconds) appendTo(text []byte) []byte {
	for i, part := range [...]Seconds{s / 3600, s / 60 % 60, s % 60} {
		if i > 0 {
			text = append(text, ':')
		}
		if part < 10 {
			text = append(text, '0')
		}
		text = strconv.AppendInt(text, int64(part), 10)
	}
	return text
}
