import type { GraphColours } from '@/domain/graphs/layout';

import { PALETTES, type Palette, type ThemeName } from './theme';

function coloursOf(palette: Palette, list: string): GraphColours {
  const { border, muted, accentText, alarm, warning, info, ok } = palette;
  const lines = list.split(' ');
  const water = { rain: lines[2], irrigation: lines[4] };
  return { lines, ...water, grid: border, text: muted, event: accentText, critical: alarm, warning, info, ok };
}

/** The first lines keep clear of the status colours. Each also labels an axis, so it has the contrast of text. */
export const GRAPH_COLOURS: Record<ThemeName, GraphColours> = {
  dark: coloursOf(
    PALETTES.dark,
    '#38bdf8 #f0abfc #5eead4 #fdba74 #a78bfa #bef264 #e2e8f0 #fb7185 #22c55e #fde68a #bfdbfe #c4a484',
  ),
  light: coloursOf(
    PALETTES.light,
    '#0369a1 #c026d3 #0f766e #c2410c #6d28d9 #4d7c0f #0f172a #be123c #14532d #a16207 #2563eb #78716c',
  ),
};
