const OUT_OF_VIEW_MS = 1500;

/** A camera reports a code in every frame. This says whether a report starts a new showing. */
export function watchShowings(): (code: string, at: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, at) => {
    const isNew = at - (lastSeen.get(code) ?? -Infinity) > OUT_OF_VIEW_MS;
    lastSeen.set(code, at);
    return isNew;
  };
}
