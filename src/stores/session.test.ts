import { getItem } from 'expo-secure-store';

import { expireSession, getEffectivePlan, getSessionToken, startSession } from './session';

const USER = { id: 'user', email: 'artist@picot.test', plan: 'pro', planExpiresAt: null, hasPassword: false };

test('the token is kept in the secure store', () => {
  startSession({ token: 'secret-token', user: USER });
  expect(getItem('picot.session')).toContain('secret-token');
});

test('a refusal of an earlier token keeps the current session', () => {
  startSession({ token: 'current', user: USER });
  expireSession('earlier');
  expect(getSessionToken()).toBe('current');
});

test('an expired plan counts as Free', () => {
  expect(getEffectivePlan({ ...USER, planExpiresAt: '2020-01-01T00:00:00Z' })).toBe('free');
});
