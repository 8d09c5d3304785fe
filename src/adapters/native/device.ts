import * as BackgroundTask from 'expo-background-task';
import { getBatteryLevelAsync } from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking } from 'react-native';

import type { DeviceService } from '../device';

const FLUSH_TASK_NAME = 'backby-flush';
/** The shortest interval that Android accepts. iOS chooses its own. */
const FLUSH_INTERVAL_MINUTES = 15;

/** Must run while the entry file loads, because a headless launch mounts no component. */
export function defineFlushTask(flushQueue: () => Promise<void>): void {
  defineTask(FLUSH_TASK_NAME, async () => {
    await flushQueue();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export const device: DeviceService = {
  createUuid: randomUUID,

  async getBatteryPercent() {
    const level = await getBatteryLevelAsync().catch(() => -1);
    return level < 0 ? null : Math.round(level * 100);
  },

  isInForeground: () => AppState.currentState === 'active',

  onForegroundChange(handler) {
    const subscription = AppState.addEventListener('change', (state) =>
      handler(state === 'active'),
    );
    return () => subscription.remove();
  },

  setBackgroundFlushEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(FLUSH_TASK_NAME, {
          minimumInterval: FLUSH_INTERVAL_MINUTES,
        })
      : BackgroundTask.unregisterTaskAsync(FLUSH_TASK_NAME),

  openSettings: () => Linking.openSettings(),
};
