import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { useCardStyles } from './useCardRows';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'm', fill, style, ...props }: StackProps): ReactNode {
  return <View style={[gap !== 'none' && gaps[gap], fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 's', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

interface CardProps extends StackProps {
  /** A coloured left edge, for an entry that has a status. */
  edge?: Tone;
  /** No padding, for a card of `ListRow`s. */
  flush?: boolean;
}

export function Card({ edge, flush, style, ...props }: CardProps): ReactNode {
  const palette = usePalette();
  const { cardSurface } = useCardStyles();
  return (
    <Column
      gap={flush ? 'none' : 'm'}
      style={[
        styles.card,
        cardSurface,
        !flush && styles.padded,
        edge && { borderLeftWidth: 4, borderLeftColor: palette[edge] },
        style,
      ]}
      {...props}
    />
  );
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: { borderRadius: RADIUS.medium, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACE.m },
});
