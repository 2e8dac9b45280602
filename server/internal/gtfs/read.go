package gtfs

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"log/slog"
	"maps"
	"os"
	"slices"
	"time"

	"bimmel/server/internal/geo"
)

// Default limits. The national feed expands to about 5 GB, of which Saxony needs under 100 MB in memory.
const (
	defaultMaxUncompressedBytes = 16 << 30
	defaultMaxRetainedBytes     = 400 << 20
)

// Options configures Read.
type Options struct {
	// Region selects the trips: those that call inside it are kept whole.
	Region geo.Bounds
	// Logger receives progress and the counts of skipped rows. It may be nil.
	Logger *slog.Logger
	// MaxUncompressedBytes limits the total size of the zip's files. Zero selects the default.
	MaxUncompressedBytes uint64
	// MaxRetainedBytes limits the estimated memory for the rows that are kept. Zero selects the default.
	MaxRetainedBytes int
}

// importer holds the state of one Read call.
type importer struct {
	archive *archive
	logger  *slog.Logger
	feed    *Feed

	retainedBytes, maxRetainedBytes int

	agencyNames   map[string]string
	regionStopIDs map[string]bool
	// usedServiceIDs holds the service_id of every trip, kept or not.
	usedServiceIDs map[string]bool
	// Each ID table assigns the indexes of the matching slice of feed.
	stopIDs, tripIDs, routeIDs, serviceIDs, shapeIDs idTable
}

// ReadFile is Read for the zip file at path.
func ReadFile(ctx context.Context, path string, options Options) (*Feed, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("open GTFS feed: %w", err)
	}
	defer func() { _ = file.Close() }()
	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("open GTFS feed: %w", err)
	}
	return Read(ctx, file, info.Size(), options)
}

// Read streams a GTFS zip file and returns the trips that call inside options.Region, with all that they
// refer to. A malformed row is an error that names file, line and cause. A well-formed row that contradicts
// the rest of the feed is skipped and counted.
func Read(ctx context.Context, source io.ReaderAt, size int64, options Options) (*Feed, error) {
	archive, err := openArchive(source, size, cmp.Or(options.MaxUncompressedBytes, defaultMaxUncompressedBytes))
	if err != nil {
		return nil, err
	}
	im := &importer{
		archive:          archive,
		logger:           cmp.Or(options.Logger, slog.New(slog.DiscardHandler)),
		feed:             &Feed{Version: archive.computeVersion(options.Region), Region: options.Region, SkippedRows: map[string]int{}},
		maxRetainedBytes: cmp.Or(options.MaxRetainedBytes, defaultMaxRetainedBytes),
	}
	start := time.Now()
	im.logger.Info("reading GTFS feed", "bytes", size)
	// stop_times.txt decides which trips are kept, and so which rows of the later files.
	steps := []func(context.Context) error{
		im.readAgencies, im.findRegionStops, im.readStopTimes, im.readStops, im.readTrips,
		im.readRoutes, im.readServices, im.readFrequencies, im.readShapes, im.readTransfers,
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			return nil, err
		}
	}
	im.removeUnusableTrips()

	feed := im.feed
	for _, reason := range slices.Sorted(maps.Keys(feed.SkippedRows)) {
		im.logger.Warn("skipped GTFS rows", "reason", reason, "count", feed.SkippedRows[reason])
	}
	if len(feed.Trips) == 0 {
		return nil, fmt.Errorf("stop_times.txt: no usable trip calls inside the region %+v; skipped rows: %v", feed.Region, feed.SkippedRows)
	}
	im.logger.Info("read GTFS feed", "trips", len(feed.Trips), "stops", len(feed.Stops), "duration", time.Since(start).Round(time.Millisecond).String())
	return feed, nil
}

func (im *importer) skipRow(reason string) {
	im.feed.SkippedRows[reason]++
}

// idTable numbers IDs in order of first use. The zero value is ready to use.
type idTable struct {
	indexes map[string]int32
	// The last result of find, because adjacent rows often repeat an ID.
	lastID    string
	lastIndex int32
	lastFound bool
}

func (t *idTable) find(id string) (int32, bool) {
	if id != t.lastID {
		t.lastID = id
		t.lastIndex, t.lastFound = t.indexes[id]
	}
	return t.lastIndex, t.lastFound
}

func (t *idTable) count() int {
	return len(t.indexes)
}

// add returns the index of the ID in column, which must not be empty.
func (t *idTable) add(row *row, column column) int32 {
	if index, ok := t.find(row.getRaw(column)); ok {
		return index
	}
	if t.indexes == nil {
		t.indexes = map[string]int32{}
	}
	index := int32(len(t.indexes))
	t.indexes[row.getID(column)] = index
	t.lastIndex, t.lastFound = index, true
	row.retain(entityBytes)
	return index
}
