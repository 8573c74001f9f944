import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Parsed> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
  /** Shown when the form's schema refuses the text. An error of type `server` keeps its message. */
  invalidText?: string;
};

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalidText,
  onChangeText,
  onBlur,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  const ownMessage = error?.type === 'server' || invalidText === undefined;
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={(typed) => {
        field.onChange(typed);
        onChangeText?.(typed);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={error && (ownMessage ? error.message : invalidText)}
      {...rest}
    />
  );
}
