import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/lib/theme';

import { type ColorFormInput, useColorForm } from '../use-color-form';
import { ShadeGrid, SymbolGrid } from './choice-grids';
import { HsvPicker } from './hsv-picker';
import { PreviewBead } from './preview-bead';

type Panel = 'picker' | 'shades' | 'symbol';

const PANEL_OPTIONS: readonly SegmentOption<Panel>[] = [
  { value: 'picker', label: 'Picker' },
  { value: 'shades', label: 'Bead shades' },
  { value: 'symbol', label: 'Symbol' },
];

interface ColorFormProps extends ColorFormInput {
  submitLabel: string;
  /** Secondary actions. */
  children: ReactNode;
}

/** The text fields come first, so that the keyboard never covers them. */
export function ColorForm({ submitLabel, children, ...input }: ColorFormProps): ReactNode {
  const form = useColorForm(input);
  const { control, hex, hsv, symbol } = form;
  const nameController = useController({ control, name: 'name' });
  const hexController = useController({ control, name: 'hex' });
  const [panel, setPanel] = useState<Panel>('picker');
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <View style={styles.row}>
          <PreviewBead hsv={hsv} hex={hex} symbol={symbol} />
          <View style={styles.field}>
            <TextField
              label="Name"
              variant="subheading"
              value={nameController.field.value}
              error={nameController.fieldState.error?.message}
              placeholder={form.suggestedName}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={(text) => {
                nameController.field.onChange(text);
                form.handleNameInput(text);
              }}
            />
          </View>
        </View>
        <View style={styles.row}>
          <View style={styles.field}>
            <TextField
              label="Hex"
              value={hexController.field.value}
              error={hexController.fieldState.error?.message}
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="done"
              selectTextOnFocus
              onChangeText={(text) => {
                hexController.field.onChange(text);
                form.handleHexInput(text);
              }}
            />
          </View>
          <View style={styles.field}>
            <FormTextField
              control={control}
              name="productCode"
              label="Shop code"
              placeholder="Optional"
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="done"
            />
          </View>
        </View>
        <SegmentedControl
          label="Choose by"
          options={PANEL_OPTIONS}
          value={panel}
          onChange={(newPanel) => {
            Keyboard.dismiss();
            setPanel(newPanel);
          }}
        />
        {panel === 'picker' && <HsvPicker hsv={hsv} hex={hex} onChange={form.selectHex} />}
        {panel === 'shades' && <ShadeGrid hex={hex} onSelect={form.selectHex} />}
        {panel === 'symbol' && (
          <SymbolGrid symbol={symbol} otherColors={input.otherColors} onSelect={form.selectSymbol} />
        )}
      </ScrollView>
      <View style={styles.footer}>
        {children}
        <Button label={submitLabel} onPress={form.submitForm} style={styles.submitButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexShrink: 1, marginHorizontal: -SPACING.card },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.card },
  row: { flexDirection: 'row', gap: SPACING.gutter },
  field: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.tiny },
  submitButton: { flexGrow: 1, minWidth: '48%' },
});
