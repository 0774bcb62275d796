import {KeyBurst} from '../utils/keyBurst';
import type {KeyPress} from './keys';

export const HEARS_KEYS = true;

type Field = HTMLInputElement | HTMLTextAreaElement;

const fieldOf = ({target}: KeyboardEvent): Field | null =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement ? target : null;

const isChord = (event: KeyboardEvent) => event.ctrlKey || event.metaKey || event.altKey;

function consume(event: KeyboardEvent): void {
  event.preventDefault();
  event.stopImmediatePropagation();
}

/** Returns a function that puts the field back as it is now. */
function remember(field: Field): () => void {
  const {value, selectionStart, selectionEnd} = field;
  return () => {
    // React ignores a value set through the element's own setter.
    Reflect.set(Object.getPrototypeOf(field) as object, 'value', value, field);
    field.dispatchEvent(new Event('input', {bubbles: true}));
    // Setting the selection forces a layout, which an empty field can do without.
    if (value !== '' && selectionStart !== null)
      field.setSelectionRange(selectionStart, selectionEnd);
  };
}

const scanListeners: ((code: string) => void)[] = [];
const burst = new KeyBurst();
let undoBurst: (() => void) | null = null;

function hearScanner(event: KeyboardEvent): void {
  // Autofill sends key events without a key.
  if (!event.key || event.repeat || isChord(event)) return;
  const field = fieldOf(event);
  if (event.key.length === 1) {
    if (burst.add(event.key, event.timeStamp)) undoBurst = null;
    undoBurst ??= field && remember(field);
  } else if (event.key === 'Enter' || event.key === 'Tab') {
    const code = burst.end(event.timeStamp, field !== null);
    if (code === null) return;
    consume(event);
    undoBurst?.();
    scanListeners.at(-1)?.(code);
  }
}

export function listenForScans(onCode: (code: string) => void) {
  scanListeners.push(onCode);
  window.addEventListener('keydown', hearScanner, true);
  return () => {
    scanListeners.splice(scanListeners.indexOf(onCode), 1);
    if (scanListeners.length === 0) window.removeEventListener('keydown', hearScanner, true);
  };
}

export function listenForKeys(onKey: (press: KeyPress) => boolean) {
  const hear = (event: KeyboardEvent) => {
    if (!event.key || isChord(event)) return;
    const inDialog = document.querySelector('[aria-modal="true"]') !== null;
    if (onKey({key: event.key, typing: fieldOf(event) !== null, inDialog})) consume(event);
  };
  document.addEventListener('keydown', hear, true);
  return () => document.removeEventListener('keydown', hear, true);
}
