import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '../data/classes';
import { QueryView } from '../features/query/QueryView';
import { ClassPage } from '../features/schedule/ClassPage';
import { Screen } from '../ui';
import type { ScreenProps } from '../utils/routes';

export function BagPickerScreen({ navigation, route }: ScreenProps<'BagPicker'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const detail = useClass(classId);
  if (!detail.data) {
    return (
      <Screen title={t('schedule.classPage')}>
        <QueryView query={detail}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ClassPage
      session={detail.data}
      onCheckIn={() => navigation.replace('CheckIn', { classId })}
      onSummary={(workoutId) => navigation.replace('Summary', { workoutId })}
    />
  );
}
