import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';

import { useLayers } from '@/components/map/useMapLayers';
import { useSiteOptions } from '@/components/options';
import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import type { Group } from '@/domain/groups/schemas';
import { groupsChangedByMove } from '@/domain/groups/siteMoves';
import { countOf } from '@/domain/measures/format';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useEstate } from '@/hooks/useEstate';
import { rollups } from '@/store/estate/rollups';
import { removeSite } from '@/store/writes/sites';

import { DeleteDialog } from '../shared/DeleteDialog';

function nameGroups(groups: Group[]): string {
  return `the ${groups.length === 1 ? 'group' : 'groups'} ${groups.map(({ name }) => name).join(', ')}`;
}

function GroupNotices({ from, toId }: { from: Site; toId: string }): ReactNode {
  const estate = useEstate('devices', 'groups', 'sites');
  const to = estate.sites.get(toId);
  const changed = useMemo(
    () => to && groupsChangedByMove([...estate.groups.values()], [...estate.devices.values()], from, to),
    [estate, from, to],
  );
  if (!to || !changed) return null;
  return (
    <>
      {changed.losing.length > 0 && (
        <Notice
          tone="warning"
          text={`At ${to.name} they drop out of ${nameGroups(changed.losing)}. They lose any rules that came from there, and those alerts close.`}
        />
      )}
      {changed.gaining.length > 0 && (
        <Notice
          text={`Devices already at ${to.name} join ${nameGroups(changed.gaining)}, and get any rules from there.`}
        />
      )}
    </>
  );
}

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
  const lines = [...useEstate('lines').lines.values()].filter((line) => line.site_id === site.id).length;
  const mustMove = devices.length > 0;
  const layers = useLayers().data?.filter((layer) => layer.site_id === site.id).length ?? 0;
  const lost = compact([
    areas > 0 && countOf(areas, USES[site.use].areaWord),
    lines > 0 && countOf(lines, 'line'),
    layers > 0 && !mustMove && countOf(layers, 'map layer'),
    'events',
    'activity',
  ]);
  const layersMove = layers > 0 ? ` The site's ${countOf(layers, 'map layer')} will move too.` : '';
  return (
    <DeleteDialog
      name={site.name}
      message={`Its ${lost.join(', ')} and any shares go with it. This cannot be undone.`}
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
          hint={`${holds}. A device keeps its key, readings and rules.${layersMove}`}
          options={targets}
          value={targetId}
          onChange={setTargetId}
        />
      )}
      {mustMove && !!targetId && <GroupNotices from={site} toId={targetId} />}
    </DeleteDialog>
  );
}
