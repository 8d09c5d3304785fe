import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { CheckboxRow, SwitchRow } from '@/components/ui/ToggleRows';
import { useContacts } from '@/hooks/useContacts';
import type { Trip } from '@/types/api';
import { describeReadiness, isReachable } from '@/utils/contactReadiness';
import { toggleItem } from '@/utils/toggleItem';
import type { OpenTripFormValues } from '@/utils/tripForm';

/** `tripContacts` are those already on an open trip, who stay on it even after removing the link. */
export function ContactsField({
  tripContacts = [],
}: {
  tripContacts?: Trip['contacts'];
}): ReactNode {
  const { field, fieldState } = useController<OpenTripFormValues, 'contact_ids'>({
    name: 'contact_ids',
  });
  const contacts = useContacts();
  const links = contacts.data?.accepted ?? [];
  const options = [
    ...links.map((link) => ({
      id: link.profile_id,
      name: link.display_name,
      detail: describeReadiness(link),
      isReachable: isReachable(link),
    })),
    ...tripContacts
      .filter((contact) => !links.some((link) => link.profile_id === contact.contact_id))
      .map((contact) => ({
        id: contact.contact_id,
        name: contact.display_name,
        detail: 'No longer your contact, but still on this trip',
        isReachable: false,
      })),
  ];
  const chosenOptions = options.filter((option) => field.value.includes(option.id));

  return (
    <>
      <QueryStatus query={contacts} subject="your contacts" rowCount={1} />
      {contacts.data && options.length === 0 && (
        <AppText color="secondary">No contacts to choose from yet.</AppText>
      )}
      <RowCard>
        {options.map((option) => (
          <CheckboxRow
            key={option.id}
            leading={<Avatar name={option.name} />}
            title={option.name}
            subtitle={option.detail}
            subtitleColor={option.isReachable ? 'muted' : 'warning'}
            value={field.value.includes(option.id)}
            onChange={() => field.onChange(toggleItem(field.value, option.id))}
          />
        ))}
      </RowCard>
      <FieldError message={fieldState.error?.message} />
      {chosenOptions.length > 0 && !chosenOptions.some((option) => option.isReachable) && (
        <Notice
          tone="warning"
          title="An alert may not reach anyone"
          body="Ask a contact to turn on notifications or confirm their email, or choose someone else."
        />
      )}
    </>
  );
}

export function ShareLocationField(): ReactNode {
  const { field } = useController<OpenTripFormValues, 'share_location'>({ name: 'share_location' });
  return (
    <SwitchRow
      title="Share my location"
      subtitle="Saved every 10 minutes. Contacts see it only after an alert."
      value={field.value}
      onChange={field.onChange}
    />
  );
}
