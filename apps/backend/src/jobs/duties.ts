import { MINUTE_MS } from '@gym/core/rules/time';

import { keepGymFiguresReady } from '../service/progress/gymFigures';
import { scoreAbandonedClasses } from '../service/scoring/scoreClasses';
import { dropExpiredRows } from '../service/upkeep';
import { accountDuties } from './account';
import { bookingDuties } from './booking';
import { communityDuties } from './community';
import type { Duty } from './duty';
import { EVERY_HOUR } from './duty';
import { liveDuties } from './live';

export const DUTIES: Duty[] = [
  ...liveDuties,
  { name: 'score-abandoned-classes', everyMs: 2000, run: scoreAbandonedClasses },
  { name: 'keep-gym-figures-ready', everyMs: 10 * MINUTE_MS, run: keepGymFiguresReady },
  ...bookingDuties,
  ...accountDuties,
  ...communityDuties,
  { name: 'drop-expired-rows', cron: EVERY_HOUR, run: dropExpiredRows },
];

/** Apart from `DUTIES`, which are about the product's own records. */
export const TIDY_DUTY: Duty = {
  name: 'tidy-database',
  cron: '*/10 * * * *',
  run: (ctx) => ctx.database.tidy(),
};
