import type { Workout } from '@gym/core/contracts/workouts';
import type { ReactElement } from 'react';

import { MetricCard, MetricGrid } from '../../ui';
import { totalsOf } from './figures';

export function Totals({ workout }: { workout: Workout }): ReactElement {
  return (
    <MetricGrid>
      {totalsOf(workout).map((total) => (
        <MetricCard key={total.label} {...total} />
      ))}
    </MetricGrid>
  );
}
