import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { PALETTES, WIDE_LAYOUT, type Palette, type ThemeName } from '@/constants/theme';

export const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT;
}
