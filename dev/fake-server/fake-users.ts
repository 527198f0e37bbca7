import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/data/api/api-error';
import type { Plan } from '@/domain/plans/limits';

import { createErrorResponse } from './fake-route';

type User = ApiSchemas['User'];

/** The accounts and sessions of the in-memory server. */
export class FakeUsers {
  readonly usersByEmail = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();

  /** Creates the account on first use. */
  openSession(email: string, plan: Plan = 'free'): { token: string; user: User } {
    const user = this.usersByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      plan,
      planExpiresAt: null,
      hasPassword: false,
      createdAt: new Date().toISOString(),
    };
    const token = randomUUID();
    this.usersByEmail.set(email, user);
    this.usersByToken.set(token, user);
    return { token, user: { ...user } };
  }

  findUser(request: Request): User | undefined {
    return this.usersByToken.get(request.headers.get('Authorization')?.replace('Bearer ', '') ?? '');
  }

  requireUser(request: Request): User {
    const user = this.findUser(request);
    if (!user) throw createErrorResponse(401, { reason: 'unauthorized' });
    return user;
  }
}
