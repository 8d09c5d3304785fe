export type Unsubscribe = () => void;

export interface DeviceService {
  createUuid(): string;
  getBatteryPercent(): Promise<number | null>;
  isInForeground(): boolean;
  onForegroundChange(handler: (isInForeground: boolean) => void): Unsubscribe;
  /** Asks the system to wake the app periodically to flush the offline queue. */
  setBackgroundFlushEnabled(isEnabled: boolean): Promise<void>;
  openSettings(): Promise<void>;
}
