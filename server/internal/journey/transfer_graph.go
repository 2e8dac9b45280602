package journey

import (
	"slices"

	"bimmel/server/internal/timetable"
)

// maxRuleNodesPerStop bounds the transfers at a stop, whose number is quadratic in its nodes.
const maxRuleNodesPerStop = 200

// nodeIndex identifies what RAPTOR calls a stop. Node i is platform i. Further nodes stand for one trip or one
// line at a platform where transfers.txt has a rule for it, so that a transfer time depends only on its two nodes.
type nodeIndex int32

// transfer is a footpath in RAPTOR's terms. A change on one platform is a transfer from a node to itself.
type transfer struct {
	node    nodeIndex
	seconds int32
}

// transferGraph holds the nodes and transfers of one timetable. It is immutable.
type transferGraph struct {
	timetable *timetable.Timetable
	nodes     []timetable.TransferEnd
	// stops holds the stop of each node.
	stops []timetable.StopIndex
	// transfers holds the outgoing transfers of each node for forward, and the incoming ones for backward.
	transfers [directionCount]adjacency[transfer]

	ruleNodes           map[timetable.TransferEnd]nodeIndex
	ruleNodesByPlatform map[timetable.PlatformIndex][]nodeIndex
	hasTripRule         []bool
}

func buildTransferGraph(tt *timetable.Timetable) *transferGraph {
	graph := &transferGraph{
		timetable:           tt,
		ruleNodes:           map[timetable.TransferEnd]nodeIndex{},
		ruleNodesByPlatform: map[timetable.PlatformIndex][]nodeIndex{},
		hasTripRule:         make([]bool, len(tt.Trips)),
	}
	for platform := range timetable.PlatformIndex(len(tt.Platforms)) {
		graph.nodes = append(graph.nodes, timetable.TransferEnd{Platform: platform, Trip: timetable.AnyTrip, Line: timetable.AnyLine})
	}
	graph.addRuleNodes()
	for _, end := range graph.nodes {
		graph.stops = append(graph.stops, tt.Platforms[end.Platform].Stop)
	}
	outgoing, incoming := make([][]transfer, len(graph.nodes)), make([][]transfer, len(graph.nodes))
	for from, end := range graph.nodes {
		for _, to := range graph.findTransferTargets(end.Platform) {
			if seconds, ok := tt.FindMinTransferBetween(end, graph.nodes[to]); ok {
				outgoing[from] = append(outgoing[from], transfer{node: to, seconds: seconds})
				incoming[to] = append(incoming[to], transfer{node: nodeIndex(from), seconds: seconds})
			}
		}
	}
	graph.transfers[forward], graph.transfers[backward] = newAdjacency(outgoing), newAdjacency(incoming)
	return graph
}

// addRuleNodes takes the rules that forbid or lengthen a transfer first, so that maxRuleNodesPerStop rather loses
// a connection than offers an impossible one.
func (g *transferGraph) addRuleNodes() {
	tt := g.timetable
	var stricter, others []timetable.TransferRule
	for platform := range timetable.PlatformIndex(len(tt.Platforms)) {
		for _, rule := range tt.TransferRulesFrom(platform) {
			usual, isPossible := tt.FindMinTransferBetween(g.nodes[rule.From], g.nodes[rule.To])
			if isPossible && (rule.MinTransfer == timetable.TransferForbidden || rule.MinTransfer > usual) {
				stricter = append(stricter, rule)
			} else {
				others = append(others, rule)
			}
		}
	}
	nodeCounts := make([]int, len(tt.Stops))
	for _, rule := range slices.Concat(stricter, others) {
		for _, end := range [...]timetable.TransferEnd{
			{Platform: rule.From, Trip: rule.FromTrip, Line: rule.FromLine},
			{Platform: rule.To, Trip: rule.ToTrip, Line: rule.ToLine},
		} {
			if stop := tt.Platforms[end.Platform].Stop; nodeCounts[stop] < maxRuleNodesPerStop && g.addRuleNode(end) {
				nodeCounts[stop]++
			}
		}
	}
}

// addRuleNode reports whether end needed a new node.
func (g *transferGraph) addRuleNode(end timetable.TransferEnd) bool {
	if end.Trip != timetable.AnyTrip {
		// A rule for a station is repeated for each of its platforms, of which the trip uses one.
		pattern := g.timetable.PatternOf(end.Trip)
		if !slices.Contains(pattern.Platforms, end.Platform) {
			return false
		}
		end.Line, g.hasTripRule[end.Trip] = pattern.Line, true
	}
	if _, exists := g.ruleNodes[end]; exists || end.Line == timetable.AnyLine {
		return false
	}
	node := nodeIndex(len(g.nodes))
	g.nodes = append(g.nodes, end)
	g.ruleNodes[end] = node
	g.ruleNodesByPlatform[end.Platform] = append(g.ruleNodesByPlatform[end.Platform], node)
	return true
}

func (g *transferGraph) getTransfers(direction direction, node nodeIndex) []transfer {
	return g.transfers[direction].getList(int32(node))
}

// findTransferTargets returns the nodes that a transfer from platform may lead to.
func (g *transferGraph) findTransferTargets(platform timetable.PlatformIndex) []nodeIndex {
	targets := g.appendNodes(nil, platform)
	for _, footpath := range g.timetable.Platforms[platform].Footpaths {
		targets = g.appendNodes(targets, footpath.Platform)
	}
	for _, rule := range g.timetable.TransferRulesFrom(platform) {
		if !slices.Contains(targets, nodeIndex(rule.To)) {
			targets = g.appendNodes(targets, rule.To)
		}
	}
	return targets
}

// appendNodes appends every node of platform to nodes.
func (g *transferGraph) appendNodes(nodes []nodeIndex, platform timetable.PlatformIndex) []nodeIndex {
	return append(append(nodes, nodeIndex(platform)), g.ruleNodesByPlatform[platform]...)
}

// findNode returns the most specific node for a trip at a platform.
func (g *transferGraph) findNode(end timetable.TransferEnd) nodeIndex {
	if node, ok := g.ruleNodes[end]; ok {
		return node
	}
	end.Trip = timetable.AnyTrip
	if node, ok := g.ruleNodes[end]; ok {
		return node
	}
	return nodeIndex(end.Platform)
}
