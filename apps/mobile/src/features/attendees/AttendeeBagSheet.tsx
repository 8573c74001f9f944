import type { Attendee } from '@gym/core/contracts/attendees';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../../api/errors';
import { useRuleOnAttendee } from '../../data/attendees';
import { Sheet, Text, toast } from '../../ui';
import { BagChoices, type Bag } from '../schedule/BagGrid';

type Props = { classId: string; attendee: Attendee; bags: Bag[]; onClose: () => void };

export function AttendeeBagSheet({ classId, attendee, bags, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const rule = useRuleOnAttendee(classId);
  const { memberId, realName: name, bagNumber } = attendee;

  const choose = ({ id: bagId, number }: Bag): void => {
    onClose();
    if (number === bagNumber) return;
    rule
      .mutateAsync({ memberId, attended: true, bagId })
      .then(() => toast.success(t('attendees.bag.chosen', { name, number })), toastError);
  };

  return (
    <Sheet visible title={t('attendees.bag.title')} onClose={onClose}>
      <Text quiet>{t('attendees.bag.hint', { name })}</Text>
      <BagChoices bags={bags} chosen={bagNumber} onChoose={choose} />
    </Sheet>
  );
}
