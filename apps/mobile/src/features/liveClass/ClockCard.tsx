import type { ClassSession } from '@gym/core/contracts/classes';
import type { ClockView } from '@gym/core/contracts/clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, sizes, space, wash } from '../../theme';
import { Card, Text } from '../../ui';
import { useClockFace } from './clockFace';

/** Beyond this the gaps would crowd out the segments, so one bar stands for all. */
const MOST_SEGMENTS = 24;

type Props = { session: ClassSession; clock: ClockView; note?: string };

export function ClockCard({ session, clock, note }: Props): ReactElement {
  const { label, time, color, roundsDone } = useClockFace(session, clock);
  const paused = clock.state === 'paused';
  const { width, height } = useWindowDimensions();
  // A tablet is propped up and read from across the room.
  const isTablet = Math.min(width, height) >= sizes.column;
  const segments = clock.rounds > MOST_SEGMENTS ? 1 : clock.rounds;
  const filled = (roundsDone * segments) / clock.rounds;
  return (
    <Card variant={paused ? 'washed' : 'plain'} tint={colors.paused} style={styles.card}>
      <Text
        variant="label"
        role="status"
        aria-live="polite"
        align="center"
        quiet={!paused}
        style={isTablet && styles.farLabel}
      >
        {label}
      </Text>
      <Text
        variant="timer"
        role="timer"
        align="center"
        color={color}
        numberOfLines={1}
        style={isTablet && styles.farTimer}
      >
        {time}
      </Text>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: segments }, (_, index) => (
          <View key={index} style={styles.segment}>
            <View
              style={{
                width: `${Math.round(100 * Math.min(1, Math.max(0, filled - index)))}%`,
                backgroundColor: paused ? colors.paused : colors.accent,
              }}
            />
          </View>
        ))}
      </View>
      {note ? (
        <Text quiet align="center">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xxl },
  farLabel: { fontSize: 20, lineHeight: 28 },
  farTimer: { fontSize: 140, lineHeight: 160 },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: wash(colors.text, 0.12),
  },
});
