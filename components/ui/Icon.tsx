import { memo, type ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import type { Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { Glyph } from './Glyph';

export type { IconName };

/** Decoration only: whatever an icon means is also said in text or in a label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  colour = 'text',
}: {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}): ReactNode {
  return <Glyph name={name} size={size} colour={usePalette()[colour]} />;
});
