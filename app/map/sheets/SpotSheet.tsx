import { sortBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { IconTile } from '@/components/ui/ListRow';
import { countStatuses, STATUSES, worstStatus } from '@/domain/devices/status';
import { countOf } from '@/domain/measures/format';
import { usePalette } from '@/hooks/useTheme';
import type { MapTarget } from '@/map/protocol';
import { replica } from '@/store/estate/replica';
import { rollups } from '@/store/estate/rollups';
import { NOT_HEARD } from '@/store/map/overview';

import { TargetList } from '../find/TargetList';
import { ROW_HEIGHT } from '../RowList';
import { SheetTitle } from './DetailSheet';
import { Sheet } from './Sheet';

interface SpotSheetProps {
  targets: MapTarget[];
  onPick(target: MapTarget): void;
  onClose(): void;
}

function rankOf({ kind, id }: MapTarget): number {
  const counts =
    kind === 'device' ? countStatuses([replica.maps.states.get(id) ?? NOT_HEARD]) : rollups.site(id).counts;
  return STATUSES.indexOf(worstStatus(counts) ?? 'ok');
}

/** More things in one spot than the map can fan out, worst first. The order then holds still under the thumb. */
export function SpotSheet({ targets, onPick, onClose }: SpotSheetProps): ReactNode {
  const ordered = useMemo(() => sortBy(targets, [rankOf]), [targets]);
  const [{ kind }] = targets;
  const title = `${countOf(targets.length, targets.every((target) => target.kind === kind) ? kind : 'pin')} here`;
  return (
    <Sheet
      label={title}
      header={<SheetTitle title={title} leading={<IconTile name="map-marker-multiple" />} onClose={onClose} />}
      contentHeight={targets.length * ROW_HEIGHT}
    >
      <Column fill style={{ backgroundColor: usePalette().card }}>
        <TargetList targets={ordered} onPick={onPick} />
      </Column>
    </Sheet>
  );
}
