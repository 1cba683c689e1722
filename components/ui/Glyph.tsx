import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

export const ICON_FONT = MaterialCommunityIcons.font;

export function Glyph({ name, size, colour }: { name: IconName; size: number; colour: string }): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={colour} aria-hidden />;
}
