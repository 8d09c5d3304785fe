import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useLinkAction } from '@/hooks/useContacts';
import type { ContactLink } from '@/types/api';
import { describeReadiness, isReachable } from '@/utils/contactReadiness';
import { formatDate } from '@/utils/formatTime';

const STATUS_BADGES: Record<ContactLink['status'], BadgeProps> = {
  accepted: { label: 'Accepted', tone: 'success' },
  pending: { label: 'Waiting for them', tone: 'warning' },
  declined: { label: 'Declined', tone: 'danger' },
};

// The same words whether or not they have a trip, which must stay unknown.
const REMOVAL_CONSEQUENCE =
  "You'll be taken off each other's trips. If they are out on a trip now with you as a contact, you'll still be alerted for that one.";

export function ContactCard({ link }: { link: ContactLink }): ReactNode {
  const { mutate, isPending } = useLinkAction(link.id);
  const [openDialog, setOpenDialog] = useState<'remove' | 'test' | null>(null);
  const name = link.display_name || 'Unnamed contact';
  const isAccepted = link.status === 'accepted';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={link.display_name} />
        <View className="flex-1 gap-1">
          <AppText variant="strong">{name}</AppText>
          <Badge {...STATUS_BADGES[link.status]} />
        </View>
        <IconButton
          icon={Trash2}
          label={`Remove ${name}`}
          onPress={() => setOpenDialog('remove')}
        />
      </View>
      {isAccepted && (
        <>
          <View>
            <AppText color={isReachable(link) ? 'secondary' : 'warning'}>
              {describeReadiness(link)}
            </AppText>
            <AppText variant="caption" color={link.test_confirmed_at ? 'success' : 'muted'}>
              {describeTest(link)}
            </AppText>
          </View>
          <Button
            variant="tinted"
            label="Send a test alert"
            isDisabled={isPending}
            onPress={() => setOpenDialog('test')}
          />
        </>
      )}
      {openDialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={`Remove ${name}?`}
          body={isAccepted ? REMOVAL_CONSEQUENCE : 'Your request will be withdrawn.'}
          confirmLabel="Remove"
          onConfirm={() => mutate('remove')}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'test' && (
        <ConfirmDialog
          title={`Test ${name}'s alerts?`}
          body="They'll get a notification and an email marked as a test. Their phone will sound a loud alarm."
          confirmLabel="Send test"
          onConfirm={() => mutate('test-alert')}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </Card>
  );
}

function describeTest({ test_sent_at, test_confirmed_at }: ContactLink): string {
  if (test_confirmed_at) return `Test received on ${formatDate(test_confirmed_at)}`;
  return test_sent_at
    ? `Test sent on ${formatDate(test_sent_at)}, not confirmed yet`
    : 'Not tested yet';
}
