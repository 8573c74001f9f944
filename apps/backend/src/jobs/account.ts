import {
  ERASE_MEMBERS_DUTY,
  eraseDeletedMembers,
  hasMembersToErase,
} from '../service/account/erasure';
import {
  BUILD_EXPORTS_DUTY,
  buildQueuedExports,
  hasQueuedExports,
} from '../service/account/exports';
import { dropLapsedSignIns } from '../service/sessions';
import type { Duty } from './duty';
import { awayFromLiveClasses, EVERY_HOUR, EVERY_MINUTE } from './duty';

export const accountDuties: Duty[] = [
  awayFromLiveClasses(
    { name: BUILD_EXPORTS_DUTY, cron: EVERY_MINUTE, run: buildQueuedExports },
    hasQueuedExports,
  ),
  awayFromLiveClasses(
    { name: ERASE_MEMBERS_DUTY, cron: EVERY_MINUTE, run: eraseDeletedMembers },
    hasMembersToErase,
  ),
  { name: 'drop-lapsed-sign-ins', cron: EVERY_HOUR, run: dropLapsedSignIns },
];
