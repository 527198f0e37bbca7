import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, ListRow } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { isPaidPlan } from '@/domain/plans/limits';
import { usePlan } from '@/stores/session';

import { ChoiceRow } from './choice-row';
import { updateExportSettings, useExportSettings } from '../store';

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
] as const;

const INK_OPTIONS = [
  { value: false, label: 'Color' },
  { value: true, label: 'Black & white' },
];

/** In page order. */
const PARTS = [
  { key: 'hasCover', label: 'Cover', detail: 'With the finished piece', isPaid: true },
  { key: 'hasTitle', label: 'Title and facts', detail: 'Stitch, beads and finished size', isPaid: false },
  { key: 'hasLegend', label: 'Bead list', detail: 'Symbols, counts, shop codes and grams', isPaid: false },
  { key: 'hasChart', label: 'Chart', detail: 'The grid with symbols and row numbers', isPaid: false },
  { key: 'hasWordChart', label: 'Word chart', detail: 'Every row in pick-up order', isPaid: true },
] as const;

export function PdfOptions(): ReactNode {
  const isPaid = isPaidPlan(usePlan());
  const settings = useExportSettings();
  return (
    <>
      <ListCard>
        <ChoiceRow
          label="Paper"
          options={PAPER_OPTIONS}
          value={settings.paper}
          onChange={(paper) => updateExportSettings({ paper })}
        />
        <ChoiceRow
          label="Ink"
          options={INK_OPTIONS}
          value={settings.isMonochrome}
          onChange={(isMonochrome) => updateExportSettings({ isMonochrome })}
        />
        {isPaid && (
          <ListRow
            label="PDF branding"
            detail="Your signature, link and logo"
            onPress={() => router.push('/pdf-branding')}
          />
        )}
      </ListCard>
      <ListCard>
        {PARTS.filter((part) => isPaid || !part.isPaid).map(({ key, label, detail }) => (
          <SwitchRow
            key={key}
            label={label}
            detail={detail}
            value={settings[key]}
            onChange={(value) => updateExportSettings({ [key]: value })}
          />
        ))}
      </ListCard>
    </>
  );
}
