import type { ClassType } from '@gym/core/contracts/common';
import type { Workout } from '@gym/core/contracts/workouts';
import { monthOf } from '@gym/core/rules/calendar';
import { useScrollToTop } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useOnline } from '../../api/online';
import { useToday } from '../../data/gym';
import { refreshTopics } from '../../data/refreshing';
import { useWorkoutHistory } from '../../data/workouts';
import { formatMonth } from '../../i18n/format';
import { CLASS_LOOK, space } from '../../theme';
import {
  Button,
  Column,
  EmptyState,
  listContentStyle,
  SectionLabel,
  Skeleton,
  Text,
  usePullToRefresh,
} from '../../ui';
import { QueryView } from '../query/QueryView';
import { LastSync } from './LastSync';
import { NoWorkoutsYet } from './NoWorkoutsYet';
import { WorkoutRow } from './WorkoutRow';

type Props = {
  /** Shows only this type of class. */
  type?: ClassType | null;
  /** Sections that scroll with the list, above it. */
  header?: ReactNode;
  /** Keep this stable, so that rows are not drawn again. */
  onOpen: (workoutId: string) => void;
};

/** The whole history by month. It goes in a `Screen` with `scroll={false}`. */
export function WorkoutList({ type = null, header, onOpen }: Props): ReactElement {
  const history = useWorkoutHistory(type);
  const workouts = history.data ?? [];
  const today = useToday();
  const refreshControl = usePullToRefresh(() => refreshTopics('workouts', 'gym'));
  const list = useRef<FlatList<Workout>>(null);
  useScrollToTop(list);

  const loadOlder = (): void => {
    if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <FlatList
      ref={list}
      data={workouts}
      extraData={today}
      keyExtractor={(workout) => workout.id}
      renderItem={({ item, index }) => {
        const month = monthOf(item.localDate);
        const opensMonth = !workouts[index - 1]?.localDate.startsWith(month);
        return (
          <Column style={opensMonth ? styles.month : styles.row}>
            {opensMonth && <SectionLabel label={formatMonth(month, today)} />}
            <WorkoutRow workout={item} today={today} onOpen={onOpen} />
          </Column>
        );
      }}
      ListHeaderComponent={
        <Column gap="lg">
          <NoWorkoutsYet />
          {header}
          <LastSync />
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.month}>
          <QueryView query={history}>{() => type && <NoneOfType type={type} />}</QueryView>
        </View>
      }
      ListFooterComponent={<Older history={history} onLoad={loadOlder} />}
      onEndReached={loadOlder}
      onEndReachedThreshold={2}
      windowSize={9}
      refreshControl={refreshControl}
      contentContainerStyle={listContentStyle}
      testID="workout-list"
    />
  );
}

function NoneOfType({ type }: { type: ClassType }): ReactElement {
  const { t } = useTranslation();
  return <EmptyState {...CLASS_LOOK[type]} title={t(`workouts.noneOfType.${type}`)} />;
}

type OlderProps = { history: UseInfiniteQueryResult<Workout[]>; onLoad: () => void };

function Older({ history, onLoad }: OlderProps): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  if (!history.hasNextPage) return null;
  return (
    <View style={styles.row}>
      {!online && (
        <Text quiet align="center">
          {t('workouts.olderOffline')}
        </Text>
      )}
      {online && history.isFetching && <Skeleton />}
      {online && !history.isFetching && (
        <Button label={t('workouts.loadOlder')} variant="secondary" onPress={onLoad} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.lg },
  row: { paddingTop: space.sm },
});
