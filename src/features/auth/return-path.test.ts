import { parseReturnPath } from './return-path';

test.each(['/account', '/s/ABCD2345/weave', '/s/ABCD2345?action=duplicate'])('%s is a path inside the app', (path) => {
  expect(parseReturnPath(path)).toBe(path);
});

test.each([
  [undefined],
  [''],
  ['account'],
  ['https://other.test'],
  ['//other.test'],
  ['/\\other.test'],
  ['/sign-in'],
  [['/a', '/b']],
])('%j is ignored', (returnTo) => {
  expect(parseReturnPath(returnTo)).toBeNull();
});
