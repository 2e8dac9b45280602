package journey

import (
	"slices"

	"bimmel/server/internal/timetable"
)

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
	for platform := range timetable.PlatformIndex(len(tt.Platforms)) {
		for _, rule := range tt.TransferRulesFrom(platform) {
			graph.addRuleNode(timetable.TransferEnd{Platform: rule.From, Trip: rule.FromTrip, Line: rule.FromLine})
			graph.addRuleNode(timetable.TransferEnd{Platform: rule.To, Trip: rule.ToTrip, Line: rule.ToLine})
		}
	}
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

func (g *transferGraph) addRuleNode(end timetable.TransferEnd) {
	if end.Trip != timetable.AnyTrip {
		end.Line = g.timetable.PatternOf(end.Trip).Line
		g.hasTripRule[end.Trip] = true
	}
	if _, exists := g.ruleNodes[end]; exists || end.Line == timetable.AnyLine {
		return
	}
	node := nodeIndex(len(g.nodes))
	g.nodes = append(g.nodes, end)
	g.ruleNodes[end] = node
	g.ruleNodesByPlatform[end.Platform] = append(g.ruleNodesByPlatform[end.Platform], node)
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
