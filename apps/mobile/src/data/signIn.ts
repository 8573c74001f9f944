import { requestCode, verifyCode } from '@gym/core/contracts/auth';
import type { RequestOf } from '@gym/core/contracts/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { call } from '../api/call';
import { beginSignIn } from '../auth/signIn';

export type CodeAttempt = RequestOf<typeof verifyCode>['body'];

export function useRequestCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (email: string) => call(requestCode, { body: { email } }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, CodeAttempt> {
  return useMutation({
    mutationFn: async (body: CodeAttempt) => {
      const { user, ...tokens } = await call(verifyCode, { body });
      await beginSignIn({ ...tokens, userId: user.id });
    },
  });
}
