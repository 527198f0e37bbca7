/** Gives each test login a set of patterns, through the API. */
import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@/data/api/api-error';
import type { paths } from '@/data/api/schema.generated';
import { encodePatternPayload } from '@/data/records/documents';
import { type Plan, PLANS } from '@/domain/plans/limits';
import { createDesignPattern, DESIGNS } from '@/domain/presets/designs';
import createClient from 'openapi-fetch';

/** `server/dev/seed.py` creates the logins. */
const PASSWORD = 'picot-dev-password';

const FEATURED_DESIGN_IDS = [
  'desert-cuff',
  'plum-fringe',
  'poppy-collar',
  'river-gerdan',
  'amulet-bag',
  'low-sun',
  'jade-diamond',
  'wild-rose',
];

/** The Free login stays below its pattern limit. */
const DESIGN_IDS: Record<Plan, string[]> = {
  free: FEATURED_DESIGN_IDS.slice(0, 3),
  pro: FEATURED_DESIGN_IDS,
  premium: [...new Set([...FEATURED_DESIGN_IDS, ...DESIGNS.map((design) => design.id)])],
};

/** Leaves an account unchanged if it has any record, even a deleted one. */
async function seedAccount(baseUrl: string, email: string, designIds: string[]): Promise<void> {
  const api = createClient<paths>({ baseUrl });
  const { token } = await unwrapResponse(api.POST('/auth/password', { body: { email, password: PASSWORD } }));
  const headers = { Authorization: `Bearer ${token}` };
  const { records } = await unwrapResponse(api.GET('/sync', { headers }));
  if (records.length === 0) {
    // Patterns lists the most recent first.
    for (const designId of [...designIds].reverse()) {
      const change = {
        id: randomUUID(),
        entity: 'pattern',
        entityId: randomUUID(),
        op: 'upsert',
        payload: encodePatternPayload(createDesignPattern(designId)),
        baseVersion: 0,
        force: false,
        queuedAt: new Date().toISOString(),
      } as const;
      await unwrapResponse(api.POST('/sync/push', { headers, body: { changes: [change] } }));
    }
  }
  await unwrapResponse(api.POST('/auth/signout', { headers }));
}

/** A login that cannot be seeded, for example because its password was changed, does not stop the others. */
export async function seedPatterns(baseUrl: string): Promise<void> {
  for (const plan of PLANS) {
    const email = `${plan}@picot.test`;
    await seedAccount(baseUrl, email, DESIGN_IDS[plan]).catch((error: Error) =>
      console.warn(`No sample patterns were added to ${email}: ${error.message}`),
    );
  }
}
