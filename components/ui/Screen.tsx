import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePalette } from '@/hooks/useTheme';

import { FLOATING_BUTTON_ROOM, IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const BROAD_COLUMN_WIDTH = 1280;

export interface ScreenLayoutProps {
  title: string;
  /** In place of the back button and the title, as on the first screen of a tab. */
  header?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in sight below the content and above the keyboard. */
  footer?: ReactNode;
  /** A `FloatingButton`. */
  floating?: ReactNode;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  /** Uses a wide screen's room, for side-by-side panels. */
  broad?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  actions,
  footer,
  floating,
  holdsList,
  broad,
  children,
}: ScreenLayoutProps): ReactNode {
  const navigation = useNavigation();
  const bottom = useBottomInset();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const column = [styles.column, { maxWidth: broad ? BROAD_COLUMN_WIDTH : COLUMN_WIDTH }];
  const endRoom = (floating ? FLOATING_BUTTON_ROOM : SPACE.l) + (footer ? 0 : bottom);
  return (
    <ClearOfKeyboard bottomInset={bottom}>
      <View style={column}>
        {header ?? (
          <Row gap="xs" style={styles.header}>
            {navigation.canGoBack() && (
              <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
            )}
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              style={[styles.fill, !navigation.canGoBack() && styles.indented]}
            >
              {title}
            </Text>
            {actions}
          </Row>
        )}
      </View>
      {holdsList ? (
        <Column fill style={[column, styles.content, !footer && { paddingBottom: bottom }]}>
          {children}
        </Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom: endRoom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Column gap="s" style={[column, styles.footer, { paddingBottom: SPACE.m + bottom }]}>
          {footer}
        </Column>
      )}
      {floating && <View style={[column, styles.floating]}>{floating}</View>}
    </ClearOfKeyboard>
  );
}

/**
 * The keyboard's position is given from the top of the window, and the status bar and banners push the screen down from
 * there. The keyboard covers the tab bar and home bar, so the room left for those may go behind it.
 */
function ClearOfKeyboard({ bottomInset, children }: { bottomInset: number; children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const findTop = (): void => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY ?? 0));
  return (
    <View ref={frame} onLayout={findTop} style={[styles.fill, { backgroundColor: usePalette().background }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top - bottomInset} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 56, padding: SPACE.xs },
  indented: { paddingLeft: SPACE.m },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  floating: { position: 'absolute', top: 0, height: '100%', pointerEvents: 'box-none' },
});
