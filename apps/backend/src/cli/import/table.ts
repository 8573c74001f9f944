import type { Header } from './header';
import type { Line } from './reading';
import { isFormulaError, tidy } from './words';

const MOST_ROWS = 2_000_000;
const NOTES_LISTED = 5;
const TOTAL =
  /^(grand |sub-? ?)?totals?( (members|clients|classes|visits|attendances?|rows|records|count))?( ?[:=].*| \(?\d.*)?$/i;
const NOTE =
  /^(generated|printed|exported|downloaded)\b|^page \d|^end of |^\(?\d+ (rows?|records?|results?|members|clients|classes|visits)\b|^(source|notes?|count):|^# /i;

/** A row of data. Its table holds its values. */
export type Row = {
  line: number;
  index: number;
  /** Why its cells cannot be trusted. */
  damage: string | undefined;
};

export type Table<F extends string> = {
  /** Which sheet or encoding was read, and which column became which field. */
  description: string;
  assumedEncoding?: string;
  rows: Row[];
  has: (field: F) => boolean;
  header: (field: F) => string;
  /** Empty for a blank cell and for a column that the file lacks. */
  cell: (row: Row, field: F) => string;
};

function damageOf<F extends string>(
  { cells, hiddenLines }: Line,
  values: string[],
  { reading, top }: Header<F>,
): string | undefined {
  const width = top.cells.length;
  if (hiddenLines !== undefined) {
    return `A quotation mark is not closed${hiddenLines > 0 ? `, which hides the next ${hiddenLines} line(s)` : ''}.`;
  }
  if (!reading.sheet && cells.slice(width).some(tidy)) {
    return `It has ${cells.length} cells and the header ${width}. Put quotes around a cell that holds the delimiter.`;
  }
  if (values.some((value) => value.includes('\ufffd')))
    return 'A character is not readable. Name the encoding with --encoding, or export again.';
  return undefined;
}

/** A report's own words about its rows, such as a total or the date of printing. */
function isRemark(first: string, { cells }: Line, width: number): boolean {
  if (TOTAL.test(first)) return true;
  return NOTE.test(first) && cells.filter(tidy).length < Math.min(3, width);
}

/** Tidies each distinct cell once. It keeps a copy, since a slice would hold its whole chunk of the file. */
function valuePool(): (cell?: string) => string {
  const values = new Map<string, string>();
  return (cell = '') => {
    const known = values.get(cell);
    if (known !== undefined) return known;
    const copy = structuredClone(cell);
    const value = tidy(copy);
    values.set(copy, value);
    return value;
  };
}

type Body = { rows: Row[]; columnValues: string[][]; remarks: string[] };

/** Keeps only the columns in use, since an export may have a hundred. */
async function readBelow<F extends string>(header: Header<F>): Promise<Body> {
  const { reading, top, columns } = header;
  const indexes = [...columns.values()];
  const rows: Row[] = [];
  const columnValues = indexes.map((): string[] => []);
  const remarks: string[] = [];
  // A printed report repeats its title and header on every page.
  const heading = new Map<string, string[]>();
  const valueOf = valuePool();
  await reading.scan((found) => {
    const { line, cells } = found;
    const first = tidy(cells.find(tidy));
    const failed = indexes.find((index) => isFormulaError(cells[index]));
    if (line <= top.line) heading.set(first, [...(heading.get(first) ?? []), cells.join()]);
    if ((first === '' && failed === undefined) || heading.get(first)?.includes(cells.join()))
      return;
    if (isRemark(first, found, top.cells.length))
      return void remarks.push(`line ${line} (${first})`);
    if (rows.length === MOST_ROWS)
      throw new Error(`The file has more than ${MOST_ROWS.toLocaleString('en')} rows. Split it.`);
    const values = indexes.map((index) => valueOf(cells[index]));
    values.forEach((value, column) => columnValues[column]?.push(value));
    const failure =
      failed === undefined
        ? undefined
        : `${tidy(top.cells[failed])} holds ${cells[failed]?.trim()} in place of its value.`;
    rows.push({ line, index: rows.length, damage: damageOf(found, values, header) ?? failure });
  });
  return { rows, columnValues, remarks };
}

export async function openTable<F extends string>(found: Header<F>): Promise<Table<F>> {
  const { reading, top, columns } = found;
  const { rows, columnValues, remarks } = await readBelow(found);
  const headers = top.cells.map(tidy);
  const header = (field: F): string => headers[columns.get(field) ?? -1] ?? field;
  const fields = [...columns.keys()];
  const used = new Set(columns.values());
  const unused = headers.filter((name, index) => name !== '' && !used.has(index));
  const more = remarks.length > NOTES_LISTED ? ` and ${remarks.length - NOTES_LISTED} more` : '';

  return {
    description: [
      `Read as ${reading.label}, with the header on line ${top.line}.`,
      `Columns: ${fields.map((field) => `${field}="${header(field)}"`).join(' ')}`,
      unused.length > 0 && `Not used: ${unused.join(', ')}`,
      remarks.length > 0 && `Not data: ${remarks.slice(0, NOTES_LISTED).join(', ')}${more}`,
    ]
      .filter(Boolean)
      .join('\n'),
    assumedEncoding: reading.assumedEncoding,
    rows,
    has: (field) => columns.has(field),
    header,
    cell: (row, field) => columnValues[fields.indexOf(field)]?.[row.index] ?? '',
  };
}
