import { addDays, weekdayOf } from '@gym/core/rules/calendar';
import { gymTime } from '@gym/core/rules/gymTime';
import { instantsAt } from '@gym/core/rules/wallClock';

import { diceFor } from './dice';
import type { PlannedClass } from './formats';
import type { GymPlan } from './gyms';
import type { Person } from './roster';

const CANCELLED_SHARE = 0.015;

/** The weekly timetable's classes that start from `fromMs` and before `toMs`, in order. */
export function timetable(
  gym: GymPlan,
  roster: Person[],
  fromMs: number,
  toMs: number,
): PlannedClass[] {
  const staff = roster.filter((person) => person.staff);
  const lastDate = gymTime(toMs, gym.timezone).localDate;
  const classes: PlannedClass[] = [];

  for (
    let date = gymTime(fromMs, gym.timezone).localDate;
    date <= lastDate;
    date = addDays(date, 1)
  ) {
    for (const [slot, [weekday, time, format]] of gym.week.entries()) {
      const instructor = staff[slot % staff.length];
      if (weekday !== weekdayOf(date) || !instructor) continue;
      const [startsAtMs] = instantsAt(date, time, gym.timezone);
      if (startsAtMs === undefined || startsAtMs < fromMs || startsAtMs >= toMs) continue;

      const id = `${date}-${time.replace(':', '')}`;
      const cancelled = diceFor(gym.key, id).chance(CANCELLED_SHARE);
      classes.push({ id, format, startsAtMs, instructorId: instructor.id, cancelled });
    }
  }
  return classes;
}
