import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormText } from '@/components/form/Fields';
import { parseTokenLink } from '@/domain/accounts/links';
import { useAppForm } from '@/hooks/useAppForm';
import { tokenLink } from '@/store/session/tokenLink';

import { Submit, VERBATIM } from '../fields';
import { useServerInfo, useServerUrl } from '../hooks';
import { WelcomeScreen } from '../welcome/WelcomeScreen';

const schema = z.object({
  link: z
    .string()
    .transform(parseTokenLink)
    .refine((link) => link?.kind === 'invite', 'Paste the whole link, which has /app/invite in it'),
});

export function PasteInvitationScreen(): ReactNode {
  const serverUrl = useServerUrl();
  const publicUrl = useServerInfo()?.public_url;
  const form = useAppForm(schema, { link: '' }, async ({ link }) => {
    // The user may reach this server by another address than its public one, as on the farm's own network.
    if (link) tokenLink.open(link.server === publicUrl ? { ...link, server: serverUrl } : link);
  });
  return (
    <WelcomeScreen title="Join an organisation" lead="Paste the link that its admin sent you.">
      <FormText
        form={form}
        name="link"
        label="Invitation link"
        inputMode="url"
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...VERBATIM}
      />
      <Submit form={form} label="Continue" />
    </WelcomeScreen>
  );
}
