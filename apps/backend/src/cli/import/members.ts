import { randomUUID } from 'node:crypto';

import { feedMember, type FeedMember } from '@gym/core/contracts/feed';
import { comparableName } from '@gym/core/rules/comparableName';

import { instantReader } from './dates';
import {
  inBatches,
  readRows,
  sift,
  withoutRepeats,
  type Entry,
  type Importer,
  type Job,
} from './job';
import { matchPeople, MEMBER_ID_HEADERS, onlyId, PERSON_HEADERS, personReader } from './people';
import { MIDNIGHT } from './stamps';
import { checked, idCell, NO, refuseEmpty, RowError, wordReader, YES } from './values';

const HEADERS = {
  id: [...MEMBER_ID_HEADERS, 'User ID'],
  ...PERSON_HEADERS,
  status: ['Status', 'Membership Status', 'Member Status', 'Client Status', 'Active'],
  role: ['Role', 'Staff', 'Is Staff'],
  rejoinedAt: ['Rejoined', 'Rejoin Date'],
};
type Field = keyof typeof HEADERS;

const STATUSES = {
  active: `${YES}, current, trial`,
  inactive: `${NO}, lapsed, expired, cancelled, canceled, terminated, suspended, frozen, on hold, paused, former, archived`,
};
const ROLES = { member: `${NO}, client, customer`, staff: `${YES}, instructor, coach, trainer` };

type Details = Omit<FeedMember, 'id'>;
const details = feedMember.omit({ id: true });

/** Without an id column: known members keep their ids, and the others get new ones. */
async function identify(job: Job<Field>, entries: Entry<Details>[]): Promise<Entry<FeedMember>[]> {
  const matchOf = await matchPeople(
    job,
    entries.map(({ record }) => record),
  );
  const newIds = new Map<string, string>();

  const identified = sift(job, entries, ({ record }) => {
    const match = matchOf(record);
    const knownId = onlyId(match);
    if (knownId) return { member: { ...record, id: knownId }, certain: match.by === 'email' };

    const name = comparableName(record.name);
    const keys = [record.email, record.birthDate]
      .filter(Boolean)
      .map((value) => `${name} ${value}`);
    if (keys.length === 0) {
      throw new RowError('With no id, email or birth date, this member could not be found again.');
    }
    const id = keys.map((key) => newIds.get(key)).find(Boolean) ?? randomUUID();
    for (const key of keys) newIds.set(key, id);
    return { member: { ...record, id }, certain: false };
  });
  // Where two rows claim one member, the row with that member's email comes first, and stays.
  return identified
    .sort((a, b) => Number(b.record.certain) - Number(a.record.certain))
    .map(({ line, record }) => ({ line, record: record.member }));
}

const unpadded = (id: string): string => id.replace(/^0+(?=\d+$)/, '');

/** A spreadsheet turns the id 0042 into 42, which would give that member a second, empty account. */
async function refuseRepaddedIds(job: Job<Field>, entries: Entry<FeedMember>[]): Promise<void> {
  const [lowest = []] = inBatches(
    entries
      .filter(({ record }) => /^\d+$/.test(record.id))
      .sort((a, b) => Number(a.record.id) - Number(b.record.id)),
  );
  const matchOf = await matchPeople(
    job,
    lowest.map(({ record }) => record),
  );
  for (const { line, record } of lowest) {
    const { ids } = matchOf(record);
    const known = ids.find((id) => unpadded(id) === unpadded(record.id));
    if (known === undefined || ids.includes(record.id)) continue;
    throw new Error(
      `Line ${line} gives the id ${record.id} to the member known as ${known}. ` +
        'A spreadsheet drops leading zeros: export the ids as they were first imported.',
    );
  }
}

export const memberImporter: Importer<Field, FeedMember> = {
  layout: {
    sheet: 'members',
    headers: HEADERS,
    lacks(has) {
      if (!has('name') && !has('firstName') && !has('lastName')) return 'a name column';
      if (!has('id') && !has('email') && !has('birthDate'))
        return 'an id, email or birth date column';
      return undefined;
    },
  },

  async *batches(job) {
    const { table } = job;
    const readPerson = personReader(job);
    const readStatus = wordReader(table, 'status', STATUSES, job.taught);
    const readRole = wordReader(table, 'role', ROLES, job.taught);
    const readRejoined = instantReader(table, ['rejoinedAt'], job.calendar, MIDNIGHT);

    const entries = readRows(job, table.rows, (row) => {
      const person = readPerson(row);
      if (!person.name) throw new RowError('It has no name.');
      const status = readStatus(row);
      const record = {
        ...person,
        // An address that the gym took off a record must stop opening that account.
        email: person.email ?? (table.has('email') ? null : undefined),
        active: status && status === 'active',
        role: readRole(row),
        rejoinedAt: readRejoined(row),
      };
      if (!table.has('id')) return checked(details, record);
      const id = idCell(table, row, 'id') ?? refuseEmpty(table, 'id');
      return checked(feedMember, { ...record, id });
    });
    const members = table.has('id')
      ? (entries as Entry<FeedMember>[])
      : await identify(job, entries);
    if (table.has('id')) await refuseRepaddedIds(job, members);
    yield* inBatches(withoutRepeats(job, members, 'member'));
  },
};
