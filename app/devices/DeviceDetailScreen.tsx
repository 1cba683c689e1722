import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AlertCard } from '@/components/AlertCard';
import { DeviceTrends } from '@/components/graphs/DeviceTrends';
import { MissingScreen } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ValueTiles } from '@/components/ValueTile';
import { rangeIn, rangeParams } from '@/domain/graphs/ranges';
import { PLOT_DEFAULTS } from '@/domain/graphs/schemas';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity, useOpenAlerts } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useIsWide } from '@/hooks/useTheme';

import { DeviceRules } from '../alerts/DeviceRules';
import { CalculatedChannels } from './calculations/CalculatedChannels';
import { DeviceActions } from './DeviceActions';
import { DeviceCorrections } from './DeviceCorrections';
import { DeviceFacts } from './DeviceFacts';
import { DeviceStanding } from './DeviceStanding';
import { LastMessagePanel } from './LastMessagePanel';
import { MatchFieldsNotice } from './MatchFieldsNotice';

export function DeviceDetailScreen({ navigation, route }: ScreenProps<'DeviceDetail'>): ReactNode {
  const { id, channelId } = route.params;
  const [range, setRange] = useState(rangeIn(route.params) ?? PLOT_DEFAULTS.range);
  const device = useEntity('devices', id);
  const site = useEntity('sites', device?.site_id);
  const alerts = useOpenAlerts(id);
  const mayManage = useMayManage(device);
  const wide = useIsWide();
  if (!device || !site) return <MissingScreen thing="Device" />;

  const showOnMap = (): void => navigation.navigate('MapTab', { screen: 'Map', params: { deviceId: id }, pop: true });
  const present = (
    <>
      <DeviceStanding device={device} site={site} />
      <MatchFieldsNotice device={device} />
      {alerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      <ValueTiles device={device} atFirst={wide ? Infinity : undefined} />
      <Row wrap>
        {!device.archived && <Button fill kind="secondary" icon="map-marker" label="Show on map" onPress={showOnMap} />}
        <Button
          fill
          kind="secondary"
          icon="download"
          label="Export"
          onPress={() => navigation.navigate('Export', { deviceId: id, ...rangeParams(range) })}
        />
      </Row>
    </>
  );
  const history = (
    <>
      <DeviceTrends key={channelId ?? id} device={device} channelId={channelId} range={range} onRange={setRange} />
      <DeviceRules deviceId={id} />
      <DeviceCorrections device={device} site={site} />
    </>
  );
  const setUp = (
    <>
      <CalculatedChannels device={device} mayManage={mayManage} />
      <LastMessagePanel device={device} />
      <DeviceFacts device={device} site={site} />
    </>
  );
  return (
    <Screen broad={wide} title={device.name} actions={mayManage && <DeviceActions device={device} />}>
      <Row gap="xl" style={styles.columns}>
        <Column style={styles.first}>
          {present}
          {!wide && history}
          {setUp}
        </Column>
        {wide && <Column style={styles.second}>{history}</Column>}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' }, first: { flex: 2 }, second: { flex: 3 } });
