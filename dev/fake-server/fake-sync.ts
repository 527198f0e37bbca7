import type { FakeRoute } from './fake-route';
import type { FakeUsers } from './fake-users';

/** Holds the versioned records of `/sync`. */
export class FakeSync {
  readonly routes: FakeRoute[] = [];

  constructor(private readonly users: FakeUsers) {}
}
