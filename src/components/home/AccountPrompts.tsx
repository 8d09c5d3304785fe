import { type ReactNode, useState } from 'react';

import { ConfirmEmailSheet } from '@/components/profile/ConfirmEmailSheet';
import { EditProfileSheet } from '@/components/profile/EditProfileSheet';
import { Notice } from '@/components/ui/Notice';
import { useProfile } from '@/hooks/useProfile';

export function AccountPrompts(): ReactNode {
  const profile = useProfile().data;
  const [openSheet, setOpenSheet] = useState<'name' | 'email' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  if (!profile) return null;

  return (
    <>
      {profile.display_name === '' && (
        <Notice
          tone="brand"
          title="What's your name?"
          body="Your contacts need it to know who an alert is about."
          actions={[{ label: 'Add my name', onPress: () => setOpenSheet('name') }]}
        />
      )}
      {!profile.email_verified && (
        <Notice
          tone="brand"
          title="Confirm your email"
          body={`Alerts also go to ${profile.email}. Open the link in our email to check that they will reach you.`}
          actions={[{ label: 'Resend or change', onPress: () => setOpenSheet('email') }]}
        />
      )}
      {openSheet === 'name' && <EditProfileSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'email' && <ConfirmEmailSheet email={profile.email} onClose={closeSheet} />}
    </>
  );
}
