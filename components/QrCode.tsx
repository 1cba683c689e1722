import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIZE = 208;
const QUIET_ZONE = 4;

/** Black on white in both themes, as scanners expect. */
export function QrCode({ label, value }: { label: string; value: string }): ReactNode {
  const { data, size } = useMemo(() => encode(value, { border: QUIET_ZONE }), [value]);
  const squares = data.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : [])));
  return (
    <View role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
