package journey

// refineRides makes the transfers of a journey easier. RAPTOR returns any one of the journeys with equal departure,
// arrival and number of transfers; those three stay as they are.
func refineRides(request *searchRequest, rides []ride) {
	for index := 1; index < len(rides); index++ {
		chooseTransferStop(request, &rides[index-1], &rides[index])
	}
	for index := 1; index < len(rides)-1; index++ {
		chooseMiddleRun(request.network.graph, rides[index-1], &rides[index], rides[index+1])
	}
}

// chooseTransferStop moves the transfer to the stop with the most slack among those that both rides serve.
// It keeps a walk to another stop only if there is none.
func chooseTransferStop(request *searchRequest, inbound, outbound *ride) {
	graph := request.network.graph
	bestSlack := int32(-1)
	if graph.stops[inbound.getAlightingNode()] == graph.stops[outbound.getBoardingNode()] {
		bestSlack = computeSlackSeconds(graph, *inbound, *outbound)
	}
	before, after := *inbound, *outbound
	for before.alight = before.board + 1; request.canRideAt(before.route, before.alight); before.alight++ {
		exit := before.route.stops[before.alight]
		if !exit.canEnter[backward] || request.isBlocked(exit.node) {
			continue
		}
		stop, arrival := graph.stops[exit.node], before.run.getArrival(before.alight)
		for after.board = after.alight - 1; request.canRideAt(after.route, after.board) && after.run.getDeparture(after.board) >= arrival; after.board-- {
			entry := after.route.stops[after.board]
			if graph.stops[entry.node] != stop || !entry.canEnter[forward] || request.isBlocked(entry.node) {
				continue
			}
			if slack := computeSlackSeconds(graph, before, after); slack > bestSlack {
				bestSlack, *inbound, *outbound = slack, before, after
			}
		}
	}
}

// chooseMiddleRun picks the run of the middle ride that leaves the most slack at the tighter of its transfers.
func chooseMiddleRun(graph *transferGraph, inbound ride, middle *ride, outbound ride) {
	computeLowestSlack := func(candidate ride) int32 {
		return min(computeSlackSeconds(graph, inbound, candidate), computeSlackSeconds(graph, candidate, outbound))
	}
	runs, candidate := middle.route.runs, *middle
	first := middle.route.findEarliestRun(forward, middle.board, inbound.run.getArrival(inbound.alight), len(runs))
	for index := first; index < len(runs) && runs[index].getArrival(middle.alight) <= outbound.run.getDeparture(outbound.board); index++ {
		if candidate.run = &runs[index]; computeLowestSlack(candidate) > computeLowestSlack(*middle) {
			*middle = candidate
		}
	}
}

// computeSlackSeconds returns the gap minus the minimum transfer time. It is negative if the transfer is impossible.
func computeSlackSeconds(graph *transferGraph, inbound, outbound ride) int32 {
	for _, transfer := range graph.getTransfers(forward, inbound.getAlightingNode()) {
		if transfer.node == outbound.getBoardingNode() {
			return outbound.run.getDeparture(outbound.board) - inbound.run.getArrival(inbound.alight) - transfer.seconds
		}
	}
	return -1
}

// canRideAt reports whether route has the position and the ticket filter permits riding there.
func (r *searchRequest) canRideAt(route *route, position int) bool {
	return position >= 0 && position < len(route.stops) && (route.stops[position].isTicketCovered || !r.ticketCoveredOnly)
}

func (r *searchRequest) isBlocked(node nodeIndex) bool {
	return r.deadlines[node] == blocked
}
