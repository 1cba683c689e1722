import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import type { AppForm } from '@/hooks/useAppForm';

import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/Dialog';
import { Screen, type ScreenLayoutProps } from '../ui/Screen';
import { Notice } from '../ui/States';

/** Asks before the screen is left while `active`. */
export function LeaveGuard({
  active,
  message = 'What you entered has not been saved.',
}: {
  active: boolean;
  message?: string;
}): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [active]);
  return (
    leaving && (
      <ConfirmDialog
        danger
        title="Leave this screen?"
        message={message}
        cancelLabel="Stay"
        confirmLabel="Leave"
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}

interface FormScreenProps extends Omit<ScreenLayoutProps, 'footer'> {
  form: Pick<AppForm<FieldValues, unknown>, 'submit' | 'busy' | 'problem' | 'unsaved'>;
  submitLabel?: string;
}

/** A screen with its save button and any failure in sight, which is not left with typed text unasked. */
export function FormScreen({ form, submitLabel = 'Save', children, ...screen }: FormScreenProps): ReactNode {
  const footer = (
    <>
      {!!form.problem && <Notice tone="alarm" text={form.problem} />}
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      {children}
      <LeaveGuard active={form.unsaved} />
    </Screen>
  );
}
