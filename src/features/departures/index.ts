export { type BoardRow, listBoardRows } from './domain/board-rows';
export { LineFilterChips } from './presentation/components/line-filter-chips';
export { useBoard } from './presentation/use-board';
export { useDepartureSentence } from './presentation/use-departure-sentence';
export { useUpcomingRows } from './presentation/use-upcoming-rows';
