import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { logError } from '@/utils/logError';

import type { LocalNotificationService, PushService, PushToken } from '../notifications';

// The server names these channels and this sound in its pushes.
const ALARM_CHANNEL_ID = 'alerts';
const DEFAULT_CHANNEL_ID = 'trips';
const ALARM_SOUND = 'alert.wav';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const push: PushService = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    // Android 13 prompts only once a channel exists.
    await createAndroidChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async register() {
    await createAndroidChannels();
    try {
      return convertToken(await Notifications.getDevicePushTokenAsync());
    } catch (error) {
      // An Android build without GOOGLE_SERVICES_FILE has no token.
      logError(error);
      return null;
    }
  },

  unregister: Notifications.unregisterForNotificationsAsync,

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) =>
      handler(convertToken(token)),
    );
    return () => subscription.remove();
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(request.content.data ?? {}),
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    let handledKey: string | undefined;
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      const { request, date } = response.notification;
      const key = `${request.identifier}@${date}`;
      Notifications.clearLastNotificationResponse();
      if (key !== handledKey) handler(request.content.data ?? {});
      handledKey = key;
    }
    // The tap that launched the app arrives through either path, or through both.
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export const localNotifications: LocalNotificationService = {
  async scheduleNotification({ id, title, body, data, fireAt }) {
    const channelId = DEFAULT_CHANNEL_ID;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...data }, sound: true, interruptionLevel: 'timeSensitive' },
      trigger:
        fireAt === null
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
    });
  },

  cancelNotification: Notifications.cancelScheduledNotificationAsync,
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL_ID, {
    name: 'Someone is overdue',
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
    name: 'Your trips and contacts',
    importance: Notifications.AndroidImportance.MAX,
    enableVibrate: true,
  });
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}
