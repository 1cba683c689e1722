import { groupBy, sumBy } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewMap } from '@/components/map/PreviewMap';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Palette } from '@/constants/theme';
import type { ImportResult, PreviewRow } from '@/domain/imports/calls';
import type { Kind } from '@/domain/imports/fields';
import { countOf, formatHectares, withThousands } from '@/domain/measures/format';
import { useUnits } from '@/hooks/useSession';
import { useIsWide } from '@/hooks/useTheme';

import { byReason, RowsDialog, type ListedRow } from './RowsDialog';

const ALSO_CREATED = { sites: 'site', projects: 'project', groups: 'group', rules: 'alert rule' } as const;

interface CountProps {
  label: string;
  count: number;
  colour: keyof Palette;
  rows?: ListedRow[];
}

export function Count({ label, count, colour, rows = [] }: CountProps): ReactNode {
  const [open, setOpen] = useState(false);
  const name = `${label}: ${count}`;
  const card = (
    <Card gap="none">
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Row gap="none" style={styles.spread}>
        <Text variant="figure" colour={count > 0 ? colour : 'muted'}>
          {withThousands(count)}
        </Text>
        {rows.length > 0 && <Icon name="chevron-right" size={18} colour="muted" />}
      </Row>
    </Card>
  );
  if (rows.length === 0)
    return (
      <View role="group" aria-label={name} style={styles.count}>
        {card}
      </View>
    );
  return (
    <>
      <Touchable aria-label={name} style={styles.count} onPress={() => setOpen(true)}>
        {card}
      </Touchable>
      {open && <RowsDialog title={label} rows={rows} onClose={() => setOpen(false)} />}
    </>
  );
}

function RowsMap({ rows }: { rows: PreviewRow[] }): ReactNode {
  const drawn = useMemo(
    () => ({
      points: rows.flatMap(({ name, lat, lon, geometry, line }) =>
        geometry || line || lat === undefined || lon === undefined ? [] : { name, lat, lon },
      ),
      areas: rows.flatMap(({ name, hectares = 0, geometry }) => (geometry ? { name, hectares, geometry } : [])),
      lines: rows.flatMap(({ name, line }) => (line ? { name, ...line } : [])),
    }),
    [rows],
  );
  const height = useIsWide() ? 380 : 240;
  return Object.values(drawn).some(({ length }) => length > 0) && <PreviewMap {...drawn} height={height} />;
}

/** What an import will do or, when the result has no preview, what it did. */
export function Outcome({ kind, result }: { kind: Kind; result: ImportResult }): ReactNode {
  const units = useUnits();
  const { created, updated, unchanged, skipped, notes, also_created: also, preview } = result;
  const byAction = useMemo(() => groupBy(preview?.rows ?? [], (row) => row.action), [preview]);
  const reasons = useMemo(() => byReason(skipped), [skipped]);
  if (preview?.problem) return <Notice tone="warning" text={preview.problem} />;

  // Rules are edited without a new preview, so their number is known only afterwards.
  const extras = (Object.keys(ALSO_CREATED) as (keyof typeof ALSO_CREATED)[]).flatMap((things) =>
    also[things] && !(preview && things === 'rules') ? countOf(also[things], ALSO_CREATED[things]) : [],
  );
  const sentences = [
    kind === 'areas' &&
      preview?.rows.length &&
      `${formatHectares(
        sumBy(preview.rows, (row) => row.hectares ?? 0),
        units,
      )} in all.`,
    extras.length > 0 && `Also ${preview ? 'creates' : 'created'} ${extras.join(', ').replace(/, (?!.*, )/, ' and ')}.`,
    unchanged > 0 && `${countOf(unchanged, 'row is', 'rows are')} already up to date.`,
  ].filter(Boolean);
  return (
    <>
      <Row wrap>
        <Count label="New" colour="ok" count={created} rows={byAction.create} />
        <Count label="Updated" colour="info" count={updated - unchanged} rows={byAction.update} />
        <Count label="Skipped" colour="warning" count={skipped.length} rows={reasons} />
      </Row>
      {sentences.length > 0 && (
        <Text variant="small" colour="muted">
          {sentences.join(' ')}
        </Text>
      )}
      {skipped.length === result.total && (
        <Notice tone="warning" text={`No row can be used. Row ${skipped[0].row}: ${skipped[0].reason}.`} />
      )}
      {notes.length > 0 && <Notice text={notes.join(' ')} />}
      {preview && <RowsMap rows={preview.rows} />}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%' },
  spread: { justifyContent: 'space-between' },
});
