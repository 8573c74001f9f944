import { dropLapsedSignIns } from '../service/sessions';
import type { Duty } from './duty';
import { EVERY_HOUR } from './duty';

export const accountDuties: Duty[] = [
  { name: 'drop-lapsed-sign-ins', cron: EVERY_HOUR, run: dropLapsedSignIns },
];
