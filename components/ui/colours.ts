// Each colour of the theme as a style, by its name.
import { mapValues } from 'es-toolkit';

import { themedStyles } from '@/hooks/useTheme';

export const useInks = themedStyles((palette) => mapValues(palette, (color) => ({ color })));
export const useFills = themedStyles((palette) => mapValues(palette, (backgroundColor) => ({ backgroundColor })));
export const useEdges = themedStyles((palette) => mapValues(palette, (borderColor) => ({ borderColor })));
