export const fixedServerUrl: string | null = window.location.origin;

export const deviceLocale = (): string => navigator.language;

const PATIENCE_MS = 500;

/** One tab owns the store. Another waits, and takes over when the first is closed. */
export function claimStore(onWaiting: () => void): Promise<void> {
  void navigator.storage.persist();
  const timer = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise(resolve => {
    void navigator.locks.request('store', () => {
      clearTimeout(timer);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
