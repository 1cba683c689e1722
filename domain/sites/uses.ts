/** What a site is for. A further use is one more entry here. */
export const USES = {
  agriculture: { label: 'Agriculture', icon: 'sprout', areaWord: 'field' },
  environmental: { label: 'Environmental', icon: 'waves', areaWord: 'zone' },
  industrial: { label: 'Industrial', icon: 'factory', areaWord: 'unit' },
  remote_asset: { label: 'Remote assets', icon: 'radio-tower', areaWord: 'zone' },
} as const;
export type Use = keyof typeof USES;
export const USE_NAMES = Object.keys(USES) as [Use, ...Use[]];
