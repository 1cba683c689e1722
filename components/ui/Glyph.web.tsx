import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

const PATHS = require('@/assets/generated/icons.json') as Record<IconName, string>;

/** The icon font would be half of a first visit, so a browser draws the few icons that the app uses from their paths. */
export const ICON_FONT = {};

export function Glyph({ name, size, colour }: { name: IconName; size: number; colour: string }): ReactNode {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} fill={colour} style={STYLE} aria-hidden>
      <path d={PATHS[name]} />
    </svg>
  );
}

// Positioned, as every View is, so that it is painted over the siblings before it.
const STYLE = { position: 'relative', flexShrink: 0 } as const;
