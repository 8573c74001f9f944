import type { ClassType } from '../contracts/common';
import { CLASS_TYPES } from '../contracts/common';
import type { AchievementCode, WorkoutDetail } from '../contracts/workouts';
import { ACHIEVEMENT_CODES } from '../contracts/workouts';
import { addDays, addMonths, mondayOf, monthOf } from './calendar';
import type { GoalChange } from './goalHistory';
import { goalForMonth } from './goalHistory';

export type MilestoneWorkout = {
  type: ClassType;
  localDate: string;
  localTime: string;
  powerPts: number;
  cardioPts: number;
  activeMin: number;
  placement: number | null;
  roomSize: number;
};

/** A member's record up to and including one workout. */
type Career = {
  classes: number;
  points: number;
  activeMin: number;
  types: Set<ClassType>;
  /** The Monday after the latest workout. */
  weekEnd: string;
  classesInWeek: number;
  weeksRunning: number;
  goal: WorkoutDetail['goal'];
  lastMonthMet: string;
  monthsMetRunning: number;
};

const EARNED_WHEN: Record<AchievementCode, (career: Career, workout: MilestoneWorkout) => boolean> =
  {
    first_class: ({ classes }) => classes >= 1,
    classes_10: ({ classes }) => classes >= 10,
    classes_50: ({ classes }) => classes >= 50,
    classes_100: ({ classes }) => classes >= 100,
    classes_250: ({ classes }) => classes >= 250,
    three_in_a_week: ({ classesInWeek }) => classesInWeek >= 3,
    four_weeks_running: ({ weeksRunning }) => weeksRunning >= 4,
    all_rounder: ({ types }) => types.size === CLASS_TYPES.length,
    early_bird: (_, { localTime }) => localTime < '07:00',
    podium: (_, { placement, roomSize, powerPts, cardioPts }) =>
      placement !== null && placement <= 3 && roomSize >= 5 && powerPts + cardioPts > 0,
    points_1000: ({ points }) => points >= 1000,
    active_minutes_1000: ({ activeMin }) => activeMin >= 1000,
    goal_met: ({ goal }) => goal.reachedHere,
    goal_three_months: ({ monthsMetRunning }) => monthsMetRunning >= 3,
  };

function countWeek(career: Career, localDate: string): void {
  if (localDate >= career.weekEnd) {
    const week = mondayOf(localDate);
    career.weeksRunning = week === career.weekEnd ? career.weeksRunning + 1 : 1;
    career.weekEnd = addDays(week, 7);
    career.classesInWeek = 0;
  }
  career.classesInWeek += 1;
}

function countGoal(
  career: Career,
  workout: MilestoneWorkout,
  goalChanges: readonly GoalChange[],
): void {
  const month = monthOf(workout.localDate);
  const before =
    career.goal.month === month
      ? career.goal
      : { goalMin: goalForMonth(goalChanges, month), activeMin: 0 };
  const { goalMin } = before;
  const activeMin = before.activeMin + workout.activeMin;
  career.goal = {
    month,
    goalMin,
    activeMin,
    reachedHere: before.activeMin < goalMin && activeMin >= goalMin,
  };
  if (!career.goal.reachedHere) return;
  career.monthsMetRunning =
    career.lastMonthMet === addMonths(month, -1) ? career.monthsMetRunning + 1 : 1;
  career.lastMonthMet = month;
}

export type Milestones = { achievements: AchievementCode[]; goal: WorkoutDetail['goal'] };

/**
 * What each workout earned, for a member's whole history in date order. Nothing is stored, so a late
 * correction moves every achievement to the class that now earns it.
 */
export function milestonesAlong(
  workouts: readonly MilestoneWorkout[],
  goalChanges: readonly GoalChange[],
): Milestones[] {
  const career: Career = {
    classes: 0,
    points: 0,
    activeMin: 0,
    types: new Set(),
    weekEnd: '',
    classesInWeek: 0,
    weeksRunning: 0,
    goal: { month: '', goalMin: 0, activeMin: 0, reachedHere: false },
    lastMonthMet: '',
    monthsMetRunning: 0,
  };
  let unearned: readonly AchievementCode[] = ACHIEVEMENT_CODES;
  return workouts.map((workout) => {
    career.classes += 1;
    career.points += workout.powerPts + workout.cardioPts;
    career.activeMin += workout.activeMin;
    career.types.add(workout.type);
    countWeek(career, workout.localDate);
    countGoal(career, workout, goalChanges);

    const achievements = unearned.filter((code) => EARNED_WHEN[code](career, workout));
    if (achievements.length > 0) unearned = unearned.filter((code) => !achievements.includes(code));
    return { achievements, goal: career.goal };
  });
}
