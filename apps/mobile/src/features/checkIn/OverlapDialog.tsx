import type { ClassSession } from '@gym/core/contracts/classes';
import type { Overlap } from '@gym/core/rules/openClasses';
import { SECOND_MS } from '@gym/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classTitle, formatDuration } from '../../i18n/format';
import { ConfirmDialog } from '../../ui';

type Props = {
  joining: ClassSession;
  overlap: Overlap;
  onConfirm: () => void;
  onCancel: () => void;
};

export function OverlapDialog({ joining, overlap, ...answers }: Props): ReactElement {
  const { t } = useTranslation();
  const message = t('checkIn.overlap.message', {
    joining: classTitle(joining),
    other: classTitle(overlap.other),
    winner: classTitle(overlap.winner),
    duration: formatDuration(overlap.sharedMs / SECOND_MS),
  });
  return (
    <ConfirmDialog
      visible
      title={t('checkIn.overlap.title')}
      message={message}
      confirmLabel={t('checkIn.overlap.confirm')}
      {...answers}
    />
  );
}
