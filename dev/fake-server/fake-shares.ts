import type { FakeRoute } from './fake-route';
import type { FakeSync } from './fake-sync';
import type { FakeUsers } from './fake-users';

/** Holds shares and the Library. */
export class FakeShares {
  readonly routes: FakeRoute[] = [];

  constructor(
    private readonly users: FakeUsers,
    private readonly sync: FakeSync,
  ) {}
}
