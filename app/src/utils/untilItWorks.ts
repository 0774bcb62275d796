const RETRY_MS = 1000;

/** For reads that must never be mistaken for "nothing stored". */
export async function untilItWorks<T>(read: () => Promise<T>, onFailure?: () => void): Promise<T> {
  for (;;) {
    try {
      return await read();
    } catch {
      onFailure?.();
      await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
    }
  }
}
