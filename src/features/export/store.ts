import * as v from 'valibot';

import { createPersistedStore } from '@/stores/create-persisted-store';

const exportSettingsSchema = v.object({
  format: v.fallback(v.picklist(['PDF', 'PNG', 'JSON']), 'PDF'),
  pngSubject: v.fallback(v.picklist(['chart', 'piece']), 'chart'),
  paper: v.fallback(v.picklist(['a4', 'letter']), 'a4'),
  isMonochrome: v.fallback(v.boolean(), false),
  hasCover: v.fallback(v.boolean(), true),
  hasTitle: v.fallback(v.boolean(), true),
  hasLegend: v.fallback(v.boolean(), true),
  hasChart: v.fallback(v.boolean(), true),
  hasWordChart: v.fallback(v.boolean(), true),
});

export type ExportSettings = v.InferOutput<typeof exportSettingsSchema>;

export const useExportSettings = createPersistedStore('picot.export', exportSettingsSchema);

export function updateExportSettings(change: Partial<ExportSettings>): void {
  useExportSettings.setState(change);
}
