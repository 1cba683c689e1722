import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HealthBar, HealthLabel } from '@/components/HealthBar';
import { KeyFigures } from '@/components/KeyFigures';
import { TodayList } from '@/components/today/TodayList';
import { useToday } from '@/components/today/useToday';
import { Button } from '@/components/ui/Button';
import type { MenuActions } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { IconTile } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { countOf, formatHectares } from '@/domain/measures/format';
import type { Area, Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEstate, useIsPending } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useNow } from '@/hooks/useNow';
import { useDistanceTo } from '@/hooks/useOwnPosition';
import { useRollups } from '@/hooks/useRollups';
import { useUnits } from '@/hooks/useSession';
import { overviewOfDevices } from '@/store/map/overview';

import { useProblemRows } from '../attention/useProblemRows';
import { DetailSheet, type SheetActions } from './DetailSheet';
import { DirectionsButton } from './DirectionsButton';
import { SiteWeather } from './SiteWeather';

const MOST_PROBLEMS = 12;
/** Leaves most of a phone's map to the place itself. */
const PEEK_HEIGHT = 250;

interface Place {
  site: Site;
  /** Set when the sheet is about this part of the site. */
  area: Area | undefined;
}

function usePlaceRollup({ site, area }: Place) {
  const { rollups } = useRollups();
  return area ? rollups.area(area.id) : rollups.site(site.id);
}

function Health(place: Place): ReactNode {
  const { counts } = usePlaceRollup(place);
  return (
    <Column gap="s">
      <Row style={styles.apart}>
        <Text variant="small" colour="muted">
          {counts.total > 0 ? countOf(counts.total, 'device') : 'No devices here yet'}
        </Text>
        <HealthLabel counts={counts} />
      </Row>
      <HealthBar counts={counts} />
    </Column>
  );
}

function Problems({ onShow, ...place }: Place & Pick<SheetActions, 'onShow'>): ReactNode {
  useEstate('alerts');
  const { problems } = overviewOfDevices(usePlaceRollup(place).members, useNow());
  const { rows, renderRow } = useProblemRows(problems, { onShow });
  if (rows.length === 0) return null;
  return (
    <View style={styles.edgeToEdge}>
      {rows.slice(0, MOST_PROBLEMS).map(renderRow)}
      {rows.length > MOST_PROBLEMS && (
        <Text variant="caption" colour="muted" style={styles.more}>
          And {countOf(rows.length - MOST_PROBLEMS, 'more problem')}, listed in Site detail
        </Text>
      )}
    </View>
  );
}

export function PlaceSheet({ site, area, onShow, onMove, onDraw, onClose }: Place & SheetActions): ReactNode {
  const { navigate } = useAppNavigation();
  const units = useUnits();
  const distance = useDistanceTo(site);
  const today = useToday('site', site.id, area?.id);
  const use = USES[site.use];
  const facts = area
    ? [site.name, area.purpose, formatHectares(area.hectares, units)]
    : [use.label, site.location_label, distance];
  const remarks = [site.shared_by && `Shared by ${site.shared_by}`, useIsPending((area ?? site).id) && 'pending'];
  const edits: MenuActions = area
    ? [
        { label: 'Reshape', icon: 'vector-polygon', onPress: () => onDraw('area', site.id, area.id) },
        { label: 'Edit area', icon: 'pencil', onPress: () => navigate('AreaEditor', { id: area.id }) },
      ]
    : [
        { label: 'Add device', icon: 'plus', onPress: () => navigate('DeviceEditor', { siteId: site.id }) },
        { label: 'Draw an area', icon: 'vector-polygon', onPress: () => onDraw('area', site.id) },
        { label: 'Draw a line', icon: 'vector-polyline', onPress: () => onDraw('line', site.id) },
        { label: 'Move site', icon: 'cursor-move', onPress: onMove },
        { label: 'Edit site', icon: 'pencil', onPress: () => navigate('SiteEditor', { id: site.id }) },
      ];
  return (
    <DetailSheet
      title={(area ?? site).name}
      detail={[...facts, ...remarks].filter(Boolean).join(' · ')}
      leading={<IconTile name={area ? 'vector-polygon' : use.icon} />}
      actions={useMayManage({ site_id: site.id }) ? edits : []}
      peekHeight={PEEK_HEIGHT}
      onClose={onClose}
    >
      <Health site={site} area={area} />
      <TodayList bare today={today} atFirst={3} onOpen={(id) => onShow({ kind: 'device', id })} />
      <KeyFigures sunken siteId={site.id} areaId={area?.id} />
      <SiteWeather siteId={site.id} />
      <Row wrap>
        {area ? (
          <Button
            fill
            kind="secondary"
            icon="map-marker-radius"
            label="Whole site"
            onPress={() => onShow({ kind: 'site', id: site.id })}
          />
        ) : (
          <DirectionsButton position={site} />
        )}
        <Button
          fill
          kind="secondary"
          icon="format-list-bulleted"
          label="Site detail"
          onPress={() => navigate('SiteDetail', { id: site.id })}
        />
      </Row>
      <Problems site={site} area={area} onShow={onShow} />
    </DetailSheet>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  edgeToEdge: { marginHorizontal: -SPACE.l },
  more: { paddingHorizontal: SPACE.l },
});
