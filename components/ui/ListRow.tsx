import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Palette } from '@/constants/theme';

import { useFills } from './colours';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const IconTile = memo(function IconTile({
  name,
  colour = 'accentText',
}: {
  name: IconName;
  colour?: keyof Palette;
}): ReactNode {
  return (
    <View style={[styles.tile, useFills().background]}>
      <Icon name={name} colour={colour} />
    </View>
  );
});

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A chevron unless given, when the row can be pressed. It must not hold a control if the row is one. */
  trailing?: ReactNode;
  colour?: keyof Palette;
}

export function ListRow({ title, detail, icon, leading, trailing, colour, style, ...props }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} colour={colour} />)}
      <Column gap="none" fill>
        <Text variant="strong" colour={colour} numberOfLines={2}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
      {trailing === undefined && props.onPress ? <Icon name="chevron-right" colour="muted" /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, because a bare one is too small for a gloved thumb. */
export function ToggleRow({ label, detail, value, onChange }: ToggleRowProps): ReactNode {
  const knob = (
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={40}
      colour={value ? 'accentText' : 'muted'}
    />
  );
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      detail={detail}
      trailing={knob}
      onPress={() => onChange(!value)}
    />
  );
}

export function SectionHeader({
  title,
  detail,
  action,
}: {
  title: string;
  detail?: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Row style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" colour="accentText" style={styles.shrink}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" colour="muted" style={styles.shrink}>
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  tile: { width: 40, height: 40, borderRadius: RADIUS.medium, alignItems: 'center', justifyContent: 'center' },
  section: { justifyContent: 'space-between', marginTop: SPACE.xs },
  shrink: { flexShrink: 1 },
});
