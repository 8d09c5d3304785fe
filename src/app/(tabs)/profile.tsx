import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { findLocationProblem } from '@/components/permissions/findLocationProblem';
import { DeleteDataSheet } from '@/components/profile/DeleteDataSheet';
import { ProfileDetails } from '@/components/profile/ProfileDetails';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEnablePush } from '@/hooks/useEnablePush';
import { useProfile } from '@/hooks/useProfile';
import { useDeviceState, useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

const PUSH_STATUS_LABELS = {
  on: 'On',
  refused: 'Off',
  unavailable: "Couldn't be set up",
  unknown: 'Not confirmed with the server yet',
};

export default function ProfileScreen(): ReactNode {
  const { adapters, api } = useServices();
  const profile = useProfile();
  const pushStatus = useDeviceState('pushStatus');
  const enablePush = useEnablePush();
  const locationProblem = findLocationProblem(useDeviceState('locationAccess'));
  const [isDeleting, setIsDeleting] = useState(false);
  const download = useMutation({
    mutationFn: async () =>
      adapters.sharing.shareFile({
        name: 'backby-data.json',
        mimeType: 'application/json',
        content: await api.account.exportData(),
      }),
    onError: useToast().showError,
  });

  return (
    <Screen title="Profile" isTab>
      <QueryStatus query={profile} subject="your profile" rowCount={2} />
      {profile.data && <ProfileDetails profile={profile.data} />}
      <Section title="This phone">
        <RowCard>
          <ListRow
            icon={Bell}
            title="Notifications"
            subtitle={PUSH_STATUS_LABELS[pushStatus]}
            subtitleColor={pushStatus === 'on' ? 'success' : 'warning'}
            onPress={pushStatus === 'on' ? adapters.device.openSettings : enablePush}
          />
          <ListRow
            icon={MapPin}
            title="Location"
            subtitle={locationProblem?.title ?? 'Always allowed'}
            subtitleColor={locationProblem ? 'warning' : 'success'}
            onPress={() => router.push('/location-access')}
          />
        </RowCard>
      </Section>
      <Section title="Account">
        <RowCard>
          <ListRow
            icon={KeyRound}
            title={profile.data?.has_password ? 'Change password' : 'Set a password'}
            onPress={() => router.push('/set-password')}
          />
          <ListRow icon={Lock} title="Privacy" onPress={() => router.push('/privacy')} />
          <ListRow
            icon={Download}
            title={download.isPending ? 'Preparing your data…' : 'Download my data'}
            onPress={download.isPending ? undefined : download.mutate}
          />
        </RowCard>
      </Section>
      <SignOutButton />
      <Button variant="dangerText" label="Delete my data" onPress={() => setIsDeleting(true)} />
      <AppText variant="caption" color="muted" className="text-center">
        Town names from GeoNames, CC BY 4.0
      </AppText>
      {isDeleting && <DeleteDataSheet onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
