import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { Notice } from '@/components/notice';
import { buildChart } from '@/domain/export/chart/chart';
import { createFileName } from '@/domain/export/file-name';
import { selectPages } from '@/domain/export/pdf/page-ranges';
import { buildPdfDocument } from '@/domain/export/pdf/pdf-document';
import type { Pattern } from '@/domain/pattern/types';
import { isPaidPlan } from '@/domain/plans/limits';
import { sharePdf } from '@/lib/share-file';
import { type PdfSource, renderPdfHtml, renderPdfPage } from '@/rendering/export/render-export';
import { parsePhoto } from '@/rendering/photo/render-photo';
import { useLengthUnit } from '@/stores/preferences';
import { usePlan } from '@/stores/session';

import { ExportLayout } from './export-layout';
import { PagePreview } from './page-preview';
import { listPageRanges, PageRangeCard } from './page-range-card';
import { PdfOptions } from './pdf-options';
import { PreviewFrame, PreviewMessage } from './preview-frame';
import { useBranding, useMediaFile } from '../api';
import { useExportSettings } from '../store';
import type { RunExport } from '../use-export-task';
import type { RenderPage } from '../use-preview-image';

export function PdfExport({ pattern }: { pattern: Pattern }): ReactNode {
  const plan = usePlan();
  const lengthUnit = useLengthUnit();
  const settings = useExportSettings();
  const brandingQuery = useBranding();
  const branding = isPaidPlan(plan) ? brandingQuery.data : undefined;
  const { data: logoFile, isPending: isLogoPending } = useMediaFile(branding?.logoKey ?? null);
  // Just after a save, the query still holds the previous branding.
  const isLoading = brandingQuery.isFetching || isLogoPending;

  const chart = useMemo(() => buildChart(pattern), [pattern]);
  const logo = useMemo(() => (logoFile ? parsePhoto(logoFile.bytes) : null), [logoFile]);
  const source = useMemo((): PdfSource => {
    const printedBranding = { signature: branding?.signature ?? null, link: branding?.link ?? null, logoSize: logo };
    const document = buildPdfDocument(chart, { ...settings, plan, lengthUnit, branding: printedBranding });
    return { pattern: chart.pattern, document, logoBytes: logo?.bytes ?? null };
  }, [chart, settings, plan, lengthUnit, branding, logo]);
  const renderPage = useCallback<RenderPage>(
    (pageIndex, pixelRatio, control) => renderPdfPage(source, pageIndex, pixelRatio, control),
    [source],
  );
  const { width, height, pageCount } = source.document;
  const [rangeIndex, setRangeIndex] = useState(0);
  const ranges = listPageRanges(pageCount);
  const range = ranges[rangeIndex] ?? ranges[0];

  const runExport: RunExport = async (control) => {
    const document = selectPages(source.document, range);
    const suffix = document.pageCount === pageCount ? '.pdf' : ` pages ${range.first}-${range.last}.pdf`;
    const html = await renderPdfHtml({ ...source, document }, control);
    control.onProgress(1);
    await sharePdf({ fileName: createFileName(pattern.name, suffix), html, width, height }, control.signal);
  };

  const preview =
    pageCount > 0 ? (
      <PagePreview pageSize={source.document} pageCount={pageCount} renderPage={renderPage} />
    ) : (
      <PreviewFrame caption="No pages">
        <PreviewMessage message="Turn on at least one part to make a PDF." />
      </PreviewFrame>
    );

  return (
    <ExportLayout preview={preview} runExport={pageCount > 0 && !isLoading ? runExport : null}>
      {isPaidPlan(plan) && brandingQuery.isError && (
        <Notice
          tone="warning"
          message="Your branding didn’t load, so this PDF leaves it out."
          action={{ label: 'Try again', onPress: () => void brandingQuery.refetch() }}
        />
      )}
      {Boolean(branding?.logoKey) && !isLoading && !logo && (
        <Notice tone="warning" message="Your logo hasn’t reached this device yet, so this PDF leaves it out." />
      )}
      {ranges.length > 1 && <PageRangeCard ranges={ranges} selectedRange={range} onSelect={setRangeIndex} />}
      <PdfOptions />
    </ExportLayout>
  );
}
