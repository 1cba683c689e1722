import { useMemo, useState, type ReactNode } from 'react';

import { useSiteOptions } from '@/components/options';
import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import { countOf } from '@/domain/measures/format';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useEstate } from '@/hooks/useEstate';
import { rollups } from '@/store/estate/rollups';
import { removeSite } from '@/store/sites';

import { DeleteDialog } from '../shared/DeleteDialog';

export function DeleteSiteDialog({ site, onClose }: { site: Site; onClose(): void }): ReactNode {
  const estate = useEstate('devices');
  const ownSites = useSiteOptions();
  const [targetId, setTargetId] = useState<string>();
  const targets = useMemo(() => ownSites.filter(({ value }) => value !== site.id), [ownSites, site.id]);
  const devices = useMemo(
    () => [...estate.devices.values()].filter((device) => device.site_id === site.id),
    [estate, site.id],
  );
  const archived = devices.filter((device) => device.archived).length;
  const holds = `It has ${countOf(devices.length, 'device')}${archived > 0 ? ` (${archived} archived)` : ''}`;
  const areas = rollups.areasAt(site.id).length;
  const mustMove = devices.length > 0;
  return (
    <DeleteDialog
      name={site.name}
      message={`Its ${areas > 0 ? `${countOf(areas, USES[site.use].areaWord)}, its ` : ''}activity and any shares go with it. This cannot be undone.`}
      confirmLabel={mustMove ? 'Move and delete' : undefined}
      disabled={mustMove && !targetId}
      onDelete={() => removeSite(site, targetId)}
      onClose={onClose}
    >
      {mustMove && targets.length === 0 && (
        <Notice tone="warning" text={`${holds}. Delete them first, or add another site to move them to.`} />
      )}
      {mustMove && targets.length > 0 && (
        <Select
          label="Move its devices to"
          hint={`${holds}. Their keys, readings and rules move with them.`}
          options={targets}
          value={targetId}
          onChange={setTargetId}
        />
      )}
    </DeleteDialog>
  );
}
