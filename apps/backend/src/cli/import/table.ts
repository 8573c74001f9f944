import type { Reading, Row } from './spreadsheet';

const HEADER_SEARCH_ROWS = 50;
const NO_VALUE = /^(-+|–|—|#?n\/a|null|\\N|\(blank\))$/i;

export type Layout<F extends string> = {
  /** Each field's usual headers, the most telling first. The field's own name always works. */
  headers: Record<F, string[]>;
  /** What the file lacks, if it lacks anything. */
  lacks: (has: (field: F) => boolean) => string | undefined;
};

export type Table<F extends string> = {
  /** Which sheet or encoding was read, and which column became which field. */
  description: string;
  rows: Row[];
  has: (field: F) => boolean;
  header: (field: F) => string;
  /** Empty for a blank cell and for a column that the file lacks. */
  cell: (row: Row, field: F) => string;
  /** Why the row's cells cannot be trusted to sit under their headers. */
  damage: (row: Row) => string | undefined;
};

/** "E-mail Address" and "email_address" are one word. */
export function plainWord(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('#', 'no')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function tidy(cell = ''): string {
  const text = cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1');
  return NO_VALUE.test(text) ? '' : text.normalize('NFC');
}

type Columns<F extends string> = Map<F, number>;

function placeColumns<F extends string>(
  row: Row,
  layout: Layout<F>,
  chosen: Map<F, string>,
): Columns<F> {
  const words = row.cells.map(plainWord);
  const spokenFor = new Set([...chosen.values()].map(plainWord));
  const columns: Columns<F> = new Map();
  for (const field of Object.keys(layout.headers) as F[]) {
    const choice = chosen.get(field);
    const usual = [...layout.headers[field], field].map(plainWord);
    const names =
      choice === undefined ? usual.filter((name) => !spokenFor.has(name)) : [plainWord(choice)];
    const name = names.find((candidate) => candidate !== '' && words.includes(candidate));
    if (name !== undefined) columns.set(field, words.indexOf(name));
  }
  return columns;
}

function chosenColumns<F extends string>(
  layout: Layout<F>,
  pairs: [string, string][],
): Map<F, string> {
  const fields = Object.keys(layout.headers) as F[];
  return new Map(
    pairs.map(([name, header]) => {
      const field = fields.find((candidate) => plainWord(candidate) === plainWord(name));
      if (field) return [field, header];
      throw new Error(`--column has no field "${name}". Use one of ${fields.join(', ')}.`);
    }),
  );
}

type Header<F extends string> = { reading: Reading; row: Row; columns: Columns<F> };

/** The header is the row near the top that names the most fields, however the file is read. */
function findHeader<F extends string>(
  readings: Reading[],
  layout: Layout<F>,
  chosen: Map<F, string>,
): Header<F> {
  const candidates = readings.flatMap((reading) =>
    reading
      .rows(HEADER_SEARCH_ROWS)
      .map((row) => ({ reading, row, columns: placeColumns(row, layout, chosen) })),
  );
  const lacking = ({ columns }: Header<F>): string | undefined =>
    layout.lacks((field) => columns.has(field));
  candidates.sort(
    (a, b) => b.columns.size - a.columns.size || b.row.cells.length - a.row.cells.length,
  );
  const usable = candidates.filter((candidate) => !lacking(candidate));
  const best = usable[0] ?? candidates[0];
  if (!best) throw new Error('The file is empty.');

  const { row, columns, reading } = best;
  const absent = [...chosen].find(([field, header]) => header !== '' && !columns.has(field));
  const lack = absent ? `a column "${absent[1]}"` : lacking(best);
  if (lack) {
    throw new Error(
      `The file needs ${lack}. Line ${row.line} has: ${row.cells.map(tidy).join(', ').slice(0, 300)}\n` +
        `Map a column with --column FIELD=HEADER. Fields: ${Object.keys(layout.headers).join(', ')}.`,
    );
  }
  const rival = usable.find(
    (other) => other.reading.label !== reading.label && other.columns.size === columns.size,
  );
  if (rival) {
    throw new Error(`Both ${reading.label} and ${rival.reading.label} fit. Choose with --sheet.`);
  }
  const words = row.cells.map(plainWord);
  const twice = [...columns.values()].find(
    (index) => words.lastIndexOf(words[index] ?? '') > index,
  );
  if (twice !== undefined) {
    throw new Error(`Line ${row.line} has two columns "${row.cells[twice]}". Rename one.`);
  }
  return best;
}

export function openTable<F extends string>(
  readings: Reading[],
  layout: Layout<F>,
  pairs: [string, string][],
): Table<F> {
  const { reading, row: top, columns } = findHeader(readings, layout, chosenColumns(layout, pairs));
  const headers = top.cells.map(tidy);
  const header = (field: F): string => headers[columns.get(field) ?? -1] ?? field;
  const used = new Set(columns.values());
  const unused = headers.filter((name, index) => name !== '' && !used.has(index));
  const isData = ({ line, cells }: Row): boolean =>
    line > top.line &&
    cells.some((cell) => tidy(cell) !== '') &&
    // A printed report repeats its header on every page.
    cells.some((cell, index) => cell !== top.cells[index]);

  return {
    description: [
      `Read as ${reading.label}, with the header on line ${top.line}.`,
      `Columns: ${[...columns.keys()].map((field) => `${field}="${header(field)}"`).join(' ')}`,
      ...(unused.length > 0 ? [`Not used: ${unused.join(', ')}`] : []),
    ].join('\n'),
    rows: reading.rows().filter(isData),
    has: (field) => columns.has(field),
    header,
    cell(row, field) {
      const index = columns.get(field);
      return index === undefined ? '' : tidy(row.cells[index]);
    },
    damage({ cells, badQuotes }) {
      if (badQuotes) {
        const swallowed = cells.join('').trimEnd().split('\n').length - 1;
        return `A quotation mark is not closed${swallowed > 0 ? `, which hides the next ${swallowed} line(s)` : ''}.`;
      }
      if (cells.some((cell) => cell.includes('\ufffd'))) {
        return 'A character is not readable. Name the encoding with --encoding, or export again.';
      }
      if (cells.slice(headers.length).some((cell) => tidy(cell) !== '')) {
        return `It has ${cells.length} cells and the header ${headers.length}. Put quotes around a cell that holds the delimiter.`;
      }
      return undefined;
    },
  };
}
