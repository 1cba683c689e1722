import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { Scale } from '@/domain/map/colouring';
import { QUANTITIES } from '@/domain/measures/quantities';
import { shortListOf } from '@/domain/names';
import { usePalette } from '@/hooks/useTheme';
import { rememberMap } from '@/store/map/memory';

import { MapCard } from '../MapCard';
import type { Colouring } from './useColouring';

function Ramp({ endLabels: [low, high], colours }: Scale): ReactNode {
  return (
    <Row role="img" aria-label={`Scale from ${low} to ${high}`}>
      <Text variant="caption">{low}</Text>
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
      <Text variant="caption">{high}</Text>
    </Row>
  );
}

const MOST_NAMED = 3;

export function Legend({
  colouring: { quantity, scale, hasValues, unmarked = [], leftOut },
}: {
  colouring: Colouring;
}): ReactNode {
  return (
    <MapCard flush gap="none" role="group" aria-label="Legend" style={styles.legend}>
      <Column fill gap="none" style={styles.content}>
        <Row wrap gap="none" style={styles.titles}>
          <Text variant="label">{QUANTITIES[quantity].label}</Text>
          <Text variant="caption" colour="muted">
            {hasValues ? 'Grey: no fresh value' : 'No fresh values'}
          </Text>
        </Row>
        {hasValues && <Ramp {...scale} />}
        {unmarked.length > 0 && (
          <Text variant="caption" colour="warning">
            No marks set, left out: {shortListOf(unmarked, MOST_NAMED)}
          </Text>
        )}
        {leftOut.length > 0 && (
          <Text variant="caption" colour="warning">
            Unknown unit, left out: {shortListOf(leftOut, MOST_NAMED)}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        colour="muted"
        label="Colour by status"
        onPress={() => rememberMap({ quantity: null })}
      />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', width: '100%', maxWidth: 420 },
  content: { paddingLeft: SPACE.m, paddingVertical: 6 },
  ramp: { flex: 1, borderRadius: 6, borderWidth: 1, overflow: 'hidden' },
  titles: { justifyContent: 'space-between', columnGap: SPACE.s },
});
