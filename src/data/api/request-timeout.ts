export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Rejects if `request` has not settled after `REQUEST_TIMEOUT_MS`. An abort signal is not enough: on Android,
 * expo/fetch never settles the read of a body that is aborted or cut off.
 */
export function enforceRequestTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No response after ${REQUEST_TIMEOUT_MS} ms`)), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
