import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { monitorLink, useMonitorSignal } from '../../data/monitor';
import type { NearbyMonitor } from '../../device/bluetooth';
import { colors } from '../../theme';
import { ConfirmDialog, IconTile, Row, Section, toast } from '../../ui';
import { MonitorRow } from './MonitorRow';
import { monitorName } from './monitorStatus';

export function PairedMonitor({ monitor }: { monitor: NearbyMonitor }): ReactElement {
  const { t } = useTranslation();
  const { batteryPercent } = useMonitorSignal();
  const [confirming, setConfirming] = useState(false);

  function forget(): void {
    setConfirming(false);
    monitorLink()
      .forget()
      .catch(() => toast.error(t('monitor.notSaved')));
  }

  return (
    <Section label={t('monitor.yours')}>
      <MonitorRow />
      {batteryPercent !== null && (
        <Row
          left={<IconTile icon="battery-half" color={colors.quiet} />}
          title={t('monitor.battery', { percent: batteryPercent })}
        />
      )}
      <Row
        destructive
        chevron={false}
        left={<IconTile icon="close" color={colors.danger} />}
        title={t('monitor.forget')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={confirming}
        title={t('monitor.forgetTitle', { name: monitorName(monitor) })}
        message={t('monitor.forgetMessage')}
        confirmLabel={t('monitor.forgetConfirm')}
        onConfirm={forget}
        onCancel={() => setConfirming(false)}
      />
    </Section>
  );
}
