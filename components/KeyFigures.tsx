import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { SEVERITY_TONES } from '@/domain/alerts/schemas';
import { latestOf } from '@/domain/devices/view';
import { compassPoint } from '@/domain/measures/compass';
import { getFigures, type Figure } from '@/domain/sites/figures/calls';
import { figureRemarks, figureText, leadOf } from '@/domain/sites/figures/describe';
import { FIGURES, type FigureId } from '@/domain/sites/figures/specs';
import { isDirection } from '@/domain/sums/sums';
import { MINUTE } from '@/domain/time';
import { useEntity, useIsPending, useOpenAlerts } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useUnits } from '@/hooks/useSession';
import { useSiteChanges } from '@/hooks/useSiteChanges';
import { usePalette, useThemeName } from '@/hooks/useTheme';

import { FigureSources } from './FigureSources';
import { AsOf } from './ReadView';
import { Column, Row } from './ui/Layout';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

interface KeyFiguresProps {
  siteId: string;
  areaId?: string;
  /** For use on a card, where the tiles take the colour of the ground. */
  sunken?: boolean;
  /** Shown while nothing measures a figure. */
  whenNone?: ReactNode;
  part?: 'season';
  heading?: ReactNode;
}

function useWindDirection(deviceId: string | undefined): string[] {
  const [device, state] = [useEntity('devices', deviceId), useEntity('states', deviceId)];
  const now = useNow(MINUTE);
  const vane = device?.channels.find(isDirection);
  const latest = device && state && vane && latestOf(device, state, vane, now);
  return latest && !latest.stale ? [`From ${compassPoint(latest.value)}`] : [];
}

function FigureTile({ figure, sunken, onPress }: { figure: Figure; sunken?: boolean; onPress(): void }): ReactNode {
  const palette = usePalette();
  const units = useUnits();
  const lead = leadOf(figure);
  const alert = useOpenAlerts(lead?.device_id ?? '').find((open) => open.channel_id === lead?.channel_id);
  const { label, quantities } = FIGURES[figure.id];
  const text = figureText(figure, units);
  const remarks = [
    ...useWindDirection(figure.id === 'wind' ? lead?.device_id : undefined),
    ...figureRemarks(figure, units),
  ];
  const ground = sunken ? palette.background : palette.card;
  const plain = figure.value === null ? 'muted' : 'text';
  return (
    <Touchable
      aria-label={[`${label}: ${text}`, ...remarks].join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        { backgroundColor: ground, borderColor: useThemeName() === 'light' ? palette.border : ground },
      ]}
    >
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text variant="figure" colour={alert && quantities.length > 0 ? SEVERITY_TONES[alert.severity] : plain}>
        {text}
      </Text>
      {remarks.length > 0 && (
        <Text variant="caption" colour="muted">
          {remarks.join('\n')}
        </Text>
      )}
    </Touchable>
  );
}

/** The key figures of a site's use, or of one of its areas. */
export function KeyFigures({ siteId, areaId, sunken, whenNone, part, heading }: KeyFiguresProps): ReactNode {
  const read = useRead(getFigures, { params: { id: siteId }, query: { area_id: areaId, part } }, { cache: true });
  const pending = useIsPending(areaId ?? siteId);
  const [openId, setOpenId] = useState<FigureId>();
  // A season takes long to add up, and one more reading hardly changes it.
  useSiteChanges(part ? undefined : siteId, read.reload);
  // A newer server may know figures that this app does not.
  const figures = read.data?.figures.filter(({ id }) => id in FIGURES) ?? [];
  const open = useIsFocused() && figures.find(({ id }) => id === openId);
  if (!read.data && read.failure && read.failure.status !== 404 && !pending && !part) {
    return (
      <Text variant="caption" colour="muted">
        Key figures will appear when the server can be reached.
      </Text>
    );
  }
  if (figures.length === 0) return read.data && whenNone;
  return (
    <Column gap="s">
      {heading}
      <Row wrap style={styles.tiles}>
        {figures.map((figure) => (
          <FigureTile key={figure.id} figure={figure} sunken={sunken} onPress={() => setOpenId(figure.id)} />
        ))}
      </Row>
      <AsOf read={read} />
      {open && <FigureSources siteId={siteId} areaId={areaId} summary={open} onClose={() => setOpenId(undefined)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 100,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
});
