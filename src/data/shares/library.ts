/** Keeps the saved shares equal to the account's Library on the server. */
import { eraseSavedShare, listSavedShares, type SavedShareSummary, writeSavedShare } from './saved-shares';
import type { ApiClient } from '../api/api-client';
import { type ApiSchemas, hasErrorReason, unwrapResponse } from '../api/api-error';
import type { UserDatabase } from '../database/user-database';

type RemoteShare = ApiSchemas['SharedPattern'];
type ShareRevision = Pick<RemoteShare, 'version' | 'hasWatermark'>;

export interface LibraryContext {
  api: ApiClient;
  database: UserDatabase;
  /** False once the account of `database` has signed out. A response that arrives later is not stored. */
  isSessionActive: () => boolean;
}

function isUpToDate(saved: ShareRevision | undefined, remote: ShareRevision): boolean {
  return saved?.version === remote.version && saved.hasWatermark === remote.hasWatermark;
}

/** Resolves to null if the share is revoked or unknown, or if its pattern is deleted. */
export async function fetchShare(api: ApiClient, code: string): Promise<RemoteShare | null> {
  try {
    return await unwrapResponse(api.GET('/shares/code/{code}', { params: { path: { code } } }));
  } catch (error) {
    if (hasErrorReason(error, 'share_unavailable')) return null;
    throw error;
  }
}

export async function addLibraryEntry(api: ApiClient, { shareId, code }: RemoteShare): Promise<void> {
  await unwrapResponse(api.PUT('/library/{shareId}', { params: { path: { shareId } }, body: { code } }));
}

/** Adds the entry on the server, and saves the share on this device. */
export async function addToLibrary(
  { api, database, isSessionActive }: LibraryContext,
  share: RemoteShare,
): Promise<void> {
  await addLibraryEntry(api, share);
  const saved = (await listSavedShares(database)).find((summary) => summary.code === share.code);
  if (isSessionActive() && !isUpToDate(saved, share)) {
    await writeSavedShare(database, share, saved?.addedAt ?? database.getTimestamp());
  }
}

export async function removeFromLibrary(
  { api, database }: LibraryContext,
  { shareId, code }: SavedShareSummary,
): Promise<void> {
  await unwrapResponse(api.DELETE('/library/{shareId}', { params: { path: { shareId } } }));
  await eraseSavedShare(database, code);
}

/** Downloads the new and the edited shares, and erases those that are gone. Resolves to the erased codes. */
export async function refreshLibrary({ api, database, isSessionActive }: LibraryContext): Promise<string[]> {
  // Read before the request, so that a share which is added meanwhile is not taken for a removed one.
  const savedByCode = new Map((await listSavedShares(database)).map((summary) => [summary.code, summary]));
  const entries = await unwrapResponse(api.GET('/library'));

  const listedCodes = new Set(entries.map((entry) => entry.code));
  const erasedCodes = [...savedByCode.keys()].filter((code) => !listedCodes.has(code));
  for (const code of erasedCodes) await eraseSavedShare(database, code);

  for (const entry of entries) {
    if (isUpToDate(savedByCode.get(entry.code), entry)) continue;
    const share = await fetchShare(api, entry.code);
    if (!isSessionActive()) break;
    if (share) await writeSavedShare(database, share, entry.addedAt);
  }
  return erasedCodes;
}
