import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { keysOf } from '@/domain/devices/channels';
import { DEVICE_TYPES, type DeviceProfile } from '@/domain/devices/schemas';
import { positionOf } from '@/domain/devices/view';
import { membershipTest } from '@/domain/groups/filter';
import { formatInterval } from '@/domain/measures/format';
import { sortByName } from '@/domain/search';
import { formatPosition } from '@/domain/sites/coordinates';
import type { Site } from '@/domain/sites/schemas';
import { useEntity, useEstate } from '@/hooks/useEstate';

export function DeviceFacts({ device, site }: { device: DeviceProfile; site: Site }): ReactNode {
  const state = useEntity('states', device.id);
  const estate = useEstate('groups');
  const groups = useMemo(
    () =>
      sortByName(
        [...estate.groups.values()].filter((group) => group.filter || group.device_ids.includes(device.id)),
      ).map((group) => ({ name: group.name, holds: membershipTest(group) })),
    [estate, device.id],
  );
  const source = state?.fix ? ' (reported)' : device.lat === null ? " (the site's)" : '';
  const facts = {
    Type: DEVICE_TYPES[device.type].label,
    'Reports every': formatInterval(device.expected_interval_s),
    Position: formatPosition(positionOf(device, state, site)) + source,
    Groups: groups.flatMap(({ name, holds }) => (state && holds(device, site, state) ? name : [])).join(', '),
    Tags: device.tags.join(', '),
    'External id': device.external_id,
    'Channel keys': device.channels
      .filter(({ calculation }) => !calculation)
      .map((channel) => keysOf(channel).join(' or '))
      .join(', '),
    'Shared by': site.shared_by,
  };
  return (
    <>
      <SectionHeader title="Details" />
      <Card gap="s">
        {Object.entries(facts)
          .filter(([, text]) => text)
          .map(([label, text]) => (
            <Row key={label} gap="m" style={styles.fact}>
              <Text variant="small" colour="muted" style={styles.label}>
                {label}
              </Text>
              <Text selectable variant="small" style={styles.text}>
                {text}
              </Text>
            </Row>
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' }, label: { flex: 1 }, text: { flex: 2 } });
