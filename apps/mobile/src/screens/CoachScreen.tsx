import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachView } from '../features/coach/CoachView';
import { WithClass } from '../features/liveClass/WithClass';
import type { ScreenProps } from '../utils/routes';

export function CoachScreen({ navigation, route }: ScreenProps<'Coach'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithClass classId={route.params.classId} title={t('coach.title')}>
      {(session) => <CoachView session={session} onClose={() => navigation.goBack()} />}
    </WithClass>
  );
}
