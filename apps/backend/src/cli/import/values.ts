import type { z } from 'zod';

import type { Row, Table } from './table';
import { plainWord } from './words';

/** Rejects the row being read, and no other. */
export class RowError extends Error {}

export function refuse<F extends string>(
  table: Table<F>,
  row: Row,
  field: F,
  problem: string,
): never {
  throw new RowError(`${table.header(field)} "${table.cell(row, field).slice(0, 80)}" ${problem}`);
}

export function refuseEmpty<F extends string>(table: Table<F>, field: F): never {
  throw new RowError(`${table.header(field)} is empty.`);
}

/** The feed's own rules, applied here too so that a dry run finds what the server would refuse. */
export function checked<T>(schema: z.ZodType<T>, record: unknown): T {
  const { data, error } = schema.safeParse(record);
  if (!error) return data;
  throw new RowError(
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join(' '),
  );
}

export function idCell<F extends string>(table: Table<F>, row: Row, field: F): string | undefined {
  const value = table.cell(row, field);
  if (/^\d([.,]\d+)?E\+\d+$/i.test(value)) {
    refuse(table, row, field, 'was shortened by a spreadsheet. Export the column as text.');
  }
  // A number format adds the decimals and commas, and the same id comes without them in the next file.
  const [, digits] = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/.exec(value) ?? [];
  return digits?.replaceAll(',', '') ?? (value || undefined);
}

export function wholeNumber<F extends string>(
  table: Table<F>,
  row: Row,
  field: F,
): number | undefined {
  const value = table.cell(row, field);
  if (value === '') return undefined;
  const [, digits] = /^(?:bag ?)?#?(\d+)(?:[.,]00?)?$/i.exec(value) ?? [];
  return digits ? Number(digits) : refuse(table, row, field, 'is not a whole number.');
}

/** Reads a column of set words. `taught` holds the operator's own, from `--treat`. */
export function wordReader<F extends string, M extends string>(
  table: Table<F>,
  field: F,
  meanings: Record<M, string>,
  taught: [string, string][],
): (row: Row) => M | undefined {
  const names = Object.keys(meanings) as M[];
  const known = new Map(
    names.flatMap((name) =>
      [name, ...meanings[name].split(',')].map((word) => [plainWord(word), name]),
    ),
  );
  for (const [word, meaning] of taught) {
    const name = known.get(plainWord(meaning));
    if (name) known.set(plainWord(word), name);
  }
  return (row) => {
    const value = table.cell(row, field);
    if (value === '') return undefined;
    const advice = `is not a known word. Say what it means: --treat "${value}=${names.join('|')}", or ignore the column: --column ${field}=`;
    return known.get(plainWord(value)) ?? refuse(table, row, field, advice);
  };
}

export const YES = 'yes, y, true, 1, x';
export const NO = 'no, n, false, 0';
