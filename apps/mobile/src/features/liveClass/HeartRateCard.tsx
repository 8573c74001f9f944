import { zoneOf } from '@gym/core/rules/zones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, wash, zoneColor } from '../../theme';
import { Badge, Card, Column, Icon, Inline, Text } from '../../ui';

type Props = { bpm: number; zoneStarts: number[] };

export function HeartRateCard({ bpm, zoneStarts }: Props): ReactElement {
  const { t } = useTranslation();
  const zone = zoneOf(bpm, zoneStarts);
  const zoneName = zone > 0 ? t('common.zone', { zone }) : t('liveClass.belowZones');
  return (
    <Card accessibilityLabel={t('liveClass.heartRate', { bpm, zone: zoneName })}>
      <Inline spread wrap>
        <Inline gap="md">
          <Icon name="heart" size={28} color={zoneColor(zone)} />
          <Text variant="display" style={styles.bpm}>
            {bpm}
          </Text>
          <Text quiet>{t('liveClass.bpm')}</Text>
        </Inline>
        <Badge label={zoneName} color={zone > 0 ? zoneColor(zone) : undefined} />
      </Inline>
      <Inline gap="xs">
        {zoneStarts.map((start, index) => {
          const color = zoneColor(index + 1);
          const backgroundColor = index + 1 === zone ? color : wash(color, 0.3);
          return (
            <Column key={index} grow gap="xs">
              <View style={[styles.zone, { backgroundColor }]} />
              <Text variant="caption" quiet={index + 1 !== zone}>
                {start}
              </Text>
            </Column>
          );
        })}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  bpm: { fontVariant: ['tabular-nums'] },
  zone: { height: 10, borderRadius: space.xs },
});
