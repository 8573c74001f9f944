import { ERASE_MEMBERS_DUTY, eraseDeletedMembers } from '../service/account/erasure';
import { BUILD_EXPORTS_DUTY, buildQueuedExports } from '../service/account/exports';
import { dropLapsedSignIns } from '../service/sessions';
import type { Duty } from './duty';
import { EVERY_HOUR, EVERY_MINUTE } from './duty';

export const accountDuties: Duty[] = [
  { name: BUILD_EXPORTS_DUTY, cron: EVERY_MINUTE, run: buildQueuedExports },
  { name: ERASE_MEMBERS_DUTY, cron: EVERY_MINUTE, run: eraseDeletedMembers },
  { name: 'drop-lapsed-sign-ins', cron: EVERY_HOUR, run: dropLapsedSignIns },
];
