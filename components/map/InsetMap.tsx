import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { IconButton } from '../ui/Button';
import { Column } from '../ui/Layout';
import { MapCanvas, type MapCanvasProps, type MapHandle } from './MapCanvas';
import { useMapLayers } from './useMapLayers';

interface InsetMapProps extends MapCanvasProps {
  height: number;
  children?: ReactNode;
}

/** A map in a rounded frame, among other things on a screen. */
export function InsetMap({ ref, height, gestures = 'embedded', children, ...props }: InsetMapProps): ReactNode {
  const map = useRef<MapHandle>(null);
  useImperativeHandle(ref, () => map.current as MapHandle, []);
  return (
    <View style={[styles.frame, { height, borderColor: usePalette().border }]}>
      <MapCanvas ref={map} gestures={gestures} {...useMapLayers()} {...props} />
      {gestures !== 'none' && (
        <Column gap="s" style={styles.zoom}>
          <IconButton raised icon="plus" label="Zoom in" onPress={() => map.current?.zoomBy(2)} />
          <IconButton raised icon="minus" label="Zoom out" onPress={() => map.current?.zoomBy(-2)} />
        </Column>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.medium, borderWidth: 1, overflow: 'hidden' },
  zoom: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});
