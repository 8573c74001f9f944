import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';

import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

export type Row = { line: number; cells: string[]; badQuotes?: true };

/** One way to read the file: a worksheet, or the text split at one delimiter. */
export type Reading = { label: string; rows: (limit?: number) => Row[] };

export type FileOptions = { encoding?: string; sheet?: string };

function splitText(text: string, delimiter: string, limit = 0): Row[] {
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: limit,
    // The fast mode splits the whole text into lines first, even for a preview.
    fastMode: false,
    step: ({ data, errors }) => {
      const cells = data.slice();
      rows.push(errors.length > 0 ? { line, cells, badQuotes: true } : { line, cells });
      line += cells.join('').split('\n').length;
    },
  });
  return rows;
}

function textReadings(bytes: Buffer, chosenEncoding?: string): Reading[] {
  const plainUtf8 = isUtf8(bytes) && !bytes.includes(0);
  const encoding = chosenEncoding ?? (plainUtf8 ? 'UTF-8' : (chardet.detect(bytes) ?? 'unknown'));
  if (!iconv.encodingExists(encoding)) {
    throw new Error(`Cannot read ${encoding} text. Name the encoding: --encoding windows-1252.`);
  }
  const text = iconv.decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  // Detection can be wrong, which a person sees at once in a word with an accent.
  const [sample] = /\w{0,20}\P{ASCII}[\p{L}\p{M}]{0,20}/u.exec(plainUtf8 ? '' : text) ?? [];
  const label = `${encoding} text${sample ? ` (if "${sample}" looks wrong, use --encoding)` : ''}`;
  return DELIMITERS.map((delimiter) => ({
    label,
    rows: (limit) => splitText(text, delimiter, limit),
  }));
}

/** Excel's dates have no zone. The library gives their wall-clock reading as UTC. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const stamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toISOString();
  const [date, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  // A time of day falls on the workbook's day zero, which is in 1899 or, from a Mac, in 1904.
  if (date < '1900' || (date === '1904-01-01' && time !== '00:00:00')) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

async function workbookReadings(bytes: Buffer, chosenSheet?: string): Promise<Reading[]> {
  const sheets = await readWorkbook(bytes).catch((error: Error) => {
    throw new Error(`This is not a readable .xlsx workbook (${error.message}).`);
  });
  const wanted = sheets.filter(({ sheet }) => chosenSheet === undefined || sheet === chosenSheet);
  if (wanted.length === 0) {
    const names = sheets.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new Error(`There is no sheet "${chosenSheet}". The workbook has ${names}.`);
  }
  return wanted.map(({ sheet, data }) => ({
    label: `sheet "${sheet}"`,
    rows: (limit) =>
      data.slice(0, limit).map((cells, index) => ({ line: index + 1, cells: cells.map(cellText) })),
  }));
}

export async function readingsOf(file: string, options: FileOptions): Promise<Reading[]> {
  const bytes = await readFile(file);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return workbookReadings(bytes, options.sheet);
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new Error('This is an .xls or a locked workbook. Save it as plain .xlsx or CSV.');
  }
  return textReadings(bytes, options.encoding);
}
