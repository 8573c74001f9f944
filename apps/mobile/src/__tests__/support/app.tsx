import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { setServerAddress } from '../../api/serverAddress';
import { writeCredentials } from '../../auth/credentials';
import { App } from '../../boot/App';
import { queryClient } from '../../data/queryClient';
import { installDevices } from '../../device/devices';
import { scriptedDevices, type ScriptedDevices } from '../../device/scriptedDevices';
import { navigationRef } from '../../navigation/navigationRef';
import { startNetwork } from './network';
import {
  startRemoteBackend,
  storedSignIn,
  type BackendOptions,
  type RemoteBackend,
  type RemoteMember,
} from './remoteBackend';

export { aClass, aMember, steady } from '../../../../backend/src/__tests__/support/records';
export { aBagWorkout } from './workoutRecords';

/** One backend for a whole test file. Give each test its own gym to keep them apart. */
export function backendForFile(options?: BackendOptions): RemoteBackend {
  const backend = {} as RemoteBackend;
  beforeAll(async () => void Object.assign(backend, await startRemoteBackend(options)));
  afterAll(() => backend.stop());
  return backend;
}

const cleanUps: (() => Promise<void>)[] = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

function trackAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  return (state: AppStateStatus) =>
    act(async () => {
      AppState.currentState = state;
      for (const listener of [...listeners]) listener(state);
    });
}

type Options = {
  /** Starts signed in as this member. */
  member?: RemoteMember;
  /** False shows the step after a first sign-in. */
  welcomed?: boolean;
  devices?: ScriptedDevices;
};

/** A fresh phone with the app installed but not running. */
export async function newPhone(backend: { url: string }, options: Options = {}) {
  const { member, welcomed, devices = scriptedDevices() } = options;
  const network = await startNetwork(backend.url);
  const setAppState = trackAppState();
  setServerAddress(network.url);
  installDevices(devices);
  await AsyncStorage.clear();
  if (member) await writeCredentials(await storedSignIn(member, welcomed));

  let running: ReturnType<typeof render> | null = null;
  const launch = async () => {
    running = render(<App />);
    await act(async () => {});
  };
  const quit = async () => {
    running?.unmount();
    running = null;
    await waitFor(() => expect(queryClient.getQueryCache().getAll()).toHaveLength(0));
  };
  cleanUps.push(async () => {
    await quit();
    await network.stop();
  });

  return {
    devices,
    network,
    launch,
    quit,
    async restart() {
      await quit();
      await launch();
    },
    leaveApp: () => setAppState('background'),
    /** Also makes the app read the server's clock again, as is needed after `backend.advance`. */
    returnToApp: () => setAppState('active'),
    navigate: ((...args: [never]) =>
      void act(() => navigationRef.navigate(...args))) as typeof navigationRef.navigate,
  };
}

/** The whole app, running against the real backend. With a member, it resolves on Home. */
export async function openApp(backend: { url: string }, options: Options = {}) {
  const phone = await newPhone(backend, options);
  await phone.launch();
  if (options.member && options.welcomed !== false) {
    await screen.findByRole('tab', { name: 'Home' });
  }
  return phone;
}

export type Phone = Awaited<ReturnType<typeof newPhone>>;
