import { test as base, expect } from '@playwright/test';

import type { Plan } from '@/domain/plans/limits';
import type { Session } from '@/stores/session';

import { createAccount, installSession } from './accounts';

interface Fixtures {
  /** Creates a new account and signs `page` in to it. Call it before `page.goto`. */
  signIn: (plan?: Plan) => Promise<Session>;
  pageErrorCheck: void;
}

export const test = base.extend<Fixtures>({
  signIn: async ({ context }, provideFixture) => {
    await provideFixture(async (plan = 'pro') => {
      const session = await createAccount(plan);
      await installSession(context, session);
      return session;
    });
  },
  pageErrorCheck: [
    async ({ context }, provideFixture) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      await provideFixture();
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
