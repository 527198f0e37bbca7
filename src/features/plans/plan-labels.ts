import type { Plan } from '@/domain/plans/limits';

export const PLAN_LABELS: Record<Plan, string> = { free: 'Free', pro: 'Pro', premium: 'Premium' };
