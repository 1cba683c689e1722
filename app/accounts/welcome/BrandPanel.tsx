import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { PALETTES, RADIUS, SPACE } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

import { Countryside } from './Countryside';

/** On a phone the picture takes the height that the longest form leaves. */
const FORM_ROOM = 620;

/** Dark in both themes, because the mark is drawn for a slate ground. */
export function BrandPanel({ tall }: { tall?: boolean }): ReactNode {
  const height = clamp(useWindowDimensions().height - FORM_ROOM, 84, 210);
  return (
    <ThemeContext value="dark">
      <View style={[styles.panel, tall ? styles.fill : styles.card]}>
        <View style={tall ? styles.fill : { height }}>
          <Countryside />
        </View>
        <Row gap="xs" style={[styles.caption, tall && styles.roomy]}>
          <Image
            aria-hidden
            source={require('@/assets/images/mark.png')}
            style={tall ? styles.largeMark : styles.mark}
          />
          <Column fill gap="none">
            <Text variant="title" style={tall && styles.largeName}>
              Lapwing
            </Text>
            <Text variant={tall ? 'body' : 'small'} colour="muted">
              {tall ? 'Every sensor, pump and tank on one live map' : 'Every sensor on one live map'}
            </Text>
          </Column>
        </Row>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: PALETTES.dark.background,
    borderColor: PALETTES.dark.border,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  card: { borderRadius: RADIUS.large, borderWidth: 1 },
  caption: { backgroundColor: PALETTES.dark.card, paddingRight: SPACE.m },
  roomy: { padding: SPACE.l },
  mark: { width: 68, height: 68 },
  largeMark: { width: 120, height: 120 },
  largeName: { fontSize: 32, lineHeight: 42 },
});
