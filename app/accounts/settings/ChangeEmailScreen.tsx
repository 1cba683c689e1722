import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/ui/Text';
import { changeEmail } from '@/domain/accounts/calls';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { FormEmail, FormPassword } from '../fields';
import { useServerInfo } from '../hooks';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const dispatch = useAppDispatch();
  const user = useUser();
  const sendsMail = useServerInfo()?.senders.email;
  const form = useAppForm(changeEmail.body, { email: '', password: '' }, async (body) => {
    const { email, pending_email: pending } = await request(changeEmail, { body });
    dispatch(toastShown(pending ? `A link is on its way to ${pending}` : `Your address is ${email}`));
    navigation.goBack();
  });
  return (
    <FormScreen title="Change email" form={form} submitLabel={sendsMail ? 'Send link' : 'Change email'}>
      <Text>
        You sign in as {user?.email}.
        {!!user?.pending_email && ` Enter that address to call off the change to ${user.pending_email}.`}
      </Text>
      <FormEmail
        form={form}
        name="email"
        label="New email"
        hint={sendsMail ? 'It takes over, with your alerts and reports, when you open the link sent to it.' : undefined}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPassword form={form} name="password" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
