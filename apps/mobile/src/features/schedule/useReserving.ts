import type { Reservation } from '@gym/core/contracts/classes';
import type { ReservationRequest } from '@gym/core/contracts/reservations';

import { toastError } from '../../api/errors';
import { useReserve } from '../../data/places';
import { devices } from '../../device/devices';
import { t } from '../../i18n';
import { formatOrdinal } from '../../i18n/format';
import { toast } from '../../ui';

function confirmation({ position, bagNumber: number }: Reservation): string {
  if (position !== null) return t('schedule.joined', { position: formatOrdinal(position) });
  return number === null ? t('schedule.reservedPlace') : t('schedule.reservedBag', { number });
}

type Reserving = { busy: boolean; reserve: (request: ReservationRequest) => void };

export function useReserving(): Reserving {
  const { mutateAsync, isPending } = useReserve();
  const confirm = (reservation: Reservation): void => {
    devices().haptics.play('success');
    toast.success(confirmation(reservation));
    // Asked here, where it is plain why: a promotion or a cancellation may follow.
    devices()
      .push.register()
      .catch(() => undefined);
  };
  return {
    busy: isPending,
    reserve: (request) => void mutateAsync(request).then(confirm, toastError),
  };
}
