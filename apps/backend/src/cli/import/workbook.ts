import { unzipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

import { refuseIfHuge, type Line, type Reading } from './reading';

/** The library's answer for a tab that holds only a chart. */
const NO_CELLS = /missing worksheet file/;

/** Excel's dates have no zone. The library gives their wall-clock reading as UTC. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const stamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON() ?? '#VALUE!';
  return stamp.replace(/(T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

function unreadable({ message }: Error): never {
  throw new Error(`This is not a readable .xlsx workbook (${message}). Save it as .xlsx or CSV.`);
}

async function unzippedBytes(workbook: Buffer): Promise<number> {
  let total = 0;
  unzipSync(workbook, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

async function sheetNames(workbook: Buffer): Promise<string[]> {
  const names: string[] = [];
  await readXlsx(workbook, {
    sheets({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

async function* linesOf(workbook: Buffer, sheet: string, maxRows?: number): AsyncIterable<Line> {
  try {
    for await (const { index, values } of streamXlsxRows(workbook, { sheet, maxRows })) {
      const width = values.findLastIndex((value) => value !== null) + 1;
      yield { line: index + 1, cells: values.slice(0, width).map(cellText) };
    }
  } catch (error) {
    if (!NO_CELLS.test((error as Error).message)) unreadable(error as Error);
  }
}

export async function workbookReadings(bytes: Buffer, chosenSheet?: string): Promise<Reading[]> {
  refuseIfHuge(await unzippedBytes(bytes).catch(unreadable), 'Unzipped, the workbook holds');
  const sheets = await sheetNames(bytes).catch(unreadable);
  const wanted = sheets.filter(
    (sheet) => sheet.toLowerCase() === (chosenSheet ?? sheet).toLowerCase(),
  );
  if (wanted.length === 0) {
    const names = sheets.map((sheet) => `"${sheet}"`).join(', ');
    throw new Error(`There is no sheet "${chosenSheet}". The workbook has ${names}.`);
  }
  return wanted.map((sheet) => ({
    label: `sheet "${sheet}"`,
    sheet,
    async scan(visit, limit) {
      for await (const line of linesOf(bytes, sheet, limit)) visit(line);
    },
  }));
}
