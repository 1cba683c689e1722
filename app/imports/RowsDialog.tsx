import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { Dialog, type DialogProps } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import type { PreviewRow, Skipped } from '@/domain/imports/calls';
import { formatHectares } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import { formatPosition } from '@/domain/sites/coordinates';
import { useUnits } from '@/hooks/useSession';

export type ListedRow = PreviewRow | Skipped;

function detailOf({ row, site, lat, lon, hectares }: PreviewRow, units: UnitSystem): string {
  const place = hectares
    ? formatHectares(hectares, units)
    : lat !== undefined && lon !== undefined && formatPosition({ lat, lon });
  return [`Row ${row}`, site, place].filter(Boolean).join(' · ');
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
            <ListRow title={`Row ${item.row}`} detail={item.reason} />
          ) : (
            <ListRow title={item.name} detail={detailOf(item, units)} />
          )
        }
      />
    </Dialog>
  );
}
