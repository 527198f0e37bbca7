import type { PdfDocument } from './pdf-document';
import { escapeMarkup, type SvgContext, writeElement, writeShapes } from './svg-writer';
import { FONT_NAMES, type FontName, type ImageName, type Size, SYSTEM_FONTS } from '../drawing/shapes';

/** Each page is drawn this much shorter than the paper, inside its blank margin, so that rounding adds no blank page. */
const PAGE_HEIGHT_TOLERANCE = 16;

/** Files in base64. */
interface PdfAssets {
  /** TrueType. */
  fonts: Record<FontName, string>;
  /** JPEG. */
  piece: string | null;
  /** PNG. */
  logo: string | null;
}

/** Defines the image as a unit square, which each use scales. */
function writeImage(id: ImageName, mimeType: string, base64: string | null): string {
  if (base64 === null) return '';
  const href = `data:${mimeType};base64,${base64}`;
  return writeElement('image', { id, href, width: 1, height: 1, preserveAspectRatio: 'none' });
}

/** iOS prints 0.8 points for each CSS pixel and Android 0.75, so a page takes its size from the paper's width alone. */
function writeStyleSheet({ width, height }: Size, fonts: PdfAssets['fonts']): string {
  const fontRules = FONT_NAMES.flatMap((name) => {
    const { weight, families } = SYSTEM_FONTS[name];
    const source = `url(data:font/ttf;base64,${fonts[name]})`;
    return [
      `@font-face{font-family:picot-${name};font-weight:${weight};font-display:swap;src:${source}}`,
      `.${name}{font-family:picot-${name},${families};font-weight:${weight}}`,
    ];
  });
  return [
    `@page{size:${width}pt ${height}pt;margin:0}`,
    'html{-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}',
    'body{margin:0}',
    'text{text-rendering:geometricPrecision;font-variant-ligatures:no-common-ligatures}',
    '.definitions{position:absolute;width:0;height:0}',
    '.page{page-break-inside:avoid}',
    '.page+.page{page-break-before:always}',
    '.page svg{display:block;width:100%}',
    ...fontRules,
  ].join('\n');
}

/**
 * Writes one self-contained HTML document without scripts, with one SVG element for each page.
 * `reportProgress` is awaited after each page, so the caller can yield or cancel there.
 */
export async function writePdfHtml(
  document: PdfDocument,
  assets: PdfAssets,
  reportProgress?: (fraction: number) => Promise<void>,
): Promise<string> {
  const context: SvgContext = { isMonochrome: document.isMonochrome, markers: new Map() };
  const viewBox = `0 0 ${document.width} ${document.height - PAGE_HEIGHT_TOLERANCE}`;
  const pages: string[] = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex += 1) {
    const svg = writeElement('svg', { viewBox, fill: 'none' }, writeShapes(document.drawPage(pageIndex), context));
    pages.push(writeElement('div', { class: 'page' }, svg));
    await reportProgress?.((pageIndex + 1) / document.pageCount);
  }
  const definitions = [
    writeImage('piece', 'image/jpeg', assets.piece),
    writeImage('logo', 'image/png', assets.logo),
    ...Array.from(context.markers.values(), (marker) => marker.markup),
  ];
  return [
    '<!DOCTYPE html>',
    '<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">',
    writeElement('title', {}, escapeMarkup(document.title)),
    writeElement('style', {}, writeStyleSheet(document, assets.fonts)),
    '</head><body>',
    writeElement('svg', { class: 'definitions' }, writeElement('defs', {}, definitions.join(''))),
    ...pages,
    '</body></html>',
  ].join('\n');
}
