import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAccountEntries } from '@/hooks/useAccountEntries';
import { useAuth, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { TRIP_COMMAND_KEY } from '@/hooks/useTripCommand';
import type { TripCommand } from '@/types/queue';
import { formatCoordinates } from '@/utils/formatText';
import { formatTimeWithZone } from '@/utils/formatTime';
import { getStartPoint } from '@/utils/geo';

export function QueuedCommandNotices(): ReactNode {
  const { adapters, stores } = useServices();
  const commands = useAccountEntries(stores.commands);
  const isSignedIn = useAuth().status === 'signedIn';
  const toast = useToast();
  // For its first seconds, a command shows as "Sending…" on its button.
  if (useIsMutating({ mutationKey: TRIP_COMMAND_KEY }) > 0) return null;

  return commands.map((command) => {
    const { title, message } = describeCommand(command);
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

function describeCommand(command: TripCommand): { title: string; message: string } {
  switch (command.kind) {
    case 'start':
      return {
        title: "Start not confirmed — don't rely on an alert yet, but check in as usual",
        message:
          `I'm heading out: ${command.plan.title}. Start point: ${formatCoordinates(getStartPoint(command.plan))}. ` +
          `I'm due back at ${formatTimeWithZone(command.plan.due_at)}. If you don't hear from me by then, please check on me.`,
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
