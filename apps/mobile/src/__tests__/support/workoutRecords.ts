import { aClass, steady } from '../../../../backend/src/__tests__/support/records';

/** Three rounds of three minutes on bag 7, at 160 bpm: 18 power points and 9 cardio points. */
export function aBagWorkout(memberId: string, id: string, from: string, title = 'Heavy Hitters') {
  const hits = [5, 6, 7].flatMap((count, round) =>
    Array.from({ length: count }, (_, hit): [number, number, number] => [
      round * 180_000 + (hit + 1) * 1000,
      400 + round * 10,
      100,
    ]),
  );
  return {
    bags: [{ number: 7 }],
    classes: [aClass(id, from, { type: 'bag', rounds: 3, roundSec: 180, title })],
    attendance: [{ classId: id, memberId, bag: 7 }],
    heartRate: [{ classId: id, memberId, from, samples: steady(160, 0, 540) }],
    strikes: [{ classId: id, bag: 7, from, hits }],
  };
}
