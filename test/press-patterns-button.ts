import { act, fireEvent, screen } from '@testing-library/react-native';

/** The iOS tab bar mounts every tab, so several can have a button called `name`. Patterns is the first tab. */
export async function pressPatternsButton(name: string) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
