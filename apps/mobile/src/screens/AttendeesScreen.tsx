import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendees } from '../data/attendees';
import { useClass } from '../data/classes';
import { refreshTopics } from '../data/refreshing';
import { AttendeeEditor } from '../features/attendees/AttendeeEditor';
import { QueryView } from '../features/query/QueryView';
import { ClassHeading } from '../features/schedule/ClassHeading';
import { Screen } from '../ui';
import type { ScreenProps } from '../utils/routes';

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;

  const detail = useClass(classId);
  const attendees = useAttendees(classId);
  return (
    <Screen title={t('attendees.title')} onRefresh={() => refreshTopics('classes')}>
      <QueryView query={detail}>
        {(session) => (
          <>
            <ClassHeading session={session} />
            <QueryView query={attendees}>
              {(list) => <AttendeeEditor session={session} list={list} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
