import { useState } from 'react';

import { emptySketch, sketchOf } from '@/components/map/sketch';
import type { ScreenParams } from '@/constants/screens';
import type { Area, Site } from '@/domain/sites/schemas';
import { useEntity } from '@/hooks/useEstate';
import type { Sketch } from '@/map/protocol';

import { useMayManage } from '../../devices/useMayManage';

export interface Drawing {
  site: Site;
  /** The area being reshaped. Absent for a new one. */
  area: Area | undefined;
  sketch: Sketch;
  change(sketch: Sketch): void;
  /** Absent until something has been drawn. */
  undo: (() => void) | undefined;
}

/** The area that the route asks to have drawn or reshaped, with every step kept for Undo. */
export function useDrawing(params: ScreenParams['Map']): Drawing | undefined {
  const site = useEntity('sites', params?.drawAreaIn);
  const area = useEntity('areas', params?.areaId);
  const mayManage = useMayManage(site && { site_id: site.id });
  const [drawn, setDrawn] = useState({ params, steps: [] as Sketch[] });
  if (!site || !mayManage) return undefined;
  const steps = drawn.params === params ? drawn.steps : [];
  return {
    site,
    area,
    sketch: steps.at(-1) ?? (area ? sketchOf(area) : emptySketch('polygon')),
    change: (sketch) => setDrawn({ params, steps: [...steps, sketch] }),
    undo: steps.length > 0 ? () => setDrawn({ params, steps: steps.slice(0, -1) }) : undefined,
  };
}
