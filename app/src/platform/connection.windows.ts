import {AppState} from 'react-native';

/** NetInfo does not load on Windows. The sync loop's own retries find a returning network. */
export function onConnectionChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
