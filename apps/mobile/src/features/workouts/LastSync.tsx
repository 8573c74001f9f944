import { MINUTE_MS } from '@gym/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGym } from '../../data/gym';
import { useServerNow } from '../../data/useServerNow';
import { formatAgo } from '../../i18n/format';
import { Text } from '../../ui';

/** Tells "no classes" apart from "not synced". */
export function LastSync(): ReactElement | null {
  const { t } = useTranslation();
  const gym = useGym({ refetchInterval: MINUTE_MS }).data;
  const nowMs = useServerNow(MINUTE_MS);
  if (!gym) return null;
  return (
    <Text variant="caption" quiet align="center">
      {gym.lastSyncAt === null
        ? t('workouts.neverSynced')
        : t('workouts.lastSync', { ago: formatAgo(nowMs - Date.parse(gym.lastSyncAt)) })}
    </Text>
  );
}
