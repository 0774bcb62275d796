// NetInfo's web build ignores these two events wherever the browser has `navigator.connection`.
const EVENTS = ['online', 'offline'];

export function onConnectionChange(listener: () => void): () => void {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => EVENTS.forEach(event => window.removeEventListener(event, listener));
}
