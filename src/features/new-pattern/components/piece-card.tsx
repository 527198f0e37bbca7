import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { FormTextField } from '@/components/form-text-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { formatSize } from '@/domain/pattern/labels';
import { listDesigns } from '@/domain/presets/designs';
import { RADIUS, SPACING } from '@/lib/theme';
import { useLengthUnit } from '@/stores/preferences';

import type { NewPatternForm } from '../use-new-pattern-form';
import { LivePiece } from './live-piece';

const CARD_PADDING = 6;
const START_OPTIONS = [
  { value: false, label: 'Blank' },
  { value: true, label: 'Design' },
];

/** The name, the finished size and the choice between a blank piece and a design. */
export function PieceCard({ form, hasPicture }: { form: NewPatternForm; hasPicture: boolean }): ReactNode {
  const lengthUnit = useLengthUnit();
  const { values, finishedSize, selectTemplate } = form;
  const { pieceType } = values.settings;
  const designs = listDesigns(pieceType);
  const hasDesign = values.designId !== null;
  return (
    <Card style={styles.card}>
      {hasPicture && <LivePiece values={values} framing="compact" style={styles.picture} />}
      <View style={styles.fields}>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          variant="subheading"
          returnKeyType="done"
          selectTextOnFocus
        />
        <Text variant="caption" color="textMuted">
          {finishedSize
            ? `About ${formatSize(finishedSize, lengthUnit)}${pieceType === 'earrings' ? ' each' : ''}`
            : 'Check the size below'}
        </Text>
        <SegmentedControl
          label="Start from"
          options={START_OPTIONS}
          value={hasDesign}
          onChange={(isDesign) =>
            selectTemplate({ pieceType, designId: isDesign ? (values.designId ?? designs[0].id) : null })
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: CARD_PADDING, gap: SPACING.tiny },
  picture: { width: '42%', borderRadius: RADIUS.card - CARD_PADDING },
  fields: { flex: 1, gap: CARD_PADDING, padding: SPACING.gutter - CARD_PADDING },
});
