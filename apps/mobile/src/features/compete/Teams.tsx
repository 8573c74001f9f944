import type { Team } from '@gym/core/contracts/compete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../api/online';
import { useTeamMove, useTeams } from '../../data/compete';
import { dotted } from '../../i18n/format';
import { colors } from '../../theme';
import { Button, Column, ConfirmDialog, EmptyState, IconTile, Row, Text } from '../../ui';
import { QueryView } from '../query/QueryView';

export function Teams({ isShown }: { isShown: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useTeams(isShown)}
      isEmpty={(teams) => teams.length === 0}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('compete.teams.emptyTitle')}
          message={t('compete.teams.emptyMessage')}
        />
      }
    >
      {(teams) => <TeamList teams={teams} />}
    </QueryView>
  );
}

function TeamList({ teams }: { teams: Team[] }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const move = useTeamMove();
  const [asking, setAsking] = useState<{ chosen: Team; own: Team } | null>(null);
  const own = teams.find((team) => team.joined);
  const act = asking?.chosen.joined ? 'leave' : 'switch';

  return (
    <>
      <Text quiet>{t('compete.teams.intro')}</Text>
      <Column>
        {teams.map((team) => (
          <Row
            key={team.id}
            title={team.name}
            detail={dotted(
              team.joined && t('compete.teams.yours'),
              t('compete.teams.members', { count: team.memberIds.length }),
            )}
            highlighted={team.joined}
            left={<IconTile icon="people" color={team.joined ? colors.accent : colors.quiet} />}
            right={
              <Button
                small
                variant={own ? 'secondary' : 'primary'}
                label={t(team.joined ? 'compete.teams.leave' : 'compete.teams.join')}
                accessibilityLabel={t(
                  team.joined ? 'compete.teams.leaveNamed' : 'compete.teams.joinNamed',
                  { name: team.name },
                )}
                disabled={!online || move.isPending}
                onPress={() => (own ? setAsking({ chosen: team, own }) : move.mutate(team))}
              />
            }
          />
        ))}
        {asking && (
          <ConfirmDialog
            visible
            title={t(`compete.teams.${act}Title`, { name: asking.chosen.name })}
            message={t('compete.teams.consequence', { name: asking.own.name })}
            confirmLabel={t(`compete.teams.${act}Confirm`)}
            busy={move.isPending}
            onConfirm={() => move.mutate(asking.chosen, { onSettled: () => setAsking(null) })}
            onCancel={() => setAsking(null)}
          />
        )}
      </Column>
    </>
  );
}
