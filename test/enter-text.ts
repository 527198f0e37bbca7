import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the field and replaces its text. */
export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
