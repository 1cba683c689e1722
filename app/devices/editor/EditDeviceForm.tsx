import { difference, isEqual, pickBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { saveDevice } from '@/store/devices';

import { BasicFields, FurtherFields } from './DeviceFields';
import { deviceFormSchema, type DeviceValues } from './form';

const slotsOf = ({ channels }: DeviceValues): number[] => channels.flatMap(({ slot }) => slot ?? []);

/** Only what was changed here is sent, so that what others changed meanwhile stands. */
export function EditDeviceForm({ device }: { device: DeviceProfile }): ReactNode {
  const navigation = useAppNavigation();
  const { groups } = useEstate('groups');
  const [initial] = useState<DeviceValues>(() => ({
    ...device,
    rules: [],
    group_ids: [...groups.values()].filter((group) => group.device_ids.includes(device.id)).map(({ id }) => id),
  }));
  const form = useAppForm(deviceFormSchema, initial, async (values) => {
    const { rules, group_ids: groupIds, ...fields } = values;
    await saveDevice(device, {
      ...pickBy(fields, (value, name) => !isEqual(value, initial[name])),
      remove_slots: difference(slotsOf(initial), slotsOf(values)),
      add_group_ids: difference(groupIds, initial.group_ids),
      remove_group_ids: difference(initial.group_ids, groupIds),
    });
    navigation.goBack();
  });
  return (
    <FormScreen title="Edit device" form={form}>
      <BasicFields form={form} />
      <FurtherFields form={form} />
    </FormScreen>
  );
}
