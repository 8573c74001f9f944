import { MAIL_NOTICES_DUTY, mailDueNotices } from '../service/booking/noticeMails';
import { dropExpiredNotices } from '../service/booking/notices';
import { SETTLE_PLACES_DUTY } from '../service/booking/rooms';
import { settleDuePlaces } from '../service/booking/settling';
import type { Duty } from './duty';
import { EVERY_HOUR, EVERY_MINUTE } from './duty';

export const bookingDuties: Duty[] = [
  { name: SETTLE_PLACES_DUTY, cron: EVERY_MINUTE, run: settleDuePlaces },
  { name: MAIL_NOTICES_DUTY, cron: EVERY_MINUTE, run: mailDueNotices },
  { name: 'drop-expired-notices', cron: EVERY_HOUR, run: dropExpiredNotices },
];
