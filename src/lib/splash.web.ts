/** Removes the first paint that `public/index.html` shows while the app loads. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
