import { isOpenForCheckIn } from '@gym/core/rules/openClasses';
import { MINUTE_MS } from '@gym/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClasses } from '../../data/classes';
import { useMe } from '../../data/me';
import { useServerNow } from '../../data/useServerNow';
import { classTitle, formatTime } from '../../i18n/format';
import { IconTile, Row } from '../../ui';

/** Home's way in for staff. It names their own class once that can be started. */
export function RunClassRow({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe().data;
  const sessions = useClasses().data;
  const nowMs = useServerNow(MINUTE_MS / 2);
  if (me?.role !== 'staff' || !me.active) return null;
  const own = sessions?.find((one) => one.instructorId === me.id && isOpenForCheckIn(one, nowMs));
  return (
    <Row
      left={<IconTile icon="stopwatch" />}
      title={t('home.runClass')}
      detail={
        own
          ? t('home.ownClass', { title: classTitle(own), time: formatTime(own.localTime) })
          : t('home.runClassHint')
      }
      onPress={onPress}
    />
  );
}
