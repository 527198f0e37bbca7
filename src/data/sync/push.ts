import { applyAcceptance, applyRefusal, claimBatch, type PendingChange } from './change-queue';
import { callApi, emitSyncChanges, type SyncContext } from './sync-context';
import type { ApiClient } from '../api/api-client';
import type { ApiSchemas } from '../api/api-error';
import { enforceRequestTimeout } from '../api/request-timeout';

type ApiChange = ApiSchemas['PushRequest']['changes'][number];

function encodeChange({ fields, isForced, ...change }: PendingChange): ApiChange {
  // "Keep mine" must not replace an edit that reached the server after the user compared the versions.
  const forceOptions = isForced ? { force: true, reviewedVersion: change.baseVersion } : { force: false };
  // `payload` was encoded from a document of `change.entity`.
  return { ...change, ...forceOptions } as ApiChange;
}

/** A refusal has an error status, but the same body as a success. */
async function sendBatch(api: ApiClient, batch: readonly PendingChange[]): Promise<ApiSchemas['PushResult']> {
  const changes = batch.map(encodeChange);
  const { data, error, response } = await enforceRequestTimeout(api.POST('/sync/push', { body: { changes } }));
  const body = data ?? error;
  if (typeof body === 'object' && 'accepted' in body) return body;
  throw new Error(`POST /sync/push returned status ${response.status} without a result`);
}

async function pushBatch(context: SyncContext, batch: readonly PendingChange[]): Promise<void> {
  const { database, refusedIds } = context;
  const { accepted, refusal } = await callApi(context, (api) => sendBatch(api, batch));
  // The server applies the changes in order, and stops at the first refusal.
  const acceptedChanges = batch.slice(0, accepted.length);
  const refusedChange = batch[accepted.length];
  await database.runTransaction(async (connection) => {
    for (const [index, change] of acceptedChanges.entries()) {
      await applyAcceptance(database, connection, change, accepted[index].version);
    }
    if (refusal) await applyRefusal(database, connection, refusedChange, refusal);
  });
  // A deletion may make room for a record that exceeded a plan limit.
  if (acceptedChanges.some((change) => change.op === 'delete')) refusedIds.clear();
  if (refusal && refusal.reason !== 'version_conflict') refusedIds.add(refusedChange.id);
  emitSyncChanges(database, batch);
}

/** Sends the queue until only conflicts and refused changes remain. When it resolves, every outcome is known. */
export async function pushChanges(context: SyncContext): Promise<void> {
  let batch = await claimBatch(context);
  while (batch.length > 0) {
    await pushBatch(context, batch);
    batch = await claimBatch(context);
  }
}
