import type { RewardCause, RewardTerms } from '../contracts/rewards';
import type { GoalChange } from './goalHistory';
import type { MilestoneWorkout } from './milestones';
import { milestonesAlong } from './milestones';
import { bestsAlong } from './personalBests';

/** A rule's terms for classes that start at `since` or later. The first version has 0. */
export type RuleVersion = RewardTerms & { since: number };
export type VersionedRule = { id: string; versions: readonly RuleVersion[] };

export type RewardWorkout = MilestoneWorkout &
  Parameters<typeof bestsAlong>[0][number] & { id: string; startsAt: number; tapOnly: boolean };

/** `id` names the rule and the cause, so it comes once. */
export type Earning = { id: string; cause: RewardCause; points: number; workout: RewardWorkout };

type Occasion = { key: string; workout: RewardWorkout };

function occasionsOf(
  cause: RewardCause,
  career: readonly RewardWorkout[],
  goalChanges: readonly GoalChange[],
): Occasion[] {
  if (cause === 'class') return career.map((workout) => ({ key: workout.id, workout }));
  if (cause === 'personalBest') {
    const bests = bestsAlong(career);
    return occasionsOf(
      'class',
      career.filter((_, index) => bests[index]?.length),
      goalChanges,
    );
  }
  const milestones = milestonesAlong(career, goalChanges);
  return career.flatMap((workout, index) => {
    const { achievements = [], goal } = milestones[index] ?? {};
    if (cause === 'achievement') return achievements.map((key) => ({ key, workout }));
    return goal?.reachedHere ? [{ key: goal.month, workout }] : [];
  });
}

function covers(
  { since, startsOn, endsOn, classType }: RuleVersion,
  until: number,
  { startsAt, localDate, type }: RewardWorkout,
): boolean {
  const inForce = since <= startsAt && startsAt < until;
  const inDates = startsOn <= localDate && (endsOn === null || localDate <= endsOn);
  return inForce && inDates && (classType === null || classType === type);
}

/** Everything that a member's whole history, in date order, earned under the gym's rules. */
export function earningsOf(
  rules: readonly VersionedRule[],
  career: readonly RewardWorkout[],
  goalChanges: readonly GoalChange[],
): Earning[] {
  const confirmed = career.filter((workout) => !workout.tapOnly);
  const known = new Map<string, Occasion[]>();
  const occasionsFor = ({ cause, skipTapOnly }: RuleVersion): Occasion[] => {
    const kind = `${cause} ${skipTapOnly}`;
    const found =
      known.get(kind) ?? occasionsOf(cause, skipTapOnly ? confirmed : career, goalChanges);
    known.set(kind, found);
    return found;
  };

  const earnings: Earning[] = [];
  for (const rule of rules) {
    const paid = new Set<string>();
    rule.versions.forEach((version, index) => {
      const { cause, points } = version;
      const until = rule.versions[index + 1]?.since ?? Infinity;
      for (const { key, workout } of occasionsFor(version)) {
        if (paid.has(key) || !covers(version, until, workout)) continue;
        paid.add(key);
        earnings.push({ id: `${rule.id}:${cause}:${key}`, cause, points, workout });
      }
    });
  }
  return earnings;
}

/** The same versions if these terms are already the latest. */
export function withTerms(versions: RuleVersion[], terms: RewardTerms, now: number): RuleVersion[] {
  const latest = versions.at(-1);
  if (!latest) return [{ ...terms, since: 0 }];
  const unchanged = Object.entries(terms).every(
    ([key, value]) => latest[key as keyof RewardTerms] === value,
  );
  return unchanged ? versions : [...versions, { ...terms, since: Math.max(now, latest.since) }];
}
