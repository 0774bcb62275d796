export interface KeyPress {
  /** As the DOM names it, such as `a`, `ArrowDown` or `F8`. */
  key: string;
  /** A text field has the focus. */
  typing: boolean;
  inDialog: boolean;
}

export const HEARS_KEYS: boolean = false;

type Stop = () => void;

// Installed apps hear keys only through a focused field, which `ScannerInput` provides.

/** Hears a keyboard scanner wherever the focus is. Only the newest listener gets a code. */
export const listenForScans =
  (_onCode: (code: string) => void): Stop =>
  () =>
    undefined;

/** Hears keys before the focused control does. A listener that returns true has used the key up. */
export const listenForKeys =
  (_onKey: (press: KeyPress) => boolean): Stop =>
  () =>
    undefined;
