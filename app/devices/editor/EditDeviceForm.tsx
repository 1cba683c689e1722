import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { deviceChangesBetween } from '@/domain/devices/formChanges';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate } from '@/hooks/useEstate';
import { saveDevice } from '@/store/writes/devices';

import { BasicFields, FurtherFields } from './DeviceFields';
import { deviceFormSchema, type DeviceValues } from './form';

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
    const { rules, ...fields } = values;
    await saveDevice(device, deviceChangesBetween(initial, fields));
    navigation.goBack();
  });
  return (
    <FormScreen title="Edit device" form={form}>
      <BasicFields form={form} />
      <FurtherFields form={form} />
    </FormScreen>
  );
}
