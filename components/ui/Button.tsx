import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACE, type Palette } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePalette } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width, which grows with the text, buttons that share a row go on separate lines. */
const FILL_WIDTH = 120;

const KINDS = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  secondary: { fill: undefined, edge: 'outline', ink: 'text' },
  quiet: { fill: undefined, edge: undefined, ink: 'accentText' },
  danger: { fill: undefined, edge: 'alarm', ink: 'alarm' },
} satisfies Record<string, { fill?: keyof Palette; edge?: keyof Palette; ink: keyof Palette }>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  fill,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const share = { flexBasis: FILL_WIDTH * useWindowDimensions().fontScale };
  const appearance = KINDS[kind];
  const colours = {
    backgroundColor: appearance.fill && palette[appearance.fill],
    borderColor: appearance.edge ? palette[appearance.edge] : 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, colours, fill && [styles.fill, share], style]}
    >
      {busy ? (
        <ActivityIndicator size={18} color={palette[appearance.ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} colour={appearance.ink} />
      )}
      <Text variant="label" colour={appearance.ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  colour?: keyof Palette;
  /** On a card of its own, for use over the map. */
  raised?: boolean;
  active?: boolean;
}

export function IconButton({ icon, label, colour = 'text', raised, active, ...props }: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.icon,
        raised && { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 },
        active && { backgroundColor: palette.accent },
      ]}
      {...props}
    >
      <Icon name={icon} colour={active ? 'onAccent' : colour} />
    </Touchable>
  );
}

/** A list under a floating button leaves this much room at its end. */
export const FLOATING_BUTTON_ROOM = 88;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>): ReactNode {
  return <Button icon="plus" {...props} style={[styles.floating, { bottom: SPACE.l + useBottomInset() }]} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  fill: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.s },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.medium },
  floating: {
    position: 'absolute',
    right: SPACE.l,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: RADIUS.large,
    boxShadow: '0 4px 12px rgba(2, 6, 23, 0.35)',
  },
});
