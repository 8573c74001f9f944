import type { HeartRatePacket } from '@gym/core/rules/heartRatePacket';

export type BluetoothState = 'ready' | 'off' | 'denied' | 'unsupported';

export type NearbyMonitor = { id: string; name: string | null };

/** `locationOff`: Android 11 and earlier scan only while location services are on. */
export type ScanFailure = 'locationOff' | 'failed';

export type MonitorListener = {
  onLink(connected: boolean): void;
  /** Also called with the screen locked, when timers may not be. */
  onPacket(packet: HeartRatePacket): void;
  onBattery(percent: number): void;
};

/** Standard Bluetooth heart-rate monitors. Each method that returns a function runs until it is called. */
export type HeartRateBluetooth = {
  /** Reports the state now and on each change. On iOS the first call asks for permission. */
  watchState(listener: (state: BluetoothState) => void): () => void;
  requestPermission(): Promise<void>;
  openSettings(problem: 'off' | 'denied' | 'locationOff'): void;
  scan(
    onFound: (monitor: NearbyMonitor) => void,
    onFailure: (why: ScanFailure) => void,
  ): () => void;
  /** Connects, and reconnects whenever the link drops. Call it only while the state is `ready`. */
  follow(monitorId: string, listener: MonitorListener): () => void;
  /** Keeps packets coming with the screen locked. Android shows the notice meanwhile. */
  stayAlive(notice: { title: string; text: string }): () => void;
};
