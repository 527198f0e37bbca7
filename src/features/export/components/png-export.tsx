import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useCallback, useMemo } from 'react';

import { ListCard, ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { buildChart } from '@/domain/export/chart/chart';
import { createFileName } from '@/domain/export/file-name';
import { buildChartSheet, buildPieceSheet, getPixelSize } from '@/domain/export/png-sheet';
import type { Pattern } from '@/domain/pattern/types';
import { isPaidPlan } from '@/domain/plans/limits';
import { shareFile } from '@/lib/share-file';
import { renderPngSheet } from '@/rendering/export/render-export';
import { useLengthUnit } from '@/stores/preferences';
import { usePlan } from '@/stores/session';

import { ChoiceRow } from './choice-row';
import { ExportLayout } from './export-layout';
import { PagePreview } from './page-preview';
import { updateExportSettings, useExportSettings } from '../store';
import type { RunExport } from '../use-export-task';
import type { RenderPage } from '../use-preview-image';

const SUBJECT_OPTIONS = [
  { value: 'chart', label: 'Chart' },
  { value: 'piece', label: 'Finished piece' },
] as const;

export function PngExport({ pattern }: { pattern: Pattern }): ReactNode {
  const plan = usePlan();
  const lengthUnit = useLengthUnit();
  const subject = useExportSettings((settings) => settings.pngSubject);
  const sheet = useMemo(
    () => (subject === 'chart' ? buildChartSheet(buildChart(pattern), plan, lengthUnit) : buildPieceSheet(plan)),
    [subject, pattern, plan, lengthUnit],
  );
  const renderPage = useCallback<RenderPage>(
    (_pageIndex, pixelRatio, control) => renderPngSheet(pattern, sheet, pixelRatio, control),
    [pattern, sheet],
  );
  const { width, height } = getPixelSize(sheet, sheet.pixelRatio);
  const fileName = createFileName(pattern.name, subject === 'chart' ? ' chart.png' : '.png');

  const runExport: RunExport = async (control) => {
    const content = await renderPngSheet(pattern, sheet, sheet.pixelRatio, control);
    if (!control.signal.aborted) await shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
  };

  return (
    <ExportLayout
      preview={<PagePreview key={subject} pageSize={sheet} caption={fileName} renderPage={renderPage} />}
      runExport={runExport}
    >
      <ListCard>
        <ChoiceRow
          label="Picture"
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={(pngSubject) => updateExportSettings({ pngSubject })}
        />
        <ListRow label="Size" value={`${width} × ${height} pixels`} />
      </ListCard>
      {subject === 'chart' && !sheet.hasSymbols && (
        <Notice
          icon={Info}
          message="This chart has too many beads for symbols in one picture. The PDF shows them all."
        />
      )}
      {!isPaidPlan(plan) && <Notice icon={Info} message="On the Free plan, pictures carry a Picot watermark." />}
    </ExportLayout>
  );
}
