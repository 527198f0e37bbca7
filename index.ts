import Constants from 'expo-constants';

import { enableOfflineSupport } from '@/lib/offline-support';
import { unavailableBilling } from '@/services/billing';
import { createDeviceServices } from '@/services/create-device-services';
import { startApp } from '@/start-app';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

enableOfflineSupport();
startApp(createDeviceServices(apiUrl, unavailableBilling));
