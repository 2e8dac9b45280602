package gtfs

import (
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/klauspost/compress/gzip"
)

// cacheHeader carries the format version. Increase it whenever Feed or the rules of this package or of
// timetable.Build change. It is part of Feed.Version, so clients then replace their stops and lines too.
const cacheHeader = "bimmel-feed-cache 3\n"

// tripBatchSize limits one gob message, which gob buffers whole when it encodes and decodes.
const tripBatchSize = 1000

// WriteCache writes feed in a form that ReadCache loads much faster than the original zip file.
func WriteCache(destination io.Writer, feed *Feed) error {
	if _, err := io.WriteString(destination, cacheHeader); err != nil {
		return fmt.Errorf("write feed cache: %w", err)
	}
	compressor := gzip.NewWriter(destination)
	if err := encodeFeed(gob.NewEncoder(compressor), *feed); err != nil {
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
	if err := decodeFeed(gob.NewDecoder(decompressor), &feed); err != nil {
		return nil, fmt.Errorf("read feed cache: %w", err)
	}
	return &feed, nil
}

// encodeFeed writes feed without its trips, and then the trips in batches.
func encodeFeed(encoder *gob.Encoder, feed Feed) error {
	trips := feed.Trips
	feed.Trips = nil
	if err := encoder.Encode(feed); err != nil {
		return err
	}
	for batch := range slices.Chunk(trips, tripBatchSize) {
		if err := encoder.Encode(batch); err != nil {
			return err
		}
	}
	return nil
}

// decodeFeed reads to the end of the stream, where gzip verifies its checksum.
func decodeFeed(decoder *gob.Decoder, feed *Feed) error {
	if err := decoder.Decode(feed); err != nil {
		return err
	}
	for {
		var batch []Trip
		if err := decoder.Decode(&batch); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return err
		}
		feed.Trips = append(feed.Trips, batch...)
	}
}
