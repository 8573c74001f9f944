import { useEffect, useReducer, useState } from 'react';

import type { BluetoothState, NearbyMonitor, ScanFailure } from '../../device/bluetooth';
import { devices } from '../../device/devices';
import { onForeground } from '../../utils/foreground';

const SEARCH_MS = 30_000;

/** Asks for the permission, then follows the state. Null until it is known. */
export function useBluetoothState(): BluetoothState | null {
  const [state, setState] = useState<BluetoothState | null>(null);
  useEffect(() => {
    const { bluetooth } = devices();
    void bluetooth.requestPermission();
    return bluetooth.watchState(setState);
  }, []);
  return state;
}

type Progress = { found: NearbyMonitor[]; status: 'searching' | 'finished' | ScanFailure };

const STARTED: Progress = { found: [], status: 'searching' };

// The list only grows at its end, so that a row never moves from under a thumb.
function withMonitor(found: NearbyMonitor[], monitor: NearbyMonitor): NearbyMonitor[] {
  const known = found.find(({ id }) => id === monitor.id);
  if (!known) return [...found, monitor];
  if (known.name || !monitor.name) return found;
  return found.map((one) => (one === known ? monitor : one));
}

export function useMonitorSearch(): Progress & { searchAgain: () => void } {
  const [progress, setProgress] = useState(STARTED);
  const [searches, searchAgain] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    setProgress(STARTED);
    const end = (status: Progress['status']): void =>
      setProgress((now) => (now.status === 'searching' ? { ...now, status } : now));
    const stopScan = devices().bluetooth.scan((monitor) => {
      setProgress((now) => {
        const found = withMonitor(now.found, monitor);
        return found === now.found ? now : { ...now, found };
      });
    }, end);
    const timer = setTimeout(() => {
      stopScan();
      end('finished');
    }, SEARCH_MS);
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [searches]);
  useEffect(() => onForeground(searchAgain), []);

  return { ...progress, searchAgain };
}
