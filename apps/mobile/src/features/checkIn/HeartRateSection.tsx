import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../data/me';
import { usePairedMonitor } from '../../data/monitor';
import { Section, Text } from '../../ui';
import { MonitorRow } from '../monitor/MonitorRow';

export function HeartRateSection({ onChange }: { onChange: () => void }): ReactElement {
  const { t } = useTranslation();
  const isPaired = Boolean(usePairedMonitor());
  const bpm = useMe().data?.heartProfile.zoneStarts[1];
  const link = {
    label: t('common.change'),
    accessibilityLabel: t('checkIn.changeMonitor'),
    onPress: onChange,
  };
  return (
    <Section label={t('checkIn.heartRate')} link={isPaired ? link : undefined}>
      <MonitorRow onPress={isPaired ? undefined : onChange} />
      <Text quiet>
        {isPaired && bpm ? t('checkIn.goalHint', { bpm }) : t('checkIn.noMonitorHint')}
      </Text>
    </Section>
  );
}
