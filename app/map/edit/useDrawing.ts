import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { EMPTY_SKETCHES, sketchOf } from '@/components/map/sketch';
import type { ScreenParams } from '@/constants/screens';
import type { Line } from '@/domain/lines/schemas';
import type { Area, Site } from '@/domain/sites/schemas';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import type { Sketch } from '@/map/protocol';

type Params = ScreenParams['Map'];

export interface Drawing {
  site: Site;
  /** What is being reshaped. Both are absent for something new. */
  area: Area | undefined;
  line: Line | undefined;
  sketch: Sketch;
  change(sketch: Sketch): void;
  /** Absent until something has been drawn. */
  undo: (() => void) | undefined;
  /** Set while a link waits to show something else on the map. It turns that link down. */
  resume: (() => void) | undefined;
  /** Forgets what was drawn, which lets a waiting link through. */
  clear(): void;
}

/**
 * The area or line that the route asks to have drawn or reshaped, with every step kept for Undo. Until an unsaved
 * drawing is cleared, the map goes by the parameters that it began with.
 */
export function useDrawing(routeParams: Params): [drawing: Drawing | undefined, params: Params] {
  const navigation = useAppNavigation();
  const [drawn, setDrawn] = useState({ params: routeParams, steps: [] as Sketch[] });
  const { steps } = drawn;
  const params = steps.length > 0 ? drawn.params : routeParams;
  const site = useEntity('sites', params?.drawAreaIn ?? params?.drawLineIn);
  const area = useEntity('areas', params?.areaId);
  const line = useEntity('lines', params?.lineId);
  const mayManage = useMayManage(site && { site_id: site.id });
  const setSteps = (next: Sketch[]): void => setDrawn({ params, steps: next });
  if (!site || !mayManage) {
    if (steps.length > 0) setSteps([]);
    return [undefined, routeParams];
  }
  const reshaped = area ?? line;
  const drawing: Drawing = {
    site,
    area,
    line,
    sketch: steps.at(-1) ?? (reshaped ? sketchOf(reshaped) : EMPTY_SKETCHES[params?.drawLineIn ? 'line' : 'polygon']),
    change: (sketch) => setSteps([...steps, sketch]),
    undo: steps.length > 0 ? () => setSteps(steps.slice(0, -1)) : undefined,
    resume: isEqual(params, routeParams) ? undefined : () => navigation.replaceParams(params),
    clear: () => setSteps([]),
  };
  return [drawing, params];
}
