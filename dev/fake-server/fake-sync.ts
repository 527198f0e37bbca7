import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/data/api/api-error';
import { convertColumnsToPayload, type Documents, encodeDocument, type Entity } from '@/data/records/documents';
import type { OpenSocket } from '@/data/sync/live-updates';

import { type Change, FakeRecords, type RecordOf } from './fake-records';
import type { FakeRoute } from './fake-route';
import type { FakeUsers } from './fake-users';

type ChangeListener = (userId: string, record: ApiSchemas['SyncRecord']) => void;

/** Holds the versioned records of `/sync`. */
export class FakeSync {
  /** Records in a pulled page. */
  pageSize = 500;

  readonly routes: FakeRoute[] = [
    { method: 'GET', path: /^\/sync$/, handleRequest: (request) => this.handlePull(request) },
    { method: 'POST', path: /^\/sync\/push$/, handleRequest: (request) => this.handlePush(request) },
  ];

  private readonly recordsByUserId = new Map<string, FakeRecords>();
  private readonly listeners = new Set<ChangeListener>();

  constructor(private readonly users: FakeUsers) {}

  /** Stands in for the WebSocket of `/sync/live`. */
  readonly openSocket: OpenSocket = ({ firstMessage, onMessage, onClose }) => {
    const user = this.users.usersByToken.get(JSON.parse(firstMessage).token);
    if (user?.plan !== 'premium') {
      onClose();
      return () => undefined;
    }
    onMessage();
    return this.subscribeToChanges((userId) => {
      if (userId === user.id) onMessage();
    });
  };

  /** Calls `listener` after each accepted change. Returns the function that unsubscribes. */
  subscribeToChanges(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getRecords(userId: string): FakeRecords {
    const records =
      this.recordsByUserId.get(userId) ??
      new FakeRecords((record) => this.listeners.forEach((listener) => listener(userId, record)));
    this.recordsByUserId.set(userId, records);
    return records;
  }

  /** Returns the record even if it is soft-deleted. */
  findRecord<E extends Entity>(userId: string, entity: E, entityId: string): RecordOf<E> | undefined {
    return this.getRecords(userId).findRecord(entity, entityId);
  }

  /** Stores `document` as if another device had pushed it. */
  saveRecord<E extends Entity>(userId: string, entity: E, entityId: string, document: Documents[E]): void {
    const payload = convertColumnsToPayload(encodeDocument(document));
    this.storeChange(userId, { entity, entityId, op: 'upsert', payload });
  }

  /** Deletes the record as if another device had. */
  deleteRecord(userId: string, entity: Entity, entityId: string): void {
    this.storeChange(userId, { entity, entityId, op: 'delete', payload: null });
  }

  private storeChange(userId: string, change: Pick<Change, 'entity' | 'entityId' | 'op'> & { payload: unknown }): void {
    const queuedAt = new Date().toISOString();
    this.getRecords(userId).storeChange({ ...change, id: randomUUID(), baseVersion: 0, queuedAt } as Change);
  }

  private handlePull(request: Request): Response {
    const since = new URL(request.url).searchParams.get('since') ?? '0';
    return Response.json(this.getRecords(this.users.requireUser(request).id).loadPage(since, this.pageSize));
  }

  private async handlePush(request: Request): Promise<Response> {
    const user = this.users.requireUser(request);
    const { changes }: ApiSchemas['PushRequest'] = await request.json();
    const result = this.getRecords(user.id).applyChanges(changes, user.plan);
    if (!result.refusal) return Response.json(result);
    return Response.json(result, { status: result.refusal.reason === 'plan_limit' ? 403 : 409 });
  }
}
