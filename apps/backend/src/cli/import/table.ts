import type { Header } from './header';
import { remembered } from './remembered';
import type { Line } from './spreadsheet';
import { tidy } from './words';

const MOST_ROWS = 2_000_000;
const NOTES_LISTED = 5;
const TOTAL =
  /^(grand |sub-? ?)?totals?( (members|clients|classes|visits|attendances?|rows|records|count))?( ?[:=].*| \(?\d.*)?$/i;
const NOTE =
  /^(generated|printed|exported|downloaded)\b|^page \d|^end of |^\(?\d+ (rows?|records?|results?|members|clients|classes|visits)\b|^(source|notes?|count):|^# /i;
const FORMULA_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!|#+)$/;

/** A row of data, with the values of the columns in use. */
export type Row = {
  line: number;
  values: string[];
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

function damageOf({ cells, badQuotes }: Line, values: string[], width: number): string | undefined {
  if (badQuotes) {
    const swallowed = cells.join('').trimEnd().split('\n').length - 1;
    return `A quotation mark is not closed${swallowed > 0 ? `, which hides the next ${swallowed} line(s)` : ''}.`;
  }
  if (cells.slice(width).some(tidy)) {
    return `It has ${cells.length} cells and the header ${width}. Put quotes around a cell that holds the delimiter.`;
  }
  if (values.some((value) => value.includes('\ufffd')))
    return 'A character is not readable. Name the encoding with --encoding, or export again.';
  const failure = values.find((value) => FORMULA_ERROR.test(value));
  return failure && `A cell holds ${failure} in place of its value.`;
}

/** A report's own words about its rows, such as a total or the date of printing. */
function isRemark(first: string, { cells }: Line, width: number): boolean {
  if (TOTAL.test(first)) return true;
  return NOTE.test(first) && cells.filter(tidy).length < Math.min(3, width);
}

/** Keeps only the columns in use, since an export may have a hundred. */
function readBelow<F extends string>({ reading, top, columns }: Header<F>): [Row[], string[]] {
  const [indexes, width] = [[...columns.values()], top.cells.length];
  const rows: Row[] = [];
  const remarks: string[] = [];
  // A printed report repeats its title and header on every page.
  const heading = new Set<string>();
  const valueOf = remembered(tidy);
  reading.scan((found) => {
    const { line, cells } = found;
    const first = tidy(cells.find(tidy));
    if (line <= top.line) heading.add(cells.join());
    if (first === '' || heading.has(cells.join())) return;
    if (isRemark(first, found, width)) return void remarks.push(`line ${line} (${first})`);
    if (rows.length === MOST_ROWS)
      throw new Error(`The file has more than ${MOST_ROWS.toLocaleString('en')} rows. Split it.`);
    const values = indexes.map((index) => valueOf(cells[index] ?? ''));
    rows.push({ line, values, damage: damageOf(found, values, width) });
  });
  return [rows, remarks];
}

export function openTable<F extends string>(found: Header<F>): Table<F> {
  const { reading, top, columns } = found;
  const [rows, remarks] = readBelow(found);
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
    cell: (row, field) => row.values[fields.indexOf(field)] ?? '',
  };
}
