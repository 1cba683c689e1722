import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { PickerDialog } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import { TextField } from '@/components/ui/TextField';
import { getServerInfo } from '@/domain/accounts/calls';
import { emailField, MAX_PAGE_SIZE } from '@/domain/fields';
import { listMembers } from '@/domain/members/calls';
import { useRead } from '@/hooks/useRead';

interface RecipientsFieldProps {
  value: string[];
  onChange(addresses: string[]): void;
  error?: { message?: string };
}

/** Addresses are typed or pasted as a list, or picked from the members. */
export function RecipientsField({ value, onChange, error }: RecipientsFieldProps): ReactNode {
  const [text, setText] = useState(value.join(', '));
  const [picking, setPicking] = useState(false);
  const canMail = useRead(getServerInfo, {}).data?.senders.email;
  const members = useRead(listMembers, { query: { limit: MAX_PAGE_SIZE } }, { cache: true }).data?.items ?? [];
  const mistyped = value.find((address) => !emailField.safeParse(address).success);

  function enter(entered: string): void {
    setText(entered);
    onChange(entered.split(/[\s,;]+/).filter(Boolean));
  }

  return (
    <Column gap="s">
      <TextField
        label="Recipients"
        hint="Email addresses, separated by commas. A viewer is sent only their own sites."
        error={error && (mistyped ? `${mistyped} is not an email address` : error.message)}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={enter}
      />
      <Button kind="secondary" icon="account-plus" label="Choose members" onPress={() => setPicking(true)} />
      {canMail === false && (
        <Notice tone="warning" text="This server has no mail server set up, so reports can only be downloaded." />
      )}
      {picking && (
        <PickerDialog
          title="Members"
          multiple
          options={members
            .filter((member) => member.user_id)
            .map(({ email, display_name: name }) => ({
              value: email,
              label: name || email,
              detail: name ? email : undefined,
            }))}
          selected={value}
          onPick={(email) => enter(xor(value, [email]).join(', '))}
          onClose={() => setPicking(false)}
        />
      )}
    </Column>
  );
}
