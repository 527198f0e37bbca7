import { mapColorsByIndex } from '../../color/color-list';
import { getBeadSize } from '../../pattern/beads';
import type { Cell, Pattern } from '../../pattern/types';
import { getBeadInk } from '../drawing/bead-style';
import { type Block, buildHeadingBlock, splitIntoChunks } from '../drawing/blocks';
import { createRule, createText, INK, type Shape, TEXT_STYLES } from '../drawing/shapes';

/** The shorter side of the smallest bead, in points. */
const MIN_BEAD_SIZE = 11;
const MIN_SLOT_WIDTH = 25;
const SIZE_LABEL_HEIGHT = 16;

function describeAnchor(anchor: Cell | null): string {
  return anchor ? `joins the framed bead in column ${anchor.column + 1}` : 'hangs free';
}

/** The pendant strand from its start to its end, with the beads in proportion. Empty if the pattern has none. */
export function buildStrandBlocks(pattern: Pattern, width: number, isMonochrome: boolean): Block[] {
  if (pattern.pendantBeads.length === 0) return [];
  const colorsByIndex = mapColorsByIndex(pattern.colors);
  const beads = [...pattern.pendantBeads]
    .sort((first, second) => first.position - second.position)
    .map((bead) => ({ color: colorsByIndex.get(bead.colorIndex), ...getBeadSize(pattern.beadShape, bead.size) }));
  const scale = MIN_BEAD_SIZE / Math.min(...beads.map((bead) => Math.min(bead.length, bead.diameter)));
  const slotWidth = Math.max(MIN_SLOT_WIDTH, ...beads.map((bead) => bead.length * scale + 2));
  const beadHeight = Math.max(...beads.map((bead) => bead.diameter * scale));

  function drawBead({ color, name, length, diameter }: (typeof beads)[number], index: number): Shape[] {
    const x = (index + 0.5) * slotWidth;
    const ink = getBeadInk(color, { isMonochrome, hasSymbols: true });
    const style = { shape: pattern.beadShape, length: length * scale, diameter: diameter * scale, angle: 0, ...ink };
    return [
      { kind: 'beads', style, centers: [x, beadHeight / 2] },
      createText(name, x, beadHeight + 9, TEXT_STYLES.ruler, 'middle'),
    ];
  }

  const { start, end } = pattern.pendantAnchors;
  const note = `String from left to right. The start ${describeAnchor(start)}. The end ${describeAnchor(end)}.`;
  return [
    buildHeadingBlock('Pendant strand', note, width),
    ...splitIntoChunks(beads, Math.floor(width / slotWidth)).map((lineBeads) => ({
      height: beadHeight + SIZE_LABEL_HEIGHT,
      drawShapes: () => [
        createRule(beadHeight / 2, lineBeads.length * slotWidth, INK.muted),
        ...lineBeads.flatMap(drawBead),
      ],
    })),
  ];
}
