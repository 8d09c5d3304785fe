import { coalesceCalls } from '@/utils/async';
import { planReminders, REMINDER_IDS } from '@/utils/reminders';

import { type Core, getOpenTrip } from './core';

/** Keeps the phone's scheduled reminders in step with the open trip. */
export class ReminderScheduler {
  private scheduledJson: string | undefined;

  constructor(private readonly core: Core) {}

  readonly syncReminders = coalesceCalls(async () => {
    const { adapters, stores, clock } = this.core;
    // A trip carries on after a sign-out, so its reminders do too. They name no trip details.
    if (stores.auth.getState().accountId === null) return;

    const trip = getOpenTrip(this.core);
    const notifications = (trip ? planReminders(trip, clock.getNow()) : []).map(
      ({ time, ...content }) => ({
        ...content,
        data: { kind: 'reminder' },
        fireAt: clock.toDeviceTime(time),
      }),
    );
    // iOS drops a notification that was scheduled before the permission was granted.
    const json = JSON.stringify([notifications, stores.device.getState().pushStatus]);
    if (json === this.scheduledJson) return;

    for (const id of REMINDER_IDS) {
      const notification = notifications.find((candidate) => candidate.id === id);
      if (notification) await adapters.localNotifications.scheduleNotification(notification);
      else await adapters.localNotifications.cancelNotification(id);
    }
    this.scheduledJson = json;
  });
}
