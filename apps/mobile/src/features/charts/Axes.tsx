import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { colors, space } from '../../theme';
import { Inline, Text } from '../../ui';

/** An axis shares its line with the drawing, so its words cannot grow as far as other text. */
const AXIS_TEXT_SCALE = 1.3;
const AXIS_LINE_HEIGHT = 16;
const ROUND_FACTORS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The next round number whose half is whole too. */
export function roundTop(largest: number): number {
  if (largest <= 10) return Math.max(2, 2 * Math.ceil(largest / 2));
  const unit = 10 ** Math.floor(Math.log10(largest));
  return Math.round(unit * (ROUND_FACTORS.find((factor) => factor * unit >= largest) ?? 10));
}

type AxisTextProps = { children: string; strong?: boolean };

function AxisText({ children, strong }: AxisTextProps): ReactElement {
  return (
    <Text
      variant="caption"
      quiet={!strong}
      maxFontSizeMultiplier={AXIS_TEXT_SCALE}
      style={strong && styles.strong}
    >
      {children}
    </Text>
  );
}

type LabelProps = {
  labels: string[];
  /** Centres each label under its own column. Otherwise the outer two meet the edges. */
  perColumn?: boolean;
  marked?: number | null;
};

export function AxisLabels({ labels, perColumn, marked }: LabelProps): ReactElement {
  return (
    <Inline spread gap="none" aria-hidden style={styles.labels}>
      {labels.map((label, index) => (
        <View key={index} style={perColumn && styles.column}>
          <AxisText strong={index === marked}>{label}</AxisText>
        </View>
      ))}
    </Inline>
  );
}

type ScaleProps = { height: number; bottom?: number; top: number; children: ReactNode };

/** Three ruled lines behind a chart, with their values beside it. */
export function Scale({ height, bottom = 0, top, children }: ScaleProps): ReactElement {
  const values = [top, (top + bottom) / 2, bottom];
  return (
    <Inline style={styles.scale}>
      <View style={styles.plot}>
        <View style={[styles.rules, { height }]}>
          {values.map((_, index) => (
            <View key={index} style={styles.rule} />
          ))}
        </View>
        {children}
      </View>
      <View aria-hidden style={[styles.values, { height: height + AXIS_LINE_HEIGHT }]}>
        {values.map((value, index) => (
          <AxisText key={index}>{formatNumber(value)}</AxisText>
        ))}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  labels: { marginTop: space.sm },
  column: { flex: 1, alignItems: 'center' },
  scale: { alignItems: 'flex-start', marginTop: space.sm },
  plot: { flex: 1 },
  rules: { position: 'absolute', left: 0, right: 0, justifyContent: 'space-between' },
  rule: { height: 1, opacity: 0.6, backgroundColor: colors.border },
  values: { marginTop: -AXIS_LINE_HEIGHT / 2, justifyContent: 'space-between' },
});
