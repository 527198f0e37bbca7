/** Lets a screen that delays its saves be flushed before the app gives up its database. */

/** Resolves to false if the save failed. */
type SaveHandler = () => Promise<boolean>;

const saveHandlers = new Set<SaveHandler>();

/** Returns the function that unregisters `handler`. */
export function registerSaveHandler(handler: SaveHandler): () => void {
  saveHandlers.add(handler);
  return () => saveHandlers.delete(handler);
}

/** Resolves to true once everything is saved. */
export async function saveUnsavedWork(): Promise<boolean> {
  const results = await Promise.all([...saveHandlers].map((handler) => handler()));
  return results.every(Boolean);
}
