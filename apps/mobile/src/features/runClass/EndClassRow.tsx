import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../api/online';
import { useClassControl } from '../../data/classControl';
import { colors } from '../../theme';
import { ConfirmDialog, IconTile, Row } from '../../ui';

/** Kept away from the footer's controls, which are pressed in a hurry. */
export function EndClassRow({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const control = useClassControl(classId);
  const [confirming, setConfirming] = useState(false);
  const close = (): void => setConfirming(false);
  return (
    <>
      <Row
        destructive
        chevron={false}
        disabled={!online}
        left={<IconTile icon="stop" color={colors.danger} />}
        title={t('runClass.end')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={confirming}
        busy={control.isPending}
        title={t('runClass.endTitle')}
        message={t('runClass.endMessage')}
        confirmLabel={t('runClass.end')}
        cancelLabel={t('runClass.keepGoing')}
        onConfirm={() => control.mutate({ command: 'end' }, { onSettled: close })}
        onCancel={close}
      />
    </>
  );
}
