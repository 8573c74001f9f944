import type { WorkoutDetail } from '@gym/core/contracts/workouts';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGym } from '../../data/gym';
import { devices } from '../../device/devices';
import { classTitle, classTypeName, dotted, formatDate, formatDuration } from '../../i18n/format';
import { colors, radius, space } from '../../theme';
import { Badge, Button, ClassTile, Column, Divider, Inline, Sheet, Text, toast } from '../../ui';
import { totalsOf } from './figures';
import { HeartChart } from './HeartChart';

const FIGURES_SHOWN = 4;
const CHART_HEIGHT = 72;

type Props = { workout: WorkoutDetail; visible: boolean; onClose: () => void };

/** Shows the image before it leaves the phone. It carries no name. */
export function ShareSheet({ workout, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const image = useRef<View>(null);
  const [busy, setBusy] = useState(false);

  const share = (): void => {
    if (!image.current) return;
    setBusy(true);
    devices()
      .sharing.shareImage(image.current, `class-${workout.localDate}.png`)
      .then(onClose, () => toast.error(t('summary.share.failed')))
      .finally(() => setBusy(false));
  };

  return (
    <Sheet visible={visible} title={t('summary.share.title')} onClose={onClose}>
      <View style={styles.frame}>
        <View ref={image} collapsable={false} style={styles.image}>
          <ShareImage workout={workout} />
        </View>
      </View>
      <Button label={t('summary.share.confirm')} icon="share-outline" busy={busy} onPress={share} />
    </Sheet>
  );
}

function ShareImage({ workout }: { workout: WorkoutDetail }): ReactElement {
  const { t } = useTranslation();
  const gym = useGym().data;
  return (
    <>
      <Inline gap="md">
        <ClassTile type={workout.type} large />
        <Column gap="none" grow>
          <Text variant="heading">{classTitle(workout)}</Text>
          <Text quiet>
            {dotted(
              classTypeName(workout.type),
              formatDate(workout.localDate),
              formatDuration(workout.durationSec),
            )}
          </Text>
        </Column>
      </Inline>
      <View style={styles.figures}>
        {totalsOf(workout)
          .slice(0, FIGURES_SHOWN)
          .map(({ label, value, note, color }) => (
            <View key={label} style={styles.figure}>
              <Text variant="label">{label}</Text>
              <Text variant="title" color={color}>
                {value}
              </Text>
              {note ? (
                <Text variant="caption" quiet>
                  {note}
                </Text>
              ) : null}
            </View>
          ))}
      </View>
      <HeartChart workout={workout} height={CHART_HEIGHT} />
      <Divider />
      <Inline spread wrap>
        <Text variant="label" color={colors.accent}>
          {gym?.name}
        </Text>
        {workout.hasPersonalBest && <Badge label={t('summary.share.best')} color={colors.best} />}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  image: { gap: space.lg, padding: space.xl, backgroundColor: colors.page },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  figure: { width: '50%' },
});
