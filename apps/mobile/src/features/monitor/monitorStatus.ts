import type { MonitorSignal } from '../../data/monitor';
import type { NearbyMonitor } from '../../device/bluetooth';
import { t } from '../../i18n';

export function monitorName({ name }: NearbyMonitor): string {
  return name || t('monitor.unnamed');
}

/** One line on what the paired monitor is doing, or what stands in its way. */
export function monitorStatus({ bluetooth, connected, bpm }: MonitorSignal): string {
  if (bluetooth !== null && bluetooth !== 'ready') return t(`monitor.status.${bluetooth}`);
  if (!connected) return t('monitor.status.connecting');
  return bpm === null ? t('monitor.status.noPulse') : t('monitor.status.reading', { bpm });
}
