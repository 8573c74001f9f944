import { DAY_MS } from '@gym/core/rules/time';

import { diceFor } from './dice';
import type { PlannedClass } from './formats';
import type { Person } from './roster';

const RESTING_BPM = 60;
const RISE_SEC = 22;
const RECOVERY_SEC = 55;

/** Where a class stands in one second. */
export type Moment = { round: number; working: boolean };

/** `[ms, force, score]`. */
export type Hit = [number, number, number];

export type Athlete = {
  /** Moves the heart on by `seconds`. Null while the strap is off or has dropped out. */
  pulse: (moment: Moment, seconds: number) => number | null;
  /** The strikes of one second, timed from second 0. */
  strike: (moment: Moment, second: number) => Hit[];
};

/** One person in one class: intervals, a warm-up, cardiac drift, tiring arms and a fallible strap. */
export function athlete(person: Person, planned: PlannedClass): Athlete {
  const { rounds, intensity } = planned.format;
  const heart = diceFor(person.id, planned.id, 'heart');
  const hands = diceFor(person.id, planned.id, 'hands');

  const reserve = 220 - person.age - RESTING_BPM;
  const form = heart.around(0, 0.05);
  const roundEffort = Array.from({ length: rounds + 1 }, (_, round) => {
    const warmUp = round === 1 && rounds > 3 ? -0.14 : 0;
    const drift = (0.06 * round) / rounds;
    return Math.min(0.98, heart.around(intensity + person.drive + form + warmUp + drift, 0.07));
  });
  const yearsTrained = Math.min(1, (planned.startsAtMs - person.joinedMs) / (365 * DAY_MS));
  const skill = 0.85 + 0.2 * yearsTrained + form;

  let bpm = heart.around(98, 12);
  let wander = 0;
  let silentSec = heart.chance(person.strapChance) ? 0 : Infinity;
  const dropoutsASec = heart.chance(0.2) ? 1 / 900 : 0;

  return {
    pulse({ round, working }, seconds) {
      const effort = working ? (roundEffort[round] ?? intensity) : 0.45;
      const target = RESTING_BPM + reserve * effort;
      bpm += (target - bpm) * (1 - Math.exp(-seconds / (target > bpm ? RISE_SEC : RECOVERY_SEC)));
      wander = wander * 0.93 + heart.around(0, 1.8);

      silentSec -= seconds;
      if (silentSec <= 0 && heart.chance(dropoutsASec * seconds)) {
        silentSec = heart.chance(0.1) ? Infinity : heart.between(10, 240);
      }
      return silentSec > 0 ? null : Math.round(bpm + wander);
    },

    strike({ round, working }, second) {
      const strikesACombination = 2.5;
      if (!working || !hands.chance((person.strikesASec * skill) / strikesACombination)) return [];

      const freshness = 1.05 - (0.15 * round) / rounds;
      return Array.from({ length: Math.floor(hands.between(1, 5)) }, (_, index) => {
        const force = person.forceN * skill * freshness * hands.around(1, 0.5);
        const ms = Math.round(second * 1000 + index * 240 + hands.between(0, 120));
        return [ms, Math.round(force * 10) / 10, Math.max(1, Math.round(force / 40))];
      });
    },
  };
}
