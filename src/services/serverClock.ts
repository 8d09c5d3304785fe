import { SECOND_MS } from '@/constants/time';
import type { PersistedStore } from '@/stores/persistedStore';
import { logError } from '@/utils/logError';

/** The server's time, which deadlines follow even when the phone's clock is wrong. */
export class ServerClock {
  constructor(private readonly offsetMs: PersistedStore<number>) {}

  getNow(): number {
    return this.toServerTime(Date.now());
  }

  toServerTime(deviceTime: number): number {
    return deviceTime + this.offsetMs.getState();
  }

  toDeviceTime(serverTime: number): number {
    return serverTime - this.offsetMs.getState();
  }

  /** Adopts a sample only when the stored offset is outside the sample's margin of error. */
  recordSample(serverTime: number, requestedAt: number): void {
    const halfRoundTripMs = (Date.now() - requestedAt) / 2;
    const offsetMs = Math.round(serverTime - (requestedAt + halfRoundTripMs));
    if (Math.abs(offsetMs - this.offsetMs.getState()) > halfRoundTripMs + SECOND_MS) {
      this.offsetMs.updateValue(() => offsetMs).catch(logError);
    }
  }
}
