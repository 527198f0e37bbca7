import { Platform } from 'react-native';

/** Adds a view to a browser's tab order, so that the keyboard can scroll or adjust it. */
export const WEB_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
