package feed

import (
	"bufio"
	"encoding/gob"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/klauspost/compress/gzip"
)

// cacheFormatVersion must be increased whenever cacheMetadata or the data type of a document changes.
const cacheFormatVersion = 1

const temporaryFilePrefix = "bimmel-incomplete-"

// cacheMetadata is the first line of a cache file, as JSON.
type cacheMetadata struct {
	FormatVersion  int
	LocationDigest string
	FetchedAt      time.Time
	Validator      validator
}

// cache is a directory with one file for each source.
type cache struct {
	directory string
}

func (c cache) buildPath(name string) string {
	return filepath.Join(c.directory, name+".cache")
}

func (c cache) createTemporaryFile() (*os.File, error) {
	return os.CreateTemp(c.directory, temporaryFilePrefix)
}

// removeTemporaryFiles deletes what a killed process left behind.
func (c cache) removeTemporaryFiles() error {
	entries, err := os.ReadDir(c.directory)
	for _, entry := range entries {
		if strings.HasPrefix(entry.Name(), temporaryFilePrefix) {
			err = errors.Join(err, os.Remove(filepath.Join(c.directory, entry.Name())))
		}
	}
	return err
}

// write replaces the file atomically: after a crash it holds either its old or its new content.
func (c cache) write(name string, metadata cacheMetadata, writeData func(io.Writer) error) error {
	file, err := c.createTemporaryFile()
	if err != nil {
		return err
	}
	defer discardFile(file)
	metadata.FormatVersion = cacheFormatVersion
	if err := json.NewEncoder(file).Encode(metadata); err != nil {
		return err
	}
	if err := writeData(file); err != nil {
		return err
	}
	if err := errors.Join(file.Sync(), file.Close()); err != nil {
		return err
	}
	return os.Rename(file.Name(), c.buildPath(name))
}

// read passes the data to readData, unless that is nil. The error wraps fs.ErrNotExist if there is no file.
func (c cache) read(name string, readData func(io.Reader) error) (cacheMetadata, error) {
	file, err := os.Open(c.buildPath(name))
	if err != nil {
		return cacheMetadata{}, err
	}
	defer file.Close()
	reader := bufio.NewReader(file)
	var metadata cacheMetadata
	line, err := reader.ReadSlice('\n')
	if err == nil {
		err = json.Unmarshal(line, &metadata)
	}
	if err != nil {
		return cacheMetadata{}, fmt.Errorf("read metadata of %s: %w", file.Name(), err)
	}
	if metadata.FormatVersion != cacheFormatVersion {
		return cacheMetadata{}, fmt.Errorf("%s has format version %d, expected %d", file.Name(), metadata.FormatVersion, cacheFormatVersion)
	}
	if readData == nil {
		return metadata, nil
	}
	return metadata, readData(reader)
}

// discardFile closes and deletes a temporary file. Both fail harmlessly once the file has been renamed.
func discardFile(file *os.File) {
	_ = file.Close()
	_ = os.Remove(file.Name())
}

func encodeDocument(destination io.Writer, data any) error {
	compressor := gzip.NewWriter(destination)
	return errors.Join(gob.NewEncoder(compressor).Encode(data), compressor.Close())
}

func decodeDocument(source io.Reader, data any) error {
	decompressor, err := gzip.NewReader(source)
	if err != nil {
		return err
	}
	if err := gob.NewDecoder(decompressor).Decode(data); err != nil {
		return err
	}
	// gzip verifies its checksum at the end of the stream.
	_, err = io.Copy(io.Discard, decompressor)
	return err
}
