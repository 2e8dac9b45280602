package realtime

import (
	"iter"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/encoding/protowire"
)

// maxUnixSeconds is the start of the year 3000. Feeds use larger values for "no end".
const maxUnixSeconds = 32_503_680_000

// ConvertUnixSeconds returns the zero Time for 0, and for a value after the year 3000.
func ConvertUnixSeconds(seconds uint64) time.Time {
	if seconds == 0 || seconds > maxUnixSeconds {
		return time.Time{}
	}
	return time.Unix(int64(seconds), 0)
}

// DecodeAlerts yields the alerts of m. ActivePeriod holds the first of impact_period, active_period and
// communication_period that an alert has.
func (m *Message) DecodeAlerts() iter.Seq[*gtfsrt.Alert] {
	return func(yield func(*gtfsrt.Alert) bool) {
		for _, encoded := range m.Alerts {
			alert := &gtfsrt.Alert{}
			if decodeMessage(encoded, alert) != nil {
				continue
			}
			if periods := decodePeriods(encoded, alertImpactPeriodField); len(periods) > 0 {
				alert.ActivePeriod = periods
			} else if len(alert.ActivePeriod) == 0 {
				alert.ActivePeriod = decodePeriods(encoded, alertCommunicationPeriodField)
			}
			if !yield(alert) {
				return
			}
		}
	}
}

func decodePeriods(alert []byte, number protowire.Number) []*gtfsrt.TimeRange {
	var periods []*gtfsrt.TimeRange
	for encoded := range selectFields(alert, number) {
		if period := (&gtfsrt.TimeRange{}); decodeMessage(encoded, period) == nil {
			periods = append(periods, period)
		}
	}
	return periods
}

// IsAgencyWide reports whether selector names an agency and no route, trip or stop.
func IsAgencyWide(selector *gtfsrt.EntitySelector) bool {
	return selector.AgencyId != nil && selector.RouteId == nil && selector.Trip == nil && selector.StopId == nil
}
