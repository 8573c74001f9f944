import type { ClassType } from '@gym/core/contracts/common';
import type { FeedClass } from '@gym/core/contracts/feed';
import { plannedSec } from '@gym/core/rules/classClock';
import { toIso } from '@gym/core/rules/time';

import { BAGS } from './bags';

export type Format = {
  title: string;
  type: ClassType;
  rounds: number;
  roundSec: number;
  restSec: number;
  capacity: number;
  /** The share of heart-rate reserve that an average member reaches in a round. */
  intensity: number;
};

function format(
  title: string,
  type: ClassType,
  [rounds, roundSec, restSec]: [number, number, number],
  capacity: number,
  intensity: number,
): Format {
  return { title, type, rounds, roundSec, restSec, capacity, intensity };
}

export const FORMATS = {
  heavyHitters: format('Heavy Hitters', 'bag', [10, 216, 60], BAGS.length, 0.81),
  twelveRounds: format('Twelve Rounds', 'bag', [12, 180, 60], BAGS.length, 0.83),
  lunchPunch: format('Lunch Punch', 'bag', [8, 180, 50], BAGS.length, 0.8),
  fightCamp: format('Fight Camp', 'bag', [6, 180, 30], BAGS.length, 0.84),
  padsClinic: format('Technique Clinic', 'bag', [8, 240, 90], 6, 0.72),
  engineRoom: format('Engine Room', 'circuit', [9, 260, 45], 20, 0.8),
  ropesAndSleds: format('Ropes & Sleds', 'circuit', [8, 240, 60], 18, 0.82),
  finisher: format('Two-Minute Finisher', 'circuit', [3, 30, 15], 20, 0.92),
  shadowFlow: format('Shadow Flow', 'nobag', [8, 285, 60], 24, 0.72),
  footwork: format('Footwork Lab', 'nobag', [6, 275, 30], 24, 0.74),
};

export type PlannedClass = {
  id: string;
  format: Format;
  startsAtMs: number;
  instructorId: string;
  cancelled?: boolean;
};

export function plannedEndMs(planned: PlannedClass): number {
  return planned.startsAtMs + plannedSec(planned.format) * 1000;
}

export function classRecord({ format: shape, startsAtMs, ...rest }: PlannedClass): FeedClass {
  const { intensity, ...fields } = shape;
  return { ...fields, ...rest, startsAt: toIso(startsAtMs) };
}
