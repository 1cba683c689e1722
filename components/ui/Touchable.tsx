import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, opacity: disabled ? 0.5 : pressed ? 0.65 : 1 },
        style,
      ]}
      {...props}
    />
  );
}
