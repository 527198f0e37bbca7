import { randomUUID } from 'node:crypto';

import type { BrowserContext } from '@playwright/test';

import { encodePatternPayload } from '@/data/records/documents';
import type { Pattern } from '@/domain/pattern/types';
import type { Plan } from '@/domain/plans/limits';
import type { Session } from '@/stores/session';

import { API_URL } from './environment';

export async function callApi(method: string, path: string, body?: unknown, session?: Session) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', ...(session && { Authorization: `Bearer ${session.token}` }) },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createEmail() {
  return `artist-${randomUUID().slice(0, 8)}@picot.test`;
}

export function createAccount(plan: Plan, email = createEmail()): Promise<Session> {
  return callApi('POST', '/dev/users', { email, plan });
}

/** Overwrites a record on the server. A null `payload` deletes it. */
export function pushChange(session: Session, entity: string, entityId: string, payload: unknown) {
  const change = {
    id: randomUUID(),
    entity,
    entityId,
    op: payload ? 'upsert' : 'delete',
    payload,
    baseVersion: 0,
    force: true,
    queuedAt: new Date().toISOString(),
  };
  return callApi('POST', '/sync/push', { changes: [change] }, session);
}

/** Returns the payloads of the account's `entity` records, as the server holds them. */
export async function fetchPayloads(session: Session, entity: string) {
  const { records } = await callApi('GET', '/sync', undefined, session);
  return records.filter((record) => record.entity === entity).map(({ payload }) => payload);
}

/** Stores the record on the server, from which the app pulls it. Returns its id. */
export async function seedRecord(session: Session, entity: string, payload: unknown, entityId: string = randomUUID()) {
  await pushChange(session, entity, entityId, payload);
  return entityId;
}

export function seedPattern(session: Session, pattern: Pattern) {
  return seedRecord(session, 'pattern', encodePatternPayload(pattern));
}

/** Makes the first page of `context` start signed in. */
export function installSession(context: BrowserContext, session: Session) {
  return context.addInitScript(
    (value) => {
      if (location.protocol === 'http:' && !localStorage.getItem('picot.session'))
        localStorage.setItem('picot.session', value);
    },
    JSON.stringify({ state: { session }, version: 0 }),
  );
}
