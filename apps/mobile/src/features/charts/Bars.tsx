import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import { Grow } from './Grow';

type Props = {
  width: number;
  height: number;
  /** One value for each colour. Zero is a stub on the baseline, and null is left as a gap. */
  columns: (number | null)[][];
  palette: string[];
  /** The value at the top edge. */
  top: number;
  /** Piles a column's values up, in place of side by side. */
  stacked?: boolean;
  chosen: number | null;
};

type Bar = { x: number; y: number; width: number; height: number; fill: string };

const WIDEST_BAR = 26;
const WIDEST_PAIRED_BAR = 14;
const FILLED_SHARE = 0.7;
const SEAM = 2;
const STUB = 3;
const LOWEST_BAR = 5;
export const UNCHOSEN_OPACITY = 0.35;

function barsOf(values: (number | null)[], index: number, chart: Props): Bar[] {
  const slot = chart.width / chart.columns.length;
  const lanes = chart.stacked ? 1 : values.length;
  const widest = lanes > 1 ? WIDEST_PAIRED_BAR : WIDEST_BAR;
  const width = Math.min(widest, (slot * FILLED_SHARE) / lanes);
  const left = slot * (index + 0.5) - (lanes * width + (lanes - 1) * SEAM) / 2;
  const stub = { y: chart.height - STUB, width, height: STUB, fill: colors.fill };
  if (chart.stacked && values.every((value) => value === 0)) return [{ ...stub, x: left }];

  let floor = chart.height;
  return values.flatMap((value, lane) => {
    const x = chart.stacked ? left : left + lane * (width + SEAM);
    if (!value) return value === 0 && !chart.stacked ? [{ ...stub, x }] : [];
    const full = (value / chart.top) * chart.height;
    const height = chart.stacked ? Math.max(1, full - SEAM) : Math.max(LOWEST_BAR, full);
    const y = floor - height;
    if (chart.stacked) floor -= full;
    return [{ x, y, width, height, fill: chart.palette[lane] ?? colors.quiet }];
  });
}

export function Bars(chart: Props): ReactElement {
  const { width, height, columns, chosen } = chart;
  return (
    <Grow from="bottom">
      <Svg width={width} height={height}>
        {columns.map((values, index) => (
          <G key={index} opacity={chosen === null || chosen === index ? 1 : UNCHOSEN_OPACITY}>
            {barsOf(values, index, chart).map((bar, lane) => (
              <Rect key={lane} {...bar} rx={Math.min(3, bar.height / 2, bar.width / 2)} />
            ))}
          </G>
        ))}
      </Svg>
    </Grow>
  );
}
