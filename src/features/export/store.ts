import { z } from 'zod';

import { createPersistedStore } from '@/stores/create-persisted-store';

const exportSettingsSchema = z.object({
  format: z.enum(['PDF', 'PNG', 'JSON']).catch('PDF'),
  pngSubject: z.enum(['chart', 'piece']).catch('chart'),
  paper: z.enum(['a4', 'letter']).catch('a4'),
  isMonochrome: z.boolean().catch(false),
  hasCover: z.boolean().catch(true),
  hasTitle: z.boolean().catch(true),
  hasLegend: z.boolean().catch(true),
  hasChart: z.boolean().catch(true),
  hasWordChart: z.boolean().catch(true),
});

export type ExportSettings = z.infer<typeof exportSettingsSchema>;

export const useExportSettings = createPersistedStore('picot.export', exportSettingsSchema);

export function updateExportSettings(change: Partial<ExportSettings>): void {
  useExportSettings.setState(change);
}
