import { useGym, useToday } from '../../data/gym';
import { formatDayMonth } from '../../i18n/format';
import { wallClock } from '../../utils/localDates';

/** Gives an instant's day at the gym, such as "20 Jan". */
export function useDayOf(): (instant: string) => string {
  const utcOffsetMin = useGym().data?.utcOffsetMin ?? 0;
  const today = useToday();
  return (instant) => formatDayMonth(wallClock(Date.parse(instant), utcOffsetMin).date, today);
}
