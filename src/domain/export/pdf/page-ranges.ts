import type { PdfDocument } from './pdf-document';

/** Chromium holds about 8 MB for each chart page that it prints, and Android ends the app if its web view is killed. */
const MAX_RANGE_PAGE_COUNT = 30;

/** Page numbers, counted from 1 and inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

/** Splits a document into ranges that a phone can print. */
export function splitPages(pageCount: number): PageRange[] {
  return Array.from({ length: Math.ceil(pageCount / MAX_RANGE_PAGE_COUNT) }, (_, index) => ({
    first: index * MAX_RANGE_PAGE_COUNT + 1,
    last: Math.min((index + 1) * MAX_RANGE_PAGE_COUNT, pageCount),
  }));
}

/** The pages keep the numbers that they have in `document`. */
export function selectPages(document: PdfDocument, { first, last }: PageRange): PdfDocument {
  return {
    ...document,
    pageCount: last - first + 1,
    pieceSize: first === 1 ? document.pieceSize : null,
    drawPage: (pageIndex) => document.drawPage(first - 1 + pageIndex),
  };
}
