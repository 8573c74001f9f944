import { hasEnded } from '@gym/core/rules/openClasses';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../api/errors';
import { useOnline } from '../api/online';
import { useSchedule } from '../data/classes';
import { useServerNow } from '../data/useServerNow';
import { QueryView } from '../features/query/QueryView';
import { ScheduleList } from '../features/schedule/ScheduleList';
import { Button, EmptyState, Screen } from '../ui';
import type { TabProps } from '../utils/routes';

const TICK_MS = 15_000;

export function ScheduleScreen({ navigation }: TabProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const schedule = useSchedule(useIsFocused());
  const online = useOnline();
  const now = useServerNow(TICK_MS);
  const open = useCallback(
    (classId: string) => navigation.navigate('BagPicker', { classId }),
    [navigation],
  );
  const fallback = (
    <QueryView query={schedule}>
      {() => (
        <EmptyState
          icon="calendar-outline"
          title={t('schedule.empty')}
          message={t('schedule.emptyHint')}
        />
      )}
    </QueryView>
  );
  const laterButton = (
    <Button
      variant="plain"
      label={t('schedule.later')}
      busy={schedule.isFetchingNextPage}
      disabled={!online}
      onPress={() => void schedule.fetchNextPage({ throwOnError: true }).catch(toastError)}
    />
  );
  return (
    <Screen title={t('schedule.title')} scroll={false}>
      <ScheduleList
        sessions={schedule.data?.filter((session) => !hasEnded(session, now)) ?? []}
        now={now}
        fallback={fallback}
        footer={schedule.hasNextPage ? laterButton : null}
        onOpen={open}
      />
    </Screen>
  );
}
