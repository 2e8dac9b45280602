package gtfs

import (
	"encoding/gob"
	"fmt"
	"io"

	"github.com/klauspost/compress/gzip"
)

// cacheHeader carries the format version. Increase it whenever Feed or the import rules change.
const cacheHeader = "bimmel-feed-cache 1\n"

// WriteCache writes feed in a form that ReadCache loads much faster than the original zip file.
func WriteCache(destination io.Writer, feed *Feed) error {
	if _, err := io.WriteString(destination, cacheHeader); err != nil {
		return fmt.Errorf("write feed cache: %w", err)
	}
	compressor := gzip.NewWriter(destination)
	if err := gob.NewEncoder(compressor).Encode(feed); err != nil {
		return fmt.Errorf("write feed cache: %w", err)
	}
	if err := compressor.Close(); err != nil {
		return fmt.Errorf("write feed cache: %w", err)
	}
	return nil
}

// ReadCache reads the output of WriteCache. It rejects another format version, and truncated or corrupt data.
func ReadCache(source io.Reader) (*Feed, error) {
	header := make([]byte, len(cacheHeader))
	if _, err := io.ReadFull(source, header); err != nil {
		return nil, fmt.Errorf("read feed cache header: %w", err)
	}
	if string(header) != cacheHeader {
		return nil, fmt.Errorf("feed cache has the format %q, expected %q", header, cacheHeader)
	}
	decompressor, err := gzip.NewReader(source)
	if err != nil {
		return nil, fmt.Errorf("read feed cache: %w", err)
	}
	var feed Feed
	if err := gob.NewDecoder(decompressor).Decode(&feed); err != nil {
		return nil, fmt.Errorf("read feed cache: %w", err)
	}
	// gzip verifies its checksum at the end of the stream.
	if _, err := io.Copy(io.Discard, decompressor); err != nil {
		return nil, fmt.Errorf("read feed cache: %w", err)
	}
	return &feed, nil
}
