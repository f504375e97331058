import type { ClientMessage, ServerMessage } from '@degul/api-client';

type Listener = (message: ServerMessage) => void;

interface Subscription {
  channel: string;
  listener: Listener;
}

const heartbeatIntervalMs = 25_000;
const minReconnectDelayMs = 1000;
const maxReconnectDelayMs = 30_000;

/** One WebSocket that is open while any channel has a subscriber, and reconnects with backoff. */
export class RealtimeConnection {
  private readonly subscriptions = new Set<Subscription>();
  private socket: WebSocket | null = null;
  private isOpen = false;
  private isAwaitingMessage = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly openSocket: () => WebSocket,
    private readonly getAccessToken: () => string | undefined,
  ) {}

  /** Passes the messages of `channel` to `listener`, including each `joined`. Returns the unsubscribe function. */
  subscribe(channel: string, listener: Listener): () => void {
    const subscription = { channel, listener };
    this.subscriptions.add(subscription);
    if (this.socket) {
      this.joinChannel(channel);
    } else {
      this.reconnect();
    }

    return () => {
      this.subscriptions.delete(subscription);
      if (this.subscriptions.size === 0) {
        this.disconnect();
      } else if (!this.listChannels().has(channel)) {
        this.sendMessage({ type: 'leave', channel });
      }
    };
  }

  /** Replaces the socket without waiting for the backoff. */
  reconnect(): void {
    this.disconnect();
    if (this.subscriptions.size === 0) {
      return;
    }

    this.socket = this.openSocket();
    this.socket.onopen = () => {
      this.isOpen = true;
      this.listChannels().forEach((channel) => this.joinChannel(channel));
    };
    this.socket.onmessage = (event: MessageEvent<string>) =>
      this.handleMessage(JSON.parse(event.data) as ServerMessage);
    this.socket.onclose = () => this.scheduleReconnect();
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), heartbeatIntervalMs);
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearInterval(this.heartbeatTimer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.isOpen = false;
  }

  private scheduleReconnect(): void {
    this.disconnect();
    const delayMs = Math.min(minReconnectDelayMs * 2 ** this.failureCount, maxReconnectDelayMs);
    this.failureCount += 1;
    // The jitter spreads the reconnections that follow a server restart.
    this.reconnectTimer = setTimeout(() => this.reconnect(), delayMs * (0.75 + Math.random() / 4));
  }

  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) {
      this.scheduleReconnect();
      return;
    }
    this.isAwaitingMessage = true;
    this.sendMessage({ type: 'ping' });
  }

  private handleMessage(message: ServerMessage): void {
    this.isAwaitingMessage = false;
    this.failureCount = 0;
    for (const { channel, listener } of this.subscriptions) {
      if (channel === message.channel) {
        listener(message);
      }
    }
  }

  private listChannels(): Set<string> {
    return new Set([...this.subscriptions].map(({ channel }) => channel));
  }

  private joinChannel(channel: string): void {
    this.sendMessage({ type: 'join', channel, accessToken: this.getAccessToken() });
  }

  private sendMessage(message: ClientMessage): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(message));
    }
  }
}
