import InsertRows from 'lucide-react-native/icons/between-horizontal-start';
import InsertColumns from 'lucide-react-native/icons/between-vertical-start';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Plus from 'lucide-react-native/icons/plus';
import Scaling from 'lucide-react-native/icons/scaling';
import Strands from 'lucide-react-native/icons/tally-4';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { CanvasPanel } from '@/components/canvas-panel';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import type { Cell, Section } from '@/domain/pattern/types';
import { sortSections } from '@/domain/shape/normalize-shape';
import { findSectionAt, removeSection, suggestSection } from '@/domain/shape/sections';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import type { PageProps } from './edit-page';
import { Hint } from './fields';
import { SectionRow } from './section-row';
import { usePublishCanvasState } from '../canvas/canvas-state';
import { useFitViewport } from '../canvas/use-fit-viewport';

const TILES = [
  { id: 'resize', label: 'Resize', icon: Scaling },
  { id: 'row', label: 'Rows', icon: InsertRows },
  { id: 'column', label: 'Columns', icon: InsertColumns },
  { id: 'fringe', label: 'Fringe', icon: Strands },
  { id: 'stitch', label: 'Stitch', icon: BrickWall },
] as const;
/** Five tiles share a phone's width, so their labels cannot grow much. */
const MAX_TILE_FONT_SCALE = 1.15;

export type Page = { id: (typeof TILES)[number]['id'] } | { id: 'section' | 'split'; section: Section };

interface OverviewPageProps extends PageProps {
  onOpenPage: (page: Page) => void;
}

/** The first page: a tile for each kind of change, and the sections. */
export function OverviewPage({ editor, controller, pattern, onOpenPage, onClose }: OverviewPageProps): ReactNode {
  const styles = useStyles();

  function openSectionAt({ row }: Cell): void {
    const section = findSectionAt(pattern, row);
    if (section) onOpenPage({ id: 'section', section });
  }

  usePublishCanvasState({ onTapCell: openSectionAt });
  useFitViewport(editor, controller, { minCellSize: 0 });

  return (
    <CanvasPanel
      title="Shape and size"
      status={<Hint text={`${pattern.width} × ${pattern.height} beads`} />}
      actions={<Button isCompact label="Done" onPress={onClose} />}
    >
      <View style={styles.tiles}>
        {TILES.map(({ id, label, icon }) => (
          <Touchable key={id} label={label} onPress={() => onOpenPage({ id })} style={styles.tile}>
            <Icon icon={icon} />
            <Text variant="tiny" numberOfLines={1} maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <View>
        {sortSections(pattern.sections).map((section) => (
          <SectionRow
            key={section.id}
            pattern={pattern}
            section={section}
            onEdit={() => onOpenPage({ id: 'section', section })}
            onSplit={() => onOpenPage({ id: 'split', section })}
            onRemove={() => editor.applyEdit((current) => removeSection(current, section.id))}
          />
        ))}
        <ListRow
          role="button"
          label="Add a section"
          detail="Narrow, taper or cut out some rows"
          leading={
            <View style={styles.addIcon}>
              <Icon icon={Plus} color="textMuted" />
            </View>
          }
          onPress={() => onOpenPage({ id: 'section', section: suggestSection(pattern) })}
        />
      </View>
    </CanvasPanel>
  );
}

const ADD_ICON_SIZE = SIZE.iconLarge + 2 * SPACING.small;

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: SPACING.tiny + 2 },
  tile: {
    flex: 1,
    minHeight: SIZE.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  addIcon: {
    width: ADD_ICON_SIZE,
    height: ADD_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
