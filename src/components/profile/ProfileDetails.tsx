import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Profile } from '@/types/api';

import { EditProfileSheet } from './EditProfileSheet';

export function ProfileDetails({ profile }: { profile: Profile }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={profile.display_name} isLarge />
        <View className="flex-1">
          <AppText variant="section">{profile.display_name || 'No name yet'}</AppText>
          <AppText variant="caption" color="secondary">
            {profile.email}
          </AppText>
        </View>
        <IconButton variant="floating" icon={Pencil} label="Edit details" onPress={openEditor} />
      </View>
      <Section title="Shown in an alert">
        <RowCard>
          <ListRow
            icon={Phone}
            title="Phone"
            subtitle={profile.phone || 'Not added'}
            onPress={openEditor}
          />
          <ListRow
            icon={StickyNote}
            title="Note"
            subtitle={profile.contact_note || 'Not added'}
            onPress={openEditor}
          />
        </RowCard>
      </Section>
      {isEditing && <EditProfileSheet profile={profile} onClose={() => setIsEditing(false)} />}
    </>
  );
}
