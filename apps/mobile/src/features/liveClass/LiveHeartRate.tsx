import type { ReactElement } from 'react';

import { useMe } from '../../data/me';
import { useMonitorSignal } from '../../data/monitor';
import type { ClassStream } from '../../live/classStream';
import { useStore } from '../../utils/store';
import { MonitorRow } from '../monitor/MonitorRow';
import { HeartRateCard } from './HeartRateCard';

type Props = { stream: ClassStream; onOpenMonitor: () => void };

/** The phone's own reading needs no network, so it comes first. The server's may be the gym's. */
export function LiveHeartRate({ stream, onOpenMonitor }: Props): ReactElement {
  const zoneStarts = useMe().data?.heartProfile.zoneStarts ?? [];
  const ownBpm = useMonitorSignal().bpm;
  const serverBpm = useStore(stream.figures)?.hr ?? null;
  const isOpen = useStore(stream.status) === 'open';
  const bpm = ownBpm ?? (isOpen ? serverBpm : null);
  if (bpm === null) return <MonitorRow onPress={onOpenMonitor} />;
  return <HeartRateCard bpm={bpm} zoneStarts={zoneStarts} />;
}
