import { useState, type ReactNode } from 'react';

import { useSiteOptions } from '@/components/options';
import { ReadView } from '@/components/ReadView';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { formatClock } from '@/domain/clockText';
import {
  addUnknownDevice,
  addUnknownDevices,
  dismissUnknownDevice,
  listUnknownDevices,
  type UnknownDevice,
} from '@/domain/integrations/lorawanCalls';
import { countOf } from '@/domain/measures/format';
import { searchTest, sortByName } from '@/domain/search';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSavedList } from '@/hooks/useSavedList';
import { useAppDispatch } from '@/hooks/useStore';
import type { MaybePending } from '@/hooks/useWithQueued';
import { submitRemoval } from '@/store/queue/listed';
import { submit } from '@/store/queue/sender';
import { serverNow } from '@/store/server/clock';
import { request } from '@/store/server/request';
import { toastShown } from '@/store/toasts/slice';

import { ApplyTemplateDialog } from '../devices/fleet/ApplyTemplateDialog';

const MOST_SHOWN = 20;
const SEARCH_FROM = 5;
const NO_SITE = 'Choose the site first.';

function UnknownRow({
  device,
  siteId,
}: {
  device: MaybePending<UnknownDevice>;
  siteId: string | undefined;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { id, name } = device;
  const [add, adding] = useAction(async () => {
    if (!siteId) throw new Error(NO_SITE);
    const { pending } = await submit(
      addUnknownDevice,
      { params: { id }, body: { site_id: siteId } },
      { label: `Add ${name}`, edits: [{ kind: listUnknownDevices.path, id, remove: true }] },
    );
    if (!pending) dispatch(toastShown(`${name} is now on your map`));
  });
  const [dismiss] = useAction(() => submitRemoval(dismissUnknownDevice, id, `Dismiss ${name}`));
  const heard = device.pending ? 'pending' : `heard ${formatClock(device.last_seen_at, serverNow())}`;
  const disabled = adding || !!device.pending;
  return (
    <ListRow
      title={name}
      detail={`${device.external_id} · ${countOf(device.channel_keys.length, 'channel')} · ${heard}`}
      trailing={
        <Row gap="none">
          <IconButton icon="close" colour="muted" label={`Dismiss ${name}`} disabled={disabled} onPress={dismiss} />
          <IconButton icon="plus-circle" colour="accentText" label={`Add ${name}`} disabled={disabled} onPress={add} />
        </Row>
      }
    />
  );
}

interface UnknownListProps {
  devices: MaybePending<UnknownDevice>[];
  onAdded(devices: { id: string }[]): void;
}

function UnknownList({ devices, onAdded }: UnknownListProps): ReactNode {
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const sites = useSiteOptions();
  const [chosen, setChosen] = useState<string>();
  const [search, setSearch] = useState('');
  const siteId = chosen ?? (sites.length === 1 ? sites[0].value : undefined);
  const matches = searchTest(search);
  const found = sortByName(devices).filter((device) => matches(`${device.name} ${device.external_id}`));
  const [addAll, addingAll] = useAction(async () => {
    if (!siteId) throw new Error(NO_SITE);
    const body = { ids: found.map(({ id }) => id), site_id: siteId };
    const { device_ids: ids } = await request(addUnknownDevices, { body });
    dispatch(toastShown(`${countOf(ids.length, 'device')} added to your map`));
    onAdded(ids.map((id) => ({ id })));
  });
  return (
    <>
      <SectionHeader title="Heard but not added" detail={String(devices.length)} />
      {sites.length > 0 ? (
        <Select label="Add to site" options={sites} value={siteId} onChange={setChosen} />
      ) : (
        <Notice text="A device belongs to a site, and there is none yet.">
          <Button kind="secondary" label="Add a site" onPress={() => navigate('SiteEditor')} />
        </Notice>
      )}
      {(devices.length >= SEARCH_FROM || !!search) && (
        <SearchField label="Search by name or id" value={search} onChange={setSearch} />
      )}
      {found.length > 1 && (
        <Button
          kind="secondary"
          icon="plus-circle"
          label={`Add all ${found.length}`}
          busy={addingAll}
          onPress={addAll}
        />
      )}
      {found.slice(0, MOST_SHOWN).map((device) => (
        <Card flush key={device.id}>
          <UnknownRow device={device} siteId={siteId} />
        </Card>
      ))}
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <Text variant="small" colour="muted">
          {found.length === 0 ? 'Nothing matches this search.' : `And ${found.length - MOST_SHOWN} more.`}
        </Text>
      )}
    </>
  );
}

export function UnknownDevices(): ReactNode {
  const [added, setAdded] = useState<{ id: string }[]>([]);
  return (
    <>
      <ReadView read={useSavedList(listUnknownDevices)}>
        {(devices) => devices.length > 0 && <UnknownList devices={devices} onAdded={setAdded} />}
      </ReadView>
      {added.length > 0 && <ApplyTemplateDialog devices={added} onClose={() => setAdded([])} />}
    </>
  );
}
