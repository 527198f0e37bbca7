import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { getFinishedSize } from '@/domain/grid/positions';
import { createPresetPattern, type PresetSettings } from '@/domain/presets/presets';

import {
  getTemplateValues,
  newPatternSchema,
  type NewPatternValues,
  settingsSchema,
  type Template,
} from './form-values';

export interface NewPatternForm extends Pick<UseFormReturn<NewPatternValues>, 'control' | 'handleSubmit'> {
  values: NewPatternValues;
  /** In millimeters. Null while the width or the height is invalid. */
  finishedSize: { width: number; height: number } | null;
  hasTypedName: boolean;
  selectTemplate: (template: Template) => void;
  changeSettings: (change: Partial<PresetSettings>) => void;
  changePalette: (palette: NewPatternValues['palette']) => void;
}

/** A typed name and the palette survive any change of template. Edited settings survive until the preset changes. */
export function useNewPatternForm(initialTemplate: Template, existingNames: readonly string[]): NewPatternForm {
  const [templateValues, setTemplateValues] = useState(() => getTemplateValues(initialTemplate, existingNames));
  const [editedSettings, setEditedSettings] = useState<Partial<PresetSettings>>({});
  const { control, handleSubmit, setValue } = useForm<NewPatternValues>({
    resolver: valibotResolver(newPatternSchema),
    defaultValues: templateValues,
    mode: 'onChange',
  });
  // Separate subscriptions keep the identity of `settings` while the name is typed, so the piece is not drawn again.
  const name = useWatch({ control, name: 'name' });
  const designId = useWatch({ control, name: 'designId' });
  const settings = useWatch({ control, name: 'settings' });
  const palette = useWatch({ control, name: 'palette' });
  const finishedSize = useMemo(
    () => (v.is(settingsSchema, settings) ? getFinishedSize(createPresetPattern(settings)) : null),
    [settings],
  );
  const hasTypedName = name.trim() !== '' && name !== templateValues.name;

  return {
    control,
    handleSubmit,
    values: { name, designId, settings, palette },
    finishedSize,
    hasTypedName,
    selectTemplate(template) {
      const nextValues = getTemplateValues(template, existingNames);
      const keptSettings = template.pieceType === settings.pieceType ? editedSettings : {};
      setTemplateValues(nextValues);
      setEditedSettings(keptSettings);
      setValue('designId', template.designId);
      setValue('settings', { ...nextValues.settings, ...keptSettings });
      if (!hasTypedName) setValue('name', nextValues.name, { shouldValidate: true });
    },
    changeSettings(change) {
      setEditedSettings({ ...editedSettings, ...change });
      setValue('settings', { ...settings, ...change });
    },
    changePalette: (nextPalette) => setValue('palette', nextPalette),
  };
}
