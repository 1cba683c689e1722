import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Dialog';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { inMaintenance } from '@/domain/devices/view';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';

import { ArchiveDialog, EndMaintenanceDialog, MaintenanceDialog, RestoreDialog } from './ChangeDialogs';
import { DeleteDeviceDialog, NewKeyDialog, SaveTemplateDialog } from './DeviceDialogs';

/** An admin's controls in the header of Device Detail. */
export function DeviceActions({ device }: { device: DeviceProfile }): ReactNode {
  const navigation = useAppNavigation();
  const maintained = inMaintenance(device, useNow());
  const [dialog, setDialog] = useState<ReactNode>();
  const opens = (content: ReactNode) => (): void => setDialog(content);
  const one = { device, onClose: opens(undefined) };
  const many = { devices: [device], onClose: one.onClose };
  const showKey = (): void => navigation.navigate('DeviceKey', { id: device.id });
  return (
    <>
      <IconButton
        icon="pencil"
        label="Edit device"
        onPress={() => navigation.navigate('DeviceEditor', { id: device.id })}
      />
      <Menu
        actions={[
          !device.archived &&
            (maintained
              ? { label: 'End maintenance', icon: 'wrench-check', onPress: opens(<EndMaintenanceDialog {...many} />) }
              : { label: 'Put in maintenance', icon: 'wrench', onPress: opens(<MaintenanceDialog {...many} />) }),
          {
            label: 'Add a calculated channel',
            icon: 'function-variant',
            onPress: () => navigation.navigate('CalculationEditor', { id: device.id }),
          },
          { label: 'How to connect', icon: 'code-braces', onPress: showKey },
          {
            label: 'Import readings',
            icon: 'chart-timeline-variant',
            onPress: () => navigation.navigate('ImportReadings', { deviceId: device.id }),
          },
          {
            label: 'Issue a new key',
            icon: 'key-change',
            onPress: opens(<NewKeyDialog {...one} onIssued={showKey} />),
          },
          { label: 'Save as a template', icon: 'content-duplicate', onPress: opens(<SaveTemplateDialog {...one} />) },
          device.archived
            ? { label: 'Restore', icon: 'archive-arrow-up-outline', onPress: opens(<RestoreDialog {...many} />) }
            : { label: 'Archive', icon: 'archive-outline', onPress: opens(<ArchiveDialog {...many} />) },
          { label: 'Delete', icon: 'delete-outline', danger: true, onPress: opens(<DeleteDeviceDialog {...one} />) },
        ]}
      />
      {dialog}
    </>
  );
}
