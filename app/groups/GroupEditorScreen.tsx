import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { MissingScreen } from '@/components/ReadView';
import { Segmented } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Field } from '@/components/ui/TextField';
import { groupChangesBetween } from '@/domain/groups/changes';
import { canCarryRules, NO_RULES_BY_STATUS } from '@/domain/groups/rules';
import { groupSchema, type Group } from '@/domain/groups/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { replica } from '@/store/estate/replica';
import { rollups } from '@/store/estate/rollups';
import { addGroup, changeGroup } from '@/store/writes/groups';

import { useShowAdded } from '../sites/shared/opening';
import { FilterFields } from './FilterFields';
import { MemberChooser } from './MemberChooser';

const WAYS = [
  { value: 'hand', label: 'Pick by hand' },
  { value: 'filter', label: 'Use a filter' },
] as const;

const formSchema = groupSchema
  .omit({ id: true, org_id: true })
  .transform((fields) => (fields.filter ? { ...fields, device_ids: [] } : fields));

/** A filter's present members start as picked, so that changing to picking by hand loses none of them. */
function startingValues(group: Group | undefined): Pick<Group, 'name' | 'device_ids' | 'filter'> {
  if (!group) return { name: '', device_ids: [], filter: null };
  const { name, filter } = group;
  const members = filter ? rollups.group(group.id).devices.map(({ id }) => id) : group.device_ids;
  return { name, filter, device_ids: members.filter((id) => replica.maps.devices.has(id)) };
}

function GroupForm({ group }: { group: Group | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const showAdded = useShowAdded('groups');
  const [start] = useState(() => startingValues(group));
  const [lastFilter, setLastFilter] = useState(start.filter ?? {});
  const form = useAppForm(formSchema, start, async (values) => {
    if (!group) return showAdded(await addGroup(values));
    await changeGroup(group, groupChangesBetween(start, values));
    navigation.goBack();
  });
  const { field: picked } = useController({ control: form.control, name: 'device_ids' });
  const { field: filter } = useController({ control: form.control, name: 'filter' });
  const { errors } = form.formState;
  const error =
    errors.device_ids ??
    errors.filter?.statuses ??
    errors.filter?.site_ids ??
    errors.filter?.project_ids ??
    errors.filter?.tags;
  return (
    <FormScreen holdsList form={form} title={group ? 'Edit group' : 'Add group'}>
      <MemberChooser filter={filter.value} picked={picked.value} onPick={picked.onChange}>
        <FormText form={form} name="name" label="Name" />
        <Field
          label="Members"
          error={error?.message}
          hint={
            filter.value ? 'Devices join and leave by themselves. They must match every field that you set.' : undefined
          }
        >
          <Segmented
            label="Members"
            options={WAYS}
            value={filter.value ? 'filter' : 'hand'}
            onChange={(way) => filter.onChange(way === 'filter' ? lastFilter : null)}
          />
        </Field>
        {filter.value && (
          <FilterFields value={filter.value} onChange={(value) => (setLastFilter(value), filter.onChange(value))} />
        )}
        {!canCarryRules({ filter: filter.value }) && !error && <Notice text={NO_RULES_BY_STATUS} />}
      </MemberChooser>
    </FormScreen>
  );
}

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactNode {
  const id = route.params?.id;
  const group = useEntity('groups', id);
  return id && !group ? <MissingScreen thing="Group" /> : <GroupForm key={id} group={group} />;
}
