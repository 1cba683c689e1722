import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AsOf } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { isFiltering } from '@/domain/map/filters';
import { foldAwaiting, type Problem } from '@/domain/map/problems';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasRole, useIsLive } from '@/hooks/useSession';
import type { MapTarget } from '@/map/protocol';

import { ROW_HEIGHT, RowList } from '../RowList';
import { Sheet } from '../sheets/Sheet';
import { useOverview } from '../OverviewProvider';
import { useMapFilters } from '../useMapFilters';
import { AwaitingRow } from './AwaitingRow';
import { ProblemRow } from './ProblemRow';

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
          ? 'Add a device and copy its device key, which comes with code for curl, ESP32 and Python. Its pin goes live with the first reading that it posts.'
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

/** Green only when it is true of every device, right now. */
function NoProblems({ filtering }: { filtering: boolean }): ReactNode {
  const { total, ok } = useOverview().counts;
  const live = useIsLive();
  if (filtering) {
    const title = total > 0 ? 'Nothing within these filters' : 'No devices match these filters';
    return (
      <ListRow icon="filter-variant" title={title} detail="Clear them to see every device." style={styles.inset} />
    );
  }
  const detail = [`${countOf(ok, 'device')} OK`, total > ok && `${total - ok} in maintenance`]
    .filter(Boolean)
    .join(' · ');
  const title = live ? 'All clear' : 'All clear at the last update';
  return (
    <ListRow icon="check-circle" colour={live ? 'ok' : 'muted'} title={title} detail={detail} style={styles.inset} />
  );
}

export function AttentionList({ onShow }: { onShow(target: MapTarget): void }): ReactNode {
  const { problems, troubledDevices, counts } = useOverview();
  const [unfolded, setUnfolded] = useState(false);
  const { listed, folded } = foldAwaiting(problems);
  const rows: (Problem | 'fold')[] = folded.length > 0 ? [...listed, 'fold', ...(unfolded ? folded : [])] : listed;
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
      {problems.length > 0 ? (
        <RowList
          data={rows}
          keyExtractor={(row) => (row === 'fold' ? row : row.key)}
          onContentSizeChange={measure}
          contentContainerStyle={styles.end}
          renderItem={({ item }) =>
            item === 'fold' ? (
              <AwaitingRow count={folded.length} open={unfolded} onToggle={() => setUnfolded(!unfolded)} />
            ) : (
              <ProblemRow showSite problem={item} onShow={onShow} />
            )
          }
        />
      ) : (
        <ScrollView onContentSizeChange={measure} contentContainerStyle={styles.end}>
          {hasDevices ? <NoProblems filtering={filtering} /> : <FirstDeviceSteps />}
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.l },
  header: { paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  steps: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  end: { paddingBottom: SPACE.xs },
});
