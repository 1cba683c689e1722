import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormText } from '@/components/form/Fields';
import { parseTokenLink, serverAddressField } from '@/domain/accounts/links';
import { useAppForm } from '@/hooks/useAppForm';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { chooseServer } from '@/store/session/account';
import { tokenLink } from '@/store/session/tokenLink';

import { Submit, VERBATIM } from '../fields';
import { useServerUrl } from '../hooks';
import { WelcomeScreen } from './WelcomeScreen';

const schema = z
  .object({ address: z.string() })
  .transform(({ address }) => ({ address, typed: address }))
  .pipe(z.object({ address: serverAddressField, typed: z.string() }));

export function ServerScreen({ navigation }: ScreenProps<'Server'>): ReactNode {
  const current = useServerUrl();
  const form = useAppForm(schema, { address: current }, async ({ address, typed }) => {
    const pasted = parseTokenLink(typed);
    await chooseServer(address);
    if (pasted) tokenLink.open(pasted);
    else if (address === current) navigation.goBack();
  });
  return (
    <WelcomeScreen
      title="Connect to your server"
      lead="Lapwing runs on your organisation's own server. Enter its address, or paste the link from your invitation."
    >
      <FormText
        form={form}
        name="address"
        label="Server address"
        placeholder="lapwing.example.com"
        hint="Start with http:// if the server has no certificate."
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...VERBATIM}
      />
      <Submit form={form} label="Connect" />
    </WelcomeScreen>
  );
}
