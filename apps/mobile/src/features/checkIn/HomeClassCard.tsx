import type { ClassSession } from '@gym/core/contracts/classes';
import {
  hasEnded,
  hasRoomFor,
  isOpenForCheckIn,
  isReserved,
  likeliestClass,
  overlapOnJoining,
} from '@gym/core/rules/openClasses';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toastError } from '../../api/errors';
import { useClasses } from '../../data/classes';
import { useToday } from '../../data/gym';
import { useUndoCheckIn } from '../../data/places';
import { useServerNow } from '../../data/useServerNow';
import { classTitle, classTypeName, dotted, formatDay, formatTime } from '../../i18n/format';
import { space } from '../../theme';
import {
  Button,
  Card,
  ClassTile,
  Column,
  Row,
  Section,
  Skeleton,
  Tappable,
  Text,
  UndoBar,
} from '../../ui';
import { ownPlaceWords } from '../schedule/classWords';
import { useMayTakePlace } from '../schedule/useMayTakePlace';
import { confirmationWords, openClassWords } from './checkInWords';
import { useCheckingIn } from './useCheckingIn';

const TICK_MS = 5000;
const CARD_HEIGHT = 90;

function isWaitlisted(session: ClassSession): boolean {
  return session.reservation?.status === 'waitlisted';
}

/** Home's main card: the class the member is in, else one open for check-in, else their next one. */
export function HomeClassCard(): ReactElement | null {
  const classes = useClasses();
  const now = useServerNow(TICK_MS);
  if (!classes.data) return classes.isFetching ? <Skeleton height={CARD_HEIGHT} /> : null;

  const coming = classes.data.filter((one) => !one.cancelled && !hasEnded(one, now));
  const open = coming.filter((one) => isOpenForCheckIn(one, now));
  const joinable = open.filter((one) => one.leftAt === null && hasRoomFor(one));
  const featured =
    open.findLast((one) => one.attending) ??
    likeliestClass(joinable, now) ??
    likeliestClass(open, now);
  const others = coming.filter((one) => one !== featured);
  const reserved = others.find(isReserved) ?? others.find(isWaitlisted);
  const next = reserved ?? (featured ? undefined : others[0]);
  return (
    <>
      {featured && (
        <OpenClassCard session={featured} sessions={classes.data} open={open} now={now} />
      )}
      {next && <NextClass session={next} isOwn={next === reserved} />}
    </>
  );
}

type OpenProps = {
  session: ClassSession;
  sessions: ClassSession[];
  open: ClassSession[];
  now: number;
};

function OpenClassCard({ session, sessions, open, now }: OpenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayTakePlace = useMayTakePlace();
  const { busy, checkIn } = useCheckingIn();
  const undo = useUndoCheckIn();
  const [justJoinedId, setJustJoinedId] = useState<string | null>(null);
  const classId = session.id;
  const title = classTitle(session);
  const openCheckIn = (): void => navigation.navigate('CheckIn', { classId });

  // Anything that needs a choice or an explanation is left to the Check-in screen.
  const takesOneTap =
    mayTakePlace &&
    session.type !== 'bag' &&
    hasRoomFor(session) &&
    (open.length === 1 || isReserved(session)) &&
    overlapOnJoining(session, sessions) === null;
  const checkInNow = (): void =>
    void checkIn({ classId }).then(() => setJustJoinedId(classId), toastError);
  const inClass = now >= Date.parse(session.runsFrom) ? 'resume' : 'open';

  return (
    <Card variant="washed" style={styles.card}>
      <Tappable onPress={openCheckIn} style={styles.words}>
        <ClassTile type={session.type} large />
        <Column gap="none" grow>
          <Text variant="subtitle">{title}</Text>
          <Text quiet>{openClassWords(session, now)}</Text>
          {!session.attending && open.length > 1 && (
            <Text variant="caption" quiet>
              {t('checkIn.moreOpen', { count: open.length - 1 })}
            </Text>
          )}
        </Column>
      </Tappable>
      {session.attending ? (
        <Button
          small
          label={t(`checkIn.${inClass}`)}
          onPress={() => navigation.navigate('LiveClass', { classId })}
        />
      ) : (
        <Button
          small
          label={t('checkIn.action')}
          busy={busy}
          onPress={takesOneTap ? checkInNow : openCheckIn}
        />
      )}
      <UndoBar
        message={justJoinedId === classId && session.attending ? confirmationWords(session) : null}
        onUndo={() => undo.mutate(classId, { onError: toastError })}
        onDismiss={() => setJustJoinedId(null)}
      />
    </Card>
  );
}

function NextClass({ session, isOwn }: { session: ClassSession; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = formatDay(session.localDate, useToday());
  const place = ownPlaceWords(session) || classTypeName(session.type);
  return (
    <Section label={t(isOwn ? 'checkIn.nextReservation' : 'checkIn.nextClass')}>
      <Row
        left={<ClassTile type={session.type} />}
        title={classTitle(session)}
        detail={dotted(day, formatTime(session.localTime), place)}
        onPress={() => navigation.navigate('BagPicker', { classId: session.id })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
