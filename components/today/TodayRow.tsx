import { clamp, compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { positionOf } from '@/domain/devices/view';
import { formatSiteClock } from '@/domain/graphs/timeAxis';
import { MINUTE } from '@/domain/time';
import type { TodayItem } from '@/domain/today/calls';
import { WORDINGS } from '@/domain/today/describe';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useDistanceTo } from '@/hooks/useOwnPosition';
import { usePalette } from '@/hooks/useTheme';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TrendLine } from './TrendLine';
import { useTodayItem, type ShownItem } from './useTodayItem';

export interface TodayRowProps {
  item: TodayItem;
  showSite?: boolean;
  /** Its field has other probes, so the device is named too. */
  sharesArea?: boolean;
  /** Shows a tick box for the day's round. */
  onCheck?(deviceName: string): void;
  /** In place of opening the channel's graph. */
  onOpen?(deviceId: string): void;
}

function RangeBar({ percent, colour }: { percent: number; colour: string }): ReactNode {
  return (
    <View style={[styles.bar, { backgroundColor: usePalette().border }]}>
      <View style={[styles.bar, { width: `${clamp(percent, 2, 100)}%`, backgroundColor: colour }]} />
    </View>
  );
}

function Place({ item, shown, showSite, sharesArea, onOpen }: TodayRowProps & { shown: ShownItem }): ReactNode {
  const { device, channel, site, figure, status, facts, tone } = shown;
  const { style } = item.marks;
  const { navigate } = useAppNavigation();
  const palette = usePalette();
  const now = useNow(MINUTE);
  const field = useEntity('areas', style === 'soil' ? item.area_id : null);
  const distance = useDistanceTo(positionOf(device, undefined, site));
  // "Block 4 north" names its field already.
  const isNamedAfterField = !!field && sharesArea && device.name.startsWith(`${field.name} `);
  const isOneOfSeveralDepths =
    style === 'soil' && device.channels.filter(({ quantity }) => quantity === channel.quantity).length > 1;
  const asides = compact([
    field && (sharesArea && !isNamedAfterField ? device.name : field.purpose),
    (style === 'limits' || isOneOfSeveralDepths) && channel.label,
    showSite && site.name !== device.name && site.name,
    WORDINGS[style].isRound && distance,
  ]);
  const checked = item.checked_at && `checked ${formatSiteClock(Date.parse(item.checked_at), site.timezone, now)}`;
  const openGraph = (): void =>
    navigate('DeviceDetail', { id: device.id, channelId: item.channel_id, range: style === 'soil' ? '30d' : '7d' });
  return (
    <Touchable style={styles.place} onPress={onOpen ? () => onOpen(device.id) : openGraph}>
      <Row>
        <Text numberOfLines={2} style={styles.name}>
          {field && !isNamedAfterField ? field.name : device.name}{' '}
          <Text variant="caption" colour="muted">
            {asides.join(' · ')}
          </Text>
        </Text>
        {item.trend.length > 0 && <TrendLine item={item} colour={tone} />}
        <Text
          variant="value"
          colour={tone === 'muted' && item.standing !== 'stale' ? 'text' : tone}
          style={styles.figure}
        >
          {figure}
        </Text>
      </Row>
      <Row wrap style={styles.outlook}>
        <Text variant="small" colour={tone}>
          {status}
        </Text>
        <Text variant="caption" colour="muted">
          {compact([...facts, checked]).join(' · ')}
        </Text>
      </Row>
      {item.percent !== null && <RangeBar percent={item.percent} colour={palette[tone]} />}
    </Touchable>
  );
}

/** A field, tank, river or machine: where it stands between its marks, and when it will need something. */
export function TodayRow(props: TodayRowProps): ReactNode {
  const { item, onCheck } = props;
  const shown = useTodayItem(item);
  if (!shown) return null;
  const isChecked = item.checked_at !== null;
  return (
    <Row gap="none">
      {onCheck && (
        <Touchable
          role="checkbox"
          aria-label={`Checked ${shown.device.name}`}
          aria-checked={isChecked}
          onPress={() => onCheck(shown.device.name)}
          style={styles.tick}
        >
          <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={26} colour={isChecked ? 'ok' : 'muted'} />
        </Touchable>
      )}
      <Place {...props} shown={shown} />
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, paddingHorizontal: SPACE.m, paddingTop: SPACE.s, paddingBottom: SPACE.m },
  name: { flex: 1 },
  outlook: { alignItems: 'baseline', rowGap: 0, marginBottom: SPACE.s },
  tick: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.xs,
    marginRight: -SPACE.s,
  },
  figure: { minWidth: 48, textAlign: 'right', fontSize: 16 },
  bar: { height: 6, borderRadius: 3 },
});
