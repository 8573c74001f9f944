const PADDING_BPM = 6;

export type HeartLine = {
  /** An SVG path that lifts the pen at each gap. A lone reading is a dot. */
  path: string;
  gaps: { x: number; width: number }[];
  thresholdY: number;
};

type Frame = { width: number; height: number };

export function heartLine(points: (number | null)[], threshold: number, frame: Frame): HeartLine {
  const values = [threshold, ...points.filter((bpm) => bpm !== null)];
  const top = Math.max(...values) + PADDING_BPM;
  const bottom = Math.min(...values) - PADDING_BPM;
  const yOf = (bpm: number): number => ((top - bpm) / (top - bottom)) * frame.height;
  const step = frame.width / points.length;

  let path = '';
  const gaps: HeartLine['gaps'] = [];
  points.forEach((bpm, index) => {
    const previous = points[index - 1];
    if (bpm !== null) {
      const at = `${((index + 0.5) * step).toFixed(1)} ${yOf(bpm).toFixed(1)}`;
      path += typeof previous === 'number' ? `L${at}` : `M${at}L${at}`;
      return;
    }
    const open = previous === null ? gaps.at(-1) : undefined;
    if (open) open.width += step;
    else gaps.push({ x: index * step, width: step });
  });
  return { path, gaps, thresholdY: yOf(threshold) };
}
