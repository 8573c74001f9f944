import { email as emailAddress } from '@gym/core/contracts/common';
import {
  matchMembers,
  personQuery,
  type PersonMatch,
  type PersonQuery,
} from '@gym/core/contracts/feedLookup';

import { birthDateReader } from './dates';
import { inBatches, type Job } from './job';
import type { Row, Table } from './table';
import { checked, refuse, RowError } from './values';

export const MEMBER_ID_HEADERS = [
  'Member ID',
  'Client ID',
  'Customer ID',
  'Member Number',
  'Member No',
  'Membership Number',
  'Client Number',
];

export const PERSON_HEADERS = {
  name: ['Member Name', 'Client Name', 'Customer Name', 'Full Name', 'Name', 'Member', 'Client'],
  firstName: ['First Name', 'Given Name', 'Forename', 'First'],
  lastName: ['Last Name', 'Surname', 'Family Name', 'Last'],
  email: [
    'Email',
    'Email Address',
    'Member Email',
    'Client Email',
    'Customer Email',
    'Primary Email',
    'Contact Email',
    'Email 1',
  ],
  birthDate: ['Date of Birth', 'DOB', 'Birth Date', 'Birthday', 'Born'],
};
type PersonField = keyof typeof PERSON_HEADERS;

// No name has a symbol, a capital like Ž inside a word, or a whole word of accented letters.
const GARBLED = /[^\p{ASCII}\p{L}\p{M}’“”´]|\p{Ll}[ŠŽŸŒƒ]|\p{L}[ŠŽŸŒ]\p{Ll}|[À-ÿ]{5}/u;

/** Stops at the first, since names that look right may then be wrong too. */
function refuseGarbledNames<F extends string>(table: Table<F | PersonField>): void {
  if (!table.assumedEncoding) return;
  for (const row of table.rows) {
    const names = (['name', 'firstName', 'lastName'] as const).map((field) =>
      table.cell(row, field),
    );
    const garbled = names.find((name) => GARBLED.test(name));
    if (!garbled) continue;
    throw new Error(
      `As ${table.assumedEncoding}, line ${row.line} has the name "${garbled}". Save the file as CSV UTF-8, ` +
        'or name its encoding: --encoding macintosh, windows-1250, windows-1251, windows-1252 or cp850.',
    );
  }
}

export function personReader<F extends string>(
  job: Job<F | PersonField>,
): (row: Row) => PersonQuery {
  const { table } = job;
  refuseGarbledNames(table);
  const readBirthDate = birthDateReader(table, 'birthDate', job.calendar);

  return (row) => {
    const [whole, first, last] = [
      table.cell(row, 'name'),
      table.cell(row, 'firstName'),
      table.cell(row, 'lastName'),
    ];
    // Beside a Surname column, Name may be the first name alone.
    const useWhole = whole !== '' && !(first && last) && whole.includes(last);
    const name = useWhole ? whole : `${first || whole} ${last}`.trim();
    if (name !== '' && !/\p{L}/u.test(name)) throw new RowError(`"${name}" is not a name.`);

    const email = table.cell(row, 'email').replace(/^mailto:|^none$/i, '');
    if (email !== '' && !emailAddress.safeParse(email).success) {
      refuse(table, row, 'email', 'is not one email address.');
    }
    return checked(personQuery, {
      name: name || undefined,
      email: email || undefined,
      birthDate: readBirthDate(row),
    });
  };
}

/** Asks the server who these people are, and gives a look-up of its answers. */
export async function matchPeople<F extends string>(
  job: Job<F>,
  people: PersonQuery[],
): Promise<(person: PersonQuery) => PersonMatch> {
  const keyOf = ({ name, email, birthDate }: PersonQuery): string =>
    [name, email, birthDate].join('\n');
  const distinct = new Map(people.map((person) => [keyOf(person), person]));
  const matches = new Map<string, PersonMatch | undefined>();
  for (const batch of inBatches([...distinct.values()])) {
    const queries = batch.map(({ name, email, birthDate }) => ({ name, email, birthDate }));
    const { items } = await job.server(matchMembers, { body: { people: queries } });
    batch.forEach((person, index) => matches.set(keyOf(person), items[index]));
  }
  return (person) => matches.get(keyOf(person)) ?? { ids: [], by: 'email' };
}

/** The matching member, if there is one. A row that could be two people is rejected. */
export function onlyId({ ids }: PersonMatch): string | undefined {
  if (ids.length <= 1) return ids[0];
  throw new RowError(
    `It could be any of ${ids.length} members (${ids.join(', ')}). Add an id column.`,
  );
}
