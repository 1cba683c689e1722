import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { DEVICE_TYPES } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';
import { USES } from '@/domain/sites/uses';
import { useEstate } from '@/hooks/useEstate';

import { useOverview } from '../OverviewProvider';
import { useMapFilters, useSetMapFilters } from '../useMapFilters';

/** Filters outlive the visit in which they were set, so the map names them and owns up to the alarms that they hide. */
export function FilterNotice(): ReactNode {
  const { group_ids: groupIds = [], project_ids: projectIds = [], uses = [], types = [] } = useMapFilters();
  const setFilters = useSetMapFilters();
  const { groups, projects } = useEstate('groups', 'projects');
  const { hiddenAlarms } = useOverview();
  const names = [
    ...groupIds.map((id) => groups.get(id)?.name),
    ...projectIds.map((id) => projects.get(id)?.name),
    ...uses.map((use) => USES[use].label),
    ...types.map((type) => DEVICE_TYPES[type].label),
  ];
  const hiding = hiddenAlarms > 0;
  if (names.length === 0 && !hiding) return null;
  return (
    <Card flush role="status" edge={hiding ? 'alarm' : 'info'}>
      <Row style={styles.notice}>
        <Icon name={hiding ? 'alert-octagon' : 'filter-variant'} size={18} colour={hiding ? 'alarm' : 'info'} />
        <Column fill gap="none">
          {hiding && <Text variant="label">Filters hide {countOf(hiddenAlarms, 'alarm')}</Text>}
          {names.length > 0 && (
            <Text variant={hiding ? 'caption' : 'small'} colour={hiding ? 'muted' : 'text'} numberOfLines={1}>
              Only {names.join(', ')}
            </Text>
          )}
        </Column>
        <Button kind="quiet" label="Show all" onPress={() => setFilters({})} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { paddingLeft: SPACE.s } });
