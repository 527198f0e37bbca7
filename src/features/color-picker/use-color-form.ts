import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type * as v from 'valibot';

import { parseHex } from '@/domain/color/hex';
import { convertHexToHsv, convertHsvToHex, type Hsv } from '@/domain/color/hsv';
import { colorFormSchema } from '@/domain/color/schema';
import { isSuggestedName, suggestColorName } from '@/domain/color/suggest-name';
import type { Color } from '@/domain/color/types';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export interface ColorFormInput {
  color: Color;
  otherColors: readonly Color[];
  onSubmit: (color: Color) => void;
  onDirtyChange: (isDirty: boolean) => void;
  onPreview?: (hex: string) => void;
}

export interface ColorFormState {
  control: Control<v.InferInput<typeof colorFormSchema>, unknown, v.InferOutput<typeof colorFormSchema>>;
  /** The last valid value of the hex field. */
  hex: string;
  /** `hex`, or the color under the finger while the picker is dragged. */
  hsv: SharedValue<Hsv>;
  symbol: string;
  /** Applies if the name field is empty. */
  suggestedName: string;
  selectHex: (hex: string) => void;
  selectSymbol: (symbol: string) => void;
  handleHexInput: (text: string) => void;
  handleNameInput: (text: string) => void;
  submitForm: () => void;
}

/** Keeps the fields and the picker in step. The name follows the color until the user gives one of their own. */
export function useColorForm({
  color,
  otherColors,
  onSubmit,
  onDirtyChange,
  onPreview,
}: ColorFormInput): ColorFormState {
  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(colorFormSchema),
    defaultValues: { hex: color.hex, name: color.name, symbol: color.symbol, productCode: color.productCode ?? '' },
  });
  const { isDirty } = useFormState({ control });
  const symbol = useWatch({ control, name: 'symbol' });
  const [hex, setHex] = useState(color.hex);
  const [hasCustomName, setHasCustomName] = useState(!isSuggestedName(color.name));
  const hsv = useSharedValue(convertHexToHsv(color.hex));
  const usedNames = otherColors.map(({ name }) => name);
  const suggestedName = suggestColorName(hex, usedNames);

  useEffect(() => {
    onDirtyChange(isDirty);
  }, [isDirty, onDirtyChange]);

  function showHex(newHex: string): void {
    setHex(newHex);
    // A hex from the picker itself is rounded, so converting it back would move the thumbs.
    if (convertHsvToHex(hsv.get()) !== newHex) hsv.set(convertHexToHsv(newHex, hsv.get().hue));
    if (!hasCustomName) setValue('name', suggestColorName(newHex, usedNames), USER_EDIT_OPTIONS);
    onPreview?.(newHex);
  }

  return {
    control,
    hex,
    hsv,
    symbol,
    suggestedName,
    selectHex: (newHex) => {
      setValue('hex', newHex, USER_EDIT_OPTIONS);
      showHex(newHex);
    },
    selectSymbol: (newSymbol) => setValue('symbol', newSymbol, USER_EDIT_OPTIONS),
    handleHexInput: (text) => {
      const typedHex = parseHex(text);
      if (typedHex) showHex(typedHex);
    },
    handleNameInput: (text) => setHasCustomName(text !== ''),
    submitForm: () =>
      void handleSubmit((fields) => onSubmit({ ...color, ...fields, name: fields.name || suggestedName }))(),
  };
}
