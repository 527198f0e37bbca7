import * as v from 'valibot';

import { plainStorage } from '@/lib/device-storage';

import { createPersistedStore } from './create-persisted-store';

const schema = v.object({ unit: v.fallback(v.picklist(['cm', 'in']), 'cm'), pace: v.fallback(v.number(), 1) });

test('a new store starts with what an earlier one saved', () => {
  createPersistedStore('saved', schema).setState({ unit: 'in' });
  expect(createPersistedStore('saved', schema).getState()).toEqual({ unit: 'in', pace: 1 });
});

test('only an invalid stored field returns to its default', () => {
  plainStorage.setItem('invalid', JSON.stringify({ state: { unit: 'furlong', pace: 2 }, version: 0 }));
  expect(createPersistedStore('invalid', schema).getState()).toEqual({ unit: 'cm', pace: 2 });
});
