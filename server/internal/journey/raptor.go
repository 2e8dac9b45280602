package journey

import (
	"context"
	"math"
	"slices"
)

// MaxTransfers is the highest number of transfers in a journey.
const MaxTransfers = 7

const (
	// roundCount is the number of RAPTOR rounds. Round k finds the journeys with k transfers.
	roundCount = MaxTransfers + 1
	// unreached is later than any time, and leaves room to add a duration or to be negated.
	unreached int32 = math.MaxInt32 / 2
	noStep    int32 = -1
)

// roundTimes holds one time for each round. Invariant: no entry is later than the one before it.
type roundTimes [roundCount]int32

var unreachedTimes = roundTimes(slices.Repeat([]int32{unreached}, roundCount))

func (t *roundTimes) improve(round int, time int32) {
	for ; round < roundCount && time < t[round]; round++ {
		t[round] = time
	}
}

// label is a time at which a partial journey reaches a node, and the round in which it does.
type label struct {
	time, round int32
}

// improve replaces the label unless it dominates the given time and round. Within one run this keeps the earliest
// time. Across runs it may forget a label of a later round, which costs some pruning but never a journey.
func (l *label) improve(round int, time int32) bool {
	if time >= l.time && int32(round) >= l.round {
		return false
	}
	*l = label{time: time, round: int32(round)}
	return true
}

type nodeLabels struct {
	// arrival is when a ride gets here, and ready is when the rider can board the next one here.
	arrival, ready label
}

// step is one ride of a partial journey, linked to the step before it.
type step struct {
	route, rank, entry, exit, previous int32
}

// raptor runs the rounds of RAPTOR (Delling, Pajor, Werneck: Round-Based Public Transit Routing, 2012).
// Labels are kept until the next reset, so runs with decreasing start times form a range query (rRAPTOR).
// All times are search times of its direction.
type raptor struct {
	network           *network
	direction         direction
	ticketCoveredOnly bool
	sources, targets  []transfer
	// deadlines holds, for each node, the latest time at which a label is of use. The caller sets it.
	deadlines []int32
	remaining []int32
	bounds    roundTimes

	labels []nodeLabels
	// targetTimes holds the earliest arrival at the target, the last walk included.
	targetTimes roundTimes
	// targetSteps holds the last step of the journey of each round, or noStep if the last run did not improve it.
	targetSteps [roundCount]int32
	steps       []step

	// ready marks the nodes to board at in this round, and arrived those that this round has improved.
	ready, arrived markSet
	queue          routeQueue
}

// reset prepares a new search. It reuses the memory of the previous one.
func (r *raptor) reset(network *network, direction direction, ticketCoveredOnly bool, sources, targets []transfer) {
	r.network, r.direction, r.ticketCoveredOnly = network, direction, ticketCoveredOnly
	r.sources, r.targets = sources, targets
	nodeCount := len(network.graph.nodes)
	r.labels = fillSlice(r.labels, nodeCount, nodeLabels{arrival: label{time: unreached}, ready: label{time: unreached}})
	r.targetTimes, r.bounds = unreachedTimes, unreachedTimes
	r.ready.reset(nodeCount)
	r.arrived.reset(nodeCount)
	r.queue.reset(len(network.routes))
}

// runRounds searches from the sources at startTime. It returns the error of ctx if that ends first.
func (r *raptor) runRounds(ctx context.Context, startTime int32) error {
	r.steps = r.steps[:0]
	for round := range r.targetSteps {
		r.targetSteps[round] = noStep
	}
	for _, source := range r.sources {
		r.improveReady(0, source.node, startTime+source.seconds, noStep)
	}
	for round := 0; len(r.ready.nodes) > 0; round++ {
		if err := ctx.Err(); err != nil {
			return err
		}
		r.scanRoutes(round)
		r.ready.clear()
		r.updateTarget(round)
		if round < MaxTransfers {
			r.relaxTransfers(round)
		}
		r.arrived.clear()
	}
	return nil
}

func (r *raptor) scanRoutes(round int) {
	for _, node := range r.ready.nodes {
		for _, visit := range r.network.getVisits(r.direction, node) {
			r.queue.add(visit)
		}
	}
	for _, route := range r.queue.routes {
		r.scanRoute(round, route, r.queue.spans[route])
	}
	r.queue.clear()
}

// scanRoute rides along a route, always on the earliest run that can be caught at a marked node.
func (r *raptor) scanRoute(round int, routeIndex int32, marked span) {
	route, direction := &r.network.routes[routeIndex], r.direction
	var current *routeRun
	boarding := step{route: routeIndex, rank: int32(len(route.runs))}
	for index := int(marked.first); index < len(route.stops); index++ {
		position := direction.convertIndex(index, len(route.stops))
		stop := &route.stops[position]
		if r.ticketCoveredOnly && !stop.isTicketCovered {
			current, boarding.rank = nil, int32(len(route.runs))
			continue
		}
		if current == nil && index > int(marked.last) {
			return
		}
		if current != nil && stop.canEnter[direction.reverse()] {
			time := current.getExitTime(direction, position)
			if time+r.remaining[stop.node] > r.bounds[round] {
				current = nil
			} else if time <= r.deadlines[stop.node] && r.labels[stop.node].arrival.improve(round, time) {
				boarding.exit = int32(position)
				r.arrived.add(stop.node, mark{time: time, step: int32(len(r.steps))})
				r.steps = append(r.steps, boarding)
			}
		}
		if ready := r.ready.marks[stop.node]; ready.time != unreached && stop.canEnter[direction] {
			if rank := route.findEarliestRun(direction, position, ready.time, int(boarding.rank)); rank < int(boarding.rank) {
				current = route.getRun(direction, rank)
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

// relaxTransfers starts only from arrivals by vehicle, so a journey never has two walks in a row.
func (r *raptor) relaxTransfers(round int) {
	for _, node := range r.arrived.nodes {
		arrival := r.arrived.marks[node]
		for _, transfer := range r.network.graph.transfers[r.direction][node] {
			r.improveReady(round+1, transfer.node, arrival.time+transfer.seconds, arrival.step)
		}
	}
}

func (r *raptor) improveReady(round int, node nodeIndex, time, step int32) {
	if r.isInTime(round, node, time) && r.labels[node].ready.improve(round, time) {
		r.ready.add(node, mark{time: time, step: step})
	}
}

// isInTime is RAPTOR's target pruning. It keeps ties, so every journey that equals the best one has labels.
func (r *raptor) isInTime(round int, node nodeIndex, time int32) bool {
	return time+r.remaining[node] <= r.bounds[round] && time <= r.deadlines[node]
}

// collectRides returns, in the order of travel, the rides of the journey that the last run found in round.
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
