import { union, xor } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { channelName, channelSearch, findChannels, type ChannelMatch } from '@/domain/graphs/channelSearch';
import { countOf, withThousands } from '@/domain/measures/format';
import { useEstate, useListing } from '@/hooks/useEstate';

import { Button, IconButton } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { Dialog } from '../ui/Dialog';
import { Card, Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { LongList } from '../ui/LongList';
import { PickerField } from '../ui/Select';
import { Text } from '../ui/Text';
import { SearchField, type FieldProps } from '../ui/TextField';

const MOST_LISTED = 1000;
const MOST_NAMED = 12;

interface ChoiceProps {
  label: string;
  value: string[];
  onChange(channelIds: string[]): void;
  /** The most channels that may be chosen. */
  most: number;
}

function ChannelDialog({ label, value, onChange, most, onClose }: ChoiceProps & { onClose(): void }): ReactNode {
  const { all } = useListing('devices');
  const { sites } = useEstate('sites');
  const find = useMemo(() => channelSearch(all, sites), [all, sites]);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const { matches, total } = useMemo(() => find(search, MOST_LISTED), [find, search]);
  const chosen = useMemo(() => new Set(value), [value]);
  const isFull = value.length >= most;

  function chooseAll(): void {
    const found = find(search, most).matches.map(({ id }) => id);
    onChange(union(value, found));
  }

  function row({ id, device, channel, siteName }: ChannelMatch): ReactElement {
    const checked = chosen.has(id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={checked}
        disabled={isFull && !checked}
        title={channelName(device, channel)}
        detail={[siteName, channel.unit, device.archived && 'Archived'].filter(Boolean).join(' · ')}
        trailing={<CheckMark checked={checked} />}
        onPress={() => onChange(xor(value, [id]))}
      />
    );
  }

  const remark = (text: string): ReactElement => (
    <Text variant="small" colour="muted" style={styles.remark}>
      {text}
    </Text>
  );
  return (
    <Dialog title={label} holdsList onClose={onClose} footer={<Button fill label="Done" onPress={onClose} />}>
      <SearchField label="Search sites, devices, channels" value={typed} onChange={setTyped} />
      <Row gap="none">
        <Text role="status" variant="small" colour="muted" style={styles.count}>
          {withThousands(value.length)} chosen{isFull && ', the most allowed'}
        </Text>
        {total > 1 && value.length + total <= most && (
          <Button kind="quiet" label={`Choose all ${withThousands(total)}`} onPress={chooseAll} />
        )}
        <Button kind="quiet" label="Clear" disabled={value.length === 0} onPress={() => onChange([])} />
      </Row>
      <Card flush fill>
        <LongList
          scrollKey={search}
          data={matches}
          extraData={chosen}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => row(item)}
          ListEmptyComponent={remark(search ? 'No channel matches this search.' : 'No device has a channel yet.')}
          ListFooterComponent={
            total > matches.length
              ? remark(`${countOf(total - matches.length, 'more channel')}. Search to find them.`)
              : null
          }
        />
      </Card>
    </Dialog>
  );
}

/** A field for choosing channels from any devices. */
export function ChannelPicker({
  hint,
  error,
  placeholder,
  ...choice
}: ChoiceProps & FieldProps & { placeholder?: string }): ReactNode {
  const { label, value, onChange } = choice;
  const { devices, sites } = useEstate('devices', 'sites');
  const [open, setOpen] = useState(false);
  const named = value.length <= MOST_NAMED ? findChannels(devices, value) : [];
  return (
    <Column gap="s">
      <PickerField
        {...{ label, hint, error, placeholder }}
        text={value.length > 0 ? countOf(value.length, 'channel') : undefined}
        onPress={() => setOpen(true)}
      />
      {named.length > 0 && (
        <Card flush>
          {named.map(({ id, device, channel }) => {
            const name = channelName(device, channel);
            const remove = (
              <IconButton
                icon="close"
                colour="muted"
                label={`Remove ${name}`}
                onPress={() => onChange(xor(value, [id]))}
              />
            );
            return (
              <ListRow
                key={id}
                title={name}
                detail={sites.get(device.site_id)?.name}
                trailing={remove}
                style={styles.named}
              />
            );
          })}
        </Card>
      )}
      {open && <ChannelDialog {...choice} onClose={() => setOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
  remark: { padding: SPACE.l },
  named: { paddingRight: 0, paddingVertical: SPACE.xs },
});
