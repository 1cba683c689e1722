import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';

/** Says that alerts would not reach somebody, and leads to where that is mended. */
export function SilenceWarning({
  text,
  onPress,
  onHide,
}: {
  text: string;
  onPress(): void;
  onHide(): void;
}): ReactNode {
  return (
    <Card flush edge="warning">
      <Row gap="none">
        <Touchable onPress={onPress} style={styles.link}>
          <Icon name="bell-off-outline" size={18} colour="warning" />
          <Text variant="small" style={styles.text}>
            {text}
          </Text>
        </Touchable>
        <IconButton icon="close" label="Hide this notice" colour="muted" onPress={onHide} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingLeft: SPACE.s },
  text: { flexShrink: 1 },
});
