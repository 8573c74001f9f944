import { GOAL_MIN } from '../contracts/me';

/** The goal that a member set in `month`. It holds from that month until the next change. */
export type GoalChange = { month: string; goalMin: number };

/** The changes are in month order. */
export function goalForMonth(changes: readonly GoalChange[], month: string): number {
  return changes.filter((change) => change.month <= month).at(-1)?.goalMin ?? GOAL_MIN.standard;
}

export function withGoal(changes: readonly GoalChange[], change: GoalChange): GoalChange[] {
  return [...changes.filter(({ month }) => month < change.month), change];
}
