import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatInviteCode } from '@/utils/formatText';

export function InviteCode(): ReactNode {
  const { sharing } = useServices().adapters;
  const toast = useToast();
  const profile = useProfile();
  if (!profile.data) return <QueryStatus query={profile} subject="your code" rowCount={1} />;

  const code = formatInviteCode(profile.data.invite_code);
  const invitation = `Will you be my safety contact on BackBy? You'd only hear about a trip if I don't come back from it. In the app, open Contacts and add my code: ${code}`;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <AppText variant="label" color="secondary">
          Your invite code
        </AppText>
        <AppText selectable variant="status">
          {code}
        </AppText>
      </View>
      <IconButton
        icon={Copy}
        label="Copy code"
        onPress={() =>
          sharing.copyText(code).then(() => toast.showSuccess('Code copied'), toast.showError)
        }
      />
      <IconButton
        icon={Share2}
        label="Share code"
        onPress={() => sharing.shareText(invitation).catch(toast.showError)}
      />
    </View>
  );
}
