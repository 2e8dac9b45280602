package journey

import (
	"cmp"
	"context"
	"slices"
)

// maxSlowdownSeconds limits the cost of fewer transfers: a journey is dropped if another one leaves no earlier
// and arrives more than this much sooner.
const maxSlowdownSeconds = 45 * 60

// searchRequest is a Query in terms of a network. The comments in this file describe a forward request; a backward
// request is its mirror image.
type searchRequest struct {
	network           *network
	direction         direction
	ticketCoveredOnly bool
	sources, targets  []transfer
	// startTime is the earliest departure, as a search time of direction.
	startTime int32
	// deadlines holds the latest permitted time at each node: the end of the network, or -unreached if the
	// rider cannot use the node.
	deadlines []int32
}

// candidate is an arrival time at which a Pareto-optimal journey may end.
type candidate struct {
	arrival int32
	// deadlines prunes the backward run: the rider cannot be at a node earlier than the probe was.
	deadlines []int32
}

// option is a Pareto-optimal journey. Its times are search times of the request.
type option struct {
	departure, arrival int32
	rides              []ride
}

// rangeSearch enumerates the journeys that are Pareto-optimal in departure, arrival and transfers, by arrival.
//
// It runs rRAPTOR backward from the destination, once for each arrival time in ascending order. Forward probes
// (plain RAPTOR) supply those times, so the window grows exactly as far as the service requires.
// Invariant: each optimal journey is found by the probe at the start time, or by the probe just after the
// departure of an optimal journey that arrives earlier. No arrival time is therefore skipped.
type rangeSearch struct {
	probe, profile raptor

	lowerBounds     lowerBounds
	zeros, corridor []int32
	request         searchRequest
	candidates      []candidate
	options         []option
}

// findOptions returns the first limit options by arrival, and among equal arrivals by transfers.
func (s *rangeSearch) findOptions(ctx context.Context, request searchRequest, limit int) ([]option, error) {
	s.request, s.candidates, s.options = request, nil, nil
	s.profile.reset(request.network, request.direction.reverse(), request.ticketCoveredOnly, request.targets, request.sources)
	s.profile.targetTimes.improve(0, -request.startTime+1)
	s.zeros = fillSlice(s.zeros, len(request.deadlines), 0)
	s.profile.remaining = s.zeros
	s.probe.remaining = s.lowerBounds.compute(request.network, request.direction, request.targets)
	if err := s.addCandidates(ctx, request.startTime, -unreached); err != nil {
		return nil, err
	}
	for len(s.candidates) > 0 {
		next := s.candidates[0]
		s.candidates = s.candidates[1:]
		found, err := s.addOptions(ctx, next)
		if err != nil {
			return nil, err
		}
		if len(s.options) >= limit {
			return s.options[:limit], nil
		}
		for _, option := range found {
			if err := s.addCandidates(ctx, option.departure+1, option.arrival); err != nil {
				return nil, err
			}
		}
	}
	return s.options, nil
}

// findEarliestArrival returns the earliest arrival at the targets of request, or unreached.
func (s *rangeSearch) findEarliestArrival(ctx context.Context, request searchRequest) (int32, error) {
	s.request, s.options = request, nil
	s.probe.remaining = s.lowerBounds.compute(request.network, request.direction, request.targets)
	err := s.runProbe(ctx, request.startTime)
	return s.probe.targetTimes[MaxTransfers], err
}

func (s *rangeSearch) runProbe(ctx context.Context, departure int32) error {
	request := &s.request
	bounds := unreachedTimes
	bounds.improve(0, request.network.horizons[request.direction])
	if len(s.options) > 0 {
		s.corridor = fillSlice(s.corridor, len(request.deadlines), -unreached)
		for node, labels := range s.profile.labels {
			if labels.arrival.time != unreached || labels.ready.time != unreached {
				s.corridor[node] = request.deadlines[node]
			}
		}
		s.probe.reset(request.network, request.direction, request.ticketCoveredOnly, request.sources, request.targets)
		s.probe.deadlines, s.probe.bounds = s.corridor, bounds
		if err := s.probe.runRounds(ctx, departure); err != nil {
			return err
		}
		bounds = s.probe.bounds
		bounds.improve(0, bounds[MaxTransfers]+maxSlowdownSeconds)
	}
	s.probe.reset(request.network, request.direction, request.ticketCoveredOnly, request.sources, request.targets)
	s.probe.deadlines, s.probe.bounds = request.deadlines, bounds
	return s.probe.runRounds(ctx, departure)
}

// addCandidates probes from departure and queues its arrivals that are later than lastArrival.
func (s *rangeSearch) addCandidates(ctx context.Context, departure, lastArrival int32) error {
	if err := s.runProbe(ctx, departure); err != nil {
		return err
	}
	deadlines := make([]int32, len(s.probe.labels))
	for node := range deadlines {
		label := &s.probe.labels[node]
		deadlines[node] = -min(label.arrival.time, label.ready.time)
	}
	latestArrival := s.probe.targetTimes[MaxTransfers] + maxSlowdownSeconds
	for round, arrival := range s.probe.targetTimes {
		if s.probe.targetSteps[round] != noStep && arrival > lastArrival && arrival <= latestArrival {
			s.insertCandidate(candidate{arrival: arrival, deadlines: deadlines})
		}
	}
	return nil
}

// insertCandidate keeps candidates ordered by arrival, with one entry for each arrival.
func (s *rangeSearch) insertCandidate(added candidate) {
	index, exists := slices.BinarySearchFunc(s.candidates, added, func(a, b candidate) int {
		return cmp.Compare(a.arrival, b.arrival)
	})
	if !exists {
		s.candidates = slices.Insert(s.candidates, index, added)
		return
	}
	merged := slices.Clone(s.candidates[index].deadlines)
	for node, deadline := range added.deadlines {
		merged[node] = max(merged[node], deadline)
	}
	s.candidates[index].deadlines = merged
}

// addOptions runs backward from the candidate. It records and returns the journeys that no earlier one dominates.
func (s *rangeSearch) addOptions(ctx context.Context, candidate candidate) ([]option, error) {
	for _, option := range s.options {
		if option.arrival+maxSlowdownSeconds < candidate.arrival {
			s.profile.targetTimes.improve(0, -option.departure)
		}
	}
	s.profile.deadlines = candidate.deadlines
	if err := s.profile.runRounds(ctx, -candidate.arrival); err != nil {
		return nil, err
	}
	previousCount := len(s.options)
	for round, step := range s.profile.targetSteps {
		if step != noStep {
			s.options = append(s.options, option{
				departure: -s.profile.targetTimes[round],
				arrival:   candidate.arrival,
				rides:     s.profile.collectRides(round),
			})
		}
	}
	return s.options[previousCount:], nil
}

// release drops the references to the network, so that an idle search does not keep a replaced timetable alive.
func (s *rangeSearch) release() {
	s.request, s.candidates, s.options = searchRequest{}, nil, nil
	s.probe.network, s.profile.network = nil, nil
}
