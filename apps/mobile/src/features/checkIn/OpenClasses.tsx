import type { ClassSession } from '@gym/core/contracts/classes';
import { hasEnded, isOpenForCheckIn } from '@gym/core/rules/openClasses';
import { MINUTE_MS } from '@gym/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../data/gym';
import { classTitle, dotted } from '../../i18n/format';
import { Banner, ChoiceRow, ClassTile, Column, EmptyState, Section } from '../../ui';
import { openClassWords, placeWords, whyClosed } from './checkInWords';
import type { CheckInFlow } from './useCheckInFlow';

const JUST_ENDED_MS = 30 * MINUTE_MS;

type Props = { sessions: ClassSession[]; now: number; askedFor?: string; flow: CheckInFlow };

/** Closed classes that the member may have come for, so that none is missing without a word. */
function sought({ sessions, now, askedFor, flow }: Props): ClassSession[] {
  return sessions.filter((session) => {
    if (session.id === askedFor) return !session.workoutId;
    if (session.cancelled) return isOpenForCheckIn({ ...session, cancelled: false }, now);
    const justEnded = hasEnded(session, now) && now < Date.parse(session.endsAt) + JUST_ENDED_MS;
    return justEnded && flow.open.length === 0 && !session.workoutId;
  });
}

export function OpenClasses(props: Props): ReactElement {
  const { sessions, now, askedFor, flow } = props;
  const { t } = useTranslation();
  const today = useToday();
  const next = sessions.find(
    (one) => !one.cancelled && one.id !== askedFor && Date.parse(one.checkInOpensAt) > now,
  );
  return (
    <>
      {sought(props).map((session) => {
        const reason = whyClosed(session, now, today);
        return reason && <Banner key={session.id} message={reason} />;
      })}
      {flow.open.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('checkIn.noneOpen')}
          message={(next && whyClosed(next, now, today)) ?? t('checkIn.noneOpenHint')}
        />
      ) : (
        <Section label={t('checkIn.openNow')}>
          <Column role="radiogroup" aria-label={t('checkIn.openNow')}>
            {flow.open.map((session) => (
              <ChoiceRow
                key={session.id}
                left={<ClassTile type={session.type} />}
                title={classTitle(session)}
                detail={dotted(openClassWords(session, now), placeWords(session))}
                chosen={session === flow.selected}
                onPress={() => flow.select(session.id)}
              />
            ))}
          </Column>
        </Section>
      )}
    </>
  );
}
