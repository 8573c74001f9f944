import { toIso } from '@gym/core/rules/time';
import { instantsAt } from '@gym/core/rules/wallClock';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import type { Row } from './spreadsheet';
import type { Table } from './table';
import { refuse, RowError } from './values';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME =
  /(?:^|[ T,]+(?:at )?)(\d{1,2}(?::\d\d(?::\d\d)?(?:\.\d+)?)(?: ?[ap]\.?m\.?)?|\d{1,2}(?:\.\d\d)? ?[ap]\.?m\.?) ?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'h:mma', 'h:mm:ssa', 'ha'];
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const NUMERIC = /^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$/;
const NAMED_MONTHS = ['d MMMM', 'MMMM d'];
const EXCEL_DAY_ZERO = new Date(1899, 11, 30);

type Stamp = { date: string; time?: string; offset?: string };

/** Splits a cell into its date, with single spaces between the parts, its time and its offset. */
function splitStamp(text: string): Stamp {
  const match = TIME.exec(text);
  const date = text
    .slice(0, match?.index)
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s/.,\-–]+/g, ' ')
    .trim();
  return { date, time: match?.[1], offset: match?.[2] };
}

function firstParse(text: string, formats: string[], reference: Date): Date | undefined {
  for (const pattern of formats) {
    const parsed = parse(text, pattern, reference);
    if (isValid(parsed)) return parsed;
  }
  return undefined;
}

/** `latestYear` places a two-digit year in the century that ends there. */
function calendarDate(date: string, order: DateOrder, latestYear: number): string | undefined {
  if (/^\d{5}$/.test(date)) return format(addDays(EXCEL_DAY_ZERO, Number(date)), 'yyyy-MM-dd');
  const year = / \d{2}$/.test(date) ? 'yy' : 'yyyy';
  const dayAndMonth = NUMERIC.test(date) ? [order === 'dmy' ? 'd M' : 'M d'] : NAMED_MONTHS;
  const formats = /^\d{4}/.test(date)
    ? ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d']
    : dayAndMonth.map((start) => `${start} ${year}`);
  const parsed = firstParse(date, formats, new Date(latestYear - 49, 0));
  return parsed && parsed.getFullYear() >= 1000 ? format(parsed, 'yyyy-MM-dd') : undefined;
}

function clockTime(time: string): string | undefined {
  const plain = time
    .replace(/(:\d\d)\.\d+/, '$1')
    .replace(/(\d)\.(\d)/, '$1:$2')
    .replace(/[ .]/g, '');
  const parsed = firstParse(plain, TIME_FORMATS, new Date(2000, 0, 1));
  return parsed && format(parsed, 'HH:mm:ss');
}

function gymInstant(date: string, time: string, timezone: string): string {
  const [at, again] = instantsAt(date, time, timezone);
  if (at !== undefined && again === undefined) return toIso(at);
  const problem = at === undefined ? 'never happened' : 'happened twice';
  throw new RowError(
    `${date} ${time} ${problem} in ${timezone}, as the clocks changed. Add its offset.`,
  );
}

/** Tells day-first from month-first by the column's own values, and stops where they don't say. */
function columnOrder<F extends string>(table: Table<F>, field: F): DateOrder {
  const examples: Partial<Record<DateOrder | 'either', string>> = {};
  const seen = new Set<string>();
  for (const row of table.rows) {
    const value = table.cell(row, field);
    if (seen.has(value) || table.damage(row)) continue;
    seen.add(value);
    const { date } = splitStamp(value);
    const [, first, second] = NUMERIC.exec(date) ?? [];
    if (Number(first) === Number(second) || first === undefined) continue;
    const [only, other] = DATE_ORDERS.filter((order) => calendarDate(date, order, 2050));
    if (only) examples[other ? 'either' : only] ??= `"${value}" on line ${row.line}`;
  }
  const { dmy, mdy, either } = examples;
  const advice = 'Say which with --date-order dmy or --date-order mdy.';
  if (dmy && mdy) {
    throw new Error(
      `${table.header(field)} has the day first in ${dmy} and the month first in ${mdy}. ${advice}`,
    );
  }
  if (either && !dmy && !mdy) {
    throw new Error(
      `${table.header(field)} could have the day or the month first, as in ${either}. ${advice}`,
    );
  }
  return mdy ? 'mdy' : 'dmy';
}

function remembered<T>(compute: (key: string) => T): (key: string) => T {
  const results = new Map<string, T>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as T;
  };
}

export type Calendar = { timezone: string; dateOrder?: DateOrder; today: Date };
type CellReader = (row: Row) => string | undefined;

const NOT_A_DATE = 'is not a date. Write it like 1996-05-01.';

export function birthDateReader<F extends string>(
  table: Table<F>,
  field: F,
  calendar: Calendar,
): CellReader {
  const order = calendar.dateOrder ?? columnOrder(table, field);
  const today = format(calendar.today, 'yyyy-MM-dd');
  const read = remembered((value) =>
    calendarDate(splitStamp(value).date, order, calendar.today.getFullYear()),
  );
  return (row) => {
    const value = table.cell(row, field);
    if (value === '' || value === '0000-00-00') return undefined;
    const date = read(value) ?? refuse(table, row, field, NOT_A_DATE);
    return date > today ? refuse(table, row, field, 'is in the future.') : date;
  };
}

/** Reads an instant from `fields`: the first date among them, and the first time. */
export function instantReader<F extends string>(
  table: Table<F>,
  fields: F[],
  calendar: Calendar,
  usualTime?: string,
): CellReader {
  const latestYear = calendar.today.getFullYear() + 10;
  const columns = fields.filter(table.has).map((field) => {
    const order = calendar.dateOrder ?? columnOrder(table, field);
    const read = remembered((value) => {
      const { date, time, offset } = splitStamp(value);
      const parts = {
        date: date && calendarDate(date, order, latestYear),
        time: time && clockTime(time),
        offset,
      };
      return parts.date === undefined || (time && !parts.time) ? undefined : parts;
    });
    return { field, read };
  });
  const combine = remembered((key) => {
    const [date = '', time = '', offset] = key.split(' ');
    if (!offset) return gymInstant(date, time, calendar.timezone);
    return parseISO(`${date}T${time}${offset.replace(/utc|gmt|z/i, 'Z')}`).toJSON() ?? undefined;
  });

  return (row) => {
    const filled = columns.filter(({ field }) => table.cell(row, field) !== '');
    const [first] = filled;
    if (!first) return undefined;
    const stamps = filled.map(
      ({ field, read }) =>
        read(table.cell(row, field)) ??
        refuse(table, row, field, 'is not a date or time. Write it like 2027-01-04 18:00.'),
    );
    const date =
      stamps.find((stamp) => stamp.date)?.date ?? refuse(table, row, first.field, 'has no date.');
    const timed = stamps.find((stamp) => stamp.time);
    const time = timed?.time ?? usualTime ?? refuse(table, row, first.field, 'has no time of day.');
    return (
      combine(`${date} ${time} ${timed?.offset ?? ''}`) ??
      refuse(table, row, first.field, 'has an impossible offset.')
    );
  };
}
