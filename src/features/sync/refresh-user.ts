import type { ApiClient } from '@/data/api/api-client';
import { unwrapResponse } from '@/data/api/api-error';
import { updateUser, useSessionStore } from '@/stores/session';

/** Picks up a plan that changed elsewhere. After a failure the stored profile stays until the next sync. */
export async function refreshUser(api: ApiClient): Promise<void> {
  const { session } = useSessionStore.getState();
  const user = await unwrapResponse(api.GET('/account')).catch(() => null);
  // A purchase that completed during the request is newer than the response.
  if (!user || useSessionStore.getState().session !== session) return;
  if (JSON.stringify(user) !== JSON.stringify(session?.user)) updateUser(user);
}
