import { EventEmitter } from 'eventemitter3';
import type { BleError, BleManager, Characteristic, Device } from 'react-native-ble-plx';

type Used =
  | 'state'
  | 'onStateChange'
  | 'connectedDevices'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'isDeviceConnected'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'monitorCharacteristicForDevice'
  | 'readCharacteristicForDevice';

export const bleError = (errorCode: number) => ({ errorCode }) as BleError;

/** One strap behind the library's manager, with the habits found in its source. */
export function fakeBleManager() {
  const events = new EventEmitter();
  const device = { id: 'strap', name: null, localName: 'Polar H10' } as Device;
  const world = {
    radio: 'PoweredOn',
    inRange: true,
    connected: false,
    discovered: false,
    connects: 0,
    battery: 'Ug==' as string | null,
    heldByOtherApps: [] as Device[],
  };

  function on(event: string, listener: (...args: any[]) => void) {
    events.on(event, listener);
    return { remove: () => void events.off(event, listener) };
  }

  // Android's disconnect event carries no error, and subscriptions end with one first.
  function dropLink() {
    Object.assign(world, { connected: false, discovered: false });
    events.emit('value', bleError(201), null);
    events.removeAllListeners('value');
    events.emit('disconnect', null, device);
  }

  const manager: Pick<BleManager, Used> = {
    state: async () => world.radio as never,
    onStateChange: (listener) => on('state', listener),
    connectedDevices: async () => world.heldByOtherApps,
    startDeviceScan: async (_services, _options, listener) => void on('scan', listener),
    stopDeviceScan: async () => void events.removeAllListeners('scan'),
    isDeviceConnected: async () => world.connected,
    async connectToDevice() {
      world.connects += 1;
      if (world.connected) dropLink();
      if (!world.inRange) throw bleError(200);
      world.connected = true;
      return device;
    },
    async cancelDeviceConnection() {
      if (!world.connected) throw bleError(205);
      dropLink();
      return device;
    },
    onDeviceDisconnected: (_id, listener) => on('disconnect', listener),
    async discoverAllServicesAndCharacteristicsForDevice() {
      world.discovered = true;
      return device;
    },
    monitorCharacteristicForDevice(_id, service, characteristic, listener) {
      const isHeartRate = service.startsWith('0000180d') && characteristic.startsWith('00002a37');
      if (!world.discovered || !isHeartRate) throw bleError(302);
      const subscription = on('value', listener);
      return {
        remove() {
          subscription.remove();
          listener(bleError(2), null);
        },
      };
    },
    async readCharacteristicForDevice() {
      if (world.battery === null) throw bleError(302);
      return { value: world.battery } as Characteristic;
    },
  };

  return {
    manager,
    world,
    device,
    dropLink,
    emit: events.emit.bind(events),
    notify: (value: string) => events.emit('value', null, { value }),
  };
}
