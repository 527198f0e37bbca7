import type { ApiSchemas } from '@/data/api/api-error';
import type { Entity } from '@/data/records/documents';
import {
  canAddPalette,
  canAddPattern,
  canUseGridSize,
  isPaidPlan,
  type Plan,
  type PlanLimit,
} from '@/domain/plans/limits';

export type Change = ApiSchemas['PushRequest']['changes'][number];
type SyncRecord = ApiSchemas['SyncRecord'];
export type RecordOf<E extends Entity> = Extract<SyncRecord, { entity: E }>;

function canReplaceRecord(change: Change, record: SyncRecord | null): boolean {
  if (!record) return change.baseVersion === 0 || change.force || change.op === 'delete';
  if (change.force) return (change.reviewedVersion ?? record.version) === record.version;
  return change.baseVersion === record.version;
}

/** One account's records, under the rules of `server/picot/sync`. */
export class FakeRecords {
  /** In sequence order. */
  private entries: { sequence: number; record: SyncRecord }[] = [];
  private versionsByChangeId = new Map<string, number>();
  private sequence = 0;
  private purgedSequence = 0;

  constructor(private readonly onChange: (record: SyncRecord) => void) {}

  listRecords(): SyncRecord[] {
    return this.entries.map(({ record }) => record);
  }

  findRecord<E extends Entity>(entity: E, entityId: string): RecordOf<E> | undefined {
    return this.listRecords().find(
      (record): record is RecordOf<E> => record.entity === entity && record.entityId === entityId,
    );
  }

  applyChanges(changes: readonly Change[], plan: Plan): ApiSchemas['PushResult'] {
    const accepted: ApiSchemas['AcceptedChange'][] = [];
    for (const change of changes) {
      const firstVersion = this.versionsByChangeId.get(change.id);
      const refusal = firstVersion === undefined ? this.findRefusal(change, plan) : null;
      if (refusal) return { accepted, refusal: { ...refusal, message: refusal.reason, changeId: change.id } };
      accepted.push({ id: change.id, version: firstVersion ?? this.storeChange(change) });
    }
    return { accepted, refusal: null };
  }

  /** Applies `change` without any check, and returns the new version. */
  storeChange(change: Change): number {
    const { entity, entityId } = change;
    const previousRecord = this.findRecord(entity, entityId);
    const updatedAt = new Date().toISOString();
    const record = {
      entity,
      entityId,
      version: (previousRecord?.version ?? this.purgedSequence) + 1,
      updatedAt,
      deletedAt: change.op === 'delete' ? updatedAt : null,
      payload: change.payload ?? previousRecord?.payload,
    } as SyncRecord;
    this.sequence += 1;
    this.entries = [
      ...this.entries.filter((entry) => entry.record !== previousRecord),
      { sequence: this.sequence, record },
    ];
    this.versionsByChangeId.set(change.id, record.version);
    this.onChange(record);
    return record.version;
  }

  /** Purges every deleted record, as if 30 days had passed. */
  purgeDeletedRecords(): void {
    const sequences = this.entries.filter(({ record }) => record.deletedAt !== null).map(({ sequence }) => sequence);
    this.purgedSequence = Math.max(this.purgedSequence, ...sequences);
    this.entries = this.entries.filter(({ record }) => record.deletedAt === null);
  }

  /** Returns the function that restores the current state. */
  createBackup(): () => void {
    const { entries, sequence, purgedSequence } = this;
    const versionsByChangeId = new Map(this.versionsByChangeId);
    return () => Object.assign(this, { entries, sequence, purgedSequence, versionsByChangeId });
  }

  /** A cursor holds the last sequence number received, and the one at which the last full pull began. */
  loadPage(cursor: string, pageSize: number): ApiSchemas['PullPage'] {
    const [receivedSequence, fullPullSequence = 0] = cursor.split('-').map(Number);
    const knownSequence = Math.max(receivedSequence, fullPullSequence);
    const isRolledBack = knownSequence > this.sequence;
    const isFullPull = receivedSequence === 0 || knownSequence < this.purgedSequence || isRolledBack;
    const newerEntries = this.entries.filter(({ sequence }) => isFullPull || sequence > receivedSequence);
    const hasMore = newerEntries.length > pageSize;
    const lastSequence = hasMore ? newerEntries[pageSize - 1].sequence : this.sequence;
    return {
      records: newerEntries.slice(0, pageSize).map(({ record }) => record),
      cursor: `${lastSequence}-${isFullPull ? this.sequence : fullPullSequence}`,
      hasMore,
      isFullPull,
      isRolledBack,
    };
  }

  private findRefusal(change: Change, plan: Plan): Pick<ApiSchemas['Refusal'], 'reason' | 'record' | 'limit'> | null {
    const record = this.findRecord(change.entity, change.entityId) ?? null;
    if (!canReplaceRecord(change, record)) return { reason: 'version_conflict', record };
    const limit = change.op === 'upsert' ? this.findExceededLimit(change, plan) : null;
    return limit && { reason: 'plan_limit', limit };
  }

  private findExceededLimit(change: Change, plan: Plan): PlanLimit | null {
    const activeRecords = this.listRecords().filter(({ entity, deletedAt }) => entity === change.entity && !deletedAt);
    const record = activeRecords.find(({ entityId }) => entityId === change.entityId);
    if (change.entity === 'pattern' && change.payload) {
      if (!record && !canAddPattern(plan, activeRecords.length)) return 'patternCount';
      const currentSize = record?.entity === 'pattern' ? record.payload : undefined;
      if (!canUseGridSize(plan, change.payload, currentSize)) return 'patternSize';
    }
    if (change.entity === 'palette' && !record && !canAddPalette(plan, activeRecords.length)) return 'paletteCount';
    if (change.entity === 'pdfBranding' && !isPaidPlan(plan)) {
      const currentValues = new Map(Object.entries(record?.payload ?? {}));
      const fields = Object.entries(change.payload ?? {});
      if (fields.some(([name, value]) => value && value !== currentValues.get(name))) return 'pdfBranding';
    }
    return null;
  }
}
