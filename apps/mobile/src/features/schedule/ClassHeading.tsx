import type { ClassSession } from '@gym/core/contracts/classes';
import type { ReactElement } from 'react';

import { useToday } from '../../data/gym';
import { classTitle, classTypeName, dotted, formatDay, formatTime } from '../../i18n/format';
import { ClassTile, Column, Inline, Text } from '../../ui';

/** Names a class at the top of its page. */
export function ClassHeading({ session }: { session: ClassSession }): ReactElement {
  const day = formatDay(session.localDate, useToday());
  return (
    <Inline gap="md">
      <ClassTile type={session.type} large />
      <Column gap="none" grow>
        <Text variant="heading">{classTitle(session)}</Text>
        <Text quiet>{dotted(classTypeName(session.type), day, formatTime(session.localTime))}</Text>
      </Column>
    </Inline>
  );
}
