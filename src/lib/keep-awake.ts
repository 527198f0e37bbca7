import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

function requestWakeLock(): void {
  // A browser may refuse, for example on a low battery. The screen then dims as usual.
  activateKeepAwakeAsync().catch(() => undefined);
}

/** Keeps the screen on, and returns the function that lets it sleep again. */
export function keepScreenAwake(): () => void {
  requestWakeLock();
  // A browser releases the lock whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestWakeLock();
  });
  return () => {
    subscription.remove();
    // This rejects if the lock was refused, or if Android has destroyed the activity.
    deactivateKeepAwake().catch(() => undefined);
  };
}
