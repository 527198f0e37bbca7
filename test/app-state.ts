import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Notifies every listener added since `AppState.addEventListener` was last cleared. */
export async function moveToBackground() {
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('background')),
  );
}
