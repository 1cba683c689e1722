import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BulkMarksDialog } from '@/components/marks/BulkMarksDialog';
import { Button, IconButton } from '@/components/ui/Button';
import { ActionsDialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { inMaintenance } from '@/domain/devices/view';
import { withThousands } from '@/domain/measures/format';
import { serverNow } from '@/store/server/clock';

import {
  ArchiveDialog,
  EndMaintenanceDialog,
  GroupDialog,
  IntervalDialog,
  MaintenanceDialog,
  MoveDialog,
  RestoreDialog,
  TagDialog,
  type ChangeProps,
} from './ChangeDialogs';
import { ApplyTemplateDialog } from './fleet/ApplyTemplateDialog';
import { RecipientsDialog } from './fleet/RecipientsDialog';
import { NewKeysDialog } from './NewKeysDialog';

interface BulkAction {
  label: string;
  icon: IconName;
  Dialog: ComponentType<ChangeProps>;
  suits?(device: DeviceProfile): boolean;
}

const ACTIONS: BulkAction[] = [
  { label: 'Apply a template', icon: 'content-duplicate', Dialog: ApplyTemplateDialog },
  { label: 'Choose who is told', icon: 'bell-outline', Dialog: RecipientsDialog },
  { label: 'Move to a site', icon: 'map-marker-right', Dialog: MoveDialog },
  { label: 'Change groups', icon: 'select-group', Dialog: GroupDialog },
  { label: 'Change tags', icon: 'tag-outline', Dialog: TagDialog },
  { label: 'Set the interval', icon: 'timer-outline', Dialog: IntervalDialog },
  { label: 'Set marks', icon: 'arrow-expand-vertical', Dialog: BulkMarksDialog },
  { label: 'Put in maintenance', icon: 'wrench', Dialog: MaintenanceDialog, suits: ({ archived }) => !archived },
  {
    label: 'End maintenance',
    icon: 'wrench-check',
    Dialog: EndMaintenanceDialog,
    suits: (device) => inMaintenance(device, serverNow()),
  },
  { label: 'Issue new keys', icon: 'key-change', Dialog: NewKeysDialog },
  { label: 'Archive', icon: 'archive-outline', Dialog: ArchiveDialog, suits: ({ archived }) => !archived },
  { label: 'Restore', icon: 'archive-arrow-up-outline', Dialog: RestoreDialog, suits: ({ archived }) => archived },
];

interface SelectionBarProps {
  selected: DeviceProfile[];
  allShownSelected: boolean;
  onToggleAll(): void;
  onStop(): void;
}

export function SelectionBar({ selected, allShownSelected, onToggleAll, onStop }: SelectionBarProps): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const [open, setOpen] = useState<BulkAction & { devices: DeviceProfile[] }>();
  const count = `${withThousands(selected.length)} selected`;
  return (
    <Row gap="xs" wrap>
      <IconButton icon="close" label="Stop selecting" onPress={onStop} />
      <Text variant="label" style={styles.count}>
        {count}
      </Text>
      <Button kind="quiet" label={allShownSelected ? 'None' : 'All'} onPress={onToggleAll} />
      <Button label="Change" disabled={selected.length === 0} onPress={() => setChoosing(true)} />
      {choosing && (
        <ActionsDialog
          title={count}
          onClose={() => setChoosing(false)}
          actions={ACTIONS.map((action) => {
            const devices = action.suits ? selected.filter(action.suits) : selected;
            return (
              devices.length > 0 && {
                label: action.label,
                icon: action.icon,
                onPress: () => setOpen({ ...action, devices }),
              }
            );
          })}
        />
      )}
      {open && <open.Dialog devices={open.devices} onChanged={onStop} onClose={() => setOpen(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
