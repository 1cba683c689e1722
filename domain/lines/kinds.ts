export const LINE_KINDS = {
  track: { label: 'Track', icon: 'road-variant' },
  pipe: { label: 'Pipe', icon: 'pipe' },
  channel: { label: 'Channel', icon: 'waves-arrow-right' },
  fence: { label: 'Fence', icon: 'fence' },
  creek: { label: 'Creek', icon: 'waves' },
} as const;
export type LineKind = keyof typeof LINE_KINDS;
export const LINE_KIND_NAMES = Object.keys(LINE_KINDS) as [LineKind, ...LineKind[]];
