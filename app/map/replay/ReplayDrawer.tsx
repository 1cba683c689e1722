import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { countOf } from '@/domain/measures/format';

import { PastRows, usePastDevices, type ReplayListProps } from './ReplayList';

const SHARE_OF_SCREEN = 0.2;

/** A replay's list on a phone, which opens above the slider so that both can be used together. */
export function ReplayDrawer({ replay, spot, onShow }: ReplayListProps): ReactNode {
  const { title, devices } = usePastDevices({ replay, spot });
  const [open, setOpen] = useState(spot !== undefined);
  const { height } = useWindowDimensions();
  const show: typeof onShow = (target) => {
    setOpen(false);
    onShow(target);
  };
  return (
    <View role="region" aria-label={title} style={styles.drawer}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Text variant="label" colour="accentText" style={styles.fill}>
          {title}
        </Text>
        <Text variant="caption" colour="muted">
          {devices.length > 0 ? countOf(devices.length, 'device') : 'None'}
        </Text>
        <Icon name={open ? 'chevron-down' : 'chevron-up'} colour="muted" />
      </Touchable>
      {open && (
        <View style={{ maxHeight: SHARE_OF_SCREEN * height }}>
          <PastRows replay={replay} devices={devices} onShow={show} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { marginHorizontal: -SPACE.m, marginVertical: -SPACE.s },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.m },
  fill: { flex: 1 },
});
