import { decodeHeartRatePacket } from '@gym/core/rules/heartRatePacket';
import { toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Subscription } from 'react-native-ble-plx';

import type { MonitorListener } from '../bluetooth';

const standardUuid = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;

export const HEART_RATE_SERVICE = standardUuid('180d');
const MEASUREMENT = standardUuid('2a37');
const BATTERY_SERVICE = standardUuid('180f');
const BATTERY_LEVEL = standardUuid('2a19');

const RETRY_MS = 2000;

function bytesOf(characteristic: Characteristic | null): Uint8Array {
  try {
    return toByteArray(characteristic?.value ?? '');
  } catch {
    return new Uint8Array();
  }
}

/** Holds a link to one monitor until the returned function is called. */
export function holdLink(manager: BleManager, id: string, listener: MonitorListener): () => void {
  let attempt = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const subscriptions: Subscription[] = [];

  // A removed subscription is still sent an error, so every callback checks that it is current.
  function abandonAttempt(): void {
    attempt += 1;
    clearTimeout(retry);
    for (const subscription of subscriptions.splice(0)) subscription.remove();
  }

  function retryLater(): void {
    listener.onLink(false);
    clearTimeout(retry);
    retry = setTimeout(connect, RETRY_MS);
  }

  function connect(): void {
    abandonAttempt();
    const mine = attempt;
    const isCurrent = (): boolean => mine === attempt;
    subscribe(isCurrent).catch(() => isCurrent() && retryLater());
  }

  async function subscribe(isCurrent: () => boolean): Promise<void> {
    // Connecting would drop a link that iOS restored. With no timeout, iOS waits for the strap
    // by itself while the app sleeps.
    const linked = await manager.isDeviceConnected(id);
    if (!linked && isCurrent()) await manager.connectToDevice(id);
    if (!isCurrent()) return;
    subscriptions.push(
      manager.onDeviceDisconnected(id, () => {
        listener.onLink(false);
        connect();
      }),
    );

    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    if (!isCurrent()) return;
    listener.onLink(true);
    subscriptions.push(
      manager.monitorCharacteristicForDevice(id, HEART_RATE_SERVICE, MEASUREMENT, (error, sent) => {
        if (!isCurrent()) return;
        if (error) return retryLater();
        const packet = decodeHeartRatePacket(bytesOf(sent));
        if (packet) listener.onPacket(packet);
      }),
    );

    // The battery service is optional.
    const battery = await manager
      .readCharacteristicForDevice(id, BATTERY_SERVICE, BATTERY_LEVEL)
      .catch(() => null);
    const percent = bytesOf(battery)[0];
    if (isCurrent() && percent !== undefined && percent <= 100) listener.onBattery(percent);
  }

  connect();
  return () => {
    abandonAttempt();
    manager.cancelDeviceConnection(id).catch(() => undefined);
  };
}
