import * as v from 'valibot';

import { type Plan, PLANS } from '@/domain/plans/limits';
import { secureStorage } from '@/lib/device-storage';

import { createPersistedStore } from './create-persisted-store';

const userSchema = v.object({
  id: v.string(),
  email: v.string(),
  plan: v.picklist(PLANS),
  planExpiresAt: v.nullable(v.string()),
  hasPassword: v.boolean(),
});

const sessionSchema = v.object({ token: v.string(), user: userSchema });

export type User = v.InferOutput<typeof userSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;

export const useSessionStore = createPersistedStore(
  'picot.session',
  v.object({
    session: v.fallback(v.nullable(sessionSchema), null),
    /** Address of the account whose token the server refused. Sign-in explains it and fills it in. */
    expiredEmail: v.fallback(v.nullable(v.string()), null),
    /** Id of a deleted account, until its local data is erased. */
    deletedUserId: v.fallback(v.nullable(v.string()), null),
  }),
  secureStorage,
);

export function getSessionToken(): string | null {
  return useSessionStore.getState().session?.token ?? null;
}

export function isUserSignedIn(userId: string): boolean {
  return useSessionStore.getState().session?.user.id === userId;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, expiredEmail: null });
}

export function endSession(): void {
  useSessionStore.setState({ session: null, expiredEmail: null });
}

export function endDeletedAccountSession(userId: string): void {
  if (isUserSignedIn(userId)) endSession();
  useSessionStore.setState({ deletedUserId: userId });
}

/** Ends the session that `token` belongs to. A late refusal of an earlier token changes nothing. */
export function expireSession(token: string, isAccountDeleted = false): void {
  const { session } = useSessionStore.getState();
  if (session?.token !== token) return;
  if (isAccountDeleted) endDeletedAccountSession(session.user.id);
  else useSessionStore.setState({ session: null, expiredEmail: session.user.email });
}

/** Replaces the profile of the signed-in user. A late response for another account changes nothing. */
export function updateUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session?.user.id === user.id) useSessionStore.setState({ session: { ...session, user } });
}

export function useUser(): User | null {
  return useSessionStore((state) => state.session?.user ?? null);
}

/** An expired plan, like a signed-out visitor, counts as Free. */
export function getEffectivePlan(user: User | undefined): Plan {
  if (!user) return 'free';
  return user.planExpiresAt !== null && Date.parse(user.planExpiresAt) <= Date.now() ? 'free' : user.plan;
}

export function usePlan(): Plan {
  return useSessionStore((state) => getEffectivePlan(state.session?.user));
}
