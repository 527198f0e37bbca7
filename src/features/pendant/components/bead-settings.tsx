import Check from 'lucide-react-native/icons/check';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { BeadSwatch } from '@/components/bead-swatch';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { SegmentedControl } from '@/components/segmented-control';
import { createStyles } from '@/components/use-theme';
import { mapColorsByIndex } from '@/domain/color/color-list';
import type { Editor } from '@/domain/editor/types';
import { BEAD_SIZES } from '@/domain/pattern/beads';
import type { BeadShape, PendantBead } from '@/domain/pattern/types';
import { changeStrandBeads, type StrandBeadChange } from '@/domain/pendant/strand-edits';
import { requestColorChoice, RoundOption } from '@/features/color-picker';
import { useScrollToItem } from '@/features/pattern-colors';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { selectStrandBead } from '../store';

const MIN_SWATCH_SIZE = 20;
const MAX_SWATCH_SIZE = 32;
/** The two parts share a line from twice this width. */
const MIN_PART_WIDTH = 300;
const INITIAL_ITEM_COUNT = 16;

/** Spreads the sizes of `shape` evenly between the two swatch sizes. */
function getSwatchSize(shape: BeadShape, sizeName: string): number {
  const sizes = BEAD_SIZES[shape];
  const fraction = sizes.findIndex((size) => size.name === sizeName) / (sizes.length - 1);
  return MIN_SWATCH_SIZE + fraction * (MAX_SWATCH_SIZE - MIN_SWATCH_SIZE);
}

/** The beads of the strand in a row, and the size and color of the selected one. */
export function BeadSettings({ editor, selectedBead }: { editor: Editor; selectedBead: PendantBead }): ReactNode {
  const styles = useStyles();
  const { pendantBeads, colors, beadShape } = useStore(editor.store, (state) => state.pattern);
  const colorsByIndex = mapColorsByIndex(colors);
  const { position } = selectedBead;
  const scrollProps = useScrollToItem<PendantBead>({
    itemIndex: position,
    itemLength: SIZE.target,
    isHorizontal: true,
  });

  function changeBead(change: StrandBeadChange): void {
    editor.applyEdit((pattern) => changeStrandBeads(pattern, [position], change));
  }

  async function chooseColor(): Promise<void> {
    const color = await requestColorChoice({
      title: `Color of bead ${position + 1}`,
      message: 'You can also color the strand by drawing on it.',
      colors,
    });
    if (color) changeBead({ colorIndex: color.index });
  }

  function renderBead(bead: PendantBead): ReactNode {
    const color = colorsByIndex.get(bead.colorIndex);
    const size = getSwatchSize(beadShape, bead.size);
    if (color) return <BeadSwatch hex={color.hex} symbol={color.symbol} size={size} />;
    return <View style={[styles.emptyBead, { height: size }]} />;
  }

  return (
    <Card style={styles.parts}>
      <View role="radiogroup" aria-label="Beads of the strand" style={styles.part}>
        <FlatList
          {...scrollProps}
          data={pendantBeads}
          keyExtractor={(bead) => bead.id}
          initialNumToRender={INITIAL_ITEM_COUNT}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item: bead }) => (
            <RoundOption
              label={`Bead ${bead.position + 1}: ${colorsByIndex.get(bead.colorIndex)?.name ?? 'No color'}, ${bead.size}`}
              isSelected={bead.position === position}
              onPress={() => selectStrandBead(bead.position)}
            >
              {renderBead(bead)}
            </RoundOption>
          )}
        />
      </View>
      <View style={styles.part}>
        <SegmentedControl
          label={`Size of bead ${position + 1}`}
          options={BEAD_SIZES[beadShape].map(({ name }) => ({ value: name, label: name }))}
          value={selectedBead.size}
          onChange={(size) => changeBead({ size })}
          style={styles.sizes}
        />
        <IconButton icon={Palette} label={`Color of bead ${position + 1}`} onPress={() => void chooseColor()} />
        <IconButton icon={Check} color="accentText" label="Done" onPress={() => selectStrandBead(null)} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  parts: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxFormWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.tiny,
    padding: SPACING.small,
  },
  part: { flexGrow: 1, flexBasis: MIN_PART_WIDTH, flexDirection: 'row' },
  sizes: { flex: 1 },
  emptyBead: { aspectRatio: 0.84, borderRadius: RADIUS.badge, borderWidth: 1, borderColor: colors.borderStrong },
}));
