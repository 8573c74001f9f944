import type { ClassSession } from '@gym/core/contracts/classes';
import { MINUTE_MS } from '@gym/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClassesToRun } from '../../data/classControl';
import { useToday } from '../../data/gym';
import { useMe } from '../../data/me';
import { useServerNow } from '../../data/useServerNow';
import { classTitle, dotted, formatDay, formatTime } from '../../i18n/format';
import { colors } from '../../theme';
import { Badge, ClassTile, EmptyState, Row, Section } from '../../ui';
import { QueryView } from '../query/QueryView';

const GROUPS = ['own', 'now', 'later', 'past'] as const;

function groupOf(session: ClassSession, nowMs: number, userId?: string): (typeof GROUPS)[number] {
  if (session.state === 'ended') return 'past';
  if (nowMs < Date.parse(session.checkInOpensAt)) return 'later';
  return session.instructorId === userId ? 'own' : 'now';
}

export function ClassChooser({
  onChoose,
}: {
  onChoose: (session: ClassSession) => void;
}): ReactElement {
  const { t } = useTranslation();
  const classes = useClassesToRun();
  const nowMs = useServerNow(MINUTE_MS / 2);
  const today = useToday();
  const userId = useMe().data?.id;

  function row(session: ClassSession): ReactElement {
    const { id, type, state, localDate, localTime, instructorNickname } = session;
    return (
      <Row
        key={id}
        left={<ClassTile type={type} />}
        title={classTitle(session)}
        detail={dotted(
          `${formatDay(localDate, today)}, ${formatTime(localTime)}`,
          instructorNickname,
        )}
        right={
          (state === 'live' || state === 'paused') && (
            <Badge
              label={t(`runClass.state.${state}`)}
              color={state === 'live' ? colors.done : colors.paused}
            />
          )
        }
        onPress={() => onChoose(session)}
      />
    );
  }

  return (
    <QueryView
      query={classes}
      isEmpty={(sessions) => sessions.length === 0}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('runClass.none')}
          message={t('runClass.noneMessage')}
        />
      }
    >
      {(sessions) =>
        GROUPS.map((group) => {
          const rows = sessions
            .filter((session) => groupOf(session, nowMs, userId) === group)
            .map(row);
          return (
            rows.length > 0 && (
              <Section key={group} label={t(`runClass.${group}`)}>
                {group === 'past' ? rows.reverse() : rows}
              </Section>
            )
          );
        })
      }
    </QueryView>
  );
}
