import { retypesNickname } from '@gym/core/rules/retypedNickname';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { errorMessage } from '../../api/errors';
import { useDeleteAccount } from '../../data/account';

type DeletionForm = {
  control: Control<{ typed: string }>;
  confirmed: boolean;
  busy: boolean;
  submit: () => void;
};

export function useDeletionForm(nickname: string): DeletionForm {
  const deletion = useDeleteAccount();
  const form = useForm({ defaultValues: { typed: '' } });
  const typed = useWatch({ control: form.control, name: 'typed' });
  const onError = (error: unknown): void =>
    form.setError('typed', { type: 'server', message: errorMessage(error) });
  return {
    control: form.control,
    confirmed: retypesNickname(typed, nickname),
    busy: deletion.isPending,
    submit: () => deletion.mutate(typed, { onError }),
  };
}
