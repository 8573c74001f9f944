import type { FightNight } from '@gym/core/contracts/compete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFightNights, useTeams } from '../../data/compete';
import { useToday } from '../../data/gym';
import { formatDate } from '../../i18n/format';
import { colors } from '../../theme';
import { Badge, Card, Column, EmptyState, Inline, Text } from '../../ui';
import { QueryView } from '../query/QueryView';
import { StandingRow } from './StandingRow';

export function FightNights({ isShown }: { isShown: boolean }): ReactElement {
  const { t } = useTranslation();
  const ownTeamId = useTeams(isShown).data?.find((team) => team.joined)?.id;
  return (
    <QueryView
      query={useFightNights(isShown)}
      isEmpty={(nights) => nights.length === 0}
      empty={
        <EmptyState
          icon="flash-outline"
          title={t('compete.fightNights.emptyTitle')}
          message={t('compete.fightNights.emptyMessage')}
        />
      }
    >
      {(nights) => (
        <>
          <Text quiet>{t('compete.fightNights.scoring')}</Text>
          <Column>
            {nights.map((night, index) => (
              <NightCard
                key={night.id}
                night={night}
                ownTeamId={ownTeamId}
                isNext={index === 0 && night.status !== 'finished'}
              />
            ))}
          </Column>
        </>
      )}
    </QueryView>
  );
}

type CardProps = { night: FightNight; ownTeamId?: string; isNext: boolean };

function NightCard({ night, ownTeamId, isNext }: CardProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card variant={isNext ? 'washed' : 'plain'}>
      <Inline>
        <Column grow gap="none">
          <Text variant="subtitle" role="heading" aria-level={2}>
            {night.title ?? t('compete.fightNights.untitled')}
          </Text>
          <Text quiet>{formatDate(night.date, today)}</Text>
        </Column>
        <Badge
          label={t(`compete.fightNights.status.${night.status}`)}
          color={isNext ? colors.accent : undefined}
        />
      </Inline>
      {night.status === 'upcoming' ? (
        <Text>
          {night.standings.map((team) => team.name).join(t('compete.fightNights.versus'))}
        </Text>
      ) : (
        night.standings.map(({ teamId, name, score, rank }) => (
          <StandingRow
            key={teamId}
            rank={rank}
            name={name}
            points={score}
            highlighted={teamId === ownTeamId}
          />
        ))
      )}
    </Card>
  );
}
