import { type ReactNode, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { useWindowClass } from '@/components/use-window-class';
import type { Color } from '@/domain/color/types';
import { SPACING } from '@/lib/theme';

import { type ColorFormInput, type ColorFormState, useColorForm } from '../use-color-form';
import { ShadeGrid, SymbolGrid } from './choice-grids';
import { ColorFields } from './color-fields';
import { HsvPicker } from './hsv-picker';

type Panel = 'picker' | 'shades' | 'symbol';

const PANEL_OPTIONS: readonly SegmentOption<Panel>[] = [
  { value: 'picker', label: 'Picker' },
  { value: 'shades', label: 'Bead shades' },
  { value: 'symbol', label: 'Symbol' },
];

function ChoicePanels({ form, otherColors }: { form: ColorFormState; otherColors: readonly Color[] }): ReactNode {
  const { hex, hsv, symbol } = form;
  const [panel, setPanel] = useState<Panel>('picker');
  return (
    <>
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
      {panel === 'symbol' && <SymbolGrid symbol={symbol} otherColors={otherColors} onSelect={form.selectSymbol} />}
    </>
  );
}

function FormScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

interface ColorFormProps extends ColorFormInput {
  submitLabel: string;
  /** Secondary actions. */
  children: ReactNode;
}

/** The text fields come first, so that the keyboard never covers them. */
export function ColorForm({ submitLabel, children, ...input }: ColorFormProps): ReactNode {
  const { isShort } = useWindowClass();
  const form = useColorForm(input);
  const panels = <ChoicePanels form={form} otherColors={input.otherColors} />;
  const footer = (
    <View style={styles.footer}>
      {children}
      <Button label={submitLabel} onPress={form.submitForm} style={styles.submitButton} />
    </View>
  );

  if (isShort) {
    return (
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormScroll>
            <ColorFields form={form} />
            {footer}
          </FormScroll>
        </View>
        <View style={styles.column}>
          <FormScroll>{panels}</FormScroll>
        </View>
      </View>
    );
  }
  return (
    <>
      <FormScroll>
        <ColorFields form={form} />
        {panels}
      </FormScroll>
      {footer}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins leave room for the thumbs and their shadows, which a scroll view clips.
  scrollView: { flexShrink: 1, marginHorizontal: -SPACING.card, marginBottom: -SPACING.gap },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.card, paddingBottom: SPACING.small },
  columns: { flexShrink: 1, flexDirection: 'row', gap: 2 * SPACING.card },
  column: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.tiny },
  submitButton: { width: '100%' },
});
