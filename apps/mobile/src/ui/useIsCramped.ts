import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** True where a tile, words and a button do not fit on one line: a small phone, or large text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
