import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { formatBytes, type Layer } from '@/domain/layers/schemas';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useEstate } from '@/hooks/useEstate';
import { useAppSelector } from '@/hooks/useStore';
import {
  downloadSite,
  offlinePlanFor,
  readOfflineSites,
  recordOfflineSite,
  shortfallOf,
  type OfflineSite,
} from '@/store/layers/offline';
import { selectOwner } from '@/store/selectors';

import { useSiteOptions } from '../options';
import { Button, IconButton } from '../ui/Button';
import { Card, Row } from '../ui/Layout';
import { ListRow, SectionHeader } from '../ui/ListRow';
import { PickerDialog } from '../ui/Select';
import { Progress } from '../ui/States';

/** Which sites have their tiles and plans on this device. `siteId` is the one to offer first. */
export function KeepOffline({ layers, siteId }: { layers: Layer[]; siteId?: string }): ReactNode {
  const owner = useAppSelector(selectOwner);
  const estate = useEstate('sites', 'areas', 'lines', 'devices');
  const options = useSiteOptions();
  const [offlineSites, setOfflineSites] = useState<Record<string, OfflineSite>>({});
  const [choosing, setChoosing] = useState(false);
  const [fraction, setFraction] = useState<number>();

  const [setOffline, busy] = useAction(async (id: string, wanted: boolean) => {
    const site = estate.sites.get(id);
    setFraction(undefined);
    if (!owner) return;
    if (!wanted || !site) return recordOfflineSite(owner, id, null);
    const plan = offlinePlanFor(site, layers);
    if (plan.layers.length === 0) throw new Error(`No layer covers ${site.name}, so there is nothing to keep.`);
    await downloadSite(owner, id, plan, (done) => setFraction(Math.round(done * 50) / 50));
  });
  useEffect(() => void (owner && !busy && readOfflineSites(owner).then(setOfflineSites)), [owner, busy]);

  const rows = useMemo(
    () =>
      Object.entries(offlineSites).map(([id, stored]) => {
        const site = estate.sites.get(id);
        const problem = site ? shortfallOf(stored, offlinePlanFor(site, layers)) : 'No longer needed';
        const detail = problem ?? `${countOf(stored.layers.length, 'layer')} · ${formatBytes(stored.bytes ?? 0)}`;
        return { id, name: site?.name ?? 'A deleted site', detail, canUpdate: site && problem !== undefined };
      }),
    [offlineSites, estate, layers],
  );
  const offered = siteId && !(siteId in offlineSites) ? estate.sites.get(siteId) : undefined;

  if (layers.length + rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Kept offline" detail={rows.length === 0 ? 'Layers need a signal until kept' : undefined} />
      {rows.length > 0 && (
        <Card flush>
          {rows.map(({ id, name, detail, canUpdate }) => (
            <ListRow
              key={id}
              icon={canUpdate ? 'cloud-alert-outline' : 'cloud-check-outline'}
              title={name}
              detail={detail}
              trailing={
                <Row gap="none">
                  {canUpdate && (
                    <IconButton
                      icon="refresh"
                      label={`Update ${name}`}
                      disabled={busy}
                      onPress={() => setOffline(id, true)}
                    />
                  )}
                  <IconButton
                    icon="close"
                    colour="muted"
                    label={`Stop keeping ${name}`}
                    disabled={busy}
                    onPress={() => setOffline(id, false)}
                  />
                </Row>
              }
            />
          ))}
        </Card>
      )}
      {busy ? (
        <View style={styles.progress}>
          <Progress label="Updating what this device keeps" fraction={fraction} />
        </View>
      ) : (
        <Button
          kind="secondary"
          icon="cloud-download-outline"
          label={offered ? `Keep ${offered.name} offline` : 'Keep a site offline'}
          onPress={() => (offered ? setOffline(offered.id, true) : setChoosing(true))}
        />
      )}
      {choosing && (
        <PickerDialog
          title="Keep a site offline"
          options={options}
          selected={[]}
          onPick={(id) => void setOffline(id, true)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: SPACE.xs } });
