import { colors } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import type { Services } from '@/services';
import { logError } from '@/utils/logError';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { type DevSnapshot, fetchSnapshot } from '../devServer';
import { MessageLog } from './MessageLog';
import { PhoneControls } from './PhoneControls';
import { ServerControls } from './ServerControls';
import type { FakePhone } from '../fakes/FakePhone';

const BAR_HEIGHT = 28;

export function DevPanel({ phone, services }: { phone: FakePhone; services: Services }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [snapshot, setSnapshot] = useState<DevSnapshot>();
  const { apiUrl } = services.adapters.network;
  const closePanel = (): void => setIsOpen(false);

  useEffect(() => {
    if (!isOpen) return;
    const pollSnapshot = (): void => void fetchSnapshot(apiUrl).then(setSnapshot, logError);
    const interval = setInterval(pollSnapshot, SECOND_MS);
    pollSnapshot();
    return () => clearInterval(interval);
  }, [isOpen, apiUrl]);

  return (
    <>
      {isOpen && (
        <ScrollView style={styles.panel}>
          <ServerControls phone={phone} services={services} onSignIn={closePanel} />
          <PhoneControls phone={phone} services={services} />
          {snapshot && <MessageLog phone={phone} snapshot={snapshot} onOpen={closePanel} />}
        </ScrollView>
      )}
      <Pressable role="button" onPress={() => setIsOpen(!isOpen)} style={styles.bar}>
        <Text style={styles.barText}>{isOpen ? 'Close dev panel' : 'Dev panel'}</Text>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: BAR_HEIGHT,
    height: '70%',
    backgroundColor: colors.ink.DEFAULT,
  },
  bar: {
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.black,
  },
  barText: { color: colors.white, fontSize: 13, fontWeight: 'bold' },
});
