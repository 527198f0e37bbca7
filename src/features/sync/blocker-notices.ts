import { router } from 'expo-router';

import type { Entity } from '@/data/records/documents';
import type { UnsyncedRecord } from '@/data/sync/sync-summary';
import { showUpgradePrompt } from '@/features/plans';

interface BlockerDescription {
  /** Completes a sentence that starts with the record's name. */
  predicate: string;
  action?: { label: string; onPress: () => void };
}

export function openConflict({ entity, id }: { entity: Entity; id: string }): void {
  router.push(entity === 'palette' ? `/palette/${id}/conflict` : `/pattern/${id}/conflict`);
}

function describeCause(record: UnsyncedRecord): BlockerDescription | null {
  const { blocker } = record;
  switch (blocker) {
    case null:
      return null;
    case 'conflict':
      return {
        predicate: 'was changed on two devices',
        action: { label: 'Review', onPress: () => openConflict(record) },
      };
    case 'invalid':
      return { predicate: 'couldn’t be synced and is saved on this device only. Updating Picot may help' };
    case 'invalidMedia':
      return { predicate: 'has a picture that can’t be synced. Choose it again, or remove it' };
    case 'mediaQuota':
      return {
        predicate:
          'has a picture that is on this device only, because your account’s picture storage is full. Pictures that you remove free their space after 30 days',
      };
    default:
      return {
        predicate: 'goes beyond the Free plan, so it’s saved on this device only',
        action: { label: 'Upgrade', onPress: () => void showUpgradePrompt(blocker) },
      };
  }
}

function formatSubject({ entity, name }: UnsyncedRecord): string {
  if (name !== null) return `“${name}”`;
  return entity === 'pdfBranding' ? 'Your PDF branding' : 'Your weaving progress';
}

export interface BlockerNotice extends Pick<BlockerDescription, 'action'> {
  key: string;
  message: string;
}

/** Describes each record that cannot sync until the user acts, conflicts first. */
export function listBlockerNotices(records: readonly UnsyncedRecord[]): BlockerNotice[] {
  const conflicts = records.filter(({ blocker }) => blocker === 'conflict');
  const otherRecords = records.filter(({ blocker }) => blocker !== 'conflict');
  return [...conflicts, ...otherRecords].flatMap((record) => {
    const cause = describeCause(record);
    if (!cause) return [];
    return {
      key: `${record.entity}/${record.id}`,
      message: `${formatSubject(record)} ${cause.predicate}.`,
      action: cause.action,
    };
  });
}
