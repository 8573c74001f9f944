import { dropOldLogs, foldLongLogs } from '../service/live/folding';
import { refreshQuietClasses } from '../service/live/ticks';
import { advanceRounds, endClasses } from '../service/live/timers';
import type { Duty } from './duty';
import { EVERY_HOUR } from './duty';

export const liveDuties: Duty[] = [
  { name: 'advance-rounds', everyMs: 200, run: advanceRounds },
  { name: 'end-classes', everyMs: 250, run: endClasses },
  { name: 'refresh-quiet-classes', everyMs: 1000, run: refreshQuietClasses },
  { name: 'fold-long-logs', everyMs: 500, run: foldLongLogs },
  { name: 'drop-old-logs', cron: EVERY_HOUR, run: dropOldLogs },
];
