import type { FakeRoute } from './fake-route';
import type { FakeUsers } from './fake-users';

/** Holds the files of `/media`. */
export class FakeMedia {
  readonly routes: FakeRoute[] = [];

  constructor(private readonly users: FakeUsers) {}
}
