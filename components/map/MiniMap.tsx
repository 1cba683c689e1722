import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Site } from '@/domain/sites/schemas';

import { Touchable } from '../ui/Touchable';
import { InsetMap } from './InsetMap';
import { useEstateFeed } from './useEstateFeed';

interface MiniMapProps {
  siteId: string;
  onPress(): void;
  height?: number;
}

/** A live picture of one site with its areas and devices. The whole of it is a button. */
export function MiniMap({ siteId, onPress, height = 180 }: MiniMapProps): ReactNode {
  const source = useEstateFeed({ siteFilter: useCallback((site: Site) => site.id === siteId, [siteId]) });
  return (
    <InsetMap key={siteId} label="Site map" source={source} gestures="none" height={height}>
      <Touchable aria-label="Show on the map" onPress={onPress} style={StyleSheet.absoluteFill} />
    </InsetMap>
  );
}
