package disruption

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strconv"
	"time"

	"bimmel/server/internal/timetable"
)

// Merge joins the duplicates in drafts, which come from ConvertAlerts and VVOResponse.Convert, and assigns IDs.
// A period whose source gives no start, and a draft without periods, start at defaultStart.
func Merge(drafts []Disruption, defaultStart time.Time) []Disruption {
	var merged []Disruption
	indexesByText := map[string][]int{}
	for _, draft := range drafts {
		digest := sha256.Sum256([]byte(timetable.FoldText(draft.Title) + "\n" + timetable.FoldText(draft.Body)))
		textID := hex.EncodeToString(digest[:8])
		indexes := indexesByText[textID]
		if match := slices.IndexFunc(indexes, func(index int) bool { return isDuplicate(merged[index], draft) }); match >= 0 {
			merged[indexes[match]].mergeFrom(draft)
			continue
		}
		first := Disruption{ID: textID + "-" + strconv.Itoa(len(indexes)+1), Title: draft.Title, Body: draft.Body}
		first.mergeFrom(draft)
		indexesByText[textID] = append(indexes, len(merged))
		merged = append(merged, first)
	}
	for index := range merged {
		merged[index].Periods = normalizePeriods(merged[index].Periods, defaultStart)
	}
	return slices.DeleteFunc(merged, func(disruption Disruption) bool { return len(disruption.Periods) == 0 })
}

// isDuplicate compares two messages with the same text. They stay apart if both their periods and their
// subjects differ: merging those would report a line as disrupted on the other line's dates.
func isDuplicate(existing, draft Disruption) bool {
	hasSamePeriods := len(existing.Periods) == 0 || len(draft.Periods) == 0 ||
		slices.EqualFunc(existing.Periods, draft.Periods, Period.isEqual)
	return hasSamePeriods || (slices.Equal(existing.Lines, buildUnion(draft.Lines)) && slices.Equal(existing.Stops, buildUnion(draft.Stops)))
}

func (d *Disruption) mergeFrom(draft Disruption) {
	if draft.Severity.getRank() > d.Severity.getRank() {
		d.Severity = draft.Severity
	}
	if !slices.EqualFunc(d.Periods, draft.Periods, Period.isEqual) {
		d.Periods = append(d.Periods, draft.Periods...)
	}
	d.Areas |= draft.Areas
	d.Lines = buildUnion(d.Lines, draft.Lines)
	d.Stops = buildUnion(d.Stops, draft.Stops)
}

func (p Period) isEqual(other Period) bool {
	return p.Start.Equal(other.Start) && p.End.Equal(other.End)
}

// buildUnion returns the distinct elements of lists in ascending order.
func buildUnion[T cmp.Ordered](lists ...[]T) []T {
	union := slices.Concat(lists...)
	slices.Sort(union)
	return slices.Compact(union)
}

// normalizePeriods sorts periods in place, joins those that overlap and drops empty ones.
func normalizePeriods(periods []Period, defaultStart time.Time) []Period {
	if len(periods) == 0 {
		return []Period{{Start: defaultStart}}
	}
	for index := range periods {
		if periods[index].Start.IsZero() {
			periods[index].Start = defaultStart
		}
	}
	slices.SortFunc(periods, func(a, b Period) int { return a.Start.Compare(b.Start) })
	var joined []Period
	for _, period := range periods {
		last := len(joined) - 1
		switch {
		case period.hasEnded(period.Start):
		case last < 0 || (!joined[last].End.IsZero() && joined[last].End.Before(period.Start)):
			joined = append(joined, period)
		case !joined[last].End.IsZero() && !period.hasEnded(joined[last].End):
			joined[last].End = period.End
		}
	}
	return joined
}
