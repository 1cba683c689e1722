import type { ReactNode } from 'react';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { optionalPhoneField } from '@/domain/accounts/profile';
import { userSchema } from '@/domain/accounts/schemas';
import { changesBetween } from '@/domain/patches';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useUser } from '@/hooks/useSession';
import { saveProfile } from '@/store/session/profile';

import { FormPhone } from '../fields';

const schema = userSchema.pick({ display_name: true }).extend({ phone: optionalPhoneField });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const user = useUser();
  const profile = { display_name: user?.display_name, phone: user?.phone ?? '' };
  const form = useEditForm(schema, user, profile, async (values, original) => {
    await saveProfile(changesBetween(original ?? {}, values));
    navigation.goBack();
  });
  return (
    <FormScreen title="Profile" form={form}>
      <FormText form={form} name="display_name" label="Your name" autoComplete="name" />
      <FormPhone
        form={form}
        name="phone"
        hint="For alerts by SMS and voice call. Start with + and the country code."
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
