/** A phone has the app and its storage installed. */
export function enableOfflineSupport(): void {}
