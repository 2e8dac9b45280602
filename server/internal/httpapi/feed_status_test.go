package httpapi

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bimmel/server/api"
)

func TestFeedStatusAnswersBeforeTheFirstTimetable(t *testing.T) {
	client := newTestClient(t, newFeedReleases(t).server)

	sources := decodeBody[api.FeedStatusList](client.get("/feeds/status")).Sources

	assert.Equal(t, api.FeedStatus{Name: "timetable", State: "loading", Warnings: []string{}}, sources[0])
}

func TestFeedStatusReportsAgeAndMatchRate(t *testing.T) {
	releases := newFeedReleases(t)
	releases.loadRelease(1)
	later := releases.server.Now().Add(90 * time.Second)
	releases.server.Now = func() time.Time { return later }

	source := decodeBody[api.FeedStatusList](newTestClient(t, releases.server).get("/feeds/status")).Sources[1]

	assert.Equal(t, "realtime", source.Name)
	assert.Equal(t, new(90), source.AgeSec)
	assert.Equal(t, new(1.0), source.MatchRate)
	assert.Equal(t, "2027-01-13T08:00:00+01:00", source.LastSuccessAt.Format(time.RFC3339))
}
