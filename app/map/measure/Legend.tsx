import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { withUnit } from '@/domain/measures/format';
import { QUANTITIES } from '@/domain/measures/quantities';
import { usePalette } from '@/hooks/useTheme';
import type { ColourScale } from '@/map/protocol';
import { rememberMap } from '@/store/map/memory';

import type { Colouring } from './useColouring';

function Ramp({ min, max, unit, colours }: ColourScale): ReactNode {
  const ends = [withUnit(min, unit), withUnit(max, unit)];
  return (
    <View role="img" aria-label={`Scale from ${ends.join(' to ')}`}>
      <View style={[styles.ramp, { borderColor: usePalette().outline }]}>
        <Svg width="100%" height={10}>
          <Defs>
            <LinearGradient id="legend">
              {colours.map((colour, index) => (
                <Stop key={colour} offset={index / (colours.length - 1)} stopColor={colour} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={10} fill="url(#legend)" />
        </Svg>
      </View>
      <Row style={styles.ends}>
        {ends.map((end) => (
          <Text key={end} variant="value">
            {end}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const MOST_NAMED = 3;

export function Legend({ colouring: { quantity, scale, hasValues, leftOut } }: { colouring: Colouring }): ReactNode {
  const unnamed = leftOut.length - MOST_NAMED;
  return (
    <Card flush role="group" aria-label="Legend" style={styles.legend}>
      <Column fill gap="xs" style={styles.content}>
        <Text variant="label">{QUANTITIES[quantity].label}</Text>
        {hasValues && <Ramp {...scale} />}
        <Text variant="caption" colour="muted">
          {hasValues ? 'Grey has no fresh value' : 'No device shown has a fresh value'}
        </Text>
        {leftOut.length > 0 && (
          <Text variant="caption" colour="warning">
            Unknown unit, left out: {leftOut.slice(0, MOST_NAMED).join(', ')}
            {unnamed > 0 && ` and ${unnamed} more`}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        colour="muted"
        label="Colour by status"
        onPress={() => rememberMap({ quantity: null })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'flex-start', width: 232, maxWidth: '100%' },
  content: { paddingLeft: SPACE.m, paddingVertical: SPACE.s },
  ramp: { borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
  ends: { justifyContent: 'space-between' },
});
