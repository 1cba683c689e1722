import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AsOf } from '@/components/ReadView';
import { DueSoon } from '@/components/today/DueSoon';
import { useDueSoon } from '@/components/today/useToday';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { isFiltering } from '@/domain/map/filters';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole } from '@/hooks/useSession';
import type { MapTarget } from '@/map/protocol';
import { hiddenByFilters } from '@/store/map/overview';

import { ROW_HEIGHT, RowList } from '../RowList';
import { Sheet } from '../sheets/Sheet';
import { useOverview } from '../OverviewProvider';
import { useMapFilters } from '../useMapFilters';
import { QuietRow } from './QuietRow';
import { useProblemRows } from './useProblemRows';

const SHORT_SCREEN = 700;
/** The edge of one more row shows that the list goes on. */
const ROWS_AT_REST = { short: 1.4, tall: 2.4 };

function FirstDeviceSteps(): ReactNode {
  const { navigate } = useAppNavigation();
  const isAdmin = useHasRole('admin');
  return (
    <Column style={styles.steps}>
      <Text variant="small" colour="muted">
        {isAdmin
          ? 'Add a weather console, a probe, a tank or a logger, and Lapwing shows how to connect it. Its pin goes live with the first reading.'
          : 'Ask an admin to add one. Its pin appears here at once.'}
      </Text>
      {isAdmin && (
        <Row wrap>
          <Button fill icon="plus" label="Add device" onPress={() => navigate('DeviceEditor')} />
          <Button fill kind="secondary" label="Import a file" onPress={() => navigate('Import', { kind: 'devices' })} />
        </Row>
      )}
    </Column>
  );
}

function BelowProblems({ onShow }: { onShow(target: MapTarget): void }): ReactNode {
  const filters = useMapFilters();
  const items = useDueSoon(isFiltering(filters)).filter(
    ({ device_id: id }) => !hiddenByFilters({ kind: 'device', id }, filters),
  );
  return (
    <>
      <DueSoon items={items} onOpen={(id) => onShow({ kind: 'device', id })} />
      <QuietRow isSomethingDue={items.length > 0} />
    </>
  );
}

export function AttentionList({ onShow }: { onShow(target: MapTarget): void }): ReactNode {
  const { problems, troubledDevices, counts } = useOverview();
  const { rows, renderRow } = useProblemRows(problems, { showSite: true, onShow });
  const filtering = isFiltering(useMapFilters());
  const [contentHeight, setContentHeight] = useState<number>();
  const measure = (_width: number, height: number): void => void (height > 0 && setContentHeight(height));
  const window = useWindowDimensions();
  const peekHeight = ROWS_AT_REST[window.height < SHORT_SCREEN ? 'short' : 'tall'] * ROW_HEIGHT * window.fontScale;
  const hasDevices = counts.total > 0 || filtering;
  const title = hasDevices ? 'Needs attention' : 'No devices yet';
  const header = (
    <View style={[styles.inset, styles.header]}>
      <SectionHeader title={title} detail={troubledDevices > 0 ? countOf(troubledDevices, 'device') : undefined} />
      <AsOf />
    </View>
  );
  return (
    <Sheet
      label={title}
      header={header}
      contentHeight={Math.max(contentHeight ?? 0, rows.length * ROW_HEIGHT)}
      peekHeight={hasDevices ? peekHeight : undefined}
    >
      <RowList
        data={rows}
        keyExtractor={({ key }) => key}
        onContentSizeChange={measure}
        contentContainerStyle={styles.end}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={hasDevices ? <BelowProblems onShow={onShow} /> : <FirstDeviceSteps />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.l },
  header: { paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  steps: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  end: { paddingBottom: SPACE.xs },
});
