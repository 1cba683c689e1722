import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';

import type { Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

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
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
});
