import { FlashList } from '@shopify/flash-list';
import { chunk, groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { Change, PreviewRow, Skipped } from '@/domain/imports/calls';
import { formatHectares } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import { formatPosition } from '@/domain/sites/coordinates';
import { useUnits } from '@/hooks/useSession';

export type ListedRow = PreviewRow | { reason: string; rows: number[] };

const NUMBERS_IN_AN_ENTRY = 100;

/** A thousand rows are often skipped for one reason, which would hide the few that have another. */
export function byReason(skipped: Skipped[]): ListedRow[] {
  return Object.entries(groupBy(skipped, ({ reason }) => reason)).flatMap(([reason, alike]) =>
    chunk(alike, NUMBERS_IN_AN_ENTRY).map((part) => ({ reason, rows: part.map(({ row }) => row) })),
  );
}

/** "Rows 4, 9–12" */
function rowsText(rows: number[]): string {
  const parts = rows.map((row, index) =>
    rows[index - 1] !== row - 1 ? `, ${row}` : rows[index + 1] === row + 1 ? '' : `–${row}`,
  );
  return `${rows.length === 1 ? 'Row' : 'Rows'}${parts.join('').slice(1)}`;
}

function detailOf({ row, site, lat, lon, hectares, archived }: PreviewRow, units: UnitSystem): string {
  const place = hectares
    ? formatHectares(hectares, units)
    : lat !== undefined && lon !== undefined && formatPosition({ lat, lon });
  return [`Row ${row}`, site, place, archived && 'Archived'].filter(Boolean).join(' · ');
}

function ChangedCell({ change }: { change: Change }): ReactNode {
  return (
    <Row style={styles.change}>
      <Text variant="small" colour="muted" style={styles.field}>
        {change.field}
      </Text>
      <Text variant="small" style={styles.values}>
        <Text variant="small" colour="muted" style={!!change.old && styles.struck}>
          {change.old || 'None'}
        </Text>
        {` → ${change.new || 'None'}`}
      </Text>
    </Row>
  );
}

export function RowsDialog({
  rows,
  ...dialog
}: Pick<DialogProps, 'title' | 'onClose'> & { rows: ListedRow[] }): ReactNode {
  const units = useUnits();
  return (
    <Dialog holdsList {...dialog}>
      <FlashList
        data={rows}
        tabIndex={0}
        renderItem={({ item }) =>
          'reason' in item ? (
            <Column gap="xs" style={styles.reason}>
              <Text variant="label">{item.reason}</Text>
              <Text variant="caption" colour="muted">
                {rowsText(item.rows)}
              </Text>
            </Column>
          ) : (
            <>
              <ListRow title={item.name} detail={detailOf(item, units)} />
              {item.changes?.map((change) => (
                <ChangedCell key={change.field} change={change} />
              ))}
            </>
          )
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  reason: { padding: SPACE.m },
  change: { alignItems: 'flex-start', paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  field: { width: '28%' },
  values: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
