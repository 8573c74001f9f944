import type { ProfileChange } from '@gym/core/contracts/me';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { errorMessage } from '../../api/errors';
import { useChangeMe } from '../../data/me';
import { ConfirmDialog, FormField, Row } from '../../ui';

type Props = {
  title: string;
  detail: string;
  about: string;
  /** The field's label, where the title would leave out a unit. */
  label?: string;
  initial: string;
  /** Turns what was typed into the change to save. */
  schema: z.ZodType<ProfileChange, string>;
  invalidText?: string;
  input: Pick<TextInputProps, 'inputMode' | 'autoCapitalize' | 'maxLength'>;
};

/** One typed value of the profile, changed in a dialog. */
export function EditableRow(props: Props): ReactElement {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Row title={props.title} detail={props.detail} onPress={() => setEditing(true)} />
      {editing && <Editor {...props} onClose={() => setEditing(false)} />}
    </>
  );
}

function Editor({ onClose, ...props }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeMe();
  const form = useForm({
    resolver: zodResolver(z.object({ value: props.schema })),
    defaultValues: { value: props.initial },
  });
  const save = form.handleSubmit(({ value }) =>
    change.mutate(value, {
      onSuccess: onClose,
      onError: (error) => form.setError('value', { type: 'server', message: errorMessage(error) }),
    }),
  );
  return (
    <ConfirmDialog
      visible
      title={props.title}
      message={props.about}
      confirmLabel={t('common.save')}
      busy={change.isPending}
      onConfirm={() => void save()}
      onCancel={onClose}
    >
      <FormField
        control={form.control}
        name="value"
        label={props.label ?? props.title}
        hideLabel={!props.label}
        invalidText={props.invalidText}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void save()}
        {...props.input}
      />
    </ConfirmDialog>
  );
}
