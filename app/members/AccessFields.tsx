import { type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { z } from 'zod';

import { useSiteOptions } from '@/components/options';
import { CheckMark } from '@/components/ui/CheckMark';
import { Card } from '@/components/ui/Layout';
import { ListRow, ToggleRow } from '@/components/ui/ListRow';
import { MultiSelect } from '@/components/ui/Select';
import { Field } from '@/components/ui/TextField';
import { ROLE_WORDS, ROLES } from '@/domain/accounts/roles';
import { inviteMember } from '@/domain/members/calls';
import { siteAccessField } from '@/domain/members/schemas';

import { ROLE_ICONS } from './roleIcons';

export const memberFormSchema = inviteMember.body
  .omit({ id: true })
  .extend({ site_ids: siteAccessField })
  .refine(({ role, site_ids: sites }) => role !== 'viewer' || sites.length > 0, {
    path: ['site_ids'],
    error: 'Choose at least one site',
  });
type MemberValues = z.output<typeof memberFormSchema>;

export function AccessFields({ control }: { control: Control<MemberValues, unknown, MemberValues> }): ReactNode {
  const { field: chosen } = useController({ control, name: 'role' });
  const { field: sites, fieldState } = useController({ control, name: 'site_ids' });
  const options = useSiteOptions('all');
  return (
    <>
      <Field label="Role">
        <Card flush role="radiogroup" aria-label="Role">
          {ROLES.map((role) => {
            const checked = role === chosen.value;
            return (
              <ListRow
                key={role}
                role="radio"
                aria-checked={checked}
                icon={ROLE_ICONS[role]}
                title={ROLE_WORDS[role].name}
                detail={ROLE_WORDS[role].can}
                trailing={<CheckMark kind="radio" checked={checked} />}
                onPress={() => chosen.onChange(role)}
              />
            );
          })}
        </Card>
      </Field>
      {chosen.value === 'viewer' && (
        <>
          <Card flush>
            <ToggleRow
              label="All sites"
              detail="Including those added later"
              value={sites.value === 'all'}
              onChange={(all) => sites.onChange(all ? 'all' : [])}
            />
          </Card>
          {sites.value !== 'all' && (
            <MultiSelect
              label="Sites"
              options={options}
              value={sites.value}
              onChange={sites.onChange}
              error={fieldState.error?.message}
            />
          )}
        </>
      )}
    </>
  );
}
