import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog, Menu } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { withInputs } from '@/domain/calculations/inputs';
import { completeChannel, keysOf } from '@/domain/devices/channels';
import { MAX_CHANNELS } from '@/domain/devices/schemas';
import { rulesAfterChannelEdit } from '@/domain/devices/templates';
import { QUANTITIES } from '@/domain/measures/quantities';

import { ChannelDialog } from './ChannelDialog';
import { AS_TYPED, type DeviceForm, type EditedChannel } from './form';

const BLANK: EditedChannel = { ...completeChannel({ key: '' }, 0), slot: undefined };

export function ChannelList({ form }: { form: DeviceForm }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'channels' });
  const channels = field.value;
  const [edited, setEdited] = useState<EditedChannel>();
  const [doomed, setDoomed] = useState<EditedChannel>();
  const others = (channel: EditedChannel): EditedChannel[] => channels.filter(({ key }) => key !== channel.key);

  function replace(before: EditedChannel, after?: EditedChannel): void {
    const followKey = ({ calculation, ...channel }: EditedChannel): EditedChannel =>
      calculation
        ? { ...channel, calculation: withInputs(calculation, (key) => (after && key === before.key ? after.key : key)) }
        : channel;
    field.onChange(
      before === BLANK
        ? [...channels, after]
        : channels.flatMap((old) => (old.key === before.key ? (after ?? []) : followKey(old))),
    );
    form.setValue('rules', rulesAfterChannelEdit(form.getValues('rules'), before, after), AS_TYPED);
  }

  return (
    <>
      <SectionHeader
        title="Channels"
        action={
          <Button
            kind="quiet"
            icon="plus"
            label="Add channel"
            disabled={channels.length >= MAX_CHANNELS}
            onPress={() => setEdited(BLANK)}
          />
        }
      />
      <Card flush>
        {channels.length === 0 && (
          <ListRow title="None yet" detail="Each key that the device sends becomes a channel by itself." />
        )}
        {channels.map((channel, index) => (
          <Row key={channel.key} gap="none">
            <ListRow
              style={styles.channel}
              icon={channel.quantity ? QUANTITIES[channel.quantity].icon : 'chart-line-variant'}
              title={channel.label}
              detail={[channel.calculation ? 'calculated' : channel.key, channel.unit, index === 0 && 'on the pin']
                .filter(Boolean)
                .join(' · ')}
              trailing={null}
              onPress={() => setEdited(channel)}
            />
            <Menu
              label={`Actions for ${channel.label}`}
              actions={[
                { label: 'Edit', icon: 'pencil', onPress: () => setEdited(channel) },
                index > 0 && {
                  label: 'Show on the pin',
                  icon: 'map-marker',
                  onPress: () => field.onChange([channel, ...others(channel)]),
                },
                {
                  label: 'Remove',
                  icon: 'delete-outline',
                  danger: true,
                  onPress: () => (channel.slot === undefined ? replace(channel) : setDoomed(channel)),
                },
              ]}
            />
          </Row>
        ))}
      </Card>
      {!!fieldState.error?.message && <Notice tone="alarm" text={fieldState.error.message} />}
      {edited && (
        <ChannelDialog
          channel={edited}
          storedUnit={form.formState.defaultValues?.channels?.find((stored) => stored?.slot === edited.slot)?.unit}
          takenKeys={others(edited).flatMap(keysOf)}
          onSave={(after) => replace(edited, after)}
          onClose={() => setEdited(undefined)}
        />
      )}
      {doomed && (
        <ConfirmDialog
          danger
          title={`Remove ${doomed.label}?`}
          message="When you save, its readings and rules are deleted for good, and anything calculated from it stops."
          confirmLabel="Remove channel"
          onConfirm={() => replace(doomed)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ channel: { flex: 1 } });
