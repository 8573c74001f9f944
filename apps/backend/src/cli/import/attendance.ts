import { feedAttendance, type FeedAttendance } from '@gym/core/contracts/feed';

import { groupBy } from '../../model/collections';
import { instantReader } from './dates';
import { inBatches, readRows, sift, type Importer } from './job';
import { matchPeople, MEMBER_ID_HEADERS, onlyId, PERSON_HEADERS, personReader } from './people';
import { CLASS_ID_HEADERS, matchSessions, START_HEADERS, TITLE_HEADERS } from './sessions';
import type { Row, Table } from './table';
import { checked, idCell, NO, refuseEmpty, RowError, wholeNumber, wordReader, YES } from './values';

const HEADERS = {
  memberId: MEMBER_ID_HEADERS,
  ...PERSON_HEADERS,
  classId: CLASS_ID_HEADERS,
  ...START_HEADERS,
  title: TITLE_HEADERS,
  bag: ['Bag Number', 'Bag No'],
  arrivedAt: ['Arrived', 'Arrival Time'],
  leftAt: ['Left', 'Departure Time'],
  status: [
    'Attendance Status',
    'Attendance',
    'Attended',
    'Signed In',
    'Visit Status',
    'Booking Status',
    'Status',
  ],
  noShow: ['No Show', 'Missed', 'Absent'],
  cancelled: ['Late Cancel', 'Late Cancelled', 'Late Canceled', 'Canceled'],
};
type Field = keyof typeof HEADERS;

const STATUSES = {
  attended: `${YES}, present, checked in, signed in, completed`,
  absent: `${NO}, no-show, missed, cancelled, canceled, late cancel, late cancelled, early cancel, booked, reserved, waitlisted`,
  removed: 'deleted',
};

/** The server scores a class once for each batch that touches it, so its rows travel together. */
function groupedByClass(table: Table<Field>): Row[] {
  const fields: Field[] = table.has('classId') ? ['classId'] : ['date', 'start'];
  const groups = groupBy(table.rows, (row) =>
    fields.map((field) => table.cell(row, field)).join(' '),
  );
  return [...groups.values()].flat();
}

export const attendanceImporter: Importer<Field, FeedAttendance> = {
  layout: {
    sheet: 'attendance',
    headers: HEADERS,
    lacks(has) {
      if (!has('memberId') && !has('email') && !has('birthDate'))
        return 'a memberId column, or a name with an email or birth date';
      if (!has('classId') && !has('start') && !has('date'))
        return "a classId column, or the class's start";
      return undefined;
    },
  },

  async *batches(job) {
    const { table, calendar } = job;
    const readPerson = table.has('memberId') ? undefined : personReader(job);
    const readStart = table.has('classId')
      ? undefined
      : instantReader(table, ['start', 'date'], calendar);
    const readStatus = wordReader(table, 'status', STATUSES, job.taught);
    const absenceReaders = (['noShow', 'cancelled'] as const).map((field) =>
      wordReader(table, field, { absent: YES, attended: NO }, job.taught),
    );
    const momentReader = (field: Field) => {
      const read = table.has(field)
        ? instantReader(table, [field, 'start', 'date'], calendar)
        : undefined;
      return (row: Row) => (table.cell(row, field) ? read?.(row) : undefined);
    };
    const [readArrival, readLeaving] = [momentReader('arrivedAt'), momentReader('leftAt')];
    const requiredId = (row: Row, field: Field): string | undefined =>
      table.has(field) ? (idCell(table, row, field) ?? refuseEmpty(table, field)) : undefined;

    for (const rows of inBatches(groupedByClass(table))) {
      const visits = readRows(job, rows, (row) => {
        const status = readStatus(row);
        if (status === 'absent' || absenceReaders.some((read) => read(row) === 'absent'))
          return undefined;
        const startsAt = readStart?.(row);
        if (readStart && !startsAt) throw new RowError('It does not say when the class started.');
        return {
          person: readPerson?.(row),
          startsAt,
          title: table.cell(row, 'title'),
          memberId: requiredId(row, 'memberId'),
          classId: requiredId(row, 'classId'),
          bag: wholeNumber(table, row, 'bag'),
          arrivedAt: readArrival(row),
          leftAt: readLeaving(row),
          removed: status && status === 'removed',
        };
      });
      const matchOf = await matchPeople(
        job,
        visits.flatMap(({ record }) => record.person ?? []),
      );
      const startingAt = await matchSessions(
        job,
        visits.flatMap(({ record }) => record.startsAt ?? []),
      );

      yield sift(job, visits, ({ record: { person, startsAt, title, ...visit } }) => {
        const memberId = person ? onlyId(matchOf(person)) : visit.memberId;
        if (!memberId)
          throw new RowError('No member has this email and name, or this name and birth date.');
        const classes = startsAt ? startingAt(startsAt, title) : [];
        if (classes.length > 1)
          throw new RowError(
            `It could be any of ${classes.length} classes. Add a title or id column.`,
          );
        const classId = visit.classId ?? classes[0]?.id;
        if (!classId)
          throw new RowError(
            `No class ${title ? `"${title}" ` : ''}starts then. Import the classes first.`,
          );
        return checked(feedAttendance, { ...visit, memberId, classId });
      });
    }
  },
};
