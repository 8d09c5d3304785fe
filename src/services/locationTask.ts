import type { LocationAccess, LocationMode } from '@/adapters/location';
import { PING_INTERVAL_MS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import type { LocationFix } from '@/types/geo';
import { coalesceCalls } from '@/utils/async';
import { toIsoString } from '@/utils/formatTime';
import { logError } from '@/utils/logError';

import { type Core, getOpenTrip } from './core';
import type { OfflineQueue } from './queue/offlineQueue';
import type { Recorder } from './recorder';

/** Updates that have been silent for this long are started again. */
const STALE_FIX_AGE_MS = 3 * MINUTE_MS;
/** Four weeks of pings, in about 1.3 MB. Android cannot read back a value over 2 MB. */
const MAX_QUEUED_PING_COUNT = 4000;

export function canUseLocation(access: LocationAccess | null): boolean {
  return !!access?.isServiceEnabled && ['foreground', 'always'].includes(access.permission);
}

/** Runs location updates while a trip or a recording needs them, and feeds both. */
export class LocationTask {
  /** Undefined until this process has started or stopped updates. */
  private runningMode: LocationMode | null | undefined;
  private lastActivityAt = 0;

  constructor(
    private readonly core: Core,
    private readonly queue: OfflineQueue,
    private readonly recorder: Recorder,
  ) {}

  /** The body of the headless task. It persists first, then uploads. */
  async handleFixes(fixes: LocationFix[]): Promise<void> {
    this.lastActivityAt = Date.now();
    await this.core.session.restoreState();
    const orderedFixes = [...fixes].sort((a, b) => a.timestamp - b.timestamp);
    await this.enqueuePings(orderedFixes).catch(logError);
    await this.recorder.addFixes(orderedFixes).catch(logError);
    await this.queue.flushUnlessBackingOff();
    if (this.getRequiredMode() === null) await this.syncUpdates();
  }

  /** Rereads the permission, then starts, reconfigures or stops the updates. */
  readonly syncUpdates = coalesceCalls(async () => {
    const { adapters, stores } = this.core;
    const locationAccess = await adapters.location.getAccess();
    stores.device.setState({ locationAccess });

    const mode = this.getRequiredMode();
    if (mode === null) return this.stopUpdates();
    const isStale = Date.now() - this.lastActivityAt > STALE_FIX_AGE_MS;
    if (!canUseLocation(locationAccess)) {
      this.runningMode = undefined;
    } else if ((mode !== this.runningMode || isStale) && adapters.device.isInForeground()) {
      // Android refuses to start a foreground service from the background.
      await this.startUpdates(mode);
    }
  });

  /** Updates continue while a check-in is unsent, because they wake the app to retry it. */
  private getRequiredMode(): LocationMode | null {
    if (this.core.stores.recording.getState()) return 'recording';
    return getOpenTrip(this.core)?.plan.share_location ? 'trip' : null;
  }

  private async startUpdates(mode: LocationMode): Promise<void> {
    try {
      await this.core.adapters.location.startUpdates(mode);
      this.runningMode = mode;
      this.lastActivityAt = Date.now();
      this.core.stores.device.setState({ hasLocationFailed: false });
    } catch (error) {
      logError(error);
      this.core.stores.device.setState({ hasLocationFailed: true });
    }
  }

  private async stopUpdates(): Promise<void> {
    // Unreadable storage may hide an open trip.
    if (this.runningMode === null || this.core.stores.auth.getState().status === 'unreadable')
      return;
    await this.core.adapters.location.stopUpdates();
    this.runningMode = null;
  }

  private async enqueuePings(fixes: LocationFix[]): Promise<void> {
    const { adapters, stores, session, clock } = this.core;
    const trip = getOpenTrip(this.core);
    if (!trip?.plan.share_location || trip.isEndQueued) return;
    const tripId = trip.plan.id;
    const accountId = session.requireAccountId();

    for (const { lat, lng, accuracyM, timestamp } of fixes) {
      const time = Math.min(clock.toServerTime(timestamp), clock.getNow());
      const lastPing = stores.lastPing.getState();
      // The absolute difference keeps pings coming after the clock is set back.
      if (lastPing?.tripId === tripId && Math.abs(time - lastPing.time) < PING_INTERVAL_MS)
        continue;

      const id = adapters.device.createUuid();
      const battery_percent = await adapters.device.getBatteryPercent();
      const ping = {
        id,
        lat,
        lng,
        accuracy_m: accuracyM,
        recorded_at: toIsoString(time),
        battery_percent,
      };
      await stores.pings.updateValue((entries) =>
        [...entries, { id, accountId, tripId, ping }].slice(-MAX_QUEUED_PING_COUNT),
      );
      await stores.lastPing.updateValue(() => ({ tripId, time }));
    }
  }
}
