package gtfs_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bimmel/server/internal/gtfs"
)

func writeCache(t *testing.T) []byte {
	t.Helper()
	var cache bytes.Buffer
	require.NoError(t, gtfs.WriteCache(&cache, readFeed(t, newFiles())))
	return cache.Bytes()
}

func TestCacheRoundTrip(t *testing.T) {
	feed, err := gtfs.ReadCache(bytes.NewReader(writeCache(t)))

	require.NoError(t, err)
	assert.Equal(t, readFeed(t, newFiles()), feed)
}

func TestCacheRejectsEveryTruncation(t *testing.T) {
	cache := writeCache(t)
	for length := range cache {
		_, err := gtfs.ReadCache(bytes.NewReader(cache[:length]))
		require.Error(t, err, "length %d", length)
	}
}

func TestCacheRejectsWrongChecksum(t *testing.T) {
	cache := writeCache(t)
	cache[len(cache)-6] ^= 1

	_, err := gtfs.ReadCache(bytes.NewReader(cache))

	assert.ErrorContains(t, err, "checksum")
}

func TestCacheRejectsOtherFormatVersion(t *testing.T) {
	cache := writeCache(t)
	cache[bytes.IndexByte(cache, '\n')-1] = '0'

	_, err := gtfs.ReadCache(bytes.NewReader(cache))

	assert.ErrorContains(t, err, "has the format")
}
