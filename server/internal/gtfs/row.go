package gtfs

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"bimmel/server/internal/geo"
)

const (
	// Memory estimates for Options.MaxRetainedBytes, without the text.
	dateBytes     = 16
	smallRowBytes = 24
	entityBytes   = 400
)

// row converts the fields of one CSV record. The first failed conversion sets err, which ends the import.
type row struct {
	importer *importer
	fields   []string
	line     int
	err      error
}

func (r *row) fail(format string, arguments ...any) {
	if r.err == nil {
		r.err = fmt.Errorf(format, arguments...)
	}
}

// retain counts bytes towards Options.MaxRetainedBytes.
func (r *row) retain(bytes int) {
	r.importer.retainedBytes += bytes
	if r.importer.retainedBytes > r.importer.maxRetainedBytes {
		r.fail("the rows inside the region need more than the limit of %d bytes of memory", r.importer.maxRetainedBytes)
	}
}

// isBlank matches the rows of only commas that spreadsheets append.
func (r *row) isBlank() bool {
	return !slices.ContainsFunc(r.fields, func(field string) bool { return strings.TrimSpace(field) != "" })
}

// getRaw returns a field for comparison. It shares memory with the whole record, so use getString to keep it.
func (r *row) getRaw(column column) string {
	if column.index < 0 {
		return ""
	}
	return strings.TrimSpace(r.fields[column.index])
}

func (r *row) getString(column column) string {
	value := r.getRaw(column)
	if !utf8.ValidString(value) {
		r.fail("%s %.80q is not valid UTF-8", column.name, value)
	} else if strings.ContainsFunc(value, func(c rune) bool { return c != '\t' && c < ' ' }) {
		r.fail("%s %.80q contains a line break or a control character; a closing quote may be missing", column.name, value)
	}
	r.retain(len(value))
	return strings.Clone(value)
}

func (r *row) getID(column column) string {
	id := r.getString(column)
	if id == "" {
		r.fail("%s is empty", column.name)
	}
	return id
}

// getText returns a field that riders read, in NFC and with single spaces.
func (r *row) getText(column column) string {
	return norm.NFC.String(strings.Join(strings.FieldsFunc(r.getString(column), unicode.IsSpace), " "))
}

// getInt returns an integer from 0 to maximum, or 0 for an empty field.
func (r *row) getInt(column column, maximum int) int {
	text := r.getRaw(column)
	if text == "" {
		return 0
	}
	value, err := strconv.Atoi(text)
	if err != nil || value < 0 || value > maximum {
		r.fail("%s %.80q is not an integer from 0 to %d", column.name, text, maximum)
		return 0
	}
	return value
}

func (r *row) getRequiredInt(column column, maximum int) int {
	if r.getRaw(column) == "" {
		r.fail("%s is empty", column.name)
	}
	return r.getInt(column, maximum)
}

func (r *row) getDate(column column) Date {
	date, err := ParseDate(r.getRaw(column))
	if err != nil {
		r.fail("%s %w", column.name, err)
	}
	return date
}

// getTime returns seconds since the start of the service day, or NoTime for an empty field.
func (r *row) getTime(column column) int32 {
	text := r.getRaw(column)
	if text == "" {
		return NoTime
	}
	seconds, err := ParseTime(text)
	if err != nil {
		r.fail("%s %w", column.name, err)
	}
	return seconds
}

// getPoint returns false if both fields are empty, or both 0, which exporters write for an unknown position.
func (r *row) getPoint(latColumn, lonColumn column) (geo.Point, bool) {
	latText, lonText := r.getRaw(latColumn), r.getRaw(lonColumn)
	if latText == "" && lonText == "" {
		return geo.Point{}, false
	}
	lat, latErr := strconv.ParseFloat(latText, 64)
	lon, lonErr := strconv.ParseFloat(lonText, 64)
	point := geo.Point{Lat: lat, Lon: lon}
	if latErr != nil || lonErr != nil || !point.IsValid() {
		r.fail("%s %.40q and %s %.40q are not a position in decimal degrees", latColumn.name, latText, lonColumn.name, lonText)
		return geo.Point{}, false
	}
	return point, point != geo.Point{}
}
