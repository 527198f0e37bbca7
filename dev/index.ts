import { createDeviceServices } from '@/services/create-device-services';
import { startApp } from '@/start-app';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { FakeBilling } from './fake-billing';

/** The dev API runs on the host that serves the bundle, one port higher. */
function getDevApiUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${Number(port) + 1}`;
}

startApp(createDeviceServices(getDevApiUrl(), new FakeBilling()));
