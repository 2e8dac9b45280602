package journey

import (
	"time"

	"bimmel/server/internal/geo"
	"bimmel/server/internal/timetable"
)

// convertRides splits each ride of a search into one Ride for each trip that its run spans.
func convertRides(network *network, rides []ride) []Ride {
	converted := make([]Ride, 0, len(rides))
	for _, ride := range rides {
		for index, first := ride.run.firstTrip, 0; first < ride.alight; index++ {
			trip := network.resolveTrip(network.trips[index])
			last := first + len(trip.Platforms) - 1
			if board, alight := max(ride.board, first), min(ride.alight, last); board < alight {
				converted = append(converted, Ride{Run: trip, Board: board - first, Alight: alight - first, StaysSeated: ride.board < first})
			}
			first = last + 1
		}
	}
	return converted
}

// buildLegs connects rides, of which there is at least one, with their walks and transfers.
func buildLegs(tt *timetable.Timetable, from, to Location, rides []Ride) []Leg {
	legs := make([]Leg, 0, 2*len(rides)+1)
	for index := range rides {
		leg := buildRideLeg(tt, &rides[index])
		if index == 0 {
			if walk := geo.EstimateWalk(from.measureDistance(tt, leg.From.Call.Platform())); needsWalk(from, leg.From, walk) {
				legs = append(legs, buildWalkLeg(Endpoint{Location: from}, leg.From, leg.Departure.addSeconds(-walk.Seconds), walk))
			}
		} else if !leg.Ride.StaysSeated {
			previous := legs[len(legs)-1]
			leg.Ride.Transfer = buildTransfer(tt, &previous, &leg)
			if previous.To.Stop != leg.From.Stop {
				walk := geo.EstimateWalk(geo.Distance(previous.To.Position, leg.From.Position))
				if minSeconds := leg.Ride.Transfer.MinSeconds; minSeconds != timetable.TransferForbidden {
					walk.Seconds = min(walk.Seconds, minSeconds)
				}
				legs = append(legs, buildWalkLeg(previous.To, leg.From, previous.Arrival, walk))
			}
		}
		legs = append(legs, leg)
	}
	last := legs[len(legs)-1]
	if walk := geo.EstimateWalk(to.measureDistance(tt, last.To.Call.Platform())); needsWalk(to, last.To, walk) {
		legs = append(legs, buildWalkLeg(last.To, Endpoint{Location: to}, last.Arrival, walk))
	}
	return legs
}

func needsWalk(location Location, endpoint Endpoint, walk geo.Walk) bool {
	if location.Stop == NoStop {
		return walk.Meters > 0
	}
	return location.Stop != endpoint.Stop
}

func buildRideLeg(tt *timetable.Timetable, ride *Ride) Leg {
	run := &ride.Run
	boarding, alighting := run.StopAt(ride.Board), run.StopAt(ride.Alight)
	meters := 0.0
	for position := ride.Board; position < ride.Alight; position++ {
		meters += geo.Distance(tt.Platforms[run.Platforms[position]].Position, tt.Platforms[run.Platforms[position+1]].Position)
	}
	return Leg{
		From: buildEndpoint(tt, Call{Run: run, Position: ride.Board}),
		To:   buildEndpoint(tt, Call{Run: run, Position: ride.Alight}),
		Departure: Event{
			Planned:      tt.TimeAt(run.Date, run.StopTimes[ride.Board].Departure),
			DelaySeconds: boarding.DepartureDelay,
			IsPredicted:  boarding.IsPredicted,
		},
		Arrival: Event{
			Planned:      tt.TimeAt(run.Date, run.StopTimes[ride.Alight].Arrival),
			DelaySeconds: alighting.ArrivalDelay,
			IsPredicted:  alighting.IsPredicted,
		},
		Meters: int32(meters),
		Ride:   ride,
	}
}

func buildEndpoint(tt *timetable.Timetable, call Call) Endpoint {
	platform := &tt.Platforms[call.Platform()]
	return Endpoint{Location: Location{Stop: platform.Stop, Position: platform.Position}, Call: call}
}

func buildWalkLeg(from, to Endpoint, departure Event, walk geo.Walk) Leg {
	return Leg{From: from, To: to, Departure: departure, Arrival: departure.addSeconds(walk.Seconds), Meters: walk.Meters}
}

// buildDirectWalk returns the only leg of a journey without a ride.
func buildDirectWalk(from, to Location, departure time.Time) Leg {
	walk := geo.EstimateWalk(geo.Distance(from.Position, to.Position))
	return buildWalkLeg(Endpoint{Location: from}, Endpoint{Location: to}, Event{Planned: departure}, walk)
}

func buildTransfer(tt *timetable.Timetable, previous, next *Leg) *Transfer {
	minSeconds, ok := tt.FindMinTransferBetween(previous.To.Call.getTransferEnd(), next.From.Call.getTransferEnd())
	if !ok {
		minSeconds = timetable.TransferForbidden
	}
	return &Transfer{
		MinSeconds:  minSeconds,
		PlannedGap:  int32(next.Departure.Planned.Unix() - previous.Arrival.Planned.Unix()),
		ExpectedGap: int32(next.Departure.Expected().Unix() - previous.Arrival.Expected().Unix()),
	}
}
