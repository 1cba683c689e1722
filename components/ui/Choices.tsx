import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, tint, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  /** The accessible name, when the label alone does not say enough. */
  name?: string;
  selected?: boolean;
  icon?: IconName;
  iconColour?: keyof Palette;
  onPress(): unknown;
}

export function Chip({ label, name, selected, icon, iconColour = 'muted', onPress }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={name ?? label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chipBackground, { backgroundColor: palette.card }]}>
        <View
          style={[
            styles.chip,
            selected
              ? { borderColor: palette.accentText, backgroundColor: tint(palette.accent) }
              : { borderColor: palette.border },
          ]}
        >
          {icon && <Icon name={icon} size={16} colour={iconColour} />}
          <Text variant="label" colour={selected ? 'accentText' : 'text'} style={styles.shrink}>
            {label}
          </Text>
          {selected && <Icon name="check" size={14} colour="accentText" />}
        </View>
      </View>
    </Touchable>
  );
}

interface SegmentedProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.segments, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, selected && { backgroundColor: palette.accent }]}>
              <Text variant="label" colour={selected ? 'onAccent' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chipTarget: { justifyContent: 'center', maxWidth: '100%' },
  chipBackground: { borderRadius: RADIUS.small },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
  shrink: { flexShrink: 1 },
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.medium, borderWidth: 1 },
  segmentTarget: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.small,
  },
});
