import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useLinkAction } from '@/hooks/useContacts';
import type { ContactLink } from '@/types/api';

export function ContactRequestCard({ link }: { link: ContactLink }): ReactNode {
  const { mutate, isPending } = useLinkAction(link.id);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={link.display_name} />
        <AppText variant="strong" className="flex-1">
          {link.display_name} wants to be safety contacts
        </AppText>
      </View>
      <AppText color="secondary">
        It works both ways: each of you can choose the other for a trip, and hears about it only if
        they're overdue.
      </AppText>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          variant="outlined"
          label="Decline"
          isDisabled={isPending}
          onPress={() => mutate('decline')}
        />
        <Button
          className="flex-1"
          label="Accept"
          isDisabled={isPending}
          onPress={() => mutate('accept')}
        />
      </View>
    </Card>
  );
}
