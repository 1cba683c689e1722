export type ThemeName = 'dark' | 'light';

export interface Palette {
  background: string;
  card: string;
  border: string;
  /** The edge of a field or outlined button, at 3:1 against both grounds. */
  outline: string;
  text: string;
  muted: string;
  /** A fill, under `onAccent`. Text and icons in the accent colour use `accentText`. */
  accent: string;
  onAccent: string;
  accentText: string;
  info: string;
  ok: string;
  warning: string;
  alarm: string;
  offline: string;
  /** Icons and text on a fill of any status colour. */
  onStatus: string;
}

export const PALETTES: Record<ThemeName, Palette> = {
  dark: {
    background: '#0f172a',
    card: '#1f2937',
    border: '#334155',
    outline: '#64748b',
    text: '#e2e8f0',
    muted: '#94a3b8',
    accent: '#facc15',
    onAccent: '#0f172a',
    accentText: '#facc15',
    info: '#38bdf8',
    ok: '#50fa7b',
    warning: '#ff9900',
    alarm: '#f87171',
    offline: '#94a3b8',
    onStatus: '#0f172a',
  },
  light: {
    background: '#f1f5f9',
    card: '#ffffff',
    border: '#cbd5e1',
    outline: '#7c8aa0',
    text: '#0f172a',
    muted: '#475569',
    accent: '#facc15',
    onAccent: '#0f172a',
    accentText: '#854d0e',
    info: '#0369a1',
    ok: '#137336',
    warning: '#a84a06',
    alarm: '#be123c',
    offline: '#526076',
    onStatus: '#ffffff',
  },
};

export const RADIUS = { small: 8, medium: 12, large: 16 } as const;
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const FONT_SIZE = { caption: 12, small: 14, body: 16, heading: 18, title: 20 } as const;
export const TOUCH_TARGET = 44;
/** From this width the tabs become a rail and sheets become side panels. */
export const WIDE_LAYOUT = 900;
/** The widest that a column of reading or a form grows. */
export const COLUMN_WIDTH = 720;

export type Tone = 'ok' | 'info' | 'warning' | 'alarm' | 'offline';

/** A faint wash of a colour, for the ground of a notice or a selected row. */
export function tint(colour: string): string {
  return `${colour}17`;
}
