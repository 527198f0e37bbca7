import { writePdfHtml } from './pdf-html';
import { writeShapes } from './svg-writer';
import { createPattern } from '../../pattern/create-pattern';
import { parseRows } from '../../testing/pattern-rows';
import { createSwatchStyle } from '../drawing/bead-style';
import { ALL_PARTS, buildTestDocument, EMPTY_ASSETS } from '../testing/test-document';

const PATTERN = parseRows(['AB']);
const MARKUP = '</title><i x="&">';

function writeHtml(pattern, options = {}) {
  return writePdfHtml(buildTestDocument(pattern, { ...ALL_PARTS, ...options }), EMPTY_ASSETS);
}

function writeHtmlWithLink(link: string) {
  return writeHtml(PATTERN, { branding: { signature: null, link, logoSize: null } });
}

test('no text of the user becomes markup', async () => {
  const colors = [{ index: 1, hex: '#112233', name: MARKUP, symbol: '<', productCode: MARKUP }];
  const branding = { signature: MARKUP, link: 'https://example.com/"><i>', logoSize: null };
  expect(await writeHtml(parseRows(['A'], { name: MARKUP, colors }), { branding })).not.toMatch(/<i[ >]/);
});

test('a web link can be followed', async () => {
  expect(await writeHtmlWithLink('https://example.com/?a&b')).toContain('<a href="https://example.com/?a&#38;b">');
});

test('a link of another scheme stays text', async () => {
  expect(await writeHtmlWithLink('javascript:void(0)')).not.toContain('<a ');
});

test('the document refers to nothing outside itself', async () => {
  expect(await writeHtml(PATTERN)).not.toMatch(/(href="|url\()(?!#|data:)/);
});

test.each([
  ['a4', '595pt 842pt'],
  ['letter', '612pt 792pt'],
])('%s sets the page size', async (paper, size) => {
  expect(await writeHtml(PATTERN, { paper })).toContain(`@page{size:${size};margin:0}`);
});

test('black and white uses grays only', async () => {
  const paints = (await writeHtml(PATTERN, { isMonochrome: true })).match(/"#[0-9a-f]{6}"/gi);
  expect(paints.filter((paint) => !/#(..)\1\1/.test(paint))).toEqual([]);
});

test('beads are the middle vertices of one relative path', () => {
  const shape = { kind: 'beads', style: createSwatchStyle(PATTERN.colors[0], 10, false), centers: [5.04, 5, 10.08, 5] };
  expect(writeShapes([shape], { isMonochrome: false, markers: new Map() })).toContain('d="m0 0 5 5 5.1 0 1 0"');
});

test('a chart of 500 × 500 takes less than 4 MB', async () => {
  const blank = createPattern({ width: 500, height: 500 });
  const pattern = { ...blank, cells: blank.cells.map((_, index) => (index % 13) + 1) };
  expect((await writeHtml(pattern, { hasWordChart: false })).length).toBeLessThan(4_000_000);
});

test('progress is reported after each page', async () => {
  const reportProgress = jest.fn();
  await writePdfHtml(buildTestDocument(PATTERN, { hasCover: true, hasTitle: true }), EMPTY_ASSETS, reportProgress);
  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});
