import { sumBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/LiveList';
import { NoSitesGiven } from '@/components/NoSitesGiven';
import { AsOf } from '@/components/ReadView';
import { useSiteLeads } from '@/components/today/useToday';
import { Button, IconButton } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import { countOf } from '@/domain/measures/format';
import { arrangeSites, DEFAULT_SITE_VIEW, type SiteSection } from '@/domain/sites/listing';
import type { Site } from '@/domain/sites/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useListing } from '@/hooks/useEstate';
import { useRollups } from '@/hooks/useRollups';
import { useHasRole } from '@/hooks/useSession';

import { SHORT_LIST } from '../shared/NamedList';
import { useOpenFirst, type ListProps } from '../shared/opening';
import { SiteCard } from './SiteCard';
import { SiteViewDialog } from './SiteViewDialog';

function NoSites(): ReactNode {
  const navigation = useAppNavigation();
  if (!useHasRole('admin')) return <NoSitesGiven />;
  return (
    <EmptyState
      icon="map-marker-plus-outline"
      title="No sites yet"
      text="A site is a farm, a river station, a plant, or any other place where you have devices."
    >
      <Button icon="plus" label="Add site" onPress={() => navigation.navigate('SiteEditor')} />
      <Button kind="quiet" label="Import a file" onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}

export function SiteList(list: ListProps): ReactNode {
  const { all, find } = useListing('sites');
  const leads = useSiteLeads();
  const counted = useRollups();
  const [search, setSearch] = useState('');
  const [view, setView] = useState(DEFAULT_SITE_VIEW);
  const [choosing, setChoosing] = useState(false);
  const found = useMemo(() => find(search), [find, search]);
  const sections = useMemo(
    () => arrangeSites(found, counted.projects, view, ({ id }) => counted.rollups.site(id).counts),
    [found, view, counted],
  );
  const rows = useMemo(
    () =>
      sections.flatMap((section): (SiteSection | Site)[] =>
        section.name ? [section, ...section.sites] : section.sites,
      ),
    [sections],
  );
  useOpenFirst(list, sections[0]?.sites[0].id);
  if (all.length === 0) return <NoSites />;

  function row(item: SiteSection | Site): ReactElement {
    if ('id' in item)
      return <SiteCard site={item} lead={leads.get(item.id)} selected={item.id === list.openId} onOpen={list.onOpen} />;
    return (
      <View style={styles.section}>
        <SectionHeader
          title={item.name}
          detail={`${countOf(item.sites.length, 'site')} · ${countOf(item.devices, 'device')}`}
        />
      </View>
    );
  }

  const filtered = view.statuses.length + view.uses.length > 0;
  return (
    <>
      {(all.length > SHORT_LIST || filtered || !!search) && (
        <SearchField
          label={`Search ${countOf(all.length, 'site')}`}
          value={search}
          onChange={setSearch}
          trailing={
            <IconButton
              icon="filter-variant"
              label={filtered ? 'Sort and filter: filters on' : 'Sort and filter'}
              active={filtered}
              onPress={() => setChoosing(true)}
            />
          }
        />
      )}
      <AsOf />
      <LiveList
        data={rows}
        scrollKey={search + JSON.stringify(view)}
        keyExtractor={(item) => ('id' in item ? item.id : `before ${item.sites[0].id}`)}
        getItemType={(item) => ('id' in item ? 'site' : 'section')}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No site matches" text="Search by name, location, project or external id.">
            <Button
              kind="secondary"
              label="Show all sites"
              onPress={() => (setSearch(''), setView({ ...view, statuses: [], uses: [] }))}
            />
          </EmptyState>
        }
      />
      {choosing && (
        <SiteViewDialog
          view={view}
          shownCount={sumBy(sections, ({ sites }) => sites.length)}
          onChange={setView}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACE.s } });
