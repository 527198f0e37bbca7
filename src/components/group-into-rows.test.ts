import { groupIntoRows } from './group-into-rows';

const isAd = (item: string) => item === 'ad';

test('a row holds at most columnCount items', () => {
  expect(groupIntoRows(['a', 'b', 'c'], 2, isAd)).toEqual([['a', 'b'], ['c']]);
});

test('a full-width item has a row to itself', () => {
  expect(groupIntoRows(['a', 'ad', 'b'], 2, isAd)).toEqual([['a'], ['ad'], ['b']]);
});
