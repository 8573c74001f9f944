import type { ClassSession } from '@gym/core/contracts/classes';
import {
  hasRoomFor,
  isOpenForCheckIn,
  isReserved,
  overlapOnJoining,
} from '@gym/core/rules/openClasses';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toastError } from '../../api/errors';
import { useUndoCheckIn } from '../../data/places';
import { classTitle, dotted } from '../../i18n/format';
import { colors, space } from '../../theme';
import { Button, Card, ClassTile, Column, Tappable, Text, UndoBar } from '../../ui';
import { useIsCramped } from '../schedule/useIsCramped';
import { useMayTakePlace } from '../schedule/useMayTakePlace';
import { confirmationWords, openClassWords, placeWords } from './checkInWords';
import { useCheckingIn } from './useCheckingIn';

type Props = { session: ClassSession; sessions: ClassSession[]; now: number };

export function OpenClassCard({ session, sessions, now }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayTakePlace = useMayTakePlace();
  const isCramped = useIsCramped();
  const { busy, checkIn } = useCheckingIn();
  const undo = useUndoCheckIn();
  const [justJoinedId, setJustJoinedId] = useState<string | null>(null);
  const { id: classId, attending } = session;
  const othersOpen = sessions.filter((one) => isOpenForCheckIn(one, now)).length - 1;
  const openCheckIn = (): void => navigation.navigate('CheckIn', { classId });

  // Anything that needs a choice or an explanation is left to the Check-in screen.
  const takesOneTap =
    mayTakePlace &&
    session.type !== 'bag' &&
    session.leftAt === null &&
    hasRoomFor(session) &&
    (othersOpen === 0 || isReserved(session)) &&
    overlapOnJoining(session, sessions) === null;
  const checkInNow = (): void =>
    void checkIn({ classId }).then(() => setJustJoinedId(classId), toastError);
  const note = dotted(
    placeWords(session),
    !attending && othersOpen > 0 && t('checkIn.moreOpen', { count: othersOpen }),
  );

  return (
    <Card variant="washed" style={[styles.card, !isCramped && styles.inline]}>
      <Tappable onPress={openCheckIn} style={[styles.inline, !isCramped && styles.fill]}>
        <ClassTile type={session.type} large />
        <Column gap="none" grow>
          <Text variant="subtitle">{classTitle(session)}</Text>
          <Text quiet>{openClassWords(session, now)}</Text>
          {note !== '' && (
            <Text variant="caption" color={attending ? colors.text : colors.quiet}>
              {note}
            </Text>
          )}
        </Column>
      </Tappable>
      {attending ? (
        <Button
          small
          label={t(now >= Date.parse(session.runsFrom) ? 'checkIn.resume' : 'checkIn.open')}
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
        message={justJoinedId === classId && attending ? confirmationWords(session) : null}
        onUndo={() => undo.mutate(classId, { onError: toastError })}
        onDismiss={() => setJustJoinedId(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
});
