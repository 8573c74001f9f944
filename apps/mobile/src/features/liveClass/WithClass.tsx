import type { ClassDetail } from '@gym/core/contracts/classes';
import type { ReactElement } from 'react';

import { useClass, useClasses } from '../../data/classes';
import { Screen, Skeleton } from '../../ui';
import { QueryView } from '../query/QueryView';

const CLOCK_HEIGHT = 160;

type Props = {
  classId: string;
  /** Shown until there is a class. */
  title: string;
  children: (session: ClassDetail) => ReactElement;
};

/** Until the class is fetched, its saved copy serves: an app restarted offline can still show it. */
export function WithClass({ classId, title, children }: Props): ReactElement {
  const fetched = useClass(classId);
  const saved = useClasses().data?.find(({ id }) => id === classId);
  const session = fetched.data ?? (saved && { ...saved, bags: [] });
  if (session) return children(session);
  return (
    <Screen title={title}>
      <QueryView query={fetched} skeleton={<Skeleton count={2} height={CLOCK_HEIGHT} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
