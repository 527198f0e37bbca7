import { playHaptic } from '@/lib/haptics';

import { Button, type ButtonVariant } from '../button';
import { requestValue } from './overlay-store';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
}

/** Resolves to the value of the chosen button, or to null if the user dismisses the dialog. */
export function requestChoice<Value>({
  choices,
  cancelLabel = 'Cancel',
  ...text
}: DialogText & { choices: readonly DialogChoice<Value>[] }): Promise<Value | null> {
  return requestValue<Value>('dialog', {
    ...text,
    renderContent: (submitValue) => (
      <>
        {choices.map(({ label, value, variant }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => {
              if (variant === 'danger') playHaptic('warning');
              submitValue(value);
            }}
          />
        ))}
        <Button label={cancelLabel} variant="secondary" onPress={() => submitValue(null)} />
      </>
    ),
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive = false,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const choice = await requestChoice({
    ...text,
    choices: [{ label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' }],
  });
  return choice === true;
}

export function showAlert(title: string, message: string): void {
  void requestChoice({ title, message, choices: [], cancelLabel: 'OK' });
}

/** Reports a failed write to the device's storage. */
export function showWriteFailure(title: string): void {
  showAlert(title, 'This device may be out of space. Free some up, then try again.');
}
