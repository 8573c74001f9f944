import type { ClassSession } from '@gym/core/contracts/classes';
import { standingIn } from '@gym/core/rules/openClasses';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useToday } from '../../data/gym';
import { refreshTopics } from '../../data/refreshing';
import { formatDay } from '../../i18n/format';
import { space } from '../../theme';
import { Column, listContentStyle, SectionLabel, usePullToRefresh } from '../../ui';
import { LapsedBanner } from './LapsedBanner';
import { ScheduleRow } from './ScheduleRow';
import { useMayTakePlace } from './useMayTakePlace';

type Props = {
  sessions: ClassSession[];
  now: number;
  /** Shown in place of the rows when there are none. */
  fallback: ReactNode;
  footer: ReactElement | null;
  onOpen: (classId: string) => void;
};

export function ScheduleList({ sessions, now, fallback, footer, onOpen }: Props): ReactElement {
  const today = useToday();
  const mayTakePlace = useMayTakePlace();
  const refreshControl = usePullToRefresh(() => refreshTopics('classes'));
  return (
    <FlatList
      data={sessions}
      keyExtractor={({ id }) => id}
      extraData={[now, mayTakePlace]}
      refreshControl={refreshControl}
      contentContainerStyle={[listContentStyle, styles.rows]}
      ListHeaderComponent={LapsedBanner}
      ListEmptyComponent={<View>{fallback}</View>}
      ListFooterComponent={footer}
      renderItem={({ item, index }) => {
        const opensDay = item.localDate !== sessions[index - 1]?.localDate;
        return (
          <Column style={opensDay && index > 0 && styles.laterDay}>
            {opensDay && <SectionLabel label={formatDay(item.localDate, today)} />}
            <ScheduleRow
              session={item}
              standing={standingIn(item, now, true)}
              disabled={!mayTakePlace}
              onOpen={onOpen}
            />
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm }, laterDay: { marginTop: space.sm } });
