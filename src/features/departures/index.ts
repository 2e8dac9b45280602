export { type BoardRow, listBoardRows, toggleLine } from './domain/board-rows';
export { useBoard } from './presentation/use-board';
export { useUpcomingRows } from './presentation/use-upcoming-rows';
