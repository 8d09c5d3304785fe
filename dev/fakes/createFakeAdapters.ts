import type { Adapters } from '@/adapters';
import type { FilePicker } from '@/adapters/filePicker';
import type { LocationAccess, LocationService } from '@/adapters/location';
import { attachSocketHandlers, type NetworkService } from '@/adapters/network';
import type {
  LocalNotification,
  LocalNotificationService,
  PushService,
} from '@/adapters/notifications';
import type { SharingService } from '@/adapters/sharing';
import type { FileStorage, KeyValueStorage } from '@/adapters/storage';
import { type AxiosAdapter, AxiosError } from 'axios';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import type { FakePhone } from './FakePhone';

/** What differs between a browser and Jest. */
export interface FakeHost {
  apiUrl: string;
  sendRequest: AxiosAdapter;
  /** Without it, sockets never open. */
  createSocket?(url: string): WebSocket;
  createUuid(): string;
  storage: KeyValueStorage;
  filePicker: FilePicker;
}

export function createFakeAdapters(phone: FakePhone, host: FakeHost): Adapters {
  return {
    device: {
      createUuid: host.createUuid,
      getBatteryPercent: async () => 64,
      isInForeground: () => phone.state.getState().isInForeground,
      onForegroundChange: (handler) => phone.onFieldChange('isInForeground', handler),
      setBackgroundFlushEnabled: async () => {},
      openSettings: () => recordSharedItem(phone, 'Open Settings'),
    },
    network: createNetwork(phone, host),
    storage: host.storage,
    secureStorage: createSecureStorage(phone, host.storage),
    files: createFiles(host.storage),
    location: createLocation(phone),
    push: createPush(phone, host),
    localNotifications: createLocalNotifications(phone),
    filePicker: host.filePicker,
    sharing: createSharing(phone),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  };
}

function createNetwork(phone: FakePhone, host: FakeHost): NetworkService {
  return {
    apiUrl: host.apiUrl,
    async sendRequest(config) {
      if (phone.state.getState().isOnline) return host.sendRequest(config);
      throw new AxiosError('the fake phone is offline', AxiosError.ERR_NETWORK, config);
    },
    openSocket(url, token, handlers) {
      if (!host.createSocket || !phone.state.getState().isOnline) return () => {};
      const closeSocket = attachSocketHandlers(
        host.createSocket(`${url}?token=${token}`),
        handlers,
      );
      const unsubscribe = phone.onFieldChange('isOnline', (isOnline) => !isOnline && closeSocket());
      return () => {
        unsubscribe();
        closeSocket();
      };
    },
    onConnectivityChange(handler) {
      handler(phone.state.getState().isOnline);
      return phone.onFieldChange('isOnline', handler);
    },
  };
}

function createSecureStorage(phone: FakePhone, storage: KeyValueStorage): KeyValueStorage {
  return {
    async getItem(key) {
      if (phone.state.getState().isLocked) throw new Error('the fake keychain is locked');
      return storage.getItem(`secure/${key}`);
    },
    setItem: (key, value) => storage.setItem(`secure/${key}`, value),
    removeItem: (key) => storage.removeItem(`secure/${key}`),
  };
}

function createFiles(storage: KeyValueStorage): FileStorage {
  const readText = async (fileName: string): Promise<string> =>
    (await storage.getItem(`file/${fileName}`)) ?? '';
  return {
    readText,
    appendText: async (fileName, text) =>
      storage.setItem(`file/${fileName}`, (await readText(fileName)) + text),
    deleteFile: (fileName) => storage.removeItem(`file/${fileName}`),
    clearCaches: async () => {},
  };
}

function createLocation(phone: FakePhone): LocationService {
  async function grantPermission(
    from: LocationAccess['permission'],
    to: LocationAccess['permission'],
  ): Promise<void> {
    const { locationAccess } = phone.state.getState();
    if (locationAccess.permission === from)
      phone.state.setState({ locationAccess: { ...locationAccess, permission: to } });
  }
  return {
    getAccess: async () => phone.state.getState().locationAccess,
    requestForegroundPermission: () => grantPermission('undetermined', 'foreground'),
    requestBackgroundPermission: () => grantPermission('foreground', 'always'),
    getCurrentPosition: async () => phone.state.getState().position,
    async startUpdates(locationMode) {
      phone.state.setState({ locationMode });
      void phone.emitFix();
    },
    stopUpdates: async () => phone.state.setState({ locationMode: null }),
  };
}

function createPush(phone: FakePhone, host: FakeHost): PushService {
  const hasPermission = async (): Promise<boolean> => phone.state.getState().isPushAllowed;
  return {
    hasPermission,
    requestPermission: hasPermission,
    async register() {
      const token = phone.state.getState().pushToken ?? host.createUuid();
      phone.state.setState({ pushToken: token });
      return { token, platform: 'ios' };
    },
    unregister: async () => phone.state.setState({ pushToken: null }),
    onTokenChange: phone.tokenChanges.subscribe,
    onReceive: phone.receivedPushes.subscribe,
    onOpen: phone.openedPushes.subscribe,
  };
}

function createLocalNotifications({ state }: FakePhone): LocalNotificationService {
  const listOthers = (id: string): LocalNotification[] =>
    state.getState().localNotifications.filter((other) => other.id !== id);
  return {
    scheduleNotification: async (notification) =>
      state.setState({ localNotifications: [...listOthers(notification.id), notification] }),
    cancelNotification: async (id) => state.setState({ localNotifications: listOthers(id) }),
  };
}

function createSharing(phone: FakePhone): SharingService {
  return {
    copyText: (text) => recordSharedItem(phone, text),
    shareText: (text) => recordSharedItem(phone, text),
    shareFile: ({ name, content }) => recordSharedItem(phone, `${name}\n${content}`),
    callNumber: (phoneNumber) => recordSharedItem(phone, `Call ${phoneNumber}`),
    openInMaps: ({ lat, lng }) => recordSharedItem(phone, `Open maps at ${lat}, ${lng}`),
  };
}

async function recordSharedItem(phone: FakePhone, item: string): Promise<void> {
  phone.state.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, item] }));
}
