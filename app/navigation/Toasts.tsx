import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/Layout';
import { TONE_ICONS } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { SECOND } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastDismissed, type Toast } from '@/store/toasts';

function ToastCard({ id, text, tone }: Toast): ReactNode {
  const dispatch = useAppDispatch();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(toastDismissed(id)), (tone === 'ok' ? 3 : 7) * SECOND);
    return () => clearTimeout(timer);
  }, [dispatch, id, text, tone]);
  return (
    <Card role="alert" edge={tone} style={styles.toast}>
      <Row>
        <Icon name={TONE_ICONS[tone]} size={20} colour={tone} />
        <Text variant="small" style={styles.text}>
          {text}
        </Text>
      </Row>
    </Card>
  );
}

/** Touches pass through them, so that a toast never blocks the control under it. */
export function Toasts(): ReactNode {
  const toasts = useAppSelector((state) => state.toasts);
  return (
    <Column gap="s" style={styles.stack}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.l,
    right: SPACE.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: 440, boxShadow: '0 6px 20px rgba(2, 6, 23, 0.45)' },
  text: { flex: 1 },
});
