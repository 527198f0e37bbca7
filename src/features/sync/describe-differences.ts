import type { Color, Palette } from '@/domain/color/types';
import { listDifferingAspects } from '@/domain/pattern/compare-patterns';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';

interface Differences {
  count: number;
  noun: 'bead' | 'color';
  aspects: string[];
}

function describeDifferences(
  mine: { name: string },
  theirs: { name: string },
  { count, noun, aspects }: Differences,
): string {
  return [
    'It was changed on two devices.',
    count > 0 && `${formatCount(count, noun)} ${count === 1 ? 'differs' : 'differ'}.`,
    aspects.length > 0 && `${count > 0 ? 'Also different' : 'What differs'}: ${aspects.join(', ')}.`,
    mine.name !== theirs.name && `Theirs is named “${theirs.name}”.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describePatternDifferences(mine: Pattern, theirs: Pattern, beadCount: number): string {
  return describeDifferences(mine, theirs, {
    count: beadCount,
    noun: 'bead',
    aspects: listDifferingAspects(mine, theirs),
  });
}

/** Returns the indexes of the colors that one palette lacks, or that differ in any field. */
export function findDifferingColorIndexes(mine: Palette, theirs: Palette): Set<number> {
  const listMissingIndexes = (colors: Color[], otherColors: Color[]): number[] => {
    const otherValues = new Set(otherColors.map((color) => JSON.stringify(color)));
    return colors.filter((color) => !otherValues.has(JSON.stringify(color))).map(({ index }) => index);
  };
  return new Set([
    ...listMissingIndexes(mine.colors, theirs.colors),
    ...listMissingIndexes(theirs.colors, mine.colors),
  ]);
}

export function describePaletteDifferences(mine: Palette, theirs: Palette, differingIndexes: Set<number>): string {
  const formatOrder = ({ colors }: Palette): string =>
    colors.flatMap(({ index }) => (differingIndexes.has(index) ? [] : index)).join();
  const aspects = formatOrder(mine) === formatOrder(theirs) ? [] : ['the order of the colors'];
  return describeDifferences(mine, theirs, { count: differingIndexes.size, noun: 'color', aspects });
}
