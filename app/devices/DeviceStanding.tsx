import type { ReactNode } from 'react';

import { AsOf } from '@/components/ReadView';
import { StatusPin } from '@/components/StatusPin';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { formatClock } from '@/domain/clockText';
import { BADGES } from '@/domain/devices/badge';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { STATUS_INFO } from '@/domain/devices/status';
import { inMaintenance } from '@/domain/devices/view';
import { formatAge } from '@/domain/measures/format';
import type { Site } from '@/domain/sites/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity, useIsPending } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useNow } from '@/hooks/useNow';
import { useIsLive } from '@/hooks/useSession';

import { BlindRulesNotice } from './BlindRulesNotice';

/** The device's status in words, with whatever keeps it from being watched as usual. It leads to the device's site. */
export function DeviceStanding({ device, site }: { device: DeviceProfile; site: Site }): ReactNode {
  const navigation = useAppNavigation();
  const { status = 'offline', last_seen_at: seenAt = null, blind } = useEntity('states', device.id) ?? {};
  const now = useNow();
  const mayManage = useMayManage(device);
  const awaiting = seenAt === null && !device.archived;
  const detail = [
    site.name,
    seenAt !== null && `seen ${formatAge(now - seenAt)} ago`,
    useIsPending(device.id) && 'change pending',
  ];
  return (
    <>
      <Card flush>
        <ListRow
          leading={<StatusPin device={device} />}
          title={device.archived ? 'Archived' : awaiting ? BADGES.awaiting.label : STATUS_INFO[status].label}
          colour={useIsLive() && status !== 'offline' && !device.archived ? status : undefined}
          detail={detail.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('SiteDetail', { id: site.id })}
        />
      </Card>
      <AsOf />
      {device.archived && <Notice text="Its history is kept. Its rules are stopped and its key is refused." />}
      {device.maintenance_until !== null && inMaintenance(device, now) && (
        <Notice
          text={`In maintenance until ${formatClock(device.maintenance_until, now)}. Nobody is notified before then.`}
        />
      )}
      {blind && status !== 'offline' && <BlindRulesNotice device={device} />}
      {awaiting && mayManage && (
        <Button
          icon="code-braces"
          label="Connect the device"
          onPress={() => navigation.navigate('DeviceKey', { id: device.id })}
        />
      )}
    </>
  );
}
