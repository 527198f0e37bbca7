import { randomBytes, randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/data/api/api-error';
import type { Pattern } from '@/domain/pattern/types';
import { generateShareCode } from '@/domain/sharing/share-code';
import type { Session } from '@/stores/session';

import { callApi, createAccount, seedPattern } from './accounts';

type ShareOptions = Partial<Pick<ApiSchemas['ShareRequest'], 'kind' | 'recipientEmail'>>;

export function createShare(
  owner: Session,
  patternId: string,
  options: ShareOptions = {},
): Promise<ApiSchemas['Share']> {
  const body = { id: randomUUID(), patternId, kind: 'link', code: generateShareCode(randomBytes), ...options };
  return callApi('POST', '/shares', body, owner);
}

/** Shares `pattern` from a new Pro account. */
export async function seedShare(pattern: Pattern, options?: ShareOptions) {
  const owner = await createAccount('pro');
  return createShare(owner, await seedPattern(owner, pattern), options);
}
