import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/data/api/api-error';
import type { Plan } from '@/domain/plans/limits';

import { createErrorResponse } from './fake-route';

type User = ApiSchemas['User'];

export function getBearerToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

/** The accounts and sessions of the in-memory server. */
export class FakeUsers {
  readonly usersByEmail = new Map<string, User>();
  readonly usersByToken = new Map<string, User>();
  private readonly deletedAccountTokens = new Set<string>();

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

  closeSession(request: Request): void {
    this.usersByToken.delete(getBearerToken(request));
  }

  /** Also ends every session of `user`. */
  deleteUser(user: User): void {
    this.usersByEmail.delete(user.email);
    for (const [token, { id }] of this.usersByToken) {
      if (id !== user.id) continue;
      this.usersByToken.delete(token);
      this.deletedAccountTokens.add(token);
    }
  }

  findUser(request: Request): User | undefined {
    return this.usersByToken.get(getBearerToken(request));
  }

  requireUser(request: Request): User {
    const user = this.findUser(request);
    if (user) return user;
    const isAccountDeleted = this.deletedAccountTokens.has(getBearerToken(request));
    throw createErrorResponse(401, { reason: isAccountDeleted ? 'account_deleted' : 'unauthorized' });
  }
}
