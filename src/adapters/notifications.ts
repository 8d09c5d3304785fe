import type { Schemas } from '@/types/api';

import type { Unsubscribe } from './device';

export type PushToken = Schemas['PushTokenRequest'];

export interface NotificationData {
  kind?: string;
  trip_id?: string;
}

export interface PushService {
  hasPermission(): Promise<boolean>;
  /** Returns whether notifications are allowed afterwards. */
  requestPermission(): Promise<boolean>;
  /** Returns null when the platform issues no token. */
  register(): Promise<PushToken | null>;
  unregister(): Promise<void>;
  onTokenChange(handler: (token: PushToken) => void): Unsubscribe;
  onReceive(handler: (data: NotificationData) => void): Unsubscribe;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  onOpen(handler: (data: NotificationData) => void): Unsubscribe;
}

export interface LocalNotification {
  /** Scheduling replaces any notification with the same id. */
  id: string;
  title: string;
  body: string;
  data: NotificationData;
  /** Epoch milliseconds on the phone's clock. Null shows it immediately. */
  fireAt: number | null;
}

export interface LocalNotificationService {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
