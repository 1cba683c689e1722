import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** React Native Web gives the space bar to buttons only, and keyboard users expect it of these too. */
const CHOICE_ROLES: PressableProps['role'][] = ['switch', 'checkbox', 'radio', 'tab'];

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactNode {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }
  const keys: object = Platform.OS === 'web' && CHOICE_ROLES.includes(props.role) ? { onKeyDown } : {};
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.target, disabled ? styles.disabled : pressed && styles.pressed, style]}
      {...keys}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, since a card clips what is around its rows.
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, outlineOffset: -2 },
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.65 },
});
