package gtfs

import (
	"bufio"
	"bytes"
	"io"
	"regexp"
)

// trailingQuotation matches the end of a field such as "Gasthof "Zur Post"". csv.Reader.LazyQuotes accepts
// unescaped quotes elsewhere in a field, but reads these two as one escaped quote and runs into the next field.
var trailingQuotation = regexp.MustCompile(`( "[^",]+")"(,|\r?\n|$)`)

// quoteRepairer passes lines through and escapes each trailingQuotation.
type quoteRepairer struct {
	source  *bufio.Reader
	pending []byte
	err     error
}

func newQuoteRepairer(source io.Reader) *quoteRepairer {
	return &quoteRepairer{source: bufio.NewReaderSize(source, readBufferBytes)}
}

func (r *quoteRepairer) Read(buffer []byte) (int, error) {
	if len(r.pending) == 0 && r.err == nil {
		r.pending, r.err = r.source.ReadBytes('\n')
		if bytes.Contains(r.pending, []byte(` "`)) {
			r.pending = trailingQuotation.ReplaceAll(r.pending, []byte(`$1""$2`))
		}
	}
	if len(r.pending) == 0 {
		return 0, r.err
	}
	count := copy(buffer, r.pending)
	r.pending = r.pending[count:]
	return count, nil
}
