import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '@/adapters/native';
import { defineFlushTask } from '@/adapters/native/device';
import { defineLocationTask } from '@/adapters/native/location';
import { AppRoot } from '@/AppRoot';
import { getServices } from '@/services';

const adapters = createNativeAdapters();
const { locationTask, queue } = getServices(adapters);

defineLocationTask((fixes) => locationTask.handleFixes(fixes));
defineFlushTask(() => queue.flushEntries());

registerRootComponent(() => <AppRoot adapters={adapters} />);
