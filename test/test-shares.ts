import { randomUUID } from 'node:crypto';

import type { Plan } from '@/domain/plans/limits';
import { parseRows } from '@/domain/testing/pattern-rows';

import type { FakeServer } from '../dev/fake-server/fake-server';

export const SHARE_CODE = 'K7MQ2XWD';
export const SHARED_PATTERN = parseRows(['AB', 'BA'], { name: 'Checks' });

/** Shares `SHARED_PATTERN` under `SHARE_CODE` from another account. With `recipientEmail`, it is an invite. */
export function seedShare(
  server: FakeServer,
  { ownerPlan = 'pro', recipientEmail }: { ownerPlan?: Plan; recipientEmail?: string } = {},
) {
  const { user: owner } = server.users.openSession('designer@picot.test', ownerPlan);
  const patternId = randomUUID();
  server.sync.saveRecord(owner.id, 'pattern', patternId, SHARED_PATTERN);
  const kind = recipientEmail ? 'email' : 'code';
  const share = server.shares.createShare(owner, {
    id: randomUUID(),
    patternId,
    kind,
    code: SHARE_CODE,
    recipientEmail,
  });
  return { ...share, owner };
}
