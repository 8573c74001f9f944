import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BluetoothState } from '../../device/bluetooth';
import { devices } from '../../device/devices';
import { EmptyState } from '../../ui';

type Props = { problem: Exclude<BluetoothState, 'ready'> | 'locationOff' };

export function BluetoothProblem({ problem }: Props): ReactElement {
  const { t } = useTranslation();
  const action =
    problem === 'unsupported'
      ? undefined
      : {
          label: t('monitor.openSettings'),
          onPress: () => devices().bluetooth.openSettings(problem),
        };
  return (
    <EmptyState
      icon={problem === 'locationOff' ? 'location-outline' : 'bluetooth'}
      title={t(`monitor.problem.${problem}.title`)}
      message={t(`monitor.problem.${problem}.message`)}
      action={action}
    />
  );
}
