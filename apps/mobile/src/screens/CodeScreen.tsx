import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../features/signIn/AccountPicker';
import { CodeBoxes } from '../features/signIn/CodeBoxes';
import { Intro } from '../features/signIn/Intro';
import { ResendLink } from '../features/signIn/ResendLink';
import { useCodeForm } from '../features/signIn/useCodeForm';
import { Button, ChoiceRow, Column, FieldError, Inline, Screen, Text, TextLink } from '../ui';
import type { ScreenProps } from '../utils/routes';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation();
  const { email, justSent } = route.params;
  const { form, submit, busy, failure, setFailure, accounts, closePicker } = useCodeForm(email);
  const code = useController({ control: form.control, name: 'code' });
  const age = useController({ control: form.control, name: 'ageConfirmed' });
  const codeError = failure ?? (code.fieldState.error && t('signIn.code.incomplete'));

  return (
    <Screen
      hideOfflineBanner
      footer={<Button label={t('signIn.code.submit')} busy={busy} onPress={submit} />}
    >
      <Intro icon="mail" title={t('signIn.code.title')}>
        {t(justSent ? 'signIn.code.sentTo' : 'signIn.code.enterFor')}
        {'\n'}
        <Text>{email}</Text>
      </Intro>
      <Column>
        <CodeBoxes
          ref={code.field.ref}
          value={code.field.value}
          wrong={Boolean(codeError)}
          onChange={(digits) => {
            setFailure(null);
            code.field.onChange(digits);
          }}
          onSubmit={() => submit()}
        />
        <FieldError message={codeError} />
        <Inline spread wrap>
          <ResendLink email={email} justSent={justSent} onResult={setFailure} />
          <TextLink label={t('signIn.code.otherEmail')} onPress={navigation.goBack} />
        </Inline>
        <ChoiceRow
          role="checkbox"
          title={t('signIn.code.age')}
          detail={t('signIn.code.ageDetail')}
          chosen={age.field.value}
          onPress={() => age.field.onChange(!age.field.value)}
        />
        <FieldError message={age.fieldState.error && t('signIn.errors.age_not_confirmed')} />
      </Column>
      <AccountPicker accounts={accounts} onChoose={submit} onClose={closePicker} />
    </Screen>
  );
}
