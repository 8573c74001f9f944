import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent, type ViewProps } from 'react-native';

/** Lets a member read one column's value: by touch, by arrow keys or with a screen reader. */
export type Scrub = {
  count: number;
  chosen: number | null;
  onChoose: (index: number | null) => void;
  /** The chosen column in words, or else the whole chart's total. */
  spokenValue: string;
};

type Props = {
  height: number;
  /** What a screen reader says in place of the picture. */
  summary: string;
  scrub?: Scrub;
  children: (width: number) => ReactNode;
};

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Gives a drawing the width that there is. Bars are too thin to aim at, so the whole chart is the target. */
export function ChartFrame({ height, summary, scrub, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const touch = useScrubbing(width, scrub);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A screen that is covered measures 0, and would be drawn afresh on every return.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width && setWidth(nativeEvent.layout.width)}
      style={{ height }}
      {...touch}
    >
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

function useScrubbing(width: number, scrub?: Scrub): ViewProps {
  const [touched, setTouched] = useState<number | null>(null);
  if (!scrub) return {};
  const { count, chosen, onChoose } = scrub;
  const within = (index: number): number => Math.min(count - 1, Math.max(0, index));
  const under = ({ nativeEvent }: GestureResponderEvent): number =>
    within(Math.floor((nativeEvent.locationX / width) * count));
  const step = (by: number): void => onChoose(within((chosen ?? (by > 0 ? -1 : count)) + by));
  const onKeyDown = ({ key }: { key: string }): void => {
    if (KEY_STEPS[key]) step(KEY_STEPS[key]);
  };

  return {
    role: 'slider',
    'aria-valuemin': 0,
    'aria-valuemax': count,
    'aria-valuenow': chosen === null ? 0 : chosen + 1,
    'aria-valuetext': scrub.spokenValue,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      step(nativeEvent.actionName === 'increment' ? 1 : -1),
    // Nothing is chosen on the first touch, which may be the start of a scroll.
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => setTouched(under(event)),
    onResponderMove: (event) => {
      if (under(event) === touched) return;
      setTouched(null);
      onChoose(under(event));
    },
    onResponderRelease: () => touched !== null && onChoose(touched === chosen ? null : touched),
    ...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown }),
  };
}
