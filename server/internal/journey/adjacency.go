package journey

import "slices"

// adjacency holds one list for each vertex, all in one block of memory (compressed sparse rows).
type adjacency[T any] struct {
	offsets []int32
	entries []T
}

func newAdjacency[T any](lists [][]T) adjacency[T] {
	offsets := make([]int32, len(lists)+1)
	for vertex, list := range lists {
		offsets[vertex+1] = offsets[vertex] + int32(len(list))
	}
	return adjacency[T]{offsets: offsets, entries: slices.Concat(lists...)}
}

func (a *adjacency[T]) getList(vertex int32) []T {
	return a.entries[a.offsets[vertex]:a.offsets[vertex+1]]
}
