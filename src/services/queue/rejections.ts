import type { AccountEntry, Rejection } from '@/types/queue';
import { describeError, getErrorBody } from '@/utils/apiError';
import { logError } from '@/utils/logError';

import type { Core } from '../core';

/** Keeps an explanation for Home, and also shows it as a notification when in the background. */
export async function recordRejection(
  { adapters, stores }: Core,
  { id, accountId }: AccountEntry,
  error: unknown,
  details: Pick<Rejection, 'title' | 'plan'>,
): Promise<void> {
  const reason = describeError(error);
  const rejection = { id, accountId, reason, fields: getErrorBody(error)?.fields, ...details };
  await stores.rejections.updateValue((rejections) => [
    ...rejections.filter((other) => other.id !== id),
    rejection,
  ]);
  if (!adapters.device.isInForeground()) {
    await adapters.localNotifications
      .scheduleNotification({ id, title: details.title, body: reason, data: {}, fireAt: null })
      .catch(logError);
  }
}
