import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, wash } from '../../theme';

const DEPTH = 36;
const FADE = [wash(colors.paused, 0.4), wash(colors.paused, 0.08), wash(colors.paused, 0)] as const;

const EDGES = [
  { start: [0, 0], end: [0, 1], place: { top: 0, left: 0, right: 0, height: DEPTH } },
  { start: [0, 1], end: [0, 0], place: { bottom: 0, left: 0, right: 0, height: DEPTH } },
  { start: [0, 0], end: [1, 0], place: { left: 0, top: 0, bottom: 0, width: DEPTH } },
  { start: [1, 0], end: [0, 0], place: { right: 0, top: 0, bottom: 0, width: DEPTH } },
] as const;

/** A soft yellow edge over the whole screen, which a coach can see from across the room. */
export function PausedGlow(): ReactElement {
  return (
    <View aria-hidden testID="paused-glow" style={[StyleSheet.absoluteFill, styles.untouchable]}>
      {EDGES.map(({ start, end, place }, index) => (
        <LinearGradient
          key={index}
          colors={FADE}
          locations={[0, 0.4, 1]}
          start={[...start]}
          end={[...end]}
          style={[styles.edge, place]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  edge: { position: 'absolute' },
});
