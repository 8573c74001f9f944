import type { ClassSession } from '@gym/core/contracts/classes';
import { hasEnded, hasRoomFor, isOpenForCheckIn } from '@gym/core/rules/openClasses';

import { t } from '../../i18n';
import { classTitle, classTypeName, dotted, formatDate, formatTime } from '../../i18n/format';
import { ownBag, ownPlaceWords, wallClockNear } from '../schedule/classWords';

/** "Circuit · 6:00 pm", or "No-bag · ends 5:55 pm" once it is under way. */
export function openClassWords(session: ClassSession, now: number): string {
  const time =
    now >= Date.parse(session.runsFrom)
      ? t('checkIn.ends', { time: formatTime(session.localEndTime) })
      : formatTime(session.localTime);
  return dotted(classTypeName(session.type), time);
}

/** The member's own place, else "Full" where they could not get one. */
export function placeWords(session: ClassSession): string {
  return ownPlaceWords(session) || (hasRoomFor(session) ? '' : t('schedule.standing.full'));
}

export function confirmationWords(session: ClassSession): string {
  const title = classTitle(session);
  const number = ownBag(session);
  return number === null
    ? t('checkIn.confirmed', { title })
    : t('checkIn.confirmedOnBag', { title, number });
}

/** Why a class is not open for check-in; null where it is. */
export function whyClosed(session: ClassSession, now: number, today: string): string | null {
  const title = classTitle(session);
  if (session.cancelled) return t('checkIn.refusal.cancelled', { title });
  if (hasEnded(session, now)) return t('checkIn.refusal.ended', { title });
  if (isOpenForCheckIn(session, now)) return null;
  const { date, time } = wallClockNear(session, session.checkInOpensAt);
  const opens = { title, time: formatTime(time), date: formatDate(date) };
  return t(date === today ? 'checkIn.refusal.tooEarly' : 'checkIn.refusal.tooEarlyOn', opens);
}
