import type { Pattern } from '../../pattern/types';
import { buildChart } from '../chart/chart';
import { flattenShapes, type Shape } from '../drawing/shapes';
import { buildPdfDocument, type PdfDocument } from '../pdf/pdf-document';
import type { PdfOptions } from '../pdf/pdf-options';

export const ALL_PARTS = { hasCover: true, hasTitle: true, hasLegend: true, hasChart: true, hasWordChart: true };
export const EMPTY_ASSETS = { fonts: { regular: '', semibold: '', serif: '' }, piece: null, logo: null };

/** A Pro user's A4 document with only the parts that `options` turns on. */
export function buildTestDocument(pattern: Pattern, options: Partial<PdfOptions>): PdfDocument {
  return buildPdfDocument(buildChart(pattern), {
    plan: 'pro',
    paper: 'a4',
    lengthUnit: 'cm',
    isMonochrome: false,
    hasCover: false,
    hasTitle: false,
    hasLegend: false,
    hasChart: false,
    hasWordChart: false,
    branding: { signature: null, link: null, logoSize: null },
    ...options,
  });
}

export function drawAllPages(document: PdfDocument): Shape[] {
  return Array.from({ length: document.pageCount }, (_, pageIndex) => document.drawPage(pageIndex)).flat();
}

export function listTexts(shapes: readonly Shape[]): string[] {
  return flattenShapes(shapes).flatMap((shape) => (shape.kind === 'text' ? shape.text : []));
}
