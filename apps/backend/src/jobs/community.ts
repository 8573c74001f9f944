import { dropExpiredPairings } from '../service/watches';
import type { Duty } from './duty';
import { EVERY_HOUR } from './duty';

export const communityDuties: Duty[] = [
  { name: 'drop-expired-pairings', cron: EVERY_HOUR, run: dropExpiredPairings },
];
