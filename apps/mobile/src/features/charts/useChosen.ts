import { useState } from 'react';

import type { Scrub } from './ChartFrame';

/** The column that a member has picked from a chart. A change of `subject` lets it go. */
export function useChosen<Column>(
  columns: readonly Column[],
  subject?: string,
): [Column | undefined, Omit<Scrub, 'spokenValue'>] {
  const [pick, setPick] = useState<{ index: number | null; subject?: string }>({
    index: null,
    subject,
  });
  if (pick.subject !== subject) setPick({ index: null, subject });
  const column = pick.index === null ? undefined : columns[pick.index];
  return [
    column,
    {
      count: columns.length,
      chosen: column === undefined ? null : pick.index,
      onChoose: (index) => setPick({ index, subject }),
    },
  ];
}
