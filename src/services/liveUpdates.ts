import type { Unsubscribe } from '@/adapters/device';
import { MINUTE_MS } from '@/constants/time';
import type { Schemas } from '@/types/api';
import { getRetryDelayMs } from '@/utils/async';

import type { Core } from './core';

/** The server sends a heartbeat every 25 s. */
const HEARTBEAT_TIMEOUT_MS = MINUTE_MS;
const LIVE_RESOURCES: Schemas['Resource'][] = ['profile', 'contact_links', 'trips', 'alerts'];

/** Holds a WebSocket while the app is signed in and in the foreground, and refetches on events. */
export class LiveUpdates {
  private closeSocket: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly core: Core) {}

  reconnectSocket(): void {
    this.disconnectSocket();
    const { network, device } = this.core.adapters;
    const { token } = this.core.stores.auth.getState();
    if (!token || !device.isInForeground()) return;

    this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
    this.closeSocket = network.openSocket(
      `${network.apiUrl.replace(/^http/, 'ws')}/v1/events`,
      token,
      {
        onOpen: () => {
          this.failureCount = 0;
          this.refetchLiveResources();
        },
        onMessage: (text) => {
          this.scheduleReconnect(HEARTBEAT_TIMEOUT_MS);
          const event: Schemas['Event'] = JSON.parse(text);
          if (event.type === 'changed') this.core.cache.refetchQueries([event.resource]);
        },
        onClose: () => {
          // A socket cannot report a 401, so a request finds out whether the session was revoked.
          if (this.failureCount === 0) this.refetchLiveResources();
          this.scheduleReconnect(getRetryDelayMs(this.failureCount));
          this.failureCount += 1;
        },
      },
    );
  }

  disconnectSocket(): void {
    clearTimeout(this.timer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  refetchLiveResources(): void {
    for (const resource of LIVE_RESOURCES) this.core.cache.refetchQueries([resource]);
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.reconnectSocket(), delayMs);
  }
}
