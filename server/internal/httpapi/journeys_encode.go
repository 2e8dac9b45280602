package httpapi

import (
	"bimmel/server/api"
	"bimmel/server/internal/feed"
	"bimmel/server/internal/journey"
	"bimmel/server/internal/timetable"
)

func encodeJourney(snapshot *feed.Snapshot, planned *journey.Journey) (api.Journey, error) {
	id, err := planned.EncodeID(snapshot.Timetable)
	if err != nil {
		return api.Journey{}, err
	}
	encoded := api.Journey{
		ID:         id,
		DepartTime: planned.Departure(),
		ArriveTime: planned.Arrival(),
		Transfers:  planned.CountTransfers(),
		Legs:       make([]api.Leg, len(planned.Legs)),
	}
	if len(planned.Rides()) > 0 {
		encoded.TicketCovered = new(planned.IsTicketCovered(snapshot.Timetable))
	}
	for index := range planned.Legs {
		encoded.Legs[index] = encodeLeg(snapshot, &planned.Legs[index])
	}
	return encoded, nil
}

func encodeLeg(snapshot *feed.Snapshot, leg *journey.Leg) api.Leg {
	tt := snapshot.Timetable
	encoded := api.Leg{
		Type:            api.LegTypeWalk,
		FromStopID:      leg.From.Format(tt),
		ToStopID:        leg.To.Format(tt),
		From:            encodeLegEndpoint(snapshot, leg.From),
		To:              encodeLegEndpoint(snapshot, leg.To),
		Depart:          leg.Departure.Planned,
		Arrive:          leg.Arrival.Planned,
		DelaySec:        encodeEventDelay(leg.Departure),
		ArrivalDelaySec: encodeEventDelay(leg.Arrival),
		DistanceM:       int(leg.Meters),
	}
	if leg.Ride == nil {
		return encoded
	}
	encoded.Type, encoded.LineID, encoded.Ride = api.LegTypeRide, &tt.Lines[leg.Ride.Run.Line].ID, encodeRide(tt, leg.Ride)
	if transfer := leg.Ride.Transfer; transfer != nil {
		encoded.MinTransferSec = int(max(transfer.MinSeconds, 0))
		encoded.TransferGapSec = new(int(transfer.ExpectedGap))
		encoded.Tight, encoded.Broken = transfer.IsTight(), transfer.IsBroken()
		if !transfer.NextArrival.IsZero() {
			encoded.NextConnectionArrival = &transfer.NextArrival
		}
	}
	return encoded
}

func encodeEventDelay(event journey.Event) *int {
	if !event.IsPredicted {
		return nil
	}
	return new(int(event.DelaySeconds))
}

func encodeRide(tt *timetable.Timetable, ride *journey.Ride) *api.Ride {
	run := &ride.Run
	return &api.Ride{
		TripID:           run.ID,
		TripName:         encodeTripName(tt, run),
		ServiceDate:      run.Date.String(),
		Line:             encodeLine(&tt.Lines[run.Line]),
		Headsign:         encodeHeadsign(tt, run, ride.Board),
		FromStopSequence: int(run.Sequences[ride.Board]),
		ToStopSequence:   int(run.Sequences[ride.Alight]),
		StopCount:        ride.Alight - ride.Board,
		Cancelled:        ride.IsCancelled(),
		StaySeated:       ride.StaysSeated,
	}
}

func encodeLegEndpoint(snapshot *feed.Snapshot, endpoint journey.Endpoint) api.LegEndpoint {
	encoded := api.LegEndpoint{
		Lat:      roundCoordinate(endpoint.Position.Lat),
		Lon:      roundCoordinate(endpoint.Position.Lon),
		StepFree: api.StepFreeUnknown,
	}
	if endpoint.Stop == journey.NoStop {
		return encoded
	}
	tt := snapshot.Timetable
	stop := &tt.Stops[endpoint.Stop]
	encoded.StopID, encoded.Name, encoded.Town, encoded.IsRailStation = &stop.ID, stop.Name, stop.Town, stop.IsRailStation
	encoded.StepFree = api.StepFree(snapshot.Accessibility.StopStepFree(endpoint.Stop))
	if call := endpoint.Call; call.Run != nil {
		encoded.Platform, encoded.PlannedPlatform = encodePlatform(tt, call.Platform()), encodePlatform(tt, call.PlannedPlatform())
		encoded.StepFree = api.StepFree(snapshot.Accessibility.PlatformStepFree(call.Platform()))
	}
	return encoded
}

func encodeIntermediateStops(snapshot *feed.Snapshot, ride *journey.Ride) []api.TripStop {
	stops := []api.TripStop{}
	for position := ride.Board + 1; position < ride.Alight; position++ {
		stops = append(stops, encodeTripStop(snapshot, &ride.Run, position))
	}
	return stops
}
