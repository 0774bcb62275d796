import {Socket} from 'phoenix';

export interface Listening {
  serverUrl: string;
  topic: string;
  joinWith?: object;
  /** Gives a fresh access token. Guests have none. */
  authorize?: () => Promise<string>;
  /** Nothing is replayed after a gap, so this is the moment to fetch what was missed. */
  onJoin(): void;
  onEvent(event: string, payload: unknown): void;
  /** For Node, which has no WebSocket of its own. */
  transport?: new (url: string) => object;
}

const RECONNECT_MS = [500, 2000, 5000];
const jittered = (tries: number) => (RECONNECT_MS[tries - 1] ?? 10_000) * (0.5 + Math.random());

/** Stays joined to a topic through dropped connections and expired tokens, until told to stop. */
export function listen({
  serverUrl,
  topic,
  joinWith,
  authorize,
  onJoin,
  onEvent,
  transport,
}: Listening): () => void {
  let token = '';
  let stopped = false;
  const socket = new Socket(`${serverUrl.replace(/^http/, 'ws')}/socket`, {
    transport,
    reconnectAfterMs: jittered,
    // The client calls a function here on each reconnection, though its types admit only text.
    authToken: (authorize && (() => token)) as string | undefined,
  });
  // Without an answer the socket's own retries go on, and each failure asks again.
  const renewToken = async () => void (token = (await authorize?.().catch(() => token)) ?? '');
  socket.onClose(() => void (stopped || renewToken()));

  const channel = socket.channel(topic, joinWith);
  channel.onMessage = (event, payload: unknown) => {
    if (!/^(phx|chan)_/.test(event)) onEvent(event, payload);
    return payload;
  };
  channel.join().receive('ok', onJoin);
  void renewToken().then(() => stopped || socket.connect());

  return () => {
    stopped = true;
    channel.leave();
    socket.disconnect();
  };
}
