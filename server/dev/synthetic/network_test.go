package synthetic_test

import (
	"bytes"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"github.com/stretchr/testify/require"
	"google.golang.org/protobuf/proto"

	"bimmel/server/dev/synthetic"
	"bimmel/server/internal/config"
	"bimmel/server/internal/gtfs"
	"bimmel/server/internal/timetable"
)

func generateNetwork(t *testing.T, seed uint64) *synthetic.Network {
	network, err := synthetic.Generate(synthetic.Options{
		Seed:  seed,
		Scale: synthetic.MinScale,
		Time:  time.Date(2027, time.January, 13, 7, 0, 0, 0, time.UTC),
	})
	require.NoError(t, err)
	return network
}

func encodeRealtimeFeed(t *testing.T, network *synthetic.Network) []byte {
	var encoded bytes.Buffer
	require.NoError(t, network.WriteRealtimeFeed(&encoded))
	return encoded.Bytes()
}

func TestSeedDeterminesOutput(t *testing.T) {
	first := encodeRealtimeFeed(t, generateNetwork(t, 1))

	require.True(t, bytes.Equal(first, encodeRealtimeFeed(t, generateNetwork(t, 1))))
	require.False(t, bytes.Equal(first, encodeRealtimeFeed(t, generateNetwork(t, 2))))
}

func TestRealtimeFeedMatchesImportedTimetable(t *testing.T) {
	network := generateNetwork(t, 1)
	var archive bytes.Buffer
	require.NoError(t, network.WriteFeed(&archive))
	feed, err := gtfs.Read(t.Context(), bytes.NewReader(archive.Bytes()), int64(archive.Len()), gtfs.Options{Region: config.DefaultRegion})
	require.NoError(t, err)
	tt, err := timetable.Build(feed)
	require.NoError(t, err)
	var message gtfsrt.FeedMessage
	require.NoError(t, proto.Unmarshal(encodeRealtimeFeed(t, network), &message))

	regionalCount := 0
	for _, entity := range message.Entity {
		if _, isRegional := tt.FindFeedTrip(entity.TripUpdate.Trip.GetTripId()); isRegional {
			regionalCount++
		}
	}

	require.Equal(t, 10_000, len(message.Entity))
	require.InDelta(t, 0.08, float64(regionalCount)/float64(len(message.Entity)), 0.05)
}

func TestScaleOutOfRangeIsRejected(t *testing.T) {
	_, err := synthetic.Generate(synthetic.Options{Scale: 2})

	require.ErrorContains(t, err, "scale 2")
}
