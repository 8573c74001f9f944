import { Readable } from 'node:stream';

import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import type { Line, Reading } from './reading';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 2 ** 15;
/** Each twice the last, so 4 MB in all. */
const MOST_CHUNKS_IN_ROW = 7;
const BROKEN_CELL_CHARS = 200;

/** Gives the file's bytes from `start`, and none past its end. */
export type Source = (start: number, length: number) => Buffer;
const UNICODE = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be'];

// Excel saves plain CSV in its country's code page. A list of names has too few accents for a
// detector to tell one code page from another, so it is offered only the gym's own.
const CODE_PAGES = {
  'windows-1250': /Warsaw|Prague|Bratislava|Budapest|Ljubljana|Zagreb|Sarajevo|Belgrade|Bucharest/i,
  'windows-1251': /Moscow|Kyiv|Kiev|Minsk|Sofia|Skopje|Almaty/i,
  'windows-1253': /Athens|Nicosia/i,
  'windows-1254': /Istanbul/i,
  'windows-1257': /Tallinn|Riga|Vilnius/i,
};

export function encodingOf(bytes: Buffer, timezone: string, chosen?: string): string {
  const [codePage = 'windows-1252'] =
    Object.entries(CODE_PAGES).find(([, cities]) => cities.test(timezone)) ?? [];
  const choices = { includeEncodings: [...UNICODE, codePage], noMatchEncoding: codePage };
  const encoding =
    chosen ??
    chardet.detect(bytes, { ...choices, maxBytes: bytes.length }).encoding?.replace(/-sig$/i, '');
  if (!encoding) throw new Error('This file is neither CSV nor .xlsx. Save it as one of those.');
  if (!iconv.encodingExists(encoding))
    throw new Error(`--encoding does not know "${chosen}". Use a name like windows-1252.`);
  return encoding;
}

function* decoded(source: Source, encoding: string, chunkBytes: () => number): Iterable<string> {
  const decoder = iconv.getDecoder(encoding);
  for (let start = 0; ;) {
    const bytes = source(start, chunkBytes());
    if (bytes.length === 0) break;
    start += bytes.length;
    yield decoder.write(bytes);
  }
  yield decoder.end() ?? '';
}

/** Replaces the Mac's old line ends. A chunk's last \r waits for what follows it. */
function* withNewlines(chunks: Iterable<string>): Iterable<string> {
  let held = '';
  for (const chunk of chunks) {
    const text = held + chunk;
    held = text.endsWith('\r') ? '\r' : '';
    yield text.replace(/\r(?![\r\n])/g, '\n').slice(0, text.length - held.length);
  }
}

function lineEndsIn(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

/** An unclosed quotation mark can put the rest of the file in one cell, so only its start is kept. */
function brokenLine(line: number, cells: string[]): Line {
  return {
    line,
    cells: cells.map((cell) => cell.slice(0, BROKEN_CELL_CHARS)),
    hiddenLines: lineEndsIn(cells.join('').trimEnd()),
  };
}

export function textReadings(source: Source, encoding: string, chosen: boolean): Reading[] {
  return DELIMITERS.map((delimiter) => ({
    label: `${encoding} text`,
    assumedEncoding: chosen || /^utf/i.test(encoding) ? undefined : encoding,
    async scan(visit, limit) {
      let [line, rows, chunksInRow] = [1, 0, 0];
      // The parser starts an unfinished row again with each chunk, so chunks grow until it ends.
      const chunks = decoded(source, encoding, () => {
        if (chunksInRow < MOST_CHUNKS_IN_ROW) return CHUNK_BYTES * 2 ** chunksInRow++;
        // Under a wrong delimiter any quoted cell can look unclosed, so a search just stops.
        if (limit !== undefined) return 0;
        throw new Error(`Line ${line} runs on for 4 MB. Close its quotation mark.`);
      });
      const text = Readable.from(withNewlines(chunks));
      await new Promise((complete, reject) => {
        Papa.parse<string[]>(text, {
          delimiter,
          newline: '\n',
          // The fast mode splits a whole chunk into lines first.
          fastMode: false,
          step({ data: cells, errors }, parser) {
            visit(errors.length > 0 ? brokenLine(line, cells) : { line, cells });
            line += cells.reduce((sum, cell) => sum + lineEndsIn(cell), 1);
            chunksInRow = 0;
            if (++rows !== limit) return;
            text.destroy();
            parser.abort();
          },
          complete,
          error(error) {
            text.destroy();
            reject(error);
          },
        });
      });
    },
  }));
}
