import { useMemo, type ReactNode } from 'react';

import type { Position } from '@/domain/devices/view';
import { formatDistance } from '@/domain/sites/distances';
import { useEntity } from '@/hooks/useEstate';
import { useUnits } from '@/hooks/useSession';
import { surroundingsOf } from '@/store/map/surroundings';

import { Button } from '../ui/Button';
import { Notice } from '../ui/States';

const SUBJECTS = {
  device: { tie: 'is counted and shared with', farFromM: 100_000 },
  plan: { tie: 'is shown to those who see', farFromM: 5000 },
};

interface OffSiteNoticeProps {
  subject: keyof typeof SUBJECTS;
  position: Position;
  siteId: string;
  deviceId?: string;
  onChangeSite(siteId: string): void;
}

/** Speaks up when something is put on another site's ground, which does not change its site, or far from its own. */
export function OffSiteNotice({
  subject,
  position: { lat, lon },
  siteId,
  deviceId,
  onChangeSite,
}: OffSiteNoticeProps): ReactNode {
  const site = useEntity('sites', siteId);
  const units = useUnits();
  const surroundings = useMemo(() => site && surroundingsOf({ lat, lon }, site, deviceId), [lat, lon, site, deviceId]);
  if (!site || !surroundings) return null;
  const { otherSite, metresFromSite } = surroundings;
  const { tie, farFromM } = SUBJECTS[subject];
  if (otherSite) {
    return (
      <Notice tone="warning" text={`This ${subject} is at ${otherSite.name}, but ${tie} ${site.name}.`}>
        {!otherSite.shared_by && (
          <Button kind="secondary" label={`Assign to ${otherSite.name}`} onPress={() => onChangeSite(otherSite.id)} />
        )}
      </Notice>
    );
  }
  const text = `This ${subject} is ${formatDistance(metresFromSite, units)} from ${site.name}. Check its position.`;
  return metresFromSite > farFromM && <Notice tone="warning" text={text} />;
}
