import { type ReactNode, useState } from 'react';

import { AddContactSheet } from '@/components/contacts/AddContactSheet';
import { EditProfileSheet } from '@/components/profile/EditProfileSheet';
import { Notice } from '@/components/ui/Notice';
import { useContacts } from '@/hooks/useContacts';
import { useProfile } from '@/hooks/useProfile';

/** Both fixes open as sheets over the form, which keeps the draft. */
export function PlanPrompts(): ReactNode {
  const contacts = useContacts().data;
  const profile = useProfile().data;
  const [openSheet, setOpenSheet] = useState<'contact' | 'phone' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {contacts?.accepted.length === 0 && (
        <Notice
          tone="warning"
          title="You need a contact first"
          body={
            contacts.outgoing.some((link) => link.status === 'pending')
              ? "Your request hasn't been accepted yet. Your plan is kept while you wait."
              : 'Nobody can be alerted until someone accepts your request. Your plan is kept meanwhile.'
          }
          actions={[{ label: 'Add contact', onPress: () => setOpenSheet('contact') }]}
        />
      )}
      {profile?.phone === '' && (
        <Notice
          tone="brand"
          body="If you're overdue, your contacts will try to call you first."
          actions={[{ label: 'Add my phone number', onPress: () => setOpenSheet('phone') }]}
        />
      )}
      {openSheet === 'contact' && <AddContactSheet onClose={closeSheet} />}
      {openSheet === 'phone' && profile && (
        <EditProfileSheet profile={profile} onClose={closeSheet} />
      )}
    </>
  );
}
