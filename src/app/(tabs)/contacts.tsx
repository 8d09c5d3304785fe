import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';

import { AddContactSheet } from '@/components/contacts/AddContactSheet';
import { ContactCard } from '@/components/contacts/ContactCard';
import { ContactRequestCard } from '@/components/contacts/ContactRequestCard';
import { InviteCode } from '@/components/contacts/InviteCode';
import { RegenerateCodeButton } from '@/components/contacts/RegenerateCodeButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { MAX_CONTACT_COUNT } from '@/constants/limits';
import { useContacts } from '@/hooks/useContacts';

export default function ContactsScreen(): ReactNode {
  const contacts = useContacts();
  const { accepted = [], incoming = [], outgoing = [] } = contacts.data ?? {};
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      title="Contacts"
      isTab
      headerAction={
        contacts.data && (
          <AppText color="secondary" className="pr-2">
            {accepted.length} of {MAX_CONTACT_COUNT}
          </AppText>
        )
      }
      footer={<Button icon={UserPlus} label="Add contact" onPress={() => setIsAdding(true)} />}
    >
      <Card>
        <InviteCode />
      </Card>
      <QueryStatus query={contacts} subject="your contacts" />
      {incoming.map((link) => (
        <ContactRequestCard key={link.id} link={link} />
      ))}
      {[...accepted, ...outgoing].map((link) => (
        <ContactCard key={link.id} link={link} />
      ))}
      {contacts.data && accepted.length + incoming.length + outgoing.length === 0 && (
        <EmptyState
          icon={Users}
          title="No contacts yet"
          body="Send your invite code to someone you trust, or enter theirs. They need BackBy too, and hear about a trip only if you're overdue."
        />
      )}
      <RegenerateCodeButton />
      {isAdding && <AddContactSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
