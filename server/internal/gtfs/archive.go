package gtfs

import (
	"archive/zip"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"path"
	"strings"

	"github.com/klauspost/compress/flate"

	"bimmel/server/internal/geo"
)

// archive is the directory of a zip file that holds the feed.
type archive struct {
	reader    *zip.Reader
	directory string
}

func openArchive(source io.ReaderAt, size int64, maxUncompressedBytes uint64) (*archive, error) {
	reader, err := zip.NewReader(source, size)
	if err != nil {
		return nil, fmt.Errorf("GTFS feed of %d bytes is not a complete zip file: %w", size, err)
	}
	reader.RegisterDecompressor(zip.Deflate, flate.NewReader)

	// archive/zip fails as soon as a file exceeds its declared size, so the declared sizes bound the work.
	remainingBytes := maxUncompressedBytes
	var directories []string
	for _, file := range reader.File {
		if file.UncompressedSize64 > remainingBytes {
			return nil, fmt.Errorf("%s: the feed expands to more than the limit of %d bytes", file.Name, maxUncompressedBytes)
		}
		remainingBytes -= file.UncompressedSize64
		if directory, name := path.Split(file.Name); name == "stop_times.txt" {
			directories = append(directories, directory)
		}
	}
	if len(directories) == 0 {
		return nil, newMissingFileError("stop_times.txt")
	}
	if len(directories) > 1 {
		return nil, fmt.Errorf("stop_times.txt: the zip holds several feeds, in the directories %q", directories)
	}
	return &archive{reader: reader, directory: directories[0]}, nil
}

func newMissingFileError(name string) error {
	return fmt.Errorf("%s: required file is missing from the zip", name)
}

// findFile returns nil if the feed has no such file.
func (a *archive) findFile(name string) *zip.File {
	for _, file := range a.reader.File {
		if file.Name == a.directory+name {
			return file
		}
	}
	return nil
}

func (a *archive) computeVersion(region geo.Bounds) string {
	var summary strings.Builder
	fmt.Fprintln(&summary, cacheHeader, region)
	for _, file := range a.reader.File {
		fmt.Fprintln(&summary, file.Name, file.CRC32, file.UncompressedSize64)
	}
	hash := sha256.Sum256([]byte(summary.String()))
	return hex.EncodeToString(hash[:8])
}
