import { once, union } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { FormSelect } from '@/components/form/Fields';
import { Segmented, type Option } from '@/components/ui/Choices';
import { Field } from '@/components/ui/TextField';
import type { Annotation } from '@/domain/graphs/annotations';
import { useEstate, useListing } from '@/hooks/useEstate';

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
  const [devices, sites] = [useListing('devices'), useListing('sites')];
  const optionsOf = useMemo(() => {
    const near = deviceIds.split(',').flatMap((id) => estate.devices.get(id) ?? []);
    const nearSites = near.flatMap((device) => estate.sites.get(device.site_id) ?? []);
    return {
      device: once(() =>
        union(near, devices.all).map((device) => ({
          value: device.id,
          label: device.name,
          detail: estate.sites.get(device.site_id)?.name,
        })),
      ),
      site: once(() => union(nearSites, sites.all).map(({ id, name }) => ({ value: id, label: name }))),
      org: () => [],
    };
  }, [estate, devices, sites, deviceIds]);

  function choose(chosen: Annotation['scope']): void {
    if (chosen === scope.value) return;
    const siteOfDevice = estate.devices.get(form.getValues('scope_id') ?? '')?.site_id;
    scope.onChange(chosen);
    form.setValue('scope_id', (chosen === 'site' && siteOfDevice) || (optionsOf[chosen]().at(0)?.value ?? null));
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
          options={optionsOf[scope.value]()}
        />
      )}
    </>
  );
}
