import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { serverNow } from '../../api/serverTime';
import { useRequestCode } from '../../data/signIn';
import { useServerNow } from '../../data/useServerNow';
import { formatClock } from '../../i18n/format';
import { Text, TextLink, toast } from '../../ui';
import { failureText } from './failureText';

const RESEND_WAIT_MS = 30_000;
const TICK_MS = 500;

type Props = { email: string; justSent: boolean; onResult: (failure: string | null) => void };

export function ResendLink({ email, justSent, onResult }: Props): ReactElement {
  const { t } = useTranslation();
  const request = useRequestCode();
  const [readyAtMs, setReadyAtMs] = useState(() => (justSent ? serverNow() + RESEND_WAIT_MS : 0));
  const leftMs = readyAtMs - useServerNow(TICK_MS);
  if (leftMs > 0) {
    return <Text quiet>{t('signIn.code.resendIn', { clock: formatClock(leftMs) })}</Text>;
  }

  const resend = (): void =>
    request.mutate(email, {
      onSuccess: () => {
        setReadyAtMs(serverNow() + RESEND_WAIT_MS);
        onResult(null);
        toast.success(t('signIn.code.resent'));
      },
      onError: (error) => onResult(failureText(error, 'request')),
    });
  return <TextLink label={t('signIn.code.resend')} disabled={request.isPending} onPress={resend} />;
}
