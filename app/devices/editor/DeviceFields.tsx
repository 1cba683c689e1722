import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormMultiSelect, FormSelect, FormText } from '@/components/form/Fields';
import { DEVICE_TYPE_OPTIONS, useSiteOptions } from '@/components/options';
import { MAX_TAGS } from '@/domain/devices/schemas';

import { INTERVAL_HINT, intervalOptions, useGroupOptions } from '../options';
import { TagsField } from '../TagsField';
import { ChannelList } from './ChannelList';
import type { DeviceForm } from './form';
import { OwnPosition } from './OwnPosition';

/** All that someone with one probe needs to fill in. */
export function BasicFields({ form }: { form: DeviceForm }): ReactNode {
  const interval = form.formState.defaultValues?.expected_interval_s;
  return (
    <>
      <FormText form={form} name="name" label="Name" />
      <FormSelect form={form} name="site_id" label="Site" options={useSiteOptions()} />
      <FormSelect
        form={form}
        name="expected_interval_s"
        label="Reports every"
        hint={INTERVAL_HINT}
        options={intervalOptions(interval)}
      />
      <OwnPosition form={form} />
    </>
  );
}

export function FurtherFields({ form }: { form: DeviceForm }): ReactNode {
  const groups = useGroupOptions();
  const tags = useController({ control: form.control, name: 'tags' });
  return (
    <>
      <ChannelList form={form} />
      <FormSelect form={form} name="type" label="Type" options={DEVICE_TYPE_OPTIONS} />
      {groups.length > 0 && (
        <FormMultiSelect form={form} name="group_ids" label="Groups" placeholder="None" options={groups} />
      )}
      <TagsField
        value={tags.field.value}
        onChange={tags.field.onChange}
        error={tags.fieldState.error && `Use at most ${MAX_TAGS} tags, of 40 characters each`}
      />
      <FormText
        form={form}
        name="external_id"
        label="External id"
        hint="A serial number or DevEUI, by which imports and LoRaWAN servers find the device."
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
