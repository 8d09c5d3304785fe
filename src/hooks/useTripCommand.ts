import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { SECOND_MS } from '@/constants/time';
import type { Rejection, TripAction } from '@/types/queue';
import { waitAtMost } from '@/utils/async';

import { useServices } from './useServices';

/** After this long, the screen moves on and shows the command as not sent. */
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

export const TRIP_COMMAND_KEY = ['trip_command'];

type CommandOutcome =
  { status: 'confirmed' | 'queued' } | { status: 'rejected'; rejection: Rejection };

/** Queues a command and waits briefly for the server's answer. */
export function useTripCommand(
  tripId: string,
): UseMutationResult<CommandOutcome, unknown, TripAction> {
  const { queue, stores } = useServices();
  return useMutation({
    mutationKey: TRIP_COMMAND_KEY,
    async mutationFn(action): Promise<CommandOutcome> {
      const { id } = await queue.enqueueCommand(tripId, action);
      await waitAtMost(queue.flushEntries(), CONFIRMATION_TIMEOUT_MS);
      const rejection = stores.rejections.getState().find((entry) => entry.id === id);
      if (rejection) return { status: 'rejected', rejection };
      const isQueued = stores.commands.getState().some((command) => command.tripId === tripId);
      return { status: isQueued ? 'queued' : 'confirmed' };
    },
  });
}
