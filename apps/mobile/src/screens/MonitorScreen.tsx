import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePairedMonitor } from '../data/monitor';
import { BluetoothProblem } from '../features/monitor/BluetoothProblem';
import { NearbyMonitors } from '../features/monitor/NearbyMonitors';
import { PairedMonitor } from '../features/monitor/PairedMonitor';
import { useBluetoothState } from '../features/monitor/useMonitorSearch';
import { Screen, Skeleton, Text } from '../ui';

export function MonitorScreen(): ReactElement {
  const { t } = useTranslation();
  const paired = usePairedMonitor();
  const bluetooth = useBluetoothState();
  return (
    <Screen title={t('monitor.title')} hideOfflineBanner>
      {bluetooth !== null && bluetooth !== 'ready' && <BluetoothProblem problem={bluetooth} />}
      {paired && <PairedMonitor monitor={paired} />}
      {paired === null && bluetooth === 'ready' && <NearbyMonitors />}
      {!paired && (paired === undefined || bluetooth === null) && <Skeleton />}
      <Text quiet>{t('monitor.about')}</Text>
    </Screen>
  );
}
