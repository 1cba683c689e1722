import { useState, type ReactNode } from 'react';

import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';
import type { TodayItem } from '@/domain/today/calls';
import { useEstate } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

import { BulkMarksDialog } from '../marks/BulkMarksDialog';
import { Button } from '../ui/Button';

/** Probes cannot be ranked until they have marks, so Today offers to set them. */
export function SetMarksButton({ probes }: { probes: TodayItem[] }): ReactNode {
  const { sites, devices } = useEstate('sites', 'devices');
  const isAdmin = useHasRole('admin');
  const [marking, setMarking] = useState<DeviceProfile[]>();
  const unmarked = probes.filter(
    ({ marks, site_id: siteId }) => marks.low === null && marks.high === null && !sites.get(siteId)?.shared_by,
  );
  return (
    <>
      {isAdmin && unmarked.length > 0 && (
        <Button
          kind="secondary"
          icon="arrow-expand-vertical"
          label={`Set marks for ${countOf(unmarked.length, 'probe')}`}
          onPress={() => setMarking(unmarked.flatMap(({ device_id: id }) => devices.get(id) ?? []))}
        />
      )}
      {marking && <BulkMarksDialog devices={marking} onClose={() => setMarking(undefined)} />}
    </>
  );
}
