import {Socket} from 'phoenix';
import {onTestFinished} from 'vitest';
import WebSocket from 'ws';

/** The real phoenix client on a socket of its own, which does not reconnect. */
export function connect(url: string, token?: string) {
  const socket = new Socket(`${url.replace(/^http/, 'ws')}/socket`, {
    transport: WebSocket,
    authToken: token,
    timeout: 60_000,
    reconnectAfterMs: () => 600_000,
  });
  const heard: {topic: string; event: string; payload: unknown}[] = [];
  const closed = new Promise<number>(resolve => socket.onClose(({code}) => resolve(code)));
  socket.connect();
  onTestFinished(() => socket.disconnect());

  return {
    heard,
    /** Resolves the close code. */
    closed,
    join(topic: string, payload: object = {}) {
      const channel = socket.channel(topic, payload);
      channel.onMessage = (event, message: unknown) => {
        if (!/^(phx|chan)_/.test(event)) heard.push({topic, event, payload: message});
        return message;
      };
      return new Promise<boolean>(resolve => {
        channel
          .join()
          .receive('ok', () => resolve(true))
          .receive('error', () => {
            channel.leave();
            resolve(false);
          });
      });
    },
  };
}
