import { readFile, stat } from 'node:fs/promises';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

import { readText } from './text';

const MOST_FILE_MB = 300;
const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

/** A row as the file has it. */
export type Line = { line: number; cells: string[]; badQuotes?: boolean };

/** One way to read the file: a worksheet, or the text split at one delimiter. */
export type Reading = {
  label: string;
  sheet?: string;
  assumedEncoding?: string;
  scan: (visit: (line: Line) => void, limit?: number) => void;
};

export type FileOptions = { encoding?: string; sheet?: string };

function refuseIfHuge(bytes: number, what: string): void {
  if (bytes <= MOST_FILE_MB * 1e6) return;
  throw new Error(
    `${what} ${Math.ceil(bytes / 1e6)} MB, and the limit is ${MOST_FILE_MB} MB. Split it, or leave out columns.`,
  );
}

function textReadings(bytes: Buffer, timezone: string, chosenEncoding?: string): Reading[] {
  const { content, encoding, assumed } = readText(bytes, timezone, chosenEncoding);
  // Only the Mac's old line ends are replaced, so that other files are not copied.
  const text = content.replace(/\r(?![\r\n])/g, '\n');
  return DELIMITERS.map((delimiter) => ({
    label: `${encoding} text`,
    assumedEncoding: assumed ? encoding : undefined,
    scan(visit, limit = 0) {
      let line = 1;
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        preview: limit,
        // The fast mode splits the whole text into lines first, even for a preview.
        fastMode: false,
        step: ({ data: cells, errors }) => {
          visit({ line, cells, badQuotes: errors.length > 0 });
          line += cells.join('').split('\n').length;
        },
      });
    },
  }));
}

/** Excel's dates have no zone. The library gives their wall-clock reading as UTC. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const stamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON() ?? '#VALUE!';
  return stamp.replace(/(T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

function unzippedBytes(workbook: Buffer): number {
  let total = 0;
  unzipSync(workbook, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

async function ofWorkbook<T>(read: () => T | Promise<T>): Promise<T> {
  try {
    return await read();
  } catch (error) {
    const reason = (error as Error).message;
    throw new Error(`This is not a readable .xlsx workbook (${reason}). Save it as .xlsx or CSV.`);
  }
}

async function workbookReadings(bytes: Buffer, chosenSheet?: string): Promise<Reading[]> {
  refuseIfHuge(await ofWorkbook(() => unzippedBytes(bytes)), 'Unzipped, the workbook holds');
  const sheets = await ofWorkbook(() => readWorkbook(bytes));
  const wanted = sheets.filter(
    ({ sheet }) => sheet.toLowerCase() === (chosenSheet ?? sheet).toLowerCase(),
  );
  if (wanted.length === 0) {
    const names = sheets.map(({ sheet }) => `"${sheet}"`).join(', ');
    throw new Error(`There is no sheet "${chosenSheet}". The workbook has ${names}.`);
  }
  return wanted.map(({ sheet, data }) => ({
    label: `sheet "${sheet}"`,
    sheet,
    scan: (visit, limit) =>
      data
        .slice(0, limit)
        .forEach((cells, index) => visit({ line: index + 1, cells: cells.map(cellText) })),
  }));
}

export async function readingsOf(
  file: string,
  timezone: string,
  options: FileOptions,
): Promise<Reading[]> {
  const stats = await stat(file);
  if (stats.isDirectory()) throw new Error(`${file} is a folder. Import one file at a time.`);
  refuseIfHuge(stats.size, 'The file holds');
  const bytes = await readFile(file);
  if (bytes.length === 0) return [];
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return workbookReadings(bytes, options.sheet);
  if (signature === OLD_EXCEL_SIGNATURE) {
    throw new Error('This is an .xls or a locked workbook. Save it as plain .xlsx or CSV.');
  }
  return textReadings(bytes, timezone, options.encoding);
}
