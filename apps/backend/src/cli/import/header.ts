import type { Line, Reading } from './reading';
import { plainWord, tidy } from './words';

const HEADER_SEARCH_ROWS = 50;
const HINT = /[([](required|optional|[dmyh/.: -]{5,})[)\]]/i;

export type Layout<F extends string> = {
  /** Of several worksheets that fit, the one with this name is read. */
  sheet: string;
  /** Each field's usual headers, the most telling first. The field's own name always works. */
  headers: Record<F, string[]>;
  /** What the file lacks, if it lacks anything. */
  lacks: (has: (field: F) => boolean) => string | undefined;
};

type Columns<F extends string> = Map<F, number>;
export type Header<F extends string> = { reading: Reading; top: Line; columns: Columns<F> };

const headerWord = (cell: string): string => plainWord(cell.replace(HINT, ''));

function placeColumns<F extends string>(
  { cells }: Line,
  layout: Layout<F>,
  chosen: Map<F, string>,
): Columns<F> {
  const words = cells.map(headerWord);
  const spokenFor = new Set([...chosen.values()].map(headerWord));
  const columns: Columns<F> = new Map();
  for (const field of Object.keys(layout.headers) as F[]) {
    const choice = chosen.get(field);
    const usual = [...layout.headers[field], field].map(plainWord);
    const names =
      choice === undefined ? usual.filter((name) => !spokenFor.has(name)) : [headerWord(choice)];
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

function onOneSheet<F extends string>(usable: Header<F>[], usualName: string): Header<F>[] {
  const labels = [...new Set(usable.map(({ reading }) => reading.label))];
  if (labels.length <= 1) return usable;
  const named = usable.filter(({ reading }) => plainWord(reading.sheet ?? '') === usualName);
  if (named.length > 0) return named;
  throw new Error(`The rows could be in ${labels.join(' or ')}. Choose with --sheet NAME.`);
}

/** The header is the row near the top that names the most fields, however the file is read. */
export async function findHeader<F extends string>(
  readings: Reading[],
  layout: Layout<F>,
  pairs: [string, string][],
): Promise<Header<F>> {
  const chosen = chosenColumns(layout, pairs);
  const candidates: Header<F>[] = [];
  for (const reading of readings) {
    await reading.scan((top) => {
      if (top.cells.some(tidy))
        candidates.push({ reading, top, columns: placeColumns(top, layout, chosen) });
    }, HEADER_SEARCH_ROWS);
  }
  candidates.sort(
    (a, b) => b.columns.size - a.columns.size || b.top.cells.length - a.top.cells.length,
  );
  const lacking = ({ columns }: Header<F>): string | undefined => {
    const absent = [...chosen].find(([field, header]) => header !== '' && !columns.has(field));
    return absent ? `a column "${absent[1]}"` : layout.lacks((field) => columns.has(field));
  };
  const usable = candidates.filter((candidate) => !lacking(candidate));
  const best = onOneSheet(usable, layout.sheet)[0] ?? candidates[0];
  if (!best) throw new Error('The file is empty.');

  const { line, cells } = best.top;
  const lack = lacking(best);
  if (lack) {
    throw new Error(
      `The file needs ${lack}. Line ${line} has: ${cells.map(tidy).join(', ').slice(0, 300)}\n` +
        `Map a column with --column FIELD=HEADER. Fields: ${Object.keys(layout.headers).join(', ')}.`,
    );
  }
  const words = cells.map(headerWord);
  const twice = [...best.columns.values()].find(
    (index) => words.lastIndexOf(words[index] ?? '') > index,
  );
  if (twice !== undefined)
    throw new Error(`Line ${line} has two columns "${cells[twice]}". Rename one.`);
  return best;
}
