package feed

import (
	"cmp"
	"fmt"
	"time"

	"bimmel/server/internal/accessibility"
	"bimmel/server/internal/config"
	"bimmel/server/internal/disruption"
)

// The names of the sources, in the status and in the cache directory.
const (
	SourceTimetable   = "timetable"
	SourceRealtime    = "realtime"
	SourceDisruptions = "disruptions"
	SourceLifts       = "lifts"
	SourceStations    = "stations"
	SourceStepFree    = "step-free"
)

// Limits of one download, after HTTP decompression.
const (
	maxTimetableBytes = 2 << 30
	maxRealtimeBytes  = 256 << 20
	maxDocumentBytes  = 32 << 20

	timetableTimeout = 30 * time.Minute
	realtimeTimeout  = 50 * time.Second
	documentTimeout  = time.Minute
)

// Intervals holds the time between two refreshes of each source, at least one second. Zero selects the default.
type Intervals struct {
	Timetable, Realtime, Disruptions, Lifts, Stations, StepFree time.Duration
}

func newTimetableSource(loader *timetableLoader, interval time.Duration) *source {
	return &source{
		dependencies:    loader.dependencies,
		name:            SourceTimetable,
		endpoint:        loader.endpoint,
		loader:          loader,
		interval:        cmp.Or(interval, 6*time.Hour),
		firstRetryDelay: 5 * time.Second,
		describeStatus:  loader.describeStatus,
	}
}

func newRealtimeSource(shared *dependencies, settings config.Feeds, interval time.Duration) *source {
	from := &endpoint{location: settings.RealtimeURL, maxBytes: maxRealtimeBytes, timeout: realtimeTimeout}
	return &source{
		dependencies:   shared,
		name:           SourceRealtime,
		endpoint:       from,
		loader:         newRealtimeLoader(shared, from),
		interval:       cmp.Or(interval, time.Minute),
		describeStatus: describeRealtime,
	}
}

func newDisruptionSource(shared *dependencies, settings config.Feeds, interval time.Duration) *source {
	from := newDocumentEndpoint(settings.VVODisruptionsURL)
	from.jsonBody = disruption.VVORequestBody
	loader := &document[*disruption.VVOResponse]{
		dependencies: shared,
		name:         SourceDisruptions,
		endpoint:     from,
		parse:        parseWhole(disruption.ParseVVO),
		assign: func(target *inputs, notices *disruption.VVOResponse, fetchedAt time.Time) {
			target.notices, target.noticesFetchedAt = notices, fetchedAt
		},
	}
	return newDocumentSource(loader, cmp.Or(interval, 5*time.Minute), func(current assembly) (int, int) {
		return current.matchedNoticeLines, len(current.inputs.notices.Lines)
	})
}

func newLiftSource(shared *dependencies, settings config.Feeds, interval time.Duration) *source {
	region := settings.Region
	path := fmt.Sprintf("/fasta/v2/facilities?type=ELEVATOR&area=%g,%g,%g,%g", region.West, region.South, region.East, region.North)
	loader := &document[[]accessibility.Facility]{
		dependencies: shared,
		name:         SourceLifts,
		endpoint:     newDeutscheBahnEndpoint(settings, path),
		parse:        parseWhole(accessibility.ParseFacilities),
		assign: func(target *inputs, facilities []accessibility.Facility, fetchedAt time.Time) {
			target.accessibility.Facilities, target.accessibility.FacilitiesCheckedAt = facilities, fetchedAt
		},
		markFailed: func(target *inputs) {
			target.accessibility.Facilities = accessibility.MarkUnknown(target.accessibility.Facilities)
		},
	}
	return newDocumentSource(loader, cmp.Or(interval, 5*time.Minute), func(current assembly) (int, int) {
		return current.accessibilityCounts.Facilities, len(current.inputs.accessibility.Facilities)
	})
}

func newStationSource(shared *dependencies, settings config.Feeds, interval time.Duration) *source {
	loader := &document[[]accessibility.Station]{
		dependencies: shared,
		name:         SourceStations,
		endpoint:     newDeutscheBahnEndpoint(settings, "/station-data/v2/stations"),
		parse:        parseWhole(accessibility.ParseStations),
		assign: func(target *inputs, stations []accessibility.Station, fetchedAt time.Time) {
			target.accessibility.Stations, target.accessibility.StationsCheckedAt = stations, fetchedAt
		},
	}
	return newDocumentSource(loader, cmp.Or(interval, 24*time.Hour), func(current assembly) (int, int) {
		return current.accessibilityCounts.MatchedRailStops, current.accessibilityCounts.RailStops
	})
}

func newStepFreeSource(shared *dependencies, settings config.Feeds, interval time.Duration) *source {
	loader := &document[map[string]accessibility.StepFree]{
		dependencies: shared,
		name:         SourceStepFree,
		endpoint:     newDocumentEndpoint(settings.StepFreeURL),
		parse:        parseWhole(accessibility.ParseBoarding),
		assign: func(target *inputs, boarding map[string]accessibility.StepFree, fetchedAt time.Time) {
			target.accessibility.Boarding, target.accessibility.BoardingCheckedAt = boarding, fetchedAt
		},
	}
	return newDocumentSource(loader, cmp.Or(interval, 24*time.Hour), func(current assembly) (int, int) {
		return current.accessibilityCounts.Boarding, len(current.inputs.accessibility.Boarding)
	})
}

func newDocumentSource[T any](loader *document[T], interval time.Duration, countMatches func(assembly) (matched, total int)) *source {
	return &source{
		dependencies:    loader.dependencies,
		name:            loader.name,
		endpoint:        loader.endpoint,
		loader:          loader,
		interval:        interval,
		firstRetryDelay: time.Minute,
		describeStatus: func(status *Status, current assembly, now time.Time) {
			status.DataTime = status.LastSuccessAt
			if !status.DataTime.IsZero() {
				status.MatchRate = computeRate(countMatches(current))
				status.markStaleIf(now.Sub(status.DataTime) > max(3*interval, accessibility.MaxLiftAge))
			}
		},
	}
}

func newDocumentEndpoint(location string) *endpoint {
	return &endpoint{location: location, maxBytes: maxDocumentBytes, timeout: documentTimeout}
}

func newDeutscheBahnEndpoint(settings config.Feeds, path string) *endpoint {
	if settings.DeutscheBahnURL == "" {
		return &endpoint{}
	}
	from := newDocumentEndpoint(settings.DeutscheBahnURL + path)
	from.credentials = map[string]string{
		"DB-Client-Id": settings.DeutscheBahnClientID,
		"DB-Api-Key":   settings.DeutscheBahnAPIKey,
		"Accept":       "application/json",
	}
	return from
}
