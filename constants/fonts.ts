import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, SpaceMono_700Bold };

export const FONT = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold', value: 'SpaceMono_700Bold' } as const;
