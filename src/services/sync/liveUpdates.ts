import { io, type Socket } from 'socket.io-client';

import type { Unsubscribe } from '../../device/types';

/**
 * Signals carry no data and may be lost, so a listener also downloads on `connect`. `refused` means
 * that the server closed or refused the connection, as it does when the session has ended.
 */
export type LiveEvent = 'connect' | 'changed' | 'sharedChanged' | 'refused';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** The Socket.IO connection of one session. It reconnects by itself after a network failure. */
export class LiveUpdates {
  private readonly socket: Socket;
  private readonly refusalListeners = new Set<() => void>();

  constructor(apiUrl: string, token: string) {
    const { origin, pathname } = new URL(apiUrl);
    this.socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      auth: { token },
      autoConnect: false,
      // Otherwise the library caches the connection by URL, beyond sign-out.
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    this.socket.on('connect_error', () => !this.socket.active && this.reportRefusal());
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') this.reportRefusal();
    });
  }

  /** Connects at once, without waiting for a scheduled reconnection. */
  connect(): void {
    if (!this.socket.connected) this.socket.disconnect().connect();
  }

  disconnect(): void {
    this.socket.disconnect();
  }

  subscribe(event: LiveEvent, listener: () => void): Unsubscribe {
    if (event === 'refused') {
      this.refusalListeners.add(listener);
      return () => this.refusalListeners.delete(listener);
    }
    this.socket.on(event, listener);
    return () => this.socket.off(event, listener);
  }

  private reportRefusal(): void {
    this.refusalListeners.forEach((listener) => listener());
  }
}
