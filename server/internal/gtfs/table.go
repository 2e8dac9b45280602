package gtfs

import (
	"bufio"
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
)

const (
	readBufferBytes = 64 << 10
	maxRowBytes     = 1 << 20

	rowsPerCancellationCheck = 1 << 14
	rowsPerProgressLog       = 5_000_000
)

var (
	byteOrderMark = []byte("\uFEFF")
	errRowTooLong = fmt.Errorf("row is longer than the limit of %d bytes", maxRowBytes)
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
	return column{name: name, index: slices.Index(h.names, name)}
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

	limiter := &rowLimiter{source: content, remainingBytes: maxRowBytes}
	reader := newCSVReader(limiter, table.hasFreeText)
	names, err := reader.Read()
	if errors.Is(err, io.EOF) && table.isOptional {
		return nil
	}
	if err != nil {
		return fmt.Errorf("%s line 1: cannot read the header: %w", table.name, err)
	}
	header := &header{}
	for _, name := range names {
		header.names = append(header.names, strings.TrimSpace(name))
	}
	handleRow := table.bind(header)
	if len(header.missing) > 0 {
		return fmt.Errorf("%s line 1: the header %.200q lacks the columns %q; the file must be comma-separated UTF-8",
			table.name, strings.Join(header.names, ","), header.missing)
	}

	row := &row{importer: im, line: 1}
	for rowCount := 0; ; rowCount++ {
		if rowCount%rowsPerCancellationCheck == 0 && ctx.Err() != nil {
			return fmt.Errorf("%s line %d: %w", table.name, row.line, ctx.Err())
		}
		if rowCount%rowsPerProgressLog == 0 {
			im.logger.Info("reading GTFS file", "file", table.name, "rows", rowCount)
		}
		limiter.remainingBytes = maxRowBytes
		row.fields, err = reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("%s line %d: %w", table.name, row.line+1, err)
		}
		row.line, _ = reader.FieldPos(0)
		if len(row.fields) == len(header.names) {
			handleRow(row)
		} else if strings.TrimSpace(strings.Join(row.fields, "")) != "" {
			row.fail("row has %d fields, but the header has %d", len(row.fields), len(header.names))
		}
		if row.err != nil {
			return fmt.Errorf("%s line %d: %w", table.name, row.line, row.err)
		}
	}
}

func newCSVReader(source io.Reader, hasFreeText bool) *csv.Reader {
	if hasFreeText {
		source = newQuoteRepairer(source)
	}
	buffered := bufio.NewReaderSize(source, readBufferBytes)
	// A read error recurs on the next read, where the caller handles it.
	if start, _ := buffered.Peek(len(byteOrderMark)); bytes.Equal(start, byteOrderMark) {
		_, _ = buffered.Discard(len(byteOrderMark))
	}
	reader := csv.NewReader(buffered)
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	reader.FieldsPerRecord = -1
	return reader
}

// rowLimiter fails once remainingBytes is used up, because encoding/csv buffers a row of any length.
type rowLimiter struct {
	source         io.Reader
	remainingBytes int
}

func (l *rowLimiter) Read(buffer []byte) (int, error) {
	if l.remainingBytes <= 0 {
		return 0, errRowTooLong
	}
	count, err := l.source.Read(buffer)
	l.remainingBytes -= count
	return count, err
}
