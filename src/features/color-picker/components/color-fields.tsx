import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form-text-field';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/lib/theme';

import type { ColorFormState } from '../use-color-form';
import { PreviewBead } from './preview-bead';

export function ColorFields({ form }: { form: ColorFormState }): ReactNode {
  const { control, hex, hsv, symbol } = form;
  const nameController = useController({ control, name: 'name' });
  const hexController = useController({ control, name: 'hex' });
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gutter },
  field: { flex: 1 },
});
