import type { NotificationData, PushToken } from '@/adapters/notifications';

import type { Core } from './core';

export function getNotificationRoute({ kind = '', trip_id }: NotificationData): string {
  if (['alert', 'alert_reminder', 'safe'].includes(kind) && trip_id) return `/alerts/${trip_id}`;
  if (['overdue', 'contact_removed', 'reminder'].includes(kind)) return '/trips/active';
  return '/';
}

/** Keeps the server's push token in step with this phone's permission and token. */
export class PushRegistration {
  constructor(private readonly core: Core) {}

  async syncToken(): Promise<void> {
    const { adapters, stores, session, api } = this.core;
    if (!session.getSignedInAccountId()) return;
    if (!(await adapters.push.hasPermission())) {
      stores.device.setState({ pushStatus: 'refused' });
      // Otherwise trippers would be told that a notification reaches this user.
      return api.account.deletePushToken();
    }
    const token = await adapters.push.register();
    if (token) await this.uploadToken(token);
    else stores.device.setState({ pushStatus: 'unavailable' });
  }

  async uploadToken(token: PushToken): Promise<void> {
    const { adapters, stores, session, api } = this.core;
    if (!(await adapters.push.hasPermission()) || !session.getSignedInAccountId()) return;
    await api.account.registerPushToken(token);
    stores.device.setState({ pushStatus: 'on' });
  }

  /** Shows the system prompt if it still can. Returns whether notifications are allowed. */
  async requestPermission(): Promise<boolean> {
    const isAllowed = await this.core.adapters.push.requestPermission();
    if (isAllowed) await this.syncToken();
    return isAllowed;
  }
}
