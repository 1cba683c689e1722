import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormText, type FieldBinding } from '@/components/form/Fields';
import { Button, IconButton, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { AppForm } from '@/hooks/useAppForm';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> & Partial<TextFieldProps>;

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function FormEmail<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <FormText label="Email" inputMode="email" autoComplete="email" {...VERBATIM} {...props} />;
}

export function FormPhone<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <FormText label="Phone number" inputMode="tel" autoComplete="tel" {...props} />;
}

export function FormPassword<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      label="Password"
      hint={isNew ? 'At least 8 characters' : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide characters' : 'Show characters'}
          colour="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...VERBATIM}
      {...props}
    />
  );
}

/** For a form so short that its button can follow the last field. */
export function Submit({
  form,
  ...button
}: Pick<ButtonProps, 'label' | 'kind'> & {
  form: Pick<AppForm<FieldValues, unknown>, 'submit' | 'busy' | 'formState'>;
}): ReactNode {
  const problem = form.formState.errors.root?.message;
  return (
    <>
      {!!problem && <Notice tone="alarm" text={problem} />}
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  );
}
