import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutNow } from '../../api/signOut';
import { sendUnsentReadings } from '../../data/unsentReadings';
import { Button, ConfirmDialog } from '../../ui';

type Step = 'closed' | 'asking' | 'sending' | 'warning';

/** Asks, sends any readings still on the phone, and asks again if they could not be sent. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>('closed');
  const warning = step === 'warning';

  const sendThenSignOut = async (): Promise<void> => {
    setStep('sending');
    if ((await sendUnsentReadings()) > 0) setStep('warning');
    else signOutNow();
  };

  return (
    <>
      <Button
        label={t('signIn.signOut.action')}
        variant="secondary"
        icon="log-out-outline"
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        visible={step !== 'closed'}
        busy={step === 'sending'}
        destructive={warning}
        title={t(warning ? 'signIn.signOut.unsentTitle' : 'signIn.signOut.title')}
        message={t(warning ? 'signIn.signOut.unsentMessage' : 'signIn.signOut.message')}
        confirmLabel={t(warning ? 'signIn.signOut.unsentConfirm' : 'signIn.signOut.action')}
        cancelLabel={t('signIn.signOut.stay')}
        onConfirm={warning ? signOutNow : () => void sendThenSignOut()}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}
