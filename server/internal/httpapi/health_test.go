package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/timetable/timetabletest"
)

func TestHealthReportsServerClockWithoutTimetable(t *testing.T) {
	now := timetabletest.ParseTime(t, "2027-01-11 08:00")

	health := decodeBody[api.Health](newTestClient(t, newTestServer(nil, now)).get("/healthz"))

	assert.True(t, health.Time.Equal(now))
}

func TestReadinessFailsWithoutTimetable(t *testing.T) {
	client := newTestClient(t, newTestServer(nil, time.Now()))

	client.get("/readyz").requireError(http.StatusServiceUnavailable, "timetable_unavailable")
}

func TestReadinessSucceedsWithTimetable(t *testing.T) {
	tt := timetabletest.NewBuilder().AddTrip(timetabletest.Trip{ID: "t", Calls: "A 08:00, B 08:05"}).Build(t)
	client := newTestClient(t, newTestServer(feed.NewSnapshot(tt), time.Now()))

	assert.Equal(t, "ok", decodeBody[api.Health](client.get("/readyz")).Status)
}
