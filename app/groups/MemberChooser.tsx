import { difference, partition, union, xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { DeviceRow } from '@/components/DeviceRow';
import { HealthBar } from '@/components/HealthBar';
import { LiveList } from '@/components/LiveList';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { useCardRows } from '@/components/ui/useCardRows';
import { SPACE } from '@/constants/theme';
import type { DeviceProfile } from '@/domain/devices/schemas';
import type { DeviceFilter } from '@/domain/groups/schemas';
import { countOf, withThousands } from '@/domain/measures/format';
import { useListing } from '@/hooks/useEstate';
import { useRollups } from '@/hooks/useRollups';

interface MemberChooserProps {
  /** With a filter, the list is a live preview of its members. Without one, it is for picking them. */
  filter: DeviceFilter | null;
  picked: string[];
  onPick(ids: string[]): void;
  /** The fields above, which scroll with the list. */
  children: ReactNode;
}

export function MemberChooser({ filter, picked, onPick, children }: MemberChooserProps): ReactNode {
  const cardRow = useCardRows();
  const { find, sort } = useListing('devices');
  const counted = useRollups();
  const [search, setSearch] = useState('');
  // Those who were members at the start come first, and no row jumps when it is ticked.
  const [pickedAtStart] = useState(() => new Set(picked));
  const chosen = useMemo(() => new Set(picked), [picked]);
  const preview = useMemo(() => filter && counted.rollups.passing(filter), [filter, counted]);
  const shown = useMemo(() => {
    if (preview) return sort(preview.devices);
    const [members, others] = partition(find(search), ({ id }) => pickedAtStart.has(id));
    return members.concat(others.filter(({ archived }) => !archived));
  }, [find, sort, preview, search, pickedAtStart]);

  const allChosen = !preview && shown.every(({ id }) => chosen.has(id));
  const toggleAll = (): void =>
    onPick(
      (allChosen ? difference : union)(
        picked,
        shown.map(({ id }) => id),
      ),
    );

  function row(device: DeviceProfile, index: number): ReactElement {
    const style = cardRow(index === 0, index === shown.length - 1);
    if (preview) return <DeviceRow showSite device={device} style={style} onPress={undefined} />;
    const checked = chosen.has(device.id);
    return (
      <DeviceRow
        showSite
        device={device}
        style={style}
        role="checkbox"
        aria-checked={checked}
        trailing={<CheckMark checked={checked} />}
        onPress={() => onPick(xor(picked, [device.id]))}
      />
    );
  }

  const header = (
    <Column style={{ paddingBottom: SPACE.s }}>
      {children}
      {preview ? (
        <>
          <SectionHeader title="Preview" detail={`${countOf(shown.length, 'device')} now`} />
          {shown.length > 0 && <HealthBar counts={preview.counts} />}
        </>
      ) : (
        <Column gap="none">
          <SearchField label="Search by name, site, type or tag" value={search} onChange={setSearch} />
          <SectionHeader
            title={`${countOf(picked.length, 'device')} picked`}
            action={
              shown.length > 1 && (
                <Button
                  kind="quiet"
                  style={{ paddingRight: 0 }}
                  label={`${allChosen ? 'Clear' : 'Pick'} all ${withThousands(shown.length)}`}
                  onPress={toggleAll}
                />
              )
            }
          />
        </Column>
      )}
    </Column>
  );
  const unpicked = search
    ? 'No device matches this search.'
    : 'There are no devices yet. You can save the group and fill it later.';
  return (
    <LiveList
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => row(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text variant="small" colour="muted">
          {preview ? 'No device passes this filter now. Any that does later joins by itself.' : unpicked}
        </Text>
      }
    />
  );
}
