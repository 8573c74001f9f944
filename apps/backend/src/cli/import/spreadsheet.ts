import { closeSync, openSync, readSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { refuseIfHuge, type Reading } from './reading';
import { encodingOf, textReadings, type Source } from './text';
import { workbookReadings } from './workbook';

const ZIP_SIGNATURE = '504b0304';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

export type FileOptions = { encoding?: string; sheet?: string };

function onDisk(file: string): Source {
  return (start, length) => {
    const [handle, bytes] = [openSync(file, 'r'), Buffer.allocUnsafe(length)];
    try {
      return bytes.subarray(0, readSync(handle, bytes, 0, length, start));
    } finally {
      closeSync(handle);
    }
  };
}

function inMemory(bytes: Buffer): Source {
  return (start, length) => bytes.subarray(start, start + length);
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
  const encoding = encodingOf(bytes, timezone, options.encoding);
  // A pipe can be read only once.
  const source = stats.isFile() ? onDisk(file) : inMemory(bytes);
  return textReadings(source, encoding, Boolean(options.encoding));
}
