import type { ClassSession } from '@gym/core/contracts/classes';
import { hasRoomFor } from '@gym/core/rules/openClasses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classTitle } from '../../i18n/format';
import { colors } from '../../theme';
import { Banner, Button } from '../../ui';
import { ownBag } from '../schedule/classWords';
import { confirmationWords } from './checkInWords';
import { LeaveClassButton } from './LeaveClassButton';
import type { CheckInFlow } from './useCheckInFlow';

type Props = {
  session: ClassSession;
  flow: CheckInFlow;
  onChooseBag: () => void;
  onOpenClass: () => void;
};

export function CheckInFooter({ session, flow, onChooseBag, onOpenClass }: Props): ReactElement {
  const { t } = useTranslation();
  if (session.attending) {
    return (
      <>
        <Banner icon="checkmark-circle" color={colors.done} message={confirmationWords(session)} />
        <Button label={t('checkIn.openClass')} onPress={onOpenClass} />
        <LeaveClassButton session={session} />
      </>
    );
  }

  const number = ownBag(session);
  const isFull = !hasRoomFor(session);
  const needsBag = session.type === 'bag' && number === null;
  const title = classTitle(session);
  const label =
    number === null
      ? t(session.leftAt === null ? 'checkIn.actionFor' : 'checkIn.rejoin', { title })
      : t('checkIn.actionOnBag', { title, number });
  return (
    <>
      {isFull && !flow.problem && <Banner message={t('checkIn.refusal.full')} />}
      <Button
        label={needsBag ? t('checkIn.chooseBag') : label}
        busy={flow.busy}
        disabled={!flow.allowed || isFull}
        onPress={needsBag ? onChooseBag : () => flow.join(session)}
      />
    </>
  );
}
