import type { Href } from 'expo-router';

/** Plain path segments and an optional query. It excludes a scheme, `//host`, backslashes and `..`. */
const IN_APP_PATH_REGEX = /^(\/[\w-]+)+\/?(\?[\w%&=,.-]*)?$/;

/** Returns the `returnTo` parameter if it is a path inside the app, and null otherwise. */
export function parseReturnPath(returnTo: string | string[] | undefined): Href | null {
  if (typeof returnTo !== 'string' || returnTo.startsWith('/sign-in')) return null;
  return IN_APP_PATH_REGEX.test(returnTo) ? (returnTo as Href) : null;
}
