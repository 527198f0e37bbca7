import { Button } from '@/components/button';
import type { IconComponent } from '@/components/icon';
import { requestConfirmation, showAlert } from '@/components/overlays/dialog';
import { openSheet } from '@/components/overlays/overlay-store';
import { suggestNewColor } from '@/domain/color/suggest-color';
import { type Color, MAX_COLOR_COUNT } from '@/domain/color/types';

import { ColorForm } from './components/color-form';

export interface ColorAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ColorFormOptions {
  /** The list that holds `color`, or that it joins. */
  colors: readonly Color[];
  color: Color;
  actions?: readonly ColorAction[];
  onSave: (color: Color) => void;
  /** Receives each hex that the user tries, and null when the form closes. */
  onPreview?: (hex: string | null) => void;
}

export function openColorForm({ colors, color, actions = [], onSave, onPreview }: ColorFormOptions): void {
  const isNew = colors.every(({ index }) => index !== color.index);
  let hasChanges = false;

  const confirmDismiss = async (): Promise<boolean> =>
    !hasChanges ||
    requestConfirmation({
      title: isNew ? 'Discard this color?' : 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });

  async function runAction(action: ColorAction, close: () => void): Promise<void> {
    if (!(await confirmDismiss())) return;
    close();
    action.onPress();
  }

  openSheet({
    title: isNew ? 'New color' : 'Edit color',
    isScrollable: false,
    isWideWhenShort: true,
    hasScrim: !onPreview,
    confirmDismiss,
    onClose: () => onPreview?.(null),
    renderContent: (close) => (
      <ColorForm
        color={color}
        otherColors={colors.filter(({ index }) => index !== color.index)}
        submitLabel={isNew ? 'Add color' : 'Save color'}
        onDirtyChange={(isDirty) => (hasChanges = isDirty)}
        onPreview={onPreview}
        onSubmit={(editedColor) => {
          close();
          onSave(editedColor);
        }}
      >
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="plain"
            label={action.label}
            icon={action.icon}
            onPress={() => void runAction(action, close)}
          />
        ))}
      </ColorForm>
    ),
  });
}

export function openNewColorForm(colors: readonly Color[], onSave: (color: Color) => void): void {
  const color = suggestNewColor(colors);
  if (color) openColorForm({ colors, color, onSave });
  else showAlert('No room for another color', `The limit is ${MAX_COLOR_COUNT} colors. Remove one to add another.`);
}
