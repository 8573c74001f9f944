import { GOAL_MIN } from '../contracts/me';
import type { GoalMonth, GoalProgress, TrainedDay } from '../contracts/progress';
import { addMonths, monthOf, monthPeriod } from './calendar';
import type { GoalChange } from './goalHistory';
import { goalForMonth } from './goalHistory';
import type { Tally } from './tallies';
import { addUp, sumOf } from './tallies';

/** Suggestions and the editor's buttons move in half hours. */
export const GOAL_STEP_MIN = 30;
const MONTHS_BEHIND_A_SUGGESTION = 3;

export type MonthTotal = { month: string; activeMin: number };

export type GoalFacts = {
  month: string;
  today: string;
  goalChanges: readonly GoalChange[];
  /** Every month with a workout, oldest first. */
  monthTotals: readonly MonthTotal[];
  /** The asked month's, in date order. */
  dailyTallies: readonly Tally[];
  recentClasses: readonly { activeMin: number }[];
};

export function withinGoalLimits(goalMin: number): number {
  return Math.min(GOAL_MIN.highest, Math.max(GOAL_MIN.lowest, goalMin));
}

function judge(total: MonthTotal, changes: readonly GoalChange[]): GoalMonth {
  const goalMin = goalForMonth(changes, total.month);
  return { ...total, goalMin, met: total.activeMin >= goalMin };
}

/** Every month from the first workout's to the current one, oldest first. */
function monthsSoFar({ monthTotals, goalChanges, today }: GoalFacts): GoalMonth[] {
  const minutes = new Map(monthTotals.map(({ month, activeMin }) => [month, activeMin]));
  const current = monthOf(today);
  const months: GoalMonth[] = [];
  for (let month = monthTotals[0]?.month ?? current; month <= current;) {
    months.push(judge({ month, activeMin: minutes.get(month) ?? 0 }, goalChanges));
    month = addMonths(month, 1);
  }
  return months;
}

function streaksOf(months: readonly GoalMonth[], current: string): { last: number; best: number } {
  let last = 0;
  let best = 0;
  for (const { month, met } of months) {
    if (met) last += 1;
    else if (month < current) last = 0;
    best = Math.max(best, last);
  }
  return { last, best };
}

/** The recent monthly average, rounded up to a step, so that it is a small stretch. */
function suggestionFrom(endedMonths: readonly GoalMonth[]): GoalProgress['suggestion'] {
  const recent = endedMonths.slice(-MONTHS_BEHIND_A_SUGGESTION);
  const averageMin = Math.round(sumOf(recent, (month) => month.activeMin) / recent.length);
  if (!averageMin) return null;
  const goalMin = withinGoalLimits(Math.ceil(averageMin / GOAL_STEP_MIN) * GOAL_STEP_MIN);
  return { goalMin, averageMin, months: recent.length };
}

function trainedDays(dailyTallies: readonly Tally[]): TrainedDay[] {
  const days = new Map<string, TrainedDay>();
  for (const { date, type, activeMin } of dailyTallies) {
    const day = days.get(date) ?? { date, activeMin: 0, types: [] };
    days.set(date, { date, activeMin: day.activeMin + activeMin, types: [...day.types, type] });
  }
  return [...days.values()];
}

export function goalProgressOf(facts: GoalFacts): GoalProgress {
  const { month, recentClasses } = facts;
  const current = monthOf(facts.today);
  const months = monthsSoFar(facts);
  const upToAsked = months.filter((each) => each.month <= month);
  const { activeMin, estimatedMin, classes } = addUp(facts.dailyTallies);
  const usualActiveMin = sumOf(recentClasses, (each) => each.activeMin) / recentClasses.length;
  return {
    ...judge({ month, activeMin }, facts.goalChanges),
    estimatedMin,
    classes,
    streakMonths: streaksOf(upToAsked, current).last,
    bestStreakMonths: streaksOf(months, current).best,
    days: trainedDays(facts.dailyTallies),
    earlierMonths: upToAsked.filter((each) => each.month < month).reverse(),
    usualActiveMin: Math.round(usualActiveMin) || null,
    suggestion: suggestionFrom(months.filter((each) => each.month < current)),
  };
}

export type Pace = {
  status: 'met' | 'onPace' | 'behind' | 'missed';
  /** Where an even pace would be at the end of today. */
  evenPaceMin: number;
  leftMin: number;
  daysInMonth: number;
  /** Counting today. */
  daysGone: number;
};

/** Today is not over, so a member is behind only once short of where yesterday should have ended. */
export function paceOf({ month, goalMin, activeMin, met }: GoalMonth, today: string): Pace {
  const { first, last } = monthPeriod(month);
  const daysInMonth = Number(last.slice(8));
  const daysGone = today < first ? 0 : Number((today > last ? last : today).slice(8));
  const keepingUp = activeMin * daysInMonth >= goalMin * (daysGone - 1);
  const unmet = today > last ? 'missed' : keepingUp ? 'onPace' : 'behind';
  return {
    status: met ? 'met' : unmet,
    evenPaceMin: Math.round((goalMin * daysGone) / daysInMonth),
    leftMin: Math.max(0, goalMin - activeMin),
    daysInMonth,
    daysGone,
  };
}

export function classesFor(minutes: number, usualActiveMin: number | null): number | null {
  return usualActiveMin === null ? null : Math.ceil(minutes / usualActiveMin);
}
