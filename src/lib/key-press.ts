export interface KeyPress {
  /** Lowercase `KeyboardEvent.key`, such as "z", "arrowleft", "escape" or " ". */
  key: string;
  /** Control, or Command on a Mac. */
  hasCommand: boolean;
  hasShift: boolean;
  /** True for the automatic repeats of a held key. */
  isRepeat: boolean;
}

/** Returns true if it handled the key, which suppresses the browser's default action. */
export type KeyPressHandler = (keyPress: KeyPress) => boolean;
