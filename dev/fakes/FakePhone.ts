import type { Unsubscribe } from '@/adapters/device';
import type { LocationAccess, LocationMode } from '@/adapters/location';
import type { LocalNotification, NotificationData, PushToken } from '@/adapters/notifications';
import { DEFAULT_MAP_CENTER } from '@/constants/walks';
import type { LatLng, LocationFix } from '@/types/geo';
import { createStore } from 'zustand';

export const FULL_LOCATION_ACCESS: LocationAccess = {
  permission: 'always',
  isApproximate: false,
  isServiceEnabled: true,
};

export interface PhoneState {
  isOnline: boolean;
  isInForeground: boolean;
  /** The keychain cannot be read. */
  isLocked: boolean;
  position: LatLng;
  locationAccess: LocationAccess;
  locationMode: LocationMode | null;
  isPushAllowed: boolean;
  pushToken: string | null;
  localNotifications: LocalNotification[];
  /** What the app handed to the share sheet, the dialler or the maps app. */
  sharedItems: string[];
}

class Emitter<Event> {
  private readonly handlers = new Set<(event: Event) => void>();

  readonly subscribe = (handler: (event: Event) => void): Unsubscribe => {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  };

  emit(event: Event): void {
    this.handlers.forEach((handler) => handler(event));
  }
}

/** The state behind the fake adapters. The dev panel and the tests control it. */
export class FakePhone {
  readonly state = createStore<PhoneState>(() => ({
    isOnline: true,
    isInForeground: true,
    isLocked: false,
    position: DEFAULT_MAP_CENTER,
    locationAccess: FULL_LOCATION_ACCESS,
    locationMode: null,
    isPushAllowed: true,
    pushToken: null,
    localNotifications: [],
    sharedItems: [],
  }));
  readonly receivedPushes = new Emitter<NotificationData>();
  readonly openedPushes = new Emitter<NotificationData>();
  readonly tokenChanges = new Emitter<PushToken>();
  /** The entry point sets this, as the production entry point defines the location task. */
  handleFixes: (fixes: LocationFix[]) => Promise<void> = async () => {};

  /** Reports the current position, if the app has started location updates. */
  async emitFix(): Promise<void> {
    const { position, locationAccess, locationMode } = this.state.getState();
    if (!locationMode || !locationAccess.isServiceEnabled || locationAccess.permission === 'denied')
      return;
    await this.handleFixes([
      { ...position, accuracyM: locationAccess.isApproximate ? 3000 : 8, timestamp: Date.now() },
    ]);
  }

  moveTo(position: LatLng): Promise<void> {
    this.state.setState({ position });
    return this.emitFix();
  }

  onFieldChange<Key extends keyof PhoneState>(
    key: Key,
    handler: (value: PhoneState[Key]) => void,
  ): Unsubscribe {
    return this.state.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) handler(state[key]);
    });
  }
}
