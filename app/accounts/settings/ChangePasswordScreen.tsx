import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/ui/States';
import { changePassword } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { FormPassword } from '../fields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const dispatch = useAppDispatch();
  const form = useAppForm(changePassword.body, { current_password: '', new_password: '' }, async (body) => {
    await request(changePassword, { body });
    dispatch(toastShown('Password changed'));
    navigation.goBack();
  });
  return (
    <FormScreen title="Change password" form={form}>
      <FormPassword form={form} name="current_password" label="Current password" />
      <FormPassword isNew form={form} name="new_password" label="New password" onSubmitEditing={form.submit} />
      <Notice text="This signs out your other phones and browsers. They get no push alerts until you sign in on them again." />
    </FormScreen>
  );
}
