package journey

import (
	"context"
	"time"

	"bimmel/server/internal/feed"
)

// Refresh returns the journey with the ID under the current real-time data. It keeps the rides even if they are
// cancelled or no longer connect, and sets Transfer.NextArrival.
func (p *Planner) Refresh(ctx context.Context, snapshot *feed.Snapshot, id string, now time.Time) (Journey, error) {
	journey, err := decodeID(snapshot.Timetable, snapshot.RealtimeAt(now), id)
	if err != nil {
		return Journey{}, err
	}
	var inbound *Leg
	for index := range journey.Legs {
		leg := &journey.Legs[index]
		if leg.Ride == nil {
			continue
		}
		if transfer := leg.Ride.Transfer; transfer != nil && (transfer.IsTight() || transfer.IsBroken()) {
			if transfer.NextArrival, err = p.findNextArrival(ctx, snapshot, &journey, inbound, leg, now); err != nil {
				return Journey{}, err
			}
		}
		inbound = leg
	}
	return journey, nil
}

// findNextArrival returns the earliest arrival for a rider who misses outbound, or the zero time if there is none.
func (p *Planner) findNextArrival(ctx context.Context, snapshot *feed.Snapshot, journey *Journey, inbound, outbound *Leg, now time.Time) (time.Time, error) {
	// At a broken transfer the rider changes plans on arrival. At a tight one they watch the vehicle leave.
	isBroken := outbound.Ride.Transfer.IsBroken()
	call, start := outbound.From.Call, outbound.Departure.Expected().Add(time.Second)
	if isBroken {
		call, start = inbound.To.Call, inbound.Arrival.Expected()
	}

	var nextArrival time.Time
	err := p.runOnWorker(ctx, func(ctx context.Context, worker *worker) error {
		network := p.loadNetwork(snapshot, start, now)
		graph := network.graph
		request := worker.buildRequest(snapshot, network, forward, journey.Filters, start, now)
		request.targets = journey.To.findAccess(graph)
		if isBroken {
			request.sources = graph.getTransfers(forward, graph.findNode(call.getTransferEnd()))
		} else {
			for _, node := range graph.appendNodes(nil, call.Platform()) {
				request.sources = append(request.sources, transfer{node: node})
			}
			request.sources = append(request.sources, graph.getTransfers(forward, nodeIndex(call.Platform()))...)
		}
		arrival, err := worker.search.findEarliestArrival(ctx, request)
		if arrival != unreached {
			nextArrival = time.Unix(network.epoch+int64(arrival), 0).In(snapshot.Timetable.Location)
		}
		return err
	})
	return nextArrival, err
}
