import { matchClasses, type ClassMatch } from '@gym/core/contracts/feedLookup';

import { groupBy } from '../../model/collections';
import { inBatches, type Job } from './job';
import { plainWord } from './words';

export const CLASS_ID_HEADERS = ['Class ID', 'Session ID', 'Event ID'];
export const TITLE_HEADERS = ['Class Name', 'Class Title', 'Title', 'Class', 'Session'];
export const START_HEADERS = {
  start: [
    'Starts At',
    'Start Time',
    'Start',
    'Starts',
    'Class Time',
    'Class Start',
    'Date Time',
    'Date and Time',
    'Start Date Time',
    'Time',
  ],
  date: ['Class Date', 'Start Date', 'Date', 'Visit Date'],
};

/** Asks the server what starts at these instants, and gives a look-up by start and title. */
export async function matchSessions<F extends string>(
  job: Job<F>,
  starts: string[],
): Promise<(startsAt: string, title?: string | null) => ClassMatch[]> {
  const found: ClassMatch[] = [];
  for (const batch of inBatches([...new Set(starts)])) {
    const { items } = await job.server(matchClasses, { body: { starts: batch } });
    found.push(...items);
  }
  const byStart = groupBy(found, ({ startsAt }) => Date.parse(startsAt));
  return (startsAt, title) =>
    (byStart.get(Date.parse(startsAt)) ?? []).filter(
      (known) => !title || !known.title || plainWord(known.title) === plainWord(title),
    );
}
