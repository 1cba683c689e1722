import { mapValues } from 'es-toolkit';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Position } from '@/domain/devices/view';
import type { TileAddress } from '@/domain/layers/schemas';
import { currentLocale } from '@/domain/locale';
import { useIsLive, useUnits } from '@/hooks/useSession';
import { usePalette, useThemeName } from '@/hooks/useTheme';
import { useValuesOnScreen } from '@/hooks/useValuesOnScreen';
import { DEFAULT_OPTIONS } from '@/map/protocol';
import type { CameraMove, InSight, MapOptions, MapTarget, MapView, PageEvent, Sketch } from '@/map/protocol';

import type { FrameHandle } from './frame';
import { MapFrame } from './MapFrame';
import { PageLink } from './pageLink';
import type { MapSource } from './source';

/** Moves may be asked for at any time, also before the page has started. They keep clear of the insets. */
export interface MapHandle {
  flyTo(target: MapTarget): void;
  /** Without targets, everything that is shown. */
  fit(targets?: MapTarget[]): void;
  /** A view with bounds is fitted to this screen. */
  setView(view: MapView): void;
  zoomBy(levels: number): void;
}

export interface MapCanvasProps extends Partial<Omit<MapOptions, 'theme' | 'units' | 'locale'>> {
  ref?: Ref<MapHandle>;
  label?: string;
  source?: MapSource;
  /** Without one, the map opens on everything that is shown. */
  initialView?: MapView | null;
  style?: StyleProp<ViewStyle>;
  /** Gives a tile of one of the `layers`, or a plan's image, as base64. */
  loadLayerFile?(layerId: string, tile: TileAddress | null): Promise<string | null>;
  onViewChange?(view: MapView): void;
  onInSight?(inSight: InSight): void;
  onTap?(target: MapTarget | null, position: Position): void;
  onList?(targets: MapTarget[]): void;
  onLongPress?(position: Position, siteId: string | null): void;
  onMove?(target: MapTarget, position: Position): void;
  onMarkerMove?(position: Position): void;
  onSketch?(sketch: Sketch): void;
}

export function MapCanvas({ ref, label = 'Map', source, initialView, style, ...props }: MapCanvasProps): ReactNode {
  const frame = useRef<FrameHandle>(null);
  const [link] = useState(() => new PageLink(initialView ? { to: 'view', view: initialView } : { to: 'fit' }));
  const defaults = {
    ...DEFAULT_OPTIONS,
    theme: useThemeName(),
    units: useUnits(),
    locale: currentLocale(),
    live: useIsLive(),
  };
  const given: Partial<MapOptions> = props;
  const options = mapValues(defaults, (fallback, name) => given[name] ?? fallback) as MapOptions;

  useEffect(() => link.setOptions(options));
  useEffect(() => {
    link.setSource(source);
    return () => link.setSource(undefined);
  }, [link, source]);
  useValuesOnScreen(source?.valuesShown);

  // A move waits for the render that it came with, whose filters and insets decide where it ends.
  const [move, setMove] = useState<CameraMove>();
  useEffect(() => void (move && queueMicrotask(() => link.move(move, true))), [link, move]);
  useImperativeHandle(
    ref,
    () => ({
      flyTo: (target) => setMove({ to: 'fit', targets: [target] }),
      fit: (targets) => setMove({ to: 'fit', targets }),
      setView: (view) => setMove(view.bounds ? { to: 'bounds', bounds: view.bounds } : { to: 'view', view }),
      zoomBy: (by) => setMove({ to: 'zoom', by }),
    }),
    [],
  );

  function receive(event: PageEvent): void {
    switch (event.type) {
      case 'ready':
        return link.pageStarted((message) => frame.current?.post(message));
      case 'view':
        link.viewChanged(event.view);
        return props.onViewChange?.(event.view);
      case 'inSight':
        source?.watch?.(event.deviceIds);
        return props.onInSight?.(event);
      case 'tap':
        return props.onTap?.(event.target, event.position);
      case 'list':
        return props.onList?.(event.targets);
      case 'longPress':
        return props.onLongPress?.(event.position, event.siteId);
      case 'moved':
        return props.onMove?.(event.target, event.position);
      case 'markerMoved':
        return props.onMarkerMove?.(event.position);
      case 'sketch':
        return props.onSketch?.(event.sketch);
      case 'needFile':
        return void props
          .loadLayerFile?.(event.layerId, event.tile)
          .then((base64) => link.send({ type: 'file', request: event.request, base64 }));
    }
  }

  return (
    <View style={[styles.map, { backgroundColor: usePalette().background }, style]}>
      <MapFrame
        ref={frame}
        label={label}
        interactive={options.gestures !== 'none'}
        onMessage={(message) => receive(JSON.parse(message) as PageEvent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, overflow: 'hidden' } });
