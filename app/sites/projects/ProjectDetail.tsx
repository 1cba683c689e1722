import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { LiveList } from '@/components/LiveList';
import { AsOf, MissingScreen } from '@/components/ReadView';
import { useSiteLeads, useToday } from '@/components/today/useToday';
import { Button, IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Menu } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { Status } from '@/domain/devices/status';
import { countOf } from '@/domain/measures/format';
import { worstFirst } from '@/domain/sites/listing';
import type { Project } from '@/domain/sites/schemas';
import { appearsInToday } from '@/domain/today/items';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useIsPending, useListing } from '@/hooks/useEstate';
import { useRollups } from '@/hooks/useRollups';
import { useHasRole, useUnits } from '@/hooks/useSession';
import { removeProject } from '@/store/writes/sites';

import { SiteCard, sizeOf } from '../list/SiteCard';
import { DeleteDialog } from '../shared/DeleteDialog';
import { DetailFrame } from '../shared/DetailFrame';
import { HealthSummary } from '../shared/HealthSummary';
import { useShowOnMap } from '../shared/opening';
import { TodayView } from '../shared/TodayView';

const TABS = [
  { value: 'today', label: 'Today' },
  { value: 'sites', label: 'Sites' },
];

function ProjectToday({ id }: { id: string }): ReactNode {
  return <TodayView today={useToday('project', id)} />;
}

function ProjectContent({ project }: { project: Project }): ReactNode {
  const { id, name } = project;
  const navigation = useAppNavigation();
  const showOnMap = useShowOnMap();
  const isAdmin = useHasRole('admin');
  const { all } = useListing('sites');
  const counted = useRollups();
  const [status, setStatus] = useState<Status>();
  const [deleting, setDeleting] = useState(false);
  const sites = useMemo(() => all.filter((site) => site.project_id === id), [all, id]);
  const shown = useMemo(() => {
    const ordered = worstFirst(sites, (site) => counted.rollups.site(site.id).counts);
    return status ? ordered.filter((site) => counted.rollups.site(site.id).counts[status] > 0) : ordered;
  }, [sites, counted, status]);
  const [tab, setTab] = useState(() =>
    sites.some((site) => counted.rollups.site(site.id).devices.some(appearsInToday)) ? 'today' : 'sites',
  );
  const leads = useSiteLeads();
  const { counts } = counted.rollups.project(id);
  const facts = [
    countOf(sites.length, 'site'),
    sizeOf(sites, useUnits()),
    countOf(counts.total, 'device'),
    useIsPending(id) && 'pending',
  ];
  const openSite = useCallback((siteId: string) => navigation.navigate('SiteDetail', { id: siteId }), [navigation]);
  function filterBy(chosen: Status | undefined): void {
    setStatus(chosen);
    setTab('sites');
  }
  const edit = (): void => navigation.navigate('ProjectEditor', { id });

  const actions = isAdmin && (
    <>
      <IconButton icon="pencil" label="Edit project" onPress={edit} />
      <Menu
        label="Project actions"
        actions={[{ label: 'Delete project', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) }]}
      />
    </>
  );
  const header = (
    <Column style={{ paddingBottom: SPACE.l }}>
      <Text variant="small" colour="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <AsOf />
      <HealthSummary counts={counts} status={status} onChange={filterBy} />
      {sites.length > 0 && (
        <Button kind="secondary" icon="map-outline" label="Show on map" onPress={() => showOnMap({ projectId: id })} />
      )}
      <Segmented<string> label="About the project" options={TABS} value={tab} onChange={setTab} />
      {tab === 'today' && <ProjectToday id={id} />}
    </Column>
  );
  const nothing = status ? (
    <EmptyState icon="filter-variant" title="No site has this status" text="Tap its count again to see them all." />
  ) : (
    <EmptyState
      icon="folder-outline"
      title="No sites in this project"
      text={isAdmin ? 'Choose the sites that belong to it.' : 'An admin can add sites to it.'}
    >
      {isAdmin && <Button kind="secondary" label="Choose sites" onPress={edit} />}
    </EmptyState>
  );
  return (
    <DetailFrame title={name} actions={actions}>
      <LiveList
        data={tab === 'today' ? [] : shown}
        keyExtractor={(site) => site.id}
        renderItem={({ item }) => <SiteCard site={item} lead={leads.get(item.id)} onOpen={openSite} />}
        ListHeaderComponent={header}
        ListEmptyComponent={tab === 'today' ? null : nothing}
      />
      {deleting && (
        <DeleteDialog
          name={name}
          message="Its sites and their devices stay. A group that filters on it loses those members, and they lose that group's rules."
          onDelete={() => removeProject(project)}
          onClose={() => setDeleting(false)}
        />
      )}
    </DetailFrame>
  );
}

export function ProjectDetail({ id }: { id: string }): ReactNode {
  const project = useEntity('projects', id);
  return project ? <ProjectContent key={id} project={project} /> : <MissingScreen thing="Project" />;
}

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  return <ProjectDetail id={route.params.id} />;
}
