import { email as emailAddress } from '@gym/core/contracts/common';
import {
  matchMembers,
  personQuery,
  type PersonMatch,
  type PersonQuery,
} from '@gym/core/contracts/feedLookup';

import { birthDateReader } from './dates';
import { inBatches, type Job } from './job';
import type { Row } from './spreadsheet';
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
  email: ['Email', 'Email Address', 'Member Email', 'Client Email', 'Primary Email'],
  birthDate: ['Date of Birth', 'DOB', 'Birthday', 'Born'],
};
type PersonField = keyof typeof PERSON_HEADERS;

export function personReader<F extends string>(
  job: Job<F | PersonField>,
): (row: Row) => PersonQuery {
  const { table } = job;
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
  return (person) => {
    const match = matches.get(keyOf(person)) ?? { ids: [], by: 'email' };
    if (match.ids.length <= 1) return match;
    throw new RowError(
      `It could be any of ${match.ids.length} members (${match.ids.join(', ')}). Add an id column.`,
    );
  };
}
