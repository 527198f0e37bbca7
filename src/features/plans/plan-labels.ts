import { FREE_GRID_SIZE, type Plan } from '@/domain/plans/limits';

export const PLAN_LABELS: Record<Plan, string> = { free: 'Free', pro: 'Pro', premium: 'Premium' };

export const PLAN_SUMMARIES: Record<Plan, string> = {
  free: `Patterns of up to ${FREE_GRID_SIZE} × ${FREE_GRID_SIZE} beads.`,
  pro: 'No limits, no ads, and your name on PDFs.',
  premium: 'All of Pro, priority sync and unmarked shares.',
};
