export { ErrorScreen, NotFoundScreen } from './components/fallback-screens';
export { LazyTab } from './components/lazy-tab';
export { RootLayout } from './components/root-layout';
export { SignedInLayout } from './components/signed-in-layout';
export { TabsLayout } from './components/tabs-layout';
