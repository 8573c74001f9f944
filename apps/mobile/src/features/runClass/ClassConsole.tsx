import type { ClassSession } from '@gym/core/contracts/classes';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classTitle } from '../../i18n/format';
import { useClassStream } from '../../live/classStream';
import { colors } from '../../theme';
import { Column, EmptyState, IconTile, Row, Screen } from '../../ui';
import { ClockCard } from '../liveClass/ClockCard';
import { StreamBanner } from '../liveClass/StreamBanner';
import { useClassClock } from '../liveClass/useClassClock';
import { ClassControls } from './ClassControls';
import { EndClassRow } from './EndClassRow';
import { PausedGlow } from './PausedGlow';
import { useScreenAwake } from './useScreenAwake';

type Props = { session: ClassSession; onOpenCoach: () => void; onOpenAttendees: () => void };

export function ClassConsole({ session, onOpenCoach, onOpenAttendees }: Props): ReactElement {
  const { t } = useTranslation();
  const stream = useClassStream(session.id);
  const clock = useClassClock(session, stream);
  const inRoom = useSyncExternalStore(
    stream.room.subscribe,
    () => stream.room.get()?.filter(({ left }) => !left).length,
  );
  const isOver = clock.cancelled || clock.state === 'ended';
  useScreenAwake(!isOver);

  return (
    <>
      <Screen
        title={classTitle(session)}
        hideOfflineBanner
        footer={!isOver && <ClassControls session={session} clock={clock} />}
      >
        <StreamBanner stream={stream} />
        {clock.cancelled && (
          <EmptyState icon="close-circle-outline" title={t('liveClass.cancelled')} />
        )}
        {isOver && !clock.cancelled && (
          <EmptyState
            icon="flag"
            color={colors.done}
            title={t('liveClass.ended')}
            message={t('runClass.endedMessage')}
          />
        )}
        {!isOver && <ClockCard session={session} clock={clock} />}
        {!clock.cancelled && (
          <Column>
            {!isOver && (
              <Row
                left={<IconTile icon="grid" />}
                title={t('runClass.coach')}
                detail={t('runClass.coachDetail')}
                onPress={onOpenCoach}
              />
            )}
            <Row
              left={<IconTile icon="people" />}
              title={t('runClass.attendees')}
              detail={
                inRoom && !isOver
                  ? t('runClass.inRoom', { count: inRoom })
                  : t('runClass.attendeesDetail')
              }
              onPress={onOpenAttendees}
            />
            {!isOver && clock.state !== 'scheduled' && <EndClassRow classId={session.id} />}
          </Column>
        )}
      </Screen>
      {clock.state === 'paused' && !isOver && <PausedGlow />}
    </>
  );
}
