import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../api/online';
import { useAttendees } from '../data/attendees';
import { useClass } from '../data/classes';
import { refreshTopics } from '../data/refreshing';
import { AttendeeGroups } from '../features/attendees/AttendeeGroups';
import { RealTimes } from '../features/attendees/RealTimes';
import { RosterSearch } from '../features/attendees/RosterSearch';
import { QueryView } from '../features/query/QueryView';
import { ClassHeading } from '../features/schedule/ClassHeading';
import { Banner, Screen } from '../ui';
import type { ScreenProps } from '../utils/routes';

export function AttendeesScreen({ route }: ScreenProps<'Attendees'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const online = useOnline();
  const detail = useClass(classId);
  const attendees = useAttendees(classId);
  return (
    <Screen title={t('attendees.title')} onRefresh={() => refreshTopics('classes')}>
      <QueryView query={detail}>
        {(session) => (
          <>
            <ClassHeading session={session} />
            <QueryView query={attendees}>
              {({ items, editable }) => (
                <>
                  {!editable && (
                    <Banner
                      message={t(
                        session.cancelled ? 'schedule.note.cancelled' : 'attendees.locked',
                      )}
                    />
                  )}
                  {editable && <RosterSearch classId={classId} attendees={items} />}
                  {session.state === 'ended' && !session.cancelled && (
                    <RealTimes session={session} editable={editable && online} />
                  )}
                  <AttendeeGroups
                    session={session}
                    attendees={items}
                    editable={editable && online}
                  />
                </>
              )}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
