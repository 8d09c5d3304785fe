import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { DeviceService } from './device';
import type { FilePicker } from './filePicker';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { NetworkService } from './network';
import type { LocalNotificationService, PushService } from './notifications';
import type { SharingService } from './sharing';
import type { FileStorage, KeyValueStorage } from './storage';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Adapters {
  device: DeviceService;
  network: NetworkService;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  files: FileStorage;
  location: LocationService;
  push: PushService;
  localNotifications: LocalNotificationService;
  filePicker: FilePicker;
  sharing: SharingService;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
