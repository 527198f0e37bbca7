import type { FakeRoute } from './fake-route';
import type { FakeUsers } from './fake-users';

/** Holds sign-in codes, passwords, the account and receipts. */
export class FakeAuth {
  readonly routes: FakeRoute[] = [];

  constructor(private readonly users: FakeUsers) {}
}
