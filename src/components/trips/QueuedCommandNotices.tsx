import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useAuth, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { TRIP_COMMAND_KEY } from '@/hooks/useTripCommand';
import { selectAccountEntries } from '@/stores';
import type { TripCommand } from '@/types/queue';
import { formatCoordinates } from '@/utils/formatText';
import { formatTimeWithZone } from '@/utils/formatTime';
import { getStartPoint } from '@/utils/geo';

export function QueuedCommandNotices(): ReactNode {
  const { adapters, stores } = useServices();
  const { status, accountId } = useAuth();
  const isSignedIn = status === 'signedIn';
  const allCommands = useStore(stores.commands);
  const commands = isSignedIn ? selectAccountEntries(allCommands, accountId) : allCommands;
  const toast = useToast();
  // For its first seconds, a command shows as "Sending…" on its button.
  if (useIsMutating({ mutationKey: TRIP_COMMAND_KEY }) > 0) return null;

  return commands.map((command) => {
    const { title, message } = describeCommand(command, isSignedIn);
    return (
      <Notice
        key={command.id}
        tone="warning"
        title={title}
        body={
          isSignedIn
            ? 'BackBy keeps trying. A text may get through sooner.'
            : 'Sign in again to send it.'
        }
        actions={[
          {
            label: 'Text someone',
            onPress: () => adapters.sharing.shareText(message).catch(toast.showError),
          },
        ]}
      />
    );
  });
}

/** Anyone can read the sign-in screen, so there the message omits the title and start point. */
function describeCommand(
  command: TripCommand,
  isSignedIn: boolean,
): { title: string; message: string } {
  switch (command.kind) {
    case 'start':
      return {
        title: "Start not confirmed — don't rely on an alert yet, but check in as usual",
        message:
          (isSignedIn
            ? `${command.plan.title}. Start point: ${formatCoordinates(getStartPoint(command.plan))}. `
            : '') +
          `I'm heading out, due back at ${formatTimeWithZone(command.plan.due_at)}. If you don't hear from me by then, please check on me.`,
      };
    case 'extend':
      return {
        title: `Extension to ${formatTimeWithZone(command.dueAt)} not sent yet — contacts may be alerted`,
        message: `I'm OK but running late. I'm now due back at ${formatTimeWithZone(command.dueAt)}. BackBy may alert you before then.`,
      };
    case 'check-in':
    case 'cancel':
      return {
        title: 'Not sent yet — contacts may be alerted',
        message: "I'm safe. BackBy hasn't received my check-in yet, so it may send you an alert.",
      };
  }
}
