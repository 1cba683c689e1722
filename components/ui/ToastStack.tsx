import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';

import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { TONE_ICONS } from './States';
import { Text } from './Text';

/** Touches pass through them, so that a toast never blocks the control under it. */
export function ToastStack({ top = 0 }: { top?: number }): ReactNode {
  const toasts = useAppSelector((state) => state.toasts);
  return (
    <Column gap="s" style={[styles.stack, { top: top + SPACE.xs }]}>
      {toasts.map(({ id, text, tone }) => (
        <Card key={id} role="alert" edge={tone} style={styles.toast}>
          <Row>
            <Icon name={TONE_ICONS[tone]} size={20} colour={tone} />
            <Text variant="small" style={styles.text}>
              {text}
            </Text>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '100%', maxWidth: 440, boxShadow: '0 6px 20px rgba(2, 6, 23, 0.45)' },
  text: { flex: 1 },
});
