import { selectAccountEntries } from '@/stores';
import type { AccountEntry, TripAction, TripCommand } from '@/types/queue';
import { coalesceCalls, getRetryDelayMs } from '@/utils/async';
import { toIsoString } from '@/utils/formatTime';
import { logError } from '@/utils/logError';
import { isEndCommand } from '@/utils/openTrip';

import type { Core } from '../core';
import { sendCommands } from './sendCommands';
import { sendPings } from './sendPings';
import { sendTracks } from './sendTracks';

/**
 * Sends commands, then pings, then tracks. An entry leaves only on success or a definite rejection.
 * Each kind has its own lock, so a slow track upload never delays a check-in.
 */
export class OfflineQueue {
  private readonly senders: (() => Promise<void>)[];
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryAt = 0;

  constructor(private readonly core: Core) {
    this.senders = [sendCommands, sendPings, sendTracks].map((send) =>
      coalesceCalls(() => send(core)),
    );
  }

  /** A check-in or cancellation supersedes the trip's unsent start and extensions. */
  async enqueueCommand(tripId: string, action: TripAction): Promise<TripCommand> {
    const { adapters, stores, session, clock } = this.core;
    const command: TripCommand = {
      ...action,
      id: adapters.device.createUuid(),
      accountId: session.requireAccountId(),
      tripId,
      requestedAt: toIsoString(clock.getNow()),
    };
    const isSuperseded = (other: TripCommand): boolean =>
      isEndCommand(command) && other.tripId === tripId && !isEndCommand(other);
    // With a full disk the command is still queued in memory, and must still be sent.
    await stores.commands
      .updateValue((commands) => [...commands.filter((other) => !isSuperseded(other)), command])
      .catch(logError);
    return command;
  }

  hasEntries(): boolean {
    const { commands, pings, tracks, auth } = this.core.stores;
    const entries: AccountEntry[] = [
      ...commands.getState(),
      ...pings.getState(),
      ...tracks.getState(),
    ];
    return selectAccountEntries(entries, auth.getState().accountId).length > 0;
  }

  /** Never rejects: a failure schedules a retry with backoff. */
  async flushEntries(): Promise<void> {
    await this.core.session.restoreState();
    try {
      for (const sendEntries of this.senders) await sendEntries();
      this.failureCount = 0;
    } catch {
      this.scheduleRetry();
    }
  }

  /** For frequent background events, during which timers may not run. */
  async flushUnlessBackingOff(): Promise<void> {
    if (Date.now() >= this.retryAt) await this.flushEntries();
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private scheduleRetry(): void {
    const delayMs = getRetryDelayMs(this.failureCount);
    this.failureCount += 1;
    this.retryAt = Date.now() + delayMs;
    this.cancelRetry();
    this.retryTimer = setTimeout(() => this.flushEntries(), delayMs);
  }
}
