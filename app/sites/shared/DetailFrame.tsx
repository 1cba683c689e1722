import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Screen, type ScreenLayoutProps } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';

const PANEL_WIDTH = 1040;

export const InSidePanel = createContext(false);

/** A screen of its own, or the panel beside the list on a wide screen. Its content scrolls by itself. */
export function DetailFrame({
  title,
  actions,
  children,
}: Pick<ScreenLayoutProps, 'title' | 'actions' | 'children'>): ReactNode {
  if (!use(InSidePanel))
    return (
      <Screen holdsList title={title} actions={actions}>
        {children}
      </Screen>
    );
  return (
    <Column fill gap="none" style={styles.panel}>
      <Row gap="xs" style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { width: '100%', maxWidth: PANEL_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.xl },
  header: { minHeight: 56, marginRight: -SPACE.m },
  title: { flex: 1 },
});
