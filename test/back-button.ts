import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares a test under the Android preset only. */
export function testOnAndroid(title: string, runTest: () => Promise<void>) {
  if (Platform.OS === 'android') test(title, runTest);
}

export function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
