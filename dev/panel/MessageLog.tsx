import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevSnapshot } from '../devServer';
import { DevButton, DevGroup, DevText } from './controls';
import type { FakePhone } from '../fakes/FakePhone';

const MAX_ENTRY_COUNT = 6;
const MAX_ITEM_LENGTH = 1500;

interface MessageLogProps {
  phone: FakePhone;
  snapshot: DevSnapshot;
  onOpen(): void;
}

export function MessageLog({ phone, snapshot, onOpen }: MessageLogProps): ReactNode {
  const { pushToken, localNotifications, sharedItems } = useStore(phone.state);

  function openPush({ data }: DevSnapshot['pushes'][number]): void {
    phone.receivedPushes.emit(data);
    phone.openedPushes.emit(data);
    onOpen();
  }

  function openEmailLink(text: string): void {
    const path = text.match(/\/open(\/\S+)/)?.[1];
    router.navigate(path && path !== '/home' ? path : '/');
    onOpen();
  }

  return (
    <>
      <DevGroup title="Pushes to any phone (blue: this one). Tap to open.">
        {listLatest(snapshot.pushes).map((push) => (
          <DevButton
            key={push.message_id}
            label={`${push.title}\n${push.body}`}
            isSelected={push.token === pushToken}
            onPress={() => openPush(push)}
          />
        ))}
      </DevGroup>
      <DevGroup title="Emails. Tap to follow the link.">
        {listLatest(snapshot.emails).map(({ to, subject, text }, index) => (
          <DevButton
            key={index}
            label={`To ${to}: ${subject}\n${text.trim()}`}
            onPress={() => openEmailLink(text)}
          />
        ))}
      </DevGroup>
      <DevGroup title="Scheduled reminders">
        {localNotifications.map(({ id, title }) => (
          <DevText key={id}>{title}</DevText>
        ))}
      </DevGroup>
      <DevGroup title="Handed to other apps">
        {listLatest(sharedItems).map((item, index) => (
          <DevText key={index}>{item.slice(0, MAX_ITEM_LENGTH)}</DevText>
        ))}
      </DevGroup>
    </>
  );
}

function listLatest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_ENTRY_COUNT).reverse();
}
