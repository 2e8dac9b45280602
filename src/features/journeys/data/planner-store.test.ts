import { DEPART_NOW } from '../domain/search';
import { createPlannerStore } from './planner-store';

function startSearchAfter(previous, next) {
  const store = createPlannerStore();
  store.getState().setEndpoints(previous);
  store.getState().setSearchTime({ time: 1, arriveBy: true });
  store.getState().startSearch(next);
  return store.getState();
}

test('a new destination keeps the origin', () => {
  const { endpoints } = startSearchAfter({ from: 'A', to: 'B' }, { to: 'C' });
  expect(endpoints).toEqual({ from: 'A', to: 'C' });
});

test('starting from the previous destination clears the destination', () => {
  const { endpoints } = startSearchAfter({ from: 'A', to: 'B' }, { from: 'B' });
  expect(endpoints).toEqual({ from: 'B' });
});

test('a new search departs now', () => {
  expect(startSearchAfter({}, { to: 'C' }).searchTime).toEqual(DEPART_NOW);
});
