import { accountChoice, signInCode, type AccountChoice } from '@gym/core/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { ClientError, errorCode } from '../../api/errors';
import { useVerifyCode } from '../../data/signIn';
import { devices } from '../../device/devices';
import { failureText } from './failureText';

const schema = z.object({ code: signInCode, ageConfirmed: z.boolean().refine(Boolean) });

/** After these the typed code is of no use. After anything else it may still work. */
const SPENT = ['wrong_code', 'code_expired', 'too_many_tries'];

type CodeForm = {
  form: UseFormReturn<z.infer<typeof schema>>;
  /** With an account's id once the member has had to choose one. */
  submit: (userId?: string) => void;
  busy: boolean;
  failure: string | null;
  setFailure: (failure: string | null) => void;
  accounts: AccountChoice['accounts'];
  closePicker: () => void;
};

export function useCodeForm(email: string): CodeForm {
  const verify = useVerifyCode();
  const [failure, setFailure] = useState<string | null>(null);
  const [accounts, setAccounts] = useState<CodeForm['accounts']>([]);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', ageConfirmed: false },
  });

  const onError = (error: unknown): void => {
    const choice = accountChoice.safeParse(error instanceof ClientError && error.details);
    if (choice.success) {
      Keyboard.dismiss();
      return setAccounts(choice.data.accounts);
    }
    devices().haptics.play('error');
    setFailure(failureText(error, 'verify'));
    if (!SPENT.includes(errorCode(error) ?? '')) return;
    form.reset({ code: '', ageConfirmed: true }, { keepFieldsRef: true });
    form.setFocus('code');
  };

  const submit = (userId?: string): void => {
    if (verify.isPending) return;
    setFailure(null);
    setAccounts([]);
    void form.handleSubmit((values) => verify.mutate({ ...values, email, userId }, { onError }))();
  };

  const closePicker = (): void => setAccounts([]);
  return { form, submit, busy: verify.isPending, failure, setFailure, accounts, closePicker };
}
