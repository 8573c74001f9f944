import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { wash } from '../../theme';
import { UNCHOSEN_OPACITY } from './Bars';
import { Grow } from './Grow';

type Props = {
  width: number;
  height: number;
  /** Null breaks the line. */
  values: (number | null)[];
  bottom: number;
  top: number;
  color: string;
  chosen: number | null;
};

const DOT_RADIUS = 4;

/** For averages, which a bar rising from zero would show as all alike. */
export function Dots({ width, height, values, bottom, top, color, chosen }: Props): ReactElement {
  const points = values.map((value, index) =>
    value === null
      ? null
      : {
          cx: (width / values.length) * (index + 0.5),
          cy: (height * (top - value)) / (top - bottom),
        },
  );
  const line = points
    .map((point, index) => point && `${points[index - 1] ? 'L' : 'M'}${point.cx} ${point.cy}`)
    .join('');
  return (
    <Grow from="bottom">
      <Svg width={width} height={height}>
        <Path d={line} stroke={wash(color, 0.5)} strokeWidth={2} fill="none" />
        {points.map(
          (point, index) =>
            point && (
              <Circle
                key={index}
                {...point}
                r={DOT_RADIUS}
                fill={color}
                opacity={chosen === null || chosen === index ? 1 : UNCHOSEN_OPACITY}
              />
            ),
        )}
      </Svg>
    </Grow>
  );
}
