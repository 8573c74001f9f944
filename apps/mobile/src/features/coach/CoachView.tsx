import type { ClassDetail } from '@gym/core/contracts/classes';
import type { ClockFrameData } from '@gym/core/contracts/live';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { classTitle } from '../../i18n/format';
import { useClassStream } from '../../live/classStream';
import { colors, space, typeScale } from '../../theme';
import { Column, IconButton, Inline, Text } from '../../ui';
import { useClockFace } from '../liveClass/clockFace';
import { StreamBanner } from '../liveClass/StreamBanner';
import { useClassClock } from '../liveClass/useClassClock';
import { PausedGlow } from '../runClass/PausedGlow';
import { useScreenAwake } from '../runClass/useScreenAwake';
import { RoomGrid } from './RoomGrid';

type Props = { session: ClassDetail; onClose: () => void };

export function CoachView({ session, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const stream = useClassStream(session.id);
  const clock = useClassClock(session, stream);
  const bagNumbers = useMemo(
    () => (session.type === 'bag' ? session.bags.map(({ number }) => number) : []),
    [session.type, session.bags],
  );
  useScreenAwake();
  return (
    <>
      <SafeAreaView style={styles.page}>
        <Inline style={styles.header}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <ClockLine session={session} clock={clock} />
        </Inline>
        <Column grow style={styles.room}>
          <StreamBanner stream={stream} />
          <RoomGrid stream={stream} bagNumbers={bagNumbers} />
        </Column>
      </SafeAreaView>
      {clock.state === 'paused' && <PausedGlow />}
    </>
  );
}

function ClockLine({
  session,
  clock,
}: {
  session: ClassDetail;
  clock: ClockFrameData;
}): ReactElement {
  const { t } = useTranslation();
  const { label, time, color } = useClockFace(session, clock);
  return (
    <>
      <Column grow gap="none">
        <Text variant="subtitle" role="heading" numberOfLines={1}>
          {classTitle(session)}
        </Text>
        <Text variant="label" role="status" aria-live="polite">
          {clock.cancelled ? t('liveClass.cancelled') : label}
        </Text>
      </Column>
      {!clock.cancelled && (
        <Text variant="display" role="timer" color={color} style={styles.timer}>
          {time}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { padding: space.xs, paddingRight: space.md },
  timer: { fontFamily: typeScale.timer.fontFamily },
  room: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
