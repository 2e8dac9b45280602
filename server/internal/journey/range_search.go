package journey

import (
	"cmp"
	"context"
	"slices"
)

// maxSlowdownSeconds limits the cost of fewer transfers: a journey is dropped if another one leaves no earlier
// and arrives more than this much sooner.
const maxSlowdownSeconds = 30 * 60

// searchRequest is a Query in terms of a network. The comments in this file describe a forward request; a backward
// request is its mirror image.
type searchRequest struct {
	network           *network
	direction         direction
	ticketCoveredOnly bool
	sources, targets  []transfer
	// startTime is the earliest departure, as a search time of direction.
	startTime int32
	// deadlines holds blocked for each node that the rider cannot use, and noDeadline for the others.
	deadlines []deadline
}

// candidate is an arrival time at which a Pareto-optimal journey ends.
type candidate struct {
	arrival int32
	// deadlines prunes the backward search: the rider cannot be at a node earlier than the probe was.
	deadlines []deadline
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
// Invariant: the arrival time of each optimal journey is found by the probe at the start time, or by the probe just
// after the departure of an optimal journey that arrives earlier. None is therefore skipped.
type rangeSearch struct {
	request    searchRequest
	candidates []candidate
	options    []option

	// The fields below keep their memory between requests.
	probe, profile      raptor
	lowerBounds         lowerBounds
	zeros               []int32
	shortlist, mirrored []deadline
}

// findOptions returns the first limit options by arrival, and among equal arrivals by transfers.
func (s *rangeSearch) findOptions(ctx context.Context, request searchRequest, limit int) ([]option, error) {
	s.start(request)
	s.profile.reset(&s.request, request.direction.reverse())
	s.zeros = fillSlice(s.zeros, len(request.deadlines), 0)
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
	s.start(request)
	err := s.runProbe(ctx, request.startTime)
	return s.probe.targetTimes[MaxTransfers], err
}

func (s *rangeSearch) start(request searchRequest) {
	s.request, s.candidates, s.options, s.mirrored = request, nil, nil, s.mirrored[:0]
	s.lowerBounds.compute(request.network, request.direction, request.targets)
}

// release drops the references to the network, so that an idle search does not keep a replaced timetable alive.
func (s *rangeSearch) release() {
	s.request, s.candidates, s.options = searchRequest{}, nil, nil
	s.probe.network, s.profile.network = nil, nil
}

// runProbe finds the earliest arrival of each round from departure.
func (s *rangeSearch) runProbe(ctx context.Context, departure int32) error {
	request := &s.request
	bounds := newRoundTimes(request.network.horizons[request.direction])
	for _, option := range s.options {
		// The probe after an option that leaves later covers all journeys with as many transfers or more.
		if option.departure >= departure {
			bounds.improve(len(option.rides)-1, -unreached)
			bounds.improve(0, option.arrival+maxSlowdownSeconds)
		}
	}
	if len(s.options) > 0 {
		// The next journey mostly changes where an earlier one does. Trying only those nodes first is cheap, and
		// its result bounds the full probe from the first round on.
		s.probe.reset(request, request.direction)
		if err := s.probe.runRounds(ctx, departure, pruning{s.buildShortlist(), s.lowerBounds.byNode, bounds}); err != nil {
			return err
		}
		bounds = s.probe.bounds
		bounds.improve(0, s.probe.targetTimes[MaxTransfers]+maxSlowdownSeconds)
	}
	s.probe.reset(request, request.direction)
	return s.probe.runRounds(ctx, departure, pruning{request.deadlines, s.lowerBounds.byNode, bounds})
}

// buildShortlist returns deadlines that permit only the nodes at and near which the options board and alight.
func (s *rangeSearch) buildShortlist() []deadline {
	request := &s.request
	s.shortlist = fillSlice(s.shortlist, len(request.deadlines), blocked)
	for _, option := range s.options {
		for _, ride := range option.rides {
			for _, node := range [...]nodeIndex{ride.getBoardingNode(), ride.getAlightingNode()} {
				s.shortlist[node] = request.deadlines[node]
				for _, transfer := range request.network.graph.getTransfers(forward, node) {
					s.shortlist[transfer.node] = request.deadlines[transfer.node]
				}
			}
		}
	}
	return s.shortlist
}

// addCandidates probes from departure and queues its arrivals that are later than lastArrival.
func (s *rangeSearch) addCandidates(ctx context.Context, departure, lastArrival int32) error {
	isProbed := slices.ContainsFunc(s.options, func(o option) bool { return o.departure+1 == departure && o.arrival < lastArrival })
	if isProbed {
		return nil
	}
	if err := s.runProbe(ctx, departure); err != nil {
		return err
	}
	deadlines := s.mirrorProbeLabels()
	latestArrival := s.probe.targetTimes[MaxTransfers] + maxSlowdownSeconds
	for round, arrival := range s.probe.targetTimes {
		if s.probe.targetSteps[round] != noStep && arrival > lastArrival && arrival <= latestArrival {
			s.insertCandidate(candidate{arrival: arrival, deadlines: deadlines})
		}
	}
	return nil
}

// mirrorProbeLabels turns the labels of the last probe into deadlines for the backward search.
func (s *rangeSearch) mirrorProbeLabels() []deadline {
	start := len(s.mirrored)
	for node, arrival := range s.probe.arrivalLabels {
		s.mirrored = append(s.mirrored, deadline{arrival: -s.probe.readyLabels[node].time, ready: -arrival.time})
	}
	return s.mirrored[start:]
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
	for node, other := range added.deadlines {
		merged[node] = deadline{arrival: max(merged[node].arrival, other.arrival), ready: max(merged[node].ready, other.ready)}
	}
	s.candidates[index].deadlines = merged
}

// addOptions searches backward from the candidate. It records and returns the journeys that no earlier one
// dominates: the profile's labels and target times reject the others.
func (s *rangeSearch) addOptions(ctx context.Context, candidate candidate) ([]option, error) {
	for _, option := range s.options {
		if option.arrival+maxSlowdownSeconds < candidate.arrival {
			s.profile.targetTimes.improve(0, -option.departure)
		}
	}
	bounds := s.profile.targetTimes
	bounds.improve(0, -s.request.startTime)
	if err := s.profile.runRounds(ctx, -candidate.arrival, pruning{candidate.deadlines, s.zeros, bounds}); err != nil {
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
