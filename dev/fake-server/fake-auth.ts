import { randomInt } from 'node:crypto';

import type { ApiSchemas } from '@/data/api/api-error';
import { PLANS } from '@/domain/plans/limits';

import { createEmptyResponse, createErrorResponse, type FakeRoute } from './fake-route';
import { type FakeUsers, getBearerToken } from './fake-users';

const CODE_LENGTH = 8;
const RESEND_INTERVAL_SECONDS = 30;

const STATUS_BY_REASON = {
  wrong_code: 400,
  expired_code: 400,
  wrong_password: 400,
  invalid_receipt: 400,
  reauthentication_required: 403,
  invalid_request: 422,
  too_many_attempts: 429,
  purchases_unavailable: 501,
  service_down: 503,
};

interface Failure extends Pick<ApiSchemas['ErrorBody'], 'field' | 'retryAfterSeconds'> {
  reason: keyof typeof STATUS_BY_REASON;
}

function createFailureResponse(failure: Failure): Response {
  return createErrorResponse(STATUS_BY_REASON[failure.reason], failure);
}

/** Holds sign-in codes, passwords, the account and receipts. */
export class FakeAuth {
  readonly codesByEmail = new Map<string, string>();
  /** While set, every route that changes state returns this failure. */
  forcedFailure: Failure | null = null;

  readonly routes: FakeRoute[] = [
    { method: 'GET', path: /^\/account$/, handleRequest: (request) => Response.json(this.users.requireUser(request)) },
    this.createRoute('POST', /^\/auth\/code\/request$/, (request) => this.requestCode(request)),
    this.createRoute('POST', /^\/auth\/code\/verify$/, (request) => this.verifyCode(request)),
    this.createRoute('POST', /^\/auth\/password$/, (request) => this.signInWithPassword(request)),
    this.createRoute('POST', /^\/auth\/signout$/, async (request) => this.users.closeSession(request)),
    this.createRoute('PUT', /^\/account\/password$/, (request) => this.updatePassword(request)),
    this.createRoute('DELETE', /^\/account$/, async (request) => this.deleteAccount(request)),
    this.createRoute('POST', /^\/billing\/receipts$/, (request) => this.submitReceipt(request)),
  ];

  private readonly passwordsByEmail = new Map<string, string>();
  /** The sessions that a code opened. They can replace a password without the current one. */
  private readonly codeSessionTokens = new Set<string>();

  constructor(private readonly users: FakeUsers) {}

  setPassword(email: string, password: string): void {
    const user = this.users.usersByEmail.get(email);
    if (!user) throw new Error(`No account has the email ${email}`);
    user.hasPassword = true;
    this.passwordsByEmail.set(email, password);
  }

  isPasswordValid(email: string, password: string): boolean {
    return this.passwordsByEmail.get(email) === password;
  }

  /** A `computeBody` that resolves to undefined yields status 204. */
  private createRoute(method: string, path: RegExp, computeBody: (request: Request) => Promise<unknown>): FakeRoute {
    return {
      method,
      path,
      handleRequest: async (request) => {
        if (this.forcedFailure) return createFailureResponse(this.forcedFailure);
        const body = await computeBody(request);
        return body === undefined ? createEmptyResponse() : Response.json(body);
      },
    };
  }

  private async requestCode(request: Request): Promise<ApiSchemas['CodeRequestResult']> {
    const { email }: ApiSchemas['CodeRequest'] = await request.json();
    this.codesByEmail.set(email, String(randomInt(10 ** (CODE_LENGTH - 1), 10 ** CODE_LENGTH)));
    return { resendAfterSeconds: RESEND_INTERVAL_SECONDS };
  }

  private async verifyCode(request: Request): Promise<ApiSchemas['SignInResult']> {
    const { email, code }: ApiSchemas['CodeCredentials'] = await request.json();
    if (!this.codesByEmail.has(email)) throw createFailureResponse({ reason: 'expired_code' });
    if (this.codesByEmail.get(email) !== code) throw createFailureResponse({ reason: 'wrong_code' });
    this.codesByEmail.delete(email);
    const session = this.users.openSession(email);
    this.codeSessionTokens.add(session.token);
    return session;
  }

  private async signInWithPassword(request: Request): Promise<ApiSchemas['SignInResult']> {
    const { email, password }: ApiSchemas['PasswordCredentials'] = await request.json();
    if (!this.isPasswordValid(email, password)) throw createFailureResponse({ reason: 'wrong_password' });
    return this.users.openSession(email);
  }

  private async updatePassword(request: Request): Promise<ApiSchemas['User']> {
    const user = this.users.requireUser(request);
    const { password, currentPassword }: ApiSchemas['PasswordUpdate'] = await request.json();
    if (currentPassword) {
      if (!this.isPasswordValid(user.email, currentPassword)) throw createFailureResponse({ reason: 'wrong_password' });
    } else if (user.hasPassword && !this.codeSessionTokens.has(getBearerToken(request))) {
      throw createFailureResponse({ reason: 'reauthentication_required' });
    }
    this.setPassword(user.email, password);
    return user;
  }

  private deleteAccount(request: Request): void {
    const user = this.users.requireUser(request);
    this.passwordsByEmail.delete(user.email);
    this.users.deleteUser(user);
  }

  private async submitReceipt(request: Request): Promise<ApiSchemas['User']> {
    const user = this.users.requireUser(request);
    const { receipt }: ApiSchemas['ReceiptSubmission'] = await request.json();
    const plan = PLANS.find((candidate) => receipt.startsWith(`fake:${candidate}:`));
    if (!plan) throw createFailureResponse({ reason: 'invalid_receipt' });
    user.plan = plan;
    user.planExpiresAt = receipt.slice(`fake:${plan}:`.length);
    return user;
  }
}
