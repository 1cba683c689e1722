import { union } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormSelect } from '@/components/form/Fields';
import { Segmented, type Option } from '@/components/ui/Choices';
import { Field } from '@/components/ui/TextField';
import type { Annotation } from '@/domain/graphs/annotations';
import { sortByName } from '@/domain/search';
import { useEstate } from '@/hooks/useEstate';

const SCOPES: Option<Annotation['scope']>[] = [
  { value: 'device', label: 'Device' },
  { value: 'site', label: 'Site' },
  { value: 'org', label: 'Organisation' },
];

/** Where an event applies. The devices of the graph that it came from, and their sites, are offered first. */
export function EventScopeFields({ deviceIds }: { deviceIds: string }): ReactNode {
  const form = useFormContext<Pick<Annotation, 'scope'> & { scope_id: string | null }>();
  const { field: scope } = useController({ control: form.control, name: 'scope' });
  const estate = useEstate('devices', 'sites');
  const options = useMemo(() => {
    const { devices, sites } = estate;
    const near = deviceIds.split(',').flatMap((id) => devices.get(id) ?? []);
    const nearSites = near.flatMap((device) => sites.get(device.site_id) ?? []);
    return {
      device: union(near, sortByName(devices.values())).map((device) => ({
        value: device.id,
        label: device.name,
        detail: sites.get(device.site_id)?.name,
      })),
      site: union(nearSites, sortByName(sites.values())).map(({ id, name }) => ({ value: id, label: name })),
      org: [],
    };
  }, [estate, deviceIds]);

  function choose(chosen: Annotation['scope']): void {
    if (chosen === scope.value) return;
    const siteOfDevice = estate.devices.get(form.getValues('scope_id') ?? '')?.site_id;
    scope.onChange(chosen);
    form.setValue('scope_id', (chosen === 'site' && siteOfDevice) || (options[chosen].at(0)?.value ?? null));
  }

  return (
    <>
      <Field label="Applies to">
        <Segmented label="Applies to" options={SCOPES} value={scope.value} onChange={choose} />
      </Field>
      {scope.value !== 'org' && (
        <FormSelect
          form={form}
          name="scope_id"
          label={scope.value === 'site' ? 'Site' : 'Device'}
          options={options[scope.value]}
        />
      )}
    </>
  );
}
