import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/useTheme';

/** A card that floats over the map, whose land is too near the card's own colour to do without an edge. */
export function MapCard({ style, ...card }: ComponentProps<typeof Card>): ReactNode {
  return <Card gap="s" style={[styles.raised, { borderColor: usePalette().border }, style]} {...card} />;
}

const styles = StyleSheet.create({ raised: { boxShadow: '0 2px 12px rgba(2, 6, 23, 0.3)' } });
