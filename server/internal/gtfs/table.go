package gtfs

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"
)

const (
	rowsPerCancellationCheck = 1 << 14
	rowsPerProgressLog       = 5_000_000
)

// table describes how to read one file of the feed.
type table struct {
	name       string
	isOptional bool
	// hasFreeText enables the repair of quotes, which the largest files do not need.
	hasFreeText bool
	// bind looks up the columns and returns the function that handles each row.
	bind func(header *header) func(row *row)
}

// column is a field position. index is -1 for an optional column that the file lacks.
type column struct {
	name  string
	index int
}

type header struct {
	names   []string
	missing []string
}

func (h *header) findColumn(name string) column {
	index := slices.IndexFunc(h.names, func(candidate string) bool { return strings.EqualFold(candidate, name) })
	return column{name: name, index: index}
}

func (h *header) requireColumn(name string) column {
	column := h.findColumn(name)
	if column.index < 0 {
		h.missing = append(h.missing, name)
	}
	return column
}

// readTable streams the rows of one file and stops at the first error.
func (im *importer) readTable(ctx context.Context, table table) error {
	file := im.archive.findFile(table.name)
	if file == nil {
		if table.isOptional {
			return nil
		}
		return newMissingFileError(table.name)
	}
	content, err := file.Open()
	if err != nil {
		return fmt.Errorf("%s: %w", table.name, err)
	}
	defer func() { _ = content.Close() }()

	var names []string
	var handleRow func(*row)
	row, rowCount := &row{importer: im}, 0
	for record, err := range readRecords(content, table.hasFreeText) {
		row.fields, row.line, row.err = record.fields, record.line, err
		if rowCount%rowsPerCancellationCheck == 0 {
			row.err = cmp.Or(row.err, ctx.Err())
		}
		rowCount++
		if rowCount%rowsPerProgressLog == 0 {
			im.logger.Info("reading GTFS file", "file", table.name, "rows", rowCount)
		}

		switch {
		case row.err != nil:
		case names == nil:
			names, handleRow = bindHeader(row, table)
		case len(row.fields) == len(names) && !row.isBlank():
			handleRow(row)
		case !row.isBlank():
			row.fail("row has %d fields, but the header has %d", len(row.fields), len(names))
		}
		if row.err != nil {
			return fmt.Errorf("%s line %d: %w", table.name, row.line, row.err)
		}
	}
	if names == nil && !table.isOptional {
		return fmt.Errorf("%s line 1: the file is empty", table.name)
	}
	if names == nil {
		im.skipRow(table.name + ": the file is empty")
	}
	return nil
}

// bindHeader returns the column names in first, and the handler for the rows that follow.
func bindHeader(first *row, table table) ([]string, func(*row)) {
	header := &header{}
	for _, name := range first.fields {
		header.names = append(header.names, strings.TrimSpace(name))
	}
	if strings.Contains(strings.Join(header.names, ","), "\r") {
		first.fail("lines end with CR alone; they must end with LF or CRLF")
	}
	handleRow := table.bind(header)
	if len(header.missing) > 0 {
		first.fail("the header %.200q lacks the columns %q; the file must be comma-separated UTF-8",
			strings.Join(header.names, ","), header.missing)
	}
	return header.names, handleRow
}
