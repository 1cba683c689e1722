import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import { FREEZES_WHEN_COVERED } from '@/components/LiveList';
import { MiniMap } from '@/components/map/MiniMap';
import { afterPaint } from '@/components/ui/afterPaint';
import { Card } from '@/components/ui/Layout';
import { useIsWide } from '@/hooks/useTheme';

import { useShowOnMap } from '../shared/opening';

const AFTER_FIRST_PAINT_MS = 50;

/** The map starts once the rest of the screen is drawn, and afresh after a freeze, during which it missed changes. */
export function SiteMap({ siteId }: { siteId: string }): ReactNode {
  const showOnMap = useShowOnMap();
  const height = useIsWide() ? 260 : 170;
  const [starts, setStarts] = useState(0);
  useFocusEffect(
    useCallback(
      () => afterPaint(AFTER_FIRST_PAINT_MS, () => setStarts((count) => (FREEZES_WHEN_COVERED ? count + 1 : 1))),
      [],
    ),
  );
  if (starts === 0) return <Card style={{ height }} />;
  return <MiniMap key={starts} siteId={siteId} height={height} onPress={() => showOnMap({ siteId })} />;
}
