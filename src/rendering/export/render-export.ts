/** Turns the layouts of `src/domain/export` into files and previews. */
import type { SkImage } from '@shopify/react-native-skia';

import type { ImageName } from '@/domain/export/drawing/shapes';
import type { PdfDocument } from '@/domain/export/pdf/pdf-document';
import { writePdfHtml } from '@/domain/export/pdf/pdf-html';
import type { PngSheet } from '@/domain/export/png-sheet';
import type { Pattern } from '@/domain/pattern/types';

import { encodeImage } from './encode-image';
import { loadExportFonts } from './export-fonts';
import { convertImageToGray, renderPiecePanel } from './export-images';
import { renderShapes } from './render-shapes';
import { decodeImage } from '../photo/draw-photo';
import { createCheckpoint, type RenderControl } from '../piece/render-queue';

/** 252 dpi. */
const COVER_PIXEL_RATIO = 3.5;
/** The share of a PDF's progress bar that its cover takes. */
const COVER_PROGRESS = 0.5;

export interface PdfSource {
  pattern: Pattern;
  document: PdfDocument;
  logoBytes: Uint8Array | null;
}

/** Disposes `image`. */
function convertToBase64(image: SkImage, mimeType: 'image/png' | 'image/jpeg'): Promise<string> {
  return encodeImage(image, mimeType).finally(() => image.dispose());
}

function mapProgress({ signal, onProgress }: RenderControl, start: number, end: number): RenderControl {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Resolves to a PNG in base64. A preview passes a smaller `pixelRatio` than the sheet's. */
export async function renderPngSheet(
  pattern: Pattern,
  sheet: PngSheet,
  pixelRatio: number,
  control: RenderControl,
): Promise<string> {
  const piece = sheet.pieceSize && (await renderPiecePanel(pattern, sheet.pieceSize, pixelRatio, control));
  const checkpoint = createCheckpoint(mapProgress(control, piece ? 1 : 0, 1));
  const options = { pixelRatio, isShaded: true, images: { piece, logo: null }, checkpoint };
  const image = await renderShapes(sheet.drawSheet(), sheet, options).finally(() => piece?.dispose());
  control.onProgress?.(1);
  return convertToBase64(image, 'image/png');
}

async function renderPdfImages(
  { pattern, document, logoBytes }: PdfSource,
  pieceSize: PdfDocument['pieceSize'],
  pixelRatio: number,
  control: RenderControl,
): Promise<Record<ImageName, SkImage | null>> {
  const applyInk = (image: SkImage | null): SkImage | null =>
    image && document.isMonochrome ? convertImageToGray(image) : image;
  return {
    piece: applyInk(pieceSize && (await renderPiecePanel(pattern, pieceSize, pixelRatio, control))),
    logo: applyInk(logoBytes && decodeImage(logoBytes)),
  };
}

/** Draws one page from the same shapes as the PDF. Resolves to a PNG in base64. */
export async function renderPdfPage(
  source: PdfSource,
  pageIndex: number,
  pixelRatio: number,
  control: RenderControl,
): Promise<string> {
  const { document } = source;
  const images = await renderPdfImages(source, pageIndex === 0 ? document.pieceSize : null, pixelRatio, control);
  const options = { pixelRatio, isShaded: false, images, checkpoint: createCheckpoint(control) };
  const page = await renderShapes(document.drawPage(pageIndex), document, options).finally(() => {
    images.piece?.dispose();
    images.logo?.dispose();
  });
  return convertToBase64(document.isMonochrome ? convertImageToGray(page) : page, 'image/png');
}

export async function renderPdfHtml(source: PdfSource, control: RenderControl): Promise<string> {
  const { document } = source;
  const { regular, semibold, serif } = await loadExportFonts();
  const coverProgress = document.pieceSize ? COVER_PROGRESS : 0;
  const images = await renderPdfImages(
    source,
    document.pieceSize,
    COVER_PIXEL_RATIO,
    mapProgress(control, 0, coverProgress),
  );
  const [piece, logo] = await Promise.all([
    images.piece && convertToBase64(images.piece, 'image/jpeg'),
    images.logo && convertToBase64(images.logo, 'image/png'),
  ]);
  const fonts = { regular: regular.base64, semibold: semibold.base64, serif: serif.base64 };
  return writePdfHtml(document, { fonts, piece, logo }, createCheckpoint(mapProgress(control, coverProgress, 1)));
}
