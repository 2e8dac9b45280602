package gtfs

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"sync"
)

const (
	readBufferBytes = 64 << 10
	maxRowBytes     = 1 << 20

	// batchBytes is the amount of text after which a batch is handed over.
	batchBytes = 256 << 10
	batchCount = 4
)

var (
	byteOrderMark = []byte("\uFEFF")
	errRowTooLong = fmt.Errorf("row is longer than the limit of %d bytes", maxRowBytes)
)

type record struct {
	fields []string
	line   int
}

// batch holds consecutive records, whose fields share one reused slice. err follows the last record.
type batch struct {
	records []record
	fields  []string
	err     error
}

// readRecords yields the CSV records of source. The fields slice is valid only until the next record.
// Decompression and parsing are two thirds of an import, so they run ahead on a second goroutine.
func readRecords(source io.Reader, hasFreeText bool) iter.Seq2[record, error] {
	return func(yield func(record, error) bool) {
		free, filled, stop := make(chan *batch, batchCount), make(chan *batch, batchCount), make(chan struct{})
		for range batchCount {
			free <- &batch{}
		}
		var parsing sync.WaitGroup
		parsing.Go(func() { newRecordParser(source, hasFreeText).fillBatches(free, filled, stop) })
		defer parsing.Wait()
		defer close(stop)

		lastLine := 0
		for current := range filled {
			for _, record := range current.records {
				lastLine = record.line
				if !yield(record, nil) {
					return
				}
			}
			if current.err != nil && !errors.Is(current.err, io.EOF) {
				yield(record{line: lastLine + 1}, current.err)
				return
			}
			free <- current
		}
	}
}

type recordParser struct {
	reader  *csv.Reader
	limiter *rowLimiter
}

func newRecordParser(source io.Reader, hasFreeText bool) *recordParser {
	limiter := &rowLimiter{source: source, remainingBytes: maxRowBytes}
	source = limiter
	if hasFreeText {
		source = newQuoteRepairer(source)
	}
	buffered := bufio.NewReaderSize(source, readBufferBytes)
	// A read error recurs on the next read, where fillBatch reports it.
	if start, _ := buffered.Peek(len(byteOrderMark)); bytes.Equal(start, byteOrderMark) {
		_, _ = buffered.Discard(len(byteOrderMark))
	}
	reader := csv.NewReader(buffered)
	reader.LazyQuotes = true
	reader.ReuseRecord = true
	reader.FieldsPerRecord = -1
	return &recordParser{reader: reader, limiter: limiter}
}

// fillBatches closes filled after the first error, io.EOF included, or when stop is closed.
func (p *recordParser) fillBatches(free <-chan *batch, filled chan<- *batch, stop <-chan struct{}) {
	defer close(filled)
	for {
		select {
		case <-stop:
			return
		case current := <-free:
			err := p.fillBatch(current)
			current.err = err
			filled <- current
			if err != nil {
				return
			}
		}
	}
}

func (p *recordParser) fillBatch(current *batch) error {
	current.records, current.fields = current.records[:0], current.fields[:0]
	for end := p.reader.InputOffset() + batchBytes; p.reader.InputOffset() < end; {
		p.limiter.remainingBytes = maxRowBytes
		fields, err := p.reader.Read()
		if err != nil {
			return err
		}
		line, _ := p.reader.FieldPos(0)
		current.fields = append(current.fields, fields...)
		current.records = append(current.records, record{fields: current.fields[len(current.fields)-len(fields):], line: line})
	}
	return nil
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
