import type { HeartProfile } from '@gym/core/contracts/me';
import type { WorkoutDetail } from '@gym/core/contracts/workouts';

import { t } from '../../i18n';

export type ZoneRow = { zone: number; name: string; range: string; seconds: number };

/** The lowest bpm that counts as active: the start of zone 2. */
export function activeFrom({ zoneStarts }: HeartProfile): number {
  return zoneStarts[1] ?? 0;
}

/** Below zone 1, then zones 1 to 5. */
export function zoneRows({ zoneSec, counting }: WorkoutDetail): ZoneRow[] {
  return zoneSec.map((seconds, zone) => ({
    zone,
    name: zone === 0 ? t('summary.heart.belowZones') : t('common.zone', { zone }),
    range: rangeText(counting.zoneStarts[zone - 1] ?? 0, counting.zoneStarts[zone]),
    seconds,
  }));
}

function rangeText(from: number, next: number | undefined): string {
  if (next === undefined) return t('summary.heart.bpmFrom', { from });
  if (from === 0) return t('summary.heart.bpmUnder', { to: next });
  return t('summary.heart.bpmRange', { from, to: next - 1 });
}
