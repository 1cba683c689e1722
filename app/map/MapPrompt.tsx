import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { NoSitesGiven } from '@/components/NoSitesGiven';
import { EstatePlaceholder } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstateLoaded } from '@/hooks/useEstate';
import { useHasRole } from '@/hooks/useSession';

import { MapCard } from './MapCard';
import { MOST_COVERED_AT_REST } from './sheets/Sheet';

function NoSites(): ReactNode {
  const navigation = useAppNavigation();
  if (!useHasRole('admin')) return <NoSitesGiven />;
  return (
    <EmptyState
      icon="map-marker-plus"
      title="Add your first site"
      text="A site is a farm, a plant or any place with devices. It appears here with their live status."
    >
      <Row wrap style={styles.buttons}>
        <Button fill icon="plus" label="Add site" onPress={() => navigation.navigate('SiteEditor')} />
        <Button fill kind="secondary" label="Import a file" onPress={() => navigation.navigate('Import')} />
      </Row>
    </EmptyState>
  );
}

/** What the map says while it has no sites to show. */
export function MapPrompt(): ReactNode {
  return (
    <MapCard flush style={{ maxHeight: MOST_COVERED_AT_REST * useWindowDimensions().height }}>
      <ScrollView>{useEstateLoaded() ? <NoSites /> : <EstatePlaceholder />}</ScrollView>
    </MapCard>
  );
}

const styles = StyleSheet.create({ buttons: { alignSelf: 'stretch' } });
