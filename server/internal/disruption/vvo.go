package disruption

import (
	"cmp"
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"bimmel/server/internal/timetable"
)

// VVORequestBody is the JSON body of the POST request for VVO's notices.
const VVORequestBody = `{"shortterm":true,"format":"json"}`

// VVOResponse is the response of VVO's /rc endpoint.
type VVOResponse struct {
	Status struct {
		Code, Message string
	}
	Changes []VVONotice
	// Banners holds general notices, which name no line.
	Banners []VVONotice
	Lines   []VVOLine
}

// VVONotice is one message. Description holds HTML.
type VVONotice struct {
	Title, Description, Type string
	PublishDate              string
	ValidityPeriods          []struct{ Begin, End string }
	LineIDs                  []string
}

// VVOLine is a line as VVO names it.
type VVOLine struct {
	ID, Name string
	// Mot is the mode of transport.
	Mot   string
	Diva  VVODiva
	Divas []VVODiva
}

// VVODiva is a line's key in VVO's planning system.
type VVODiva struct {
	Network, Number string
}

// ParseVVO parses a response of VVO's /rc endpoint, which reports its own failures with status 200.
func ParseVVO(body []byte) (*VVOResponse, error) {
	var response VVOResponse
	if err := json.Unmarshal(body, &response); err != nil {
		return nil, fmt.Errorf("parse VVO notices: %w", err)
	}
	if response.Status.Code != "Ok" {
		return nil, fmt.Errorf("parse VVO notices: Status.Code is %.40q, expected \"Ok\": %.200q", response.Status.Code, response.Status.Message)
	}
	return &response, nil
}

// Convert returns a draft for Merge for each notice, and the number of r.Lines that tt has.
// A notice on a line that tt lacks is still shown in VVO's area.
func (r *VVOResponse) Convert(tt *timetable.Timetable) (drafts []Disruption, matchedLineCount int) {
	matcher := newVVOLineMatcher(tt)
	linesByID := map[string][]timetable.LineIndex{}
	for _, line := range r.Lines {
		linesByID[line.ID] = matcher.findLines(line)
		matchedLineCount += min(len(linesByID[line.ID]), 1)
	}
	for _, notices := range [][]VVONotice{r.Changes, r.Banners} {
		for _, notice := range notices {
			draft := convertNotice(notice)
			for _, id := range notice.LineIDs {
				draft.addLines(tt, linesByID[id])
			}
			if draft.Title != "" {
				drafts = append(drafts, draft)
			}
		}
	}
	return drafts, matchedLineCount
}

func convertNotice(notice VVONotice) Disruption {
	draft := Disruption{Severity: deriveNoticeSeverity(notice.Type), Areas: timetable.NewAreaSet(timetable.AreaDresden)}
	draft.Title, draft.Body = convertText(notice.Title, notice.Description)
	for _, period := range notice.ValidityPeriods {
		draft.Periods = append(draft.Periods, Period{Start: parseVVODate(cmp.Or(period.Begin, notice.PublishDate)), End: parseVVODate(period.End)})
	}
	if len(draft.Periods) == 0 {
		draft.Periods = []Period{{Start: parseVVODate(notice.PublishDate)}}
	}
	return draft
}

// deriveNoticeSeverity ranks an unplanned incident above planned works, and both above extra service.
func deriveNoticeSeverity(noticeType string) Severity {
	switch noticeType {
	case "ShortTerm":
		return SeveritySevere
	case "Scheduled":
		return SeverityWarning
	default:
		return SeverityInfo
	}
}

// vvoDatePattern admits at most 13 digits, up to the year 2286. Larger values stand for "no end".
var vvoDatePattern = regexp.MustCompile(`^/Date\((\d{1,13})(?:[+-]\d{4})?\)/$`)

// parseVVODate parses "/Date(1791486000000+0200)/". The number is in Unix milliseconds, so the offset must
// not be applied. Any other text gives the zero Time.
func parseVVODate(text string) time.Time {
	match := vvoDatePattern.FindStringSubmatch(text)
	if match == nil {
		return time.Time{}
	}
	milliseconds, _ := strconv.ParseInt(match[1], 10, 64) // The pattern admits only digits.
	return time.UnixMilli(milliseconds)
}
