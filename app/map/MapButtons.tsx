import { useFocusEffect } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useCallback, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import type { MapHandle } from '@/components/map/MapCanvas';
import { IconButton } from '@/components/ui/Button';
import { ActionsDialog, type MenuActions } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import type { Position } from '@/domain/devices/view';
import type { SavedView } from '@/domain/map/views';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { useIsWide } from '@/hooks/useTheme';
import { recallMap, rememberMap } from '@/store/map/memory';

import { SavedViewsDialog } from './find/SavedViewsDialog';
import { LayersDialog } from './measure/LayersDialog';

const DISTRICT_ZOOM = 10;

interface MapButtonsProps {
  map: RefObject<MapHandle | null>;
  /** The site last opened, whose layers can be kept offline. */
  siteId: string | undefined;
  /** Absent during a replay or an edit. */
  onReplay: (() => void) | undefined;
  /** Told how far down the buttons reach. */
  onHeight(height: number): void;
}

export function MapButtons({ map, siteId, onReplay, onHeight }: MapButtonsProps): ReactNode {
  const [dialog, setDialog] = useState<'layers' | 'views' | 'tools'>();
  const close = useCallback(() => setDialog(undefined), []);
  // A dialog would stay on top of a screen that it opens.
  useFocusEffect(useCallback(() => close, [close]));
  function openView({ camera, filters, quantity }: SavedView): void {
    rememberMap({ camera, filters, quantity });
    map.current?.setView(camera);
    close();
  }
  const ownPosition = useOwnPosition();
  const wide = useIsWide();
  const showOwnPosition = ({ lat, lon }: Position): void =>
    map.current?.setView({ lat, lon, zoom: Math.max(recallMap().camera?.zoom ?? 0, DISTRICT_ZOOM) });
  const tools = compact<MenuActions[number]>([
    { icon: 'layers', label: 'Layers and colours', onPress: () => setDialog('layers') },
    { icon: 'fit-to-screen-outline', label: 'Fit everything in view', onPress: () => map.current?.fit() },
    !!ownPosition && { icon: 'crosshairs-gps', label: 'Show where I am', onPress: () => showOwnPosition(ownPosition) },
    !!onReplay && { icon: 'history', label: 'Replay', onPress: onReplay },
    !!onReplay && { icon: 'bookmark-outline', label: 'Saved views', onPress: () => setDialog('views') },
    wide && { icon: 'plus', label: 'Zoom in', onPress: () => map.current?.zoomBy(1) },
    wide && { icon: 'minus', label: 'Zoom out', onPress: () => map.current?.zoomBy(-1) },
  ]);

  // The buttons keep to one column at the edge. Those that a short screen has no room for go into a menu.
  const [slots, setSlots] = useState(Infinity);
  const shownCount = tools.length <= slots ? tools.length : Math.max(0, slots - 1);
  useEffect(() => onHeight(Math.min(tools.length, slots) * (TOUCH_TARGET + SPACE.s)), [onHeight, tools.length, slots]);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSlots(Math.floor((layout.height + SPACE.s) / (TOUCH_TARGET + SPACE.s)));
  }
  return (
    <Column gap="s" style={styles.buttons} onLayout={measure}>
      {tools.slice(0, shownCount).map(({ icon, label, onPress }) => (
        <IconButton key={label} raised icon={icon} label={label} onPress={onPress} />
      ))}
      {shownCount < tools.length && (
        <IconButton raised icon="dots-horizontal" label="More map tools" onPress={() => setDialog('tools')} />
      )}
      {dialog === 'tools' && <ActionsDialog title="Map tools" actions={tools.slice(shownCount)} onClose={close} />}
      {dialog === 'layers' && <LayersDialog siteId={siteId} onClose={close} />}
      {dialog === 'views' && <SavedViewsDialog onOpen={openView} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: SPACE.s, right: SPACE.m, bottom: SPACE.xl, pointerEvents: 'box-none' },
});
