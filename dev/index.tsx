/** The development entry point: the app with fake adapters, under a dev panel. */
import { AppRoot } from '@/AppRoot';
import { colors } from '@/constants/theme';
import { getServices } from '@/services';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FakePhone } from './fakes/FakePhone';
import { DevPanel } from './panel/DevPanel';
import { createPreviewAdapters } from './previewAdapters';

const FIX_INTERVAL_MS = 5000;

const phone = new FakePhone();
const adapters = createPreviewAdapters(phone);
const services = getServices(adapters);

phone.handleFixes = (fixes) => services.locationTask.handleFixes(fixes);
setInterval(() => phone.emitFix(), FIX_INTERVAL_MS);

function DevRoot(): ReactNode {
  return (
    <View style={styles.backdrop}>
      <View style={styles.phoneFrame}>
        <AppRoot adapters={adapters} />
        <DevPanel phone={phone} services={services} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.border },
  phoneFrame: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});

registerRootComponent(DevRoot);
