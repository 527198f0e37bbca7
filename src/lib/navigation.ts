import { router } from 'expo-router';

/** Pops the current screen. After a deep link or a page reload there is none below it, so it opens Patterns. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
