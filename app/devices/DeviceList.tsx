import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeviceRow } from '@/components/DeviceRow';
import { LiveList } from '@/components/LiveList';
import { EstatePlaceholder } from '@/components/ReadView';
import { Button, FloatingButton } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { PickerDialog } from '@/components/ui/Select';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { useCardRows } from '@/components/ui/useCardRows';
import { SPACE } from '@/constants/theme';
import { DEVICE_ORDERS, type DeviceOrder } from '@/domain/devices/order';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useEstateLoaded } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';
import { replica } from '@/store/estate/replica';

import { NoDevices } from './NoDevices';
import { SelectionBar } from './SelectionBar';
import { useShownDevices } from './useShownDevices';

const ORDER_OPTIONS = Object.entries(DEVICE_ORDERS).map(([value, label]) => ({ value: value as DeviceOrder, label }));

const isOwn = (device: DeviceProfile): boolean => !replica.maps.sites.get(device.site_id)?.shared_by;

/** Every device, with its own search and Add button. It fills a screen that `holdsList`. */
export function DeviceList(): ReactNode {
  const navigation = useAppNavigation();
  const cardRow = useCardRows();
  const bottomInset = useBottomInset();
  const isAdmin = useHasRole('admin');
  const loaded = useEstateLoaded();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<DeviceOrder>('worst');
  const [sorting, setSorting] = useState(false);
  const [archived, setArchived] = useState(false);
  const [selection, setSelection] = useState<ReadonlySet<string>>();
  const { listed, shown, archivedCount } = useShownDevices(search, order, archived);
  // A change never reaches a device that the search hides.
  const selected = useMemo(() => (selection ? shown.filter(({ id }) => selection.has(id)) : []), [shown, selection]);

  if (!loaded) return <EstatePlaceholder />;
  if (!archived && listed.length + archivedCount === 0) return <NoDevices />;

  const areSelected = (devices: DeviceProfile[]): boolean =>
    devices.every((device) => selection?.has(device.id) || !isOwn(device));

  function toggle(devices: DeviceProfile[]): void {
    const next = new Set(selection);
    const action = areSelected(devices) ? 'delete' : 'add';
    for (const { id } of devices.filter(isOwn)) next[action](id);
    setSelection(next);
  }

  function row(device: DeviceProfile, index: number): ReactElement {
    const style = cardRow(index === 0, index === shown.length - 1);
    if (!selection) return <DeviceRow showSite device={device} style={style} />;
    const checked = selection.has(device.id);
    return (
      <DeviceRow
        showSite
        device={device}
        style={style}
        role="checkbox"
        aria-checked={checked}
        disabled={!isOwn(device)}
        trailing={<CheckMark checked={checked} />}
        onPress={() => toggle([device])}
      />
    );
  }

  return (
    <Column fill gap="xs">
      <SearchField
        label={`Search ${countOf(listed.length, archived ? 'archived device' : 'device')}`}
        value={search}
        onChange={setSearch}
      />
      {selection ? (
        <SelectionBar
          selected={selected}
          allShownSelected={areSelected(shown)}
          onToggleAll={() => toggle(shown)}
          onStop={() => setSelection(undefined)}
        />
      ) : (
        <Row wrap>
          <Chip
            icon="sort"
            label={DEVICE_ORDERS[order]}
            name={`Sort: ${DEVICE_ORDERS[order]}`}
            onPress={() => setSorting(true)}
          />
          {(archived || archivedCount > 0) && (
            <Chip label={`Archived ${archivedCount}`} selected={archived} onPress={() => setArchived(!archived)} />
          )}
          {isAdmin && (
            <Button kind="quiet" label="Select" style={styles.select} onPress={() => setSelection(new Set())} />
          )}
        </Row>
      )}
      {shown.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={search ? 'No device matches' : 'No devices here'}
          text={search ? 'Search by name, site, type, tag or external id.' : 'Tap "Archived" to see the others.'}
        />
      ) : (
        <LiveList
          data={shown}
          scrollKey={`${search} ${order} ${archived}`}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => row(item, index)}
        />
      )}
      {isAdmin && !selection && (
        <View style={[styles.corner, { bottom: -bottomInset }]}>
          <FloatingButton label="Add device" onPress={() => navigation.navigate('DeviceEditor')} />
        </View>
      )}
      {sorting && (
        <PickerDialog
          title="Sort"
          options={ORDER_OPTIONS}
          selected={[order]}
          onPick={setOrder}
          onClose={() => setSorting(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  select: { marginLeft: 'auto', paddingHorizontal: SPACE.s },
  corner: { position: 'absolute', top: 0, left: 0, right: -SPACE.l, pointerEvents: 'box-none' },
});
