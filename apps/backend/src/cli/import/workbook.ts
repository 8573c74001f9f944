import { sumOf } from '@gym/core/rules/tallies';
import type { UnzipFileInfo } from 'fflate';
import { unzipSync, zipSync } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

import { refuseIfHuge, type Line, type Reading } from './reading';

/** The library's answer for a tab that holds only a chart. */
const NO_CELLS = /missing worksheet file/;
const SMALL_PART_BYTES = 2 ** 20;

/** Excel's dates have no zone. The library gives their wall-clock reading as UTC. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const stamp = new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON() ?? '#VALUE!';
  return stamp.replace(/(T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

function unreadable({ message }: Error): never {
  throw new Error(`This is not a readable .xlsx workbook (${message}). Save it as .xlsx or CSV.`);
}

async function partsOf(workbook: Uint8Array): Promise<UnzipFileInfo[]> {
  const parts: UnzipFileInfo[] = [];
  unzipSync(workbook, {
    filter(part) {
      parts.push(part);
      return false;
    },
  });
  return parts;
}

/** Many exporters leave a workbook uncompressed. The library reads such a sheet whole, in quadratic time. */
async function compressed(workbook: Uint8Array, parts: UnzipFileInfo[]): Promise<Uint8Array> {
  const isStreamed = parts.every((part) => part.compression !== 0 || part.size < SMALL_PART_BYTES);
  return isStreamed ? workbook : zipSync(unzipSync(workbook), { level: 1 });
}

async function sheetNames(workbook: Uint8Array): Promise<string[]> {
  const names: string[] = [];
  await readXlsx(workbook, {
    sheets({ name }) {
      names.push(name);
      return false;
    },
  });
  return names;
}

async function* linesOf(
  workbook: Uint8Array,
  sheet: string,
  maxRows?: number,
): AsyncIterable<Line> {
  try {
    for await (const { index, values } of streamXlsxRows(workbook, { sheet, maxRows })) {
      const width = values.findLastIndex((value) => value !== null) + 1;
      yield { line: index + 1, cells: values.slice(0, width).map(cellText) };
    }
  } catch (error) {
    if (!NO_CELLS.test((error as Error).message)) unreadable(error as Error);
  }
}

export async function workbookReadings(saved: Buffer, chosenSheet?: string): Promise<Reading[]> {
  const parts = await partsOf(saved).catch(unreadable);
  refuseIfHuge(
    sumOf(parts, (part) => part.originalSize),
    'Unzipped, the workbook holds',
  );
  const bytes = await compressed(saved, parts).catch(unreadable);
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
