import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import type { MapHandle } from '@/components/map/MapCanvas';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import type { SavedView } from '@/domain/map/views';
import { useIsWide } from '@/hooks/useTheme';
import { rememberMap } from '@/store/map/memory';

import { SavedViewsDialog } from './find/SavedViewsDialog';
import { LayersDialog } from './measure/LayersDialog';

interface MapButtonsProps {
  map: RefObject<MapHandle | null>;
  /** The site last opened, whose layers can be kept offline. */
  siteId: string | undefined;
  /** Absent during a replay or an edit. */
  onReplay: (() => void) | undefined;
}

export function MapButtons({ map, siteId, onReplay }: MapButtonsProps): ReactNode {
  const [dialog, setDialog] = useState<'layers' | 'views'>();
  const close = useCallback(() => setDialog(undefined), []);
  // A dialog would stay on top of a screen that it opens.
  useFocusEffect(useCallback(() => close, [close]));
  function openView({ camera, filters, quantity }: SavedView): void {
    rememberMap({ camera, filters, quantity });
    map.current?.setView(camera);
    close();
  }
  return (
    <Column gap="s" style={styles.buttons}>
      <IconButton raised icon="layers" label="Layers and colours" onPress={() => setDialog('layers')} />
      <IconButton
        raised
        icon="fit-to-screen-outline"
        label="Fit everything in view"
        onPress={() => map.current?.fit()}
      />
      {onReplay && (
        <>
          <IconButton raised icon="history" label="Replay" onPress={onReplay} />
          <IconButton raised icon="bookmark-outline" label="Saved views" onPress={() => setDialog('views')} />
        </>
      )}
      {useIsWide() && (
        <>
          <IconButton raised icon="plus" label="Zoom in" onPress={() => map.current?.zoomBy(1)} />
          <IconButton raised icon="minus" label="Zoom out" onPress={() => map.current?.zoomBy(-1)} />
        </>
      )}
      {dialog === 'layers' && <LayersDialog siteId={siteId} onClose={close} />}
      {dialog === 'views' && <SavedViewsDialog onOpen={openView} onClose={close} />}
    </Column>
  );
}

// On a short screen the buttons run on into a second column.
const styles = StyleSheet.create({
  buttons: {
    flex: 1,
    alignSelf: 'stretch',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    pointerEvents: 'box-none',
  },
});
