import type { ClassType } from '../contracts/common';
import type { Advice, SuggestedClass, TypeShare } from '../contracts/progress';
import { daysBetween } from './calendar';
import { sumOf } from './tallies';

const FEWEST_CLASSES = 3;
/** Of an even share: under 25% among three types, or 37.5% between two. */
const NEGLECTED_BELOW = 0.75;
/** A time is usual if this share of the member's recent classes started near it. */
const USUAL_SHARE = 0.25;
const NEAR_MIN = 90;
/** A usual time is worth this much longer a wait than the soonest class, and no more. */
const LONGEST_EXTRA_WAIT_DAYS = 6;
const DAY_MIN = 24 * 60;

export type RecentClass = {
  type: ClassType;
  localTime: string;
  durationSec: number;
  activeMin: number;
};

export type OpenClass = Omit<SuggestedClass, 'activeMin'> & { durationSec: number };

export type AdviceFacts = {
  shares: readonly TypeShare[];
  scheduledTypes: readonly ClassType[];
  /** The classes still to start that have room for this member, soonest first. */
  openClasses: readonly OpenClass[];
  recentClasses: readonly RecentClass[];
};

function minuteOfDay(localTime: string): number {
  return Number(localTime.slice(0, 2)) * 60 + Number(localTime.slice(3));
}

function isUsualTime(localTime: string, recent: readonly RecentClass[]): boolean {
  const near = recent.filter((taken) => {
    const apartMin = Math.abs(minuteOfDay(taken.localTime) - minuteOfDay(localTime));
    return Math.min(apartMin, DAY_MIN - apartMin) <= NEAR_MIN;
  });
  return near.length >= recent.length * USUAL_SHARE;
}

/** The member's active share of that type's classes, or of all their classes if it is new to them. */
function expectedActiveMin(offered: OpenClass, recent: readonly RecentClass[]): number {
  const alike = recent.filter((taken) => taken.type === offered.type);
  const basis = alike.length > 0 ? alike : recent;
  const attendedSec = sumOf(basis, (taken) => taken.durationSec);
  const share = attendedSec > 0 ? (60 * sumOf(basis, (taken) => taken.activeMin)) / attendedSec : 1;
  return Math.round((Math.min(1, share) * offered.durationSec) / 60);
}

function classToTake(type: ClassType, facts: AdviceFacts): SuggestedClass | null {
  const offered = facts.openClasses.filter((each) => each.type === type);
  const [soonest] = offered;
  if (!soonest) return null;
  const atUsualTime = offered.find(
    (each) =>
      daysBetween(soonest.localDate, each.localDate) <= LONGEST_EXTRA_WAIT_DAYS &&
      isUsualTime(each.localTime, facts.recentClasses),
  );
  const chosen = atUsualTime ?? soonest;
  const { durationSec, ...shown } = chosen;
  return { ...shown, activeMin: expectedActiveMin(chosen, facts.recentClasses) };
}

/** Speaks only of the mix of classes and the gym's schedule, never of effort or health. */
export function whatToTakeNext(facts: AdviceFacts): Advice {
  const classesNeeded = FEWEST_CLASSES - sumOf(facts.shares, (share) => share.classes);
  if (classesNeeded > 0) return { verdict: 'tooLittleHistory', classesNeeded };

  const scheduled = facts.shares.filter((share) => facts.scheduledTypes.includes(share.type));
  const fewest = Math.min(...scheduled.map((share) => share.percent));
  const leastTrained = scheduled
    .filter((share) => share.percent === fewest)
    .map(({ type }) => ({ type, class: classToTake(type, facts) }));
  const next = leastTrained.find((each) => each.class !== null) ?? leastTrained[0];
  if (!next) return { verdict: 'nothingScheduled' };
  if (scheduled.length === 1) return { verdict: 'onlyType', ...next };

  const evenPercent = sumOf(scheduled, (share) => share.percent) / scheduled.length;
  const isEven = fewest > 0 && fewest >= evenPercent * NEGLECTED_BELOW;
  return { verdict: isEven ? 'even' : 'neglected', ...next };
}
