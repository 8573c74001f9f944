import type { ClassSession, Reservation } from '@gym/core/contracts/classes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../../api/errors';
import { useOnline } from '../../api/online';
import { useCancelReservation } from '../../data/places';
import { classTitle } from '../../i18n/format';
import { Button, ConfirmDialog } from '../../ui';

type Props = { session: ClassSession; reservation: Reservation };

/** It asks first, since the place passes on at once and so cannot be had back by an Undo. */
export function GiveUpButton({ session, reservation }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const cancel = useCancelReservation();
  const [asking, setAsking] = useState(false);
  const words = reservation.status === 'waitlisted' ? 'schedule.leaveWaitlist' : 'schedule.cancel';
  return (
    <>
      <Button
        variant="secondary"
        label={t(`${words}.action`)}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        destructive
        title={t(`${words}.title`)}
        message={t(`${words}.message`, { title: classTitle(session) })}
        confirmLabel={t(`${words}.action`)}
        cancelLabel={t(`${words}.keep`)}
        busy={cancel.isPending}
        onCancel={() => setAsking(false)}
        onConfirm={() =>
          cancel.mutate(reservation, { onError: toastError, onSettled: () => setAsking(false) })
        }
      />
    </>
  );
}
