/** The cover and the footer, which carry the designer's signature, link and logo. */
import type { PdfOptions, PrintedBranding } from './pdf-options';
import { getOutlineBounds } from '../../grid/positions';
import { formatBeadType, formatSize, STITCH_LABELS } from '../../pattern/labels';
import type { Chart } from '../chart/chart';
import { layOutTitle } from '../chart/title-block';
import {
  createGroup,
  createRule,
  createText,
  fitSize,
  INK,
  type Shape,
  type Size,
  TEXT_STYLES,
  type TextShape,
} from '../drawing/shapes';
import { layOutParagraph } from '../drawing/text-layout';

const COVER_TITLE_SIZE = 38;
const COVER_LOGO_BOUNDS = { width: 150, height: 44 };
const FOOTER_LOGO_BOUNDS = { width: 70, height: 20 };
const FOOTER_PADDING = 8;
const PAGE_NUMBER_WIDTH = 80;

interface MeasuredShapes {
  shapes: Shape[];
  height: number;
}

function attachLink(lines: readonly TextShape[], link: string | null): Shape[] {
  return lines.map((line) => ({ ...line, link: link ?? undefined }));
}

function layOutCoverBranding({ signature, link, logoSize }: PrintedBranding, width: number): MeasuredShapes {
  const logo = logoSize && fitSize(logoSize, COVER_LOGO_BOUNDS);
  const box = { x: width / 2, y: logo ? logo.height + 8 : 0, width };
  const signatureText = layOutParagraph(signature ?? '', TEXT_STYLES.value, box, 'middle');
  const linkStyle = { ...TEXT_STYLES.body, color: INK.accent };
  const linkText = layOutParagraph(link ?? '', linkStyle, { ...box, y: signatureText.bottom + 2 }, 'middle');
  const logoShapes: Shape[] = logo ? [{ kind: 'image', name: 'logo', x: (width - logo.width) / 2, y: 0, ...logo }] : [];
  return {
    shapes: [...logoShapes, ...signatureText.lines, ...attachLink(linkText.lines, link)],
    height: linkText.bottom,
  };
}

/** The picture of the finished piece takes the height that the text leaves, which is `pieceSize`. */
export function layOutCover(
  { pattern, layout }: Chart,
  area: Size,
  options: PdfOptions,
): { shapes: Shape[]; pieceSize: Size } {
  const centerX = area.width / 2;
  const title = layOutTitle(pattern, { x: centerX, y: 34, width: area.width }, COVER_TITLE_SIZE, 'middle');
  const facts = [
    STITCH_LABELS[pattern.stitch],
    formatBeadType(pattern),
    `About ${formatSize(getOutlineBounds(layout), options.lengthUnit)}`,
  ].join(' · ');
  const factStyle = { ...TEXT_STYLES.caption, size: 11 };
  const branding = layOutCoverBranding(options.branding, area.width);
  const brandingTop = title.bottom + 52;
  const pieceSize = { width: area.width, height: area.height - brandingTop - branding.height };
  const shapes: Shape[] = [
    { kind: 'image', name: 'piece', x: 0, y: 0, ...pieceSize },
    createGroup(0, pieceSize.height, [
      ...title.lines,
      createText(facts, centerX, title.bottom + 16, factStyle, 'middle'),
      createGroup(0, brandingTop, branding.shapes),
    ]),
  ];
  return { shapes, pieceSize };
}

/** Leaves room for `drawPageNumber`. */
export function layOutFooter({ signature, link, logoSize }: PrintedBranding, width: number): MeasuredShapes {
  const logo = logoSize && fitSize(logoSize, FOOTER_LOGO_BOUNDS);
  const x = logo ? logo.width + FOOTER_PADDING : 0;
  const box = { x, y: FOOTER_PADDING, width: width - x - PAGE_NUMBER_WIDTH };
  const signatureText = layOutParagraph(signature ?? '', { ...TEXT_STYLES.caption, color: INK.text }, box);
  const linkText = layOutParagraph(link ?? '', TEXT_STYLES.caption, { ...box, y: signatureText.bottom });
  const logoShapes: Shape[] = logo ? [{ kind: 'image', name: 'logo', x: 0, y: FOOTER_PADDING, ...logo }] : [];
  return {
    shapes: [createRule(0, width), ...logoShapes, ...signatureText.lines, ...attachLink(linkText.lines, link)],
    height: Math.max(linkText.bottom, FOOTER_PADDING + FOOTER_LOGO_BOUNDS.height),
  };
}

export function drawPageNumber(pageNumber: number, pageCount: number, width: number): Shape {
  const style = TEXT_STYLES.caption;
  return createText(`Page ${pageNumber} of ${pageCount}`, width, FOOTER_PADDING + style.size, style, 'end');
}
