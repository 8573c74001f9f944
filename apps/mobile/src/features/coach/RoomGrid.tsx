import type { LiveAttendee } from '@gym/core/contracts/live';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ClassStream } from '../../live/classStream';
import { EmptyState, Skeleton } from '../../ui';
import { useStore } from '../../utils/store';
import { InTurns } from './InTurns';
import { spotsOf, TILE_GAP, tileSize, type Size } from './roomLayout';
import { FreeBagTile, RoomTile, tileLook } from './RoomTile';

type Props = { stream: ClassStream; bagNumbers: number[] };

export function RoomGrid({ stream, bagNumbers }: Props): ReactElement {
  const [area, setArea] = useState<Size | null>(null);
  const attendees = useStore(stream.room);
  const isComing = ['connecting', 'open'].includes(useStore(stream.status));
  return (
    <View
      testID="room"
      style={styles.area}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {area && attendees ? (
        <Tiles area={area} attendees={attendees} bagNumbers={bagNumbers} />
      ) : (
        isComing && <Skeleton count={3} />
      )}
    </View>
  );
}

type TilesProps = { area: Size; attendees: LiveAttendee[]; bagNumbers: number[] };

const Tiles = memo(function Tiles({ area, attendees, bagNumbers }: TilesProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const spots = spotsOf(bagNumbers, attendees);
  const look = useMemo(
    () => tileLook(tileSize(spots.length, area, fontScale)),
    [spots.length, area, fontScale],
  );
  if (spots.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('coach.empty')}
        message={t('coach.emptyMessage')}
      />
    );
  }
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      showsVerticalScrollIndicator={Platform.OS !== 'web'}
      contentContainerStyle={styles.tiles}
    >
      <InTurns
        items={spots.map(({ key, bag, attendee }) =>
          attendee ? (
            <RoomTile
              key={key}
              bag={bag}
              look={look}
              displayName={attendee.displayName}
              points={(attendee.powerPts ?? 0) + attendee.cardioPts}
              hr={attendee.hr}
              zone={attendee.zone}
              placement={attendee.placement}
            />
          ) : (
            <FreeBagTile key={key} bag={bag} look={look} />
          ),
        )}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  area: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
