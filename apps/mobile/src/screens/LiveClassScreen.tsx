import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveClass } from '../features/liveClass/LiveClass';
import { WithClass } from '../features/liveClass/WithClass';
import type { ScreenProps } from '../utils/routes';

export function LiveClassScreen({ navigation, route }: ScreenProps<'LiveClass'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const openSummary = useCallback(
    (workoutId: string) => navigation.replace('Summary', { workoutId }),
    [navigation],
  );
  return (
    <WithClass classId={classId} title={t('liveClass.title')}>
      {(session) => (
        <LiveClass
          session={session}
          onSummary={openSummary}
          onLeft={() => navigation.goBack()}
          onCheckIn={() => navigation.replace('CheckIn', { classId })}
          onOpenMonitor={() => navigation.navigate('Monitor')}
        />
      )}
    </WithClass>
  );
}
