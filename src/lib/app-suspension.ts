import { AppState } from 'react-native';

/** Calls `listener` when the app leaves the foreground, after which it may never run again. */
export function subscribeToSuspension(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
}
