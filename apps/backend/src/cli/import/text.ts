import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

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

export type Text = {
  content: string;
  encoding: string;
  /** Neither the file nor the operator said that this is the encoding. */
  assumed: boolean;
};

export function readText(bytes: Buffer, timezone: string, chosen?: string): Text {
  const [codePage = 'windows-1252'] =
    Object.entries(CODE_PAGES).find(([, cities]) => cities.test(timezone)) ?? [];
  const choices = { includeEncodings: [...UNICODE, codePage], noMatchEncoding: codePage };
  const encoding =
    chosen ??
    chardet.detect(bytes, { ...choices, maxBytes: bytes.length }).encoding?.replace(/-sig$/i, '');
  if (!encoding) throw new Error('This file is neither CSV nor .xlsx. Save it as one of those.');
  if (!iconv.encodingExists(encoding))
    throw new Error(`--encoding does not know "${chosen}". Use a name like windows-1252.`);
  return {
    content: iconv.decode(bytes, encoding),
    encoding,
    assumed: !chosen && !/^utf/i.test(encoding),
  };
}
