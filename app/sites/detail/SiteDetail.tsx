import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AlertDialogHost } from '@/components/alerts/AlertActions';
import { LiveList } from '@/components/LiveList';
import { AsOf, MissingScreen, ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import type { Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { rollups } from '@/store/estate/rollups';

import { DetailFrame } from '../shared/DetailFrame';
import { useShowOnMap } from '../shared/opening';
import { SiteActions } from './SiteActions';
import { SiteMap } from './SiteMap';
import { SiteRowView } from './SiteRowView';
import { SiteSummary } from './SiteSummary';
import { SiteToday } from './SiteToday';
import { SITE_TABS, useSiteTab, type SiteTab } from './useSiteTab';

const SEARCH_FROM = 25;

function NoDevicesHere({ site }: { site: Site }): ReactNode {
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  if (!useMayManage({ site_id: site.id }))
    return (
      <EmptyState icon="access-point" title="No devices here yet" text="They appear as soon as an admin adds them." />
    );
  return (
    <EmptyState
      icon="access-point"
      title="No devices here yet"
      text="Add one to get its device key. Key figures appear with its first reading."
    >
      <Row wrap style={styles.firstSteps}>
        <Button
          icon="plus"
          label="Add device"
          onPress={() => navigation.navigate('DeviceEditor', { siteId: site.id })}
        />
        <Button
          kind="secondary"
          label={`Draw a ${USES[site.use].areaWord}`}
          onPress={() => showOnMap({ drawAreaIn: site.id })}
        />
      </Row>
    </EmptyState>
  );
}

function SiteContent({ site }: { site: Site }): ReactNode {
  const deviceCount = rollups.site(site.id).counts.total;
  const [tab, setTab] = useState<SiteTab>(deviceCount > 0 ? 'today' : 'devices');
  const [search, setSearch] = useState('');
  const { rows, activity, showEarlier } = useSiteTab(site, tab, search);

  const header = (
    <Column style={rows[0]?.type === 'area' ? styles.aboveHeading : styles.aboveCards}>
      <Segmented<SiteTab> label="About the site" options={SITE_TABS} value={tab} onChange={setTab} />
      {tab === 'today' && <SiteToday site={site} onTab={setTab} />}
      {tab === 'devices' && <SiteMap siteId={site.id} />}
      {(tab === 'today' || tab === 'devices') && <SiteSummary site={site} />}
      {tab === 'devices' && deviceCount === 0 && <NoDevicesHere site={site} />}
      {tab === 'devices' && (rows.length >= SEARCH_FROM || !!search) && (
        <SearchField label="Search this site" value={search} onChange={setSearch} />
      )}
      {tab === 'activity' && rows.length > 0 && <AsOf read={activity} />}
    </Column>
  );
  const whenEmpty: Record<SiteTab, ReactElement | null> = {
    today: null,
    devices: search ? (
      <EmptyState
        icon="magnify"
        title="Nothing matches"
        text={`Search by device, tag or ${USES[site.use].areaWord}.`}
      />
    ) : null,
    alerts: <EmptyState icon="check-circle" tone="ok" title="All clear" text="No alert is open at this site." />,
    activity: (
      <ReadView read={activity}>
        {() => <EmptyState icon="history" title="Nothing yet" text="Changes of status are listed here for 30 days." />}
      </ReadView>
    ),
  };
  return (
    <DetailFrame title={site.name} actions={<SiteActions site={site} />}>
      <AlertDialogHost>
        <LiveList
          data={rows}
          keyExtractor={({ id }) => id}
          getItemType={({ type }) => type}
          renderItem={({ item }) => <SiteRowView row={item} />}
          ListHeaderComponent={header}
          ListEmptyComponent={whenEmpty[tab]}
          ListFooterComponent={showEarlier && <Button kind="quiet" label="Show earlier" onPress={showEarlier} />}
        />
      </AlertDialogHost>
    </DetailFrame>
  );
}

export function SiteDetail({ id }: { id: string }): ReactNode {
  const site = useEntity('sites', id);
  return site ? <SiteContent key={id} site={site} /> : <MissingScreen thing="Site" />;
}

export function SiteDetailScreen({ route }: ScreenProps<'SiteDetail'>): ReactNode {
  return <SiteDetail id={route.params.id} />;
}

const styles = StyleSheet.create({
  firstSteps: { justifyContent: 'center' },
  aboveHeading: { paddingBottom: SPACE.xs },
  aboveCards: { paddingBottom: SPACE.m },
});
