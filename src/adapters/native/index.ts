import { parseApiUrl } from '@/utils/parseApiUrl';

import type { Adapters } from '..';
import { device } from './device';
import { filePicker } from './filePicker';
import { location } from './location';
import { MapboxMapView } from './MapboxMapView';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetworkService } from './network';
import { localNotifications, push } from './notifications';
import { sharing } from './sharing';
import { files, secureStorage, storage } from './storage';

export function createNativeAdapters(): Adapters {
  return {
    device,
    network: createNetworkService(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__)),
    storage,
    secureStorage,
    files,
    location,
    push,
    localNotifications,
    filePicker,
    sharing,
    MapView: MapboxMapView,
    DateTimePicker: NativeDateTimePicker,
  };
}
