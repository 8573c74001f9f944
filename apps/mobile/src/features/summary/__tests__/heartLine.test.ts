import { heartLine } from '../heartLine';

const frame = { width: 60, height: 100 };

test('the line is lifted over each gap, and never drawn across it', () => {
  const { path, gaps } = heartLine([120, 130, null, null, 150, null], 138, frame);
  expect(path.match(/M/g)).toHaveLength(2);
  expect(gaps).toEqual([
    { x: 20, width: 20 },
    { x: 50, width: 10 },
  ]);
});

test('a flat line and its threshold stay inside the frame', () => {
  for (const bpm of [60, 138, 220]) {
    const { path, thresholdY } = heartLine([bpm, bpm], 138, frame);
    expect(path).not.toContain('NaN');
    expect(thresholdY).toBeGreaterThan(0);
    expect(thresholdY).toBeLessThan(frame.height);
  }
});
