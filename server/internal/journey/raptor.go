package journey

import (
	"context"
	"slices"
)

// MaxTransfers is the highest number of transfers in a journey.
const MaxTransfers = 7

// step is one ride of a partial journey, linked to the step before it.
type step struct {
	route, rank, entry, exit, previous int32
}

// deadline holds the latest useful time to arrive at a node, and to board there.
type deadline struct {
	arrival, ready int32
}

var (
	// noDeadline permits a node at any time, and blocked at none.
	noDeadline = deadline{arrival: unreached, ready: unreached}
	blocked    = deadline{arrival: -unreached, ready: -unreached}
)

// pruning tells RAPTOR which labels cannot lead to a journey of interest. Ties are kept, so every journey that
// equals the best one leaves labels.
type pruning struct {
	// deadlines holds the latest useful times at each node.
	deadlines []deadline
	// remaining holds a lower bound on the time from each node to the target.
	remaining []int32
	// bounds holds the latest useful arrival at the target in each round. Each journey found lowers it.
	bounds roundTimes
}

// raptor runs the rounds of RAPTOR (Delling, Pajor, Werneck: Round-Based Public Transit Routing, 2012).
// Labels are kept until the next reset, so calls of runRounds with decreasing start times form a range query
// (rRAPTOR). All times are search times of its direction.
type raptor struct {
	network           *network
	direction         direction
	ticketCoveredOnly bool
	sources, targets  []transfer
	// targetRoutes lists the routes that a rider can leave at a target. servesTarget holds the same by route index.
	targetRoutes []int32
	servesTarget []bool
	pruning

	// arrivalLabels holds when a ride gets to each node, and readyLabels when the rider can board there.
	arrivalLabels, readyLabels []label
	// targetTimes holds the earliest arrival at the target, the last walk included.
	targetTimes roundTimes
	// targetSteps holds the last step of the journey of each round, or noStep if the last call did not improve it.
	targetSteps [roundCount]int32
	steps       []step

	// ready marks the nodes to board at in this round, and arrived those that this round has improved.
	ready, arrived markSet
	queue          routeQueue
}

// reset prepares a new search in the memory of the previous one. Against the direction of request, the search leads
// from its targets to its sources.
func (r *raptor) reset(request *searchRequest, direction direction) {
	r.network, r.direction, r.ticketCoveredOnly = request.network, direction, request.ticketCoveredOnly
	r.sources, r.targets = request.sources, request.targets
	if direction != request.direction {
		r.sources, r.targets = r.targets, r.sources
	}
	nodeCount := len(r.network.graph.nodes)
	r.arrivalLabels = fillSlice(r.arrivalLabels, nodeCount, label{time: unreached})
	r.readyLabels = fillSlice(r.readyLabels, nodeCount, label{time: unreached})
	r.targetTimes = newRoundTimes(unreached)
	r.ready.reset(nodeCount)
	r.arrived.reset(nodeCount)
	r.queue.reset(len(r.network.routes))
	r.findTargetRoutes()
}

func (r *raptor) findTargetRoutes() {
	r.servesTarget = fillSlice(r.servesTarget, len(r.network.routes), false)
	r.targetRoutes = r.targetRoutes[:0]
	for _, target := range r.targets {
		for _, visit := range r.network.visits[r.direction.reverse()].getList(int32(target.node)) {
			if !r.servesTarget[visit.route] {
				r.servesTarget[visit.route] = true
				r.targetRoutes = append(r.targetRoutes, visit.route)
			}
		}
	}
}

// runRounds searches from the sources at startTime. It returns the error of ctx if that ends first.
func (r *raptor) runRounds(ctx context.Context, startTime int32, pruning pruning) error {
	r.pruning, r.steps = pruning, r.steps[:0]
	fillSlice(r.targetSteps[:], roundCount, noStep)
	r.relaxTransfers(0, mark{time: startTime, step: noStep}, r.sources)
	for round := 0; len(r.ready.nodes) > 0; round++ {
		if err := ctx.Err(); err != nil {
			return err
		}
		// The routes that serve a target come first, so that their result bounds the others. Those need a further
		// ride, so the bound of the next round applies to them.
		r.queueTargetRoutes()
		r.scanQueuedRoutes(round, r.bounds[round])
		r.updateTarget(round)
		if round < MaxTransfers {
			r.queueOtherRoutes(round)
			r.scanQueuedRoutes(round, r.bounds[round+1])
		}
		r.ready.clear()
		// Transfers start only from arrivals by vehicle, so a journey never has two walks in a row.
		if round < MaxTransfers {
			for _, node := range r.arrived.nodes {
				if arrival := r.arrived.marks[node]; arrival.time+r.remaining[node] <= r.bounds[round+1] {
					r.relaxTransfers(round+1, arrival, r.network.graph.getTransfers(r.direction, node))
				}
			}
		}
		r.arrived.clear()
	}
	return nil
}

// queueTargetRoutes queues the routes that serve a target, each from its first marked node to its last.
func (r *raptor) queueTargetRoutes() {
	for _, routeIndex := range r.targetRoutes {
		stops := r.network.routes[routeIndex].stops
		for position := range stops {
			if r.ready.marks[stops[position].node].time != unreached {
				r.queue.add(visit{route: routeIndex, index: int32(r.direction.convertIndex(position, len(stops)))})
			}
		}
	}
}

// queueOtherRoutes queues the routes that serve no target and may have a useful departure at a marked node.
func (r *raptor) queueOtherRoutes(round int) {
	visits := &r.network.visits[r.direction]
	for _, node := range r.ready.nodes {
		first, last := r.ready.marks[node].time, min(r.bounds[round+1]-r.remaining[node], r.deadlines[node].ready)
		if last < first {
			continue
		}
		slots := newTimeSlots(first, last)
		for _, visit := range visits.getList(int32(node)) {
			if visit.entrySlots&slots != 0 && !r.servesTarget[visit.route] {
				r.queue.add(visit)
			}
		}
	}
}

func (r *raptor) scanQueuedRoutes(round int, bound int32) {
	for _, route := range r.queue.routes {
		r.scanRoute(round, route, bound)
	}
	r.queue.clear()
}

// scanRoute rides along a route, always on the earliest run that can be caught at a marked node. bound is the
// latest useful arrival at the target.
func (r *raptor) scanRoute(round int, routeIndex, bound int32) {
	route, marked, direction := &r.network.routes[routeIndex], r.queue.spans[routeIndex], r.direction
	stops, marks, labels, remaining := route.stops, r.ready.marks, r.arrivalLabels, r.remaining
	var current *routeRun
	boarding := step{route: routeIndex, rank: int32(len(route.runs))}
	previousStart := route.getPreviousStart(direction, len(route.runs))
	for index := int(marked.first); index < len(stops) && (current != nil || index <= int(marked.last)); index++ {
		position := direction.convertIndex(index, len(stops))
		stop := &stops[position]
		node := stop.node
		if r.ticketCoveredOnly && !stop.isTicketCovered {
			current, boarding.rank, previousStart = nil, int32(len(route.runs)), route.getPreviousStart(direction, len(route.runs))
			continue
		}
		if current != nil && stop.canEnter[direction.reverse()] {
			time := current.getExitTime(direction, position)
			if time+remaining[node] > bound {
				// This run and all later ones are too late from here on. boarding.rank keeps them out.
				current = nil
			} else if !labels[node].dominates(round, time) && time <= r.deadlines[node].arrival {
				boarding.exit = int32(position)
				labels[node] = label{time: time, round: int32(round)}
				r.arrived.add(node, mark{time: time, step: int32(len(r.steps))})
				r.steps = append(r.steps, boarding)
			}
		}
		// At most stops the node is not marked, or the run before the current one has certainly left.
		ready := marks[node]
		if ready.time <= previousStart+stop.maxEntryOffset[direction] && stop.canEnter[direction] && ready.time+remaining[node] <= bound {
			if rank := route.findEarliestRun(direction, position, ready.time, int(boarding.rank)); rank < int(boarding.rank) {
				current, previousStart = route.getRun(direction, rank), route.getPreviousStart(direction, rank)
				boarding.rank, boarding.entry, boarding.previous = int32(rank), int32(position), ready.step
			}
		}
	}
}

func (r *raptor) updateTarget(round int) {
	for _, target := range r.targets {
		arrival := r.arrived.marks[target.node]
		if time := arrival.time + target.seconds; time < r.targetTimes[round] && time <= r.bounds[round] {
			r.targetTimes.improve(round, time)
			r.bounds.improve(round, time)
			r.targetSteps[round] = arrival.step
		}
	}
}

// relaxTransfers marks the nodes at which transfers from start let the rider board earlier in round.
func (r *raptor) relaxTransfers(round int, start mark, transfers []transfer) {
	labels, bound := r.readyLabels, r.bounds[round]
	for _, transfer := range transfers {
		node, time := transfer.node, start.time+transfer.seconds
		if !labels[node].dominates(round, time) && time+r.remaining[node] <= bound && time <= r.deadlines[node].ready {
			labels[node] = label{time: time, round: int32(round)}
			r.ready.add(node, mark{time: time, step: start.step})
		}
	}
}

// collectRides returns, in the order of travel, the rides of the journey that the last call found in round.
func (r *raptor) collectRides(round int) []ride {
	rides := make([]ride, 0, round+1)
	for index := r.targetSteps[round]; index != noStep; index = r.steps[index].previous {
		step := r.steps[index]
		route := &r.network.routes[step.route]
		rides = append(rides, ride{
			route:  route,
			run:    route.getRun(r.direction, int(step.rank)),
			board:  int(min(step.entry, step.exit)),
			alight: int(max(step.entry, step.exit)),
		})
	}
	if r.direction == forward {
		slices.Reverse(rides)
	}
	return rides
}
