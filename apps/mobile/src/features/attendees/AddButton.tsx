import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../../api/errors';
import { useOnline } from '../../api/online';
import { useRuleOnAttendee } from '../../data/attendees';
import { Button, toast } from '../../ui';

type Props = {
  classId: string;
  person: { memberId: string; realName: string };
  onAdded?: (memberId: string) => void;
};

export function AddButton({ classId, person, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const rule = useRuleOnAttendee(classId);
  const { memberId, realName: name } = person;
  const added = (): void => {
    toast.success(t('attendees.added', { name }));
    onAdded?.(memberId);
  };
  return (
    <Button
      small
      variant="secondary"
      label={t('attendees.add')}
      accessibilityLabel={t('attendees.addFor', { name })}
      busy={rule.isPending}
      disabled={!online}
      onPress={() => void rule.mutateAsync({ memberId, attended: true }).then(added, toastError)}
    />
  );
}
