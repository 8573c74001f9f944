import type { ClassSession } from '@gym/core/contracts/classes';
import {
  hasEnded,
  hasRoomFor,
  isOpenForCheckIn,
  isReserved,
  likeliestClass,
} from '@gym/core/rules/openClasses';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClasses } from '../../data/classes';
import { useToday } from '../../data/gym';
import { useServerNow } from '../../data/useServerNow';
import { classTitle, classTypeName, dotted, formatDay, formatTime } from '../../i18n/format';
import { ClassTile, Row, Section, Skeleton } from '../../ui';
import { QueryView } from '../query/QueryView';
import { ownPlaceWords } from '../schedule/classWords';
import { OpenClassCard } from './OpenClassCard';

const TICK_MS = 5000;
const CARD_HEIGHT = 90;

/** Home's main card: the class the member is in, else one open for check-in, then their next one. */
export function HomeClassCard(): ReactElement {
  return (
    <QueryView query={useClasses()} skeleton={<Skeleton height={CARD_HEIGHT} />}>
      {(sessions) => <ComingClasses sessions={sessions} />}
    </QueryView>
  );
}

function ComingClasses({ sessions }: { sessions: ClassSession[] }): ReactElement {
  const now = useServerNow(TICK_MS);
  const coming = sessions.filter((one) => !one.cancelled && !hasEnded(one, now));
  const open = coming.filter((one) => isOpenForCheckIn(one, now));
  const joinable = open.filter((one) => one.leftAt === null && hasRoomFor(one));
  const featured =
    open.findLast((one) => one.attending) ??
    likeliestClass(joinable, now) ??
    likeliestClass(open, now);
  const others = coming.filter((one) => one !== featured);
  const own =
    others.find(isReserved) ?? others.find((one) => one.reservation?.status === 'waitlisted');
  const next = own ?? (featured ? undefined : others[0]);
  return (
    <>
      {featured && <OpenClassCard session={featured} sessions={sessions} now={now} />}
      {next && <NextClass session={next} />}
    </>
  );
}

function NextClass({ session }: { session: ClassSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatDay(session.localDate, useToday());
  const place = ownPlaceWords(session) || classTypeName(session.type);
  return (
    <Section label={t(isReserved(session) ? 'checkIn.nextReservation' : 'checkIn.nextClass')}>
      <Row
        left={<ClassTile type={session.type} />}
        title={classTitle(session)}
        detail={dotted(day, formatTime(session.localTime), place)}
        onPress={() => navigation.navigate('BagPicker', { classId: session.id })}
      />
    </Section>
  );
}
