import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { showToast } from '@/components/overlays/toast';

export function openSignIn(returnTo: string): void {
  router.push({ pathname: '/sign-in', params: { returnTo } });
}

/** Leaves a view of a shared pattern. After a deep link or a reload there is no screen below it. */
export function returnToShare(code: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(`/s/${code}`);
}

/** From a browser, hands the share to the installed app through the `scheme` of app.config.js. */
export function openInPhoneApp(code: string): void {
  void openURL(`picot://s/${code}`);
  showToast('If the app doesn’t open, you can carry on right here.');
}
