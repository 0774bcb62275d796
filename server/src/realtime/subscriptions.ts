import type {WebSocket} from '@fastify/websocket';
import type {Announcement} from '@pos/core';

interface Subscription {
  socket: WebSocket;
  topic: string;
  /** The topics whose events it gets: its own and any wider ones. */
  hears: string[];
}

export class Subscriptions {
  private readonly bySocket = new Map<WebSocket, Map<string, Subscription>>();
  private readonly byTopic = new Map<string, Set<Subscription>>();

  count(socket: WebSocket): number {
    return this.bySocket.get(socket)?.size ?? 0;
  }

  join(socket: WebSocket, topic: string, alsoHears: string[]): void {
    this.leave(socket, topic);
    const subscription = {socket, topic, hears: [topic, ...alsoHears]};
    this.bySocket.set(
      socket,
      (this.bySocket.get(socket) ?? new Map<string, Subscription>()).set(topic, subscription),
    );
    for (const heard of subscription.hears) {
      this.byTopic.set(heard, (this.byTopic.get(heard) ?? new Set()).add(subscription));
    }
  }

  leave(socket: WebSocket, topic: string): void {
    const subscription = this.bySocket.get(socket)?.get(topic);
    if (!subscription) return;
    this.bySocket.get(socket)?.delete(topic);
    for (const heard of subscription.hears) {
      const listeners = this.byTopic.get(heard);
      listeners?.delete(subscription);
      if (listeners?.size === 0) this.byTopic.delete(heard);
    }
  }

  leaveAll(socket: WebSocket): void {
    for (const topic of [...(this.bySocket.get(socket)?.keys() ?? [])]) this.leave(socket, topic);
    this.bySocket.delete(socket);
  }

  deliver({topic, event, payload}: Announcement): void {
    for (const subscription of this.byTopic.get(topic) ?? []) {
      subscription.socket.send(JSON.stringify([null, null, subscription.topic, event, payload]));
    }
  }
}
