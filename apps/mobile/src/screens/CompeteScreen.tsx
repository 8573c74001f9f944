import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaderboard } from '../data/compete';
import { refreshTopics } from '../data/refreshing';
import { Board, OwnStanding, type BoardChoice } from '../features/compete/Board';
import { FightNights } from '../features/compete/FightNights';
import { Teams } from '../features/compete/Teams';
import { Pills, Screen } from '../ui';

const VIEWS = ['board', 'teams', 'fightNights'] as const;

export function CompeteScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('board');
  const [choice, setChoice] = useState<BoardChoice>({ period: 'week', metric: 'total' });
  const isShown = useIsFocused();
  const board = useLeaderboard(choice.period, choice.metric, isShown && view === 'board');

  return (
    <Screen
      title={t('common.tabs.Compete')}
      onRefresh={() => refreshTopics('compete')}
      footer={view === 'board' && board.data && <OwnStanding board={board.data} />}
    >
      <Pills
        label={t('compete.view')}
        options={VIEWS.map((value) => ({ value, label: t(`compete.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'board' && <Board choice={choice} onChoose={setChoice} query={board} />}
      {view === 'teams' && <Teams isShown={isShown} />}
      {view === 'fightNights' && <FightNights isShown={isShown} />}
    </Screen>
  );
}
