package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bimmel/server/api"
	"bimmel/server/internal/realtime/realtimetest"
	"bimmel/server/internal/timetable/timetabletest"
)

const postplatzPack = "/offline-packs?stopId=de:14612:37"

func getPackAt(t *testing.T, clock string) testResponse {
	t.Helper()
	return newTestClient(t, newTestServer(newPostplatzServer(t).Store.Load(), timetabletest.ParseTime(t, clock))).get(postplatzPack)
}

func TestOfflinePackCoversSevenWholeDays(t *testing.T) {
	pack := decodeBody[api.OfflinePack](getPackAt(t, "2027-01-11 23:30"))

	assert.Equal(t, []string{"2027-01-11", "2027-01-17"}, []string{pack.ValidFrom, pack.ValidTo})
	assert.Len(t, pack.Departures, 14)
}

func TestOfflinePackEndsWithTimetable(t *testing.T) {
	assert.Equal(t, "2027-12-31", decodeBody[api.OfflinePack](getPackAt(t, "2027-12-30 08:00")).ValidTo)
}

func TestOfflinePackOfExpiredTimetableIsRefused(t *testing.T) {
	getPackAt(t, "2028-01-01 08:00").requireError(http.StatusServiceUnavailable, "timetable_expired")
}

func TestOfflinePackHasNoRealtimeData(t *testing.T) {
	server := newPostplatzServer(t, realtimetest.Trip{ID: "t11", IsCancelled: true})

	assert.False(t, decodeBody[api.OfflinePack](newTestClient(t, server).get(postplatzPack)).Departures[0].Cancelled)
}
