import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AsOf } from '@/components/ReadView';
import { IconButton } from '@/components/ui/Button';
import { Menu, type MenuActions } from '@/components/ui/Dialog';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import type { MapTarget } from '@/map/protocol';

import type { MapRoute } from '../useMapRoute';
import { Sheet } from './Sheet';
import { takeFocus } from './takeFocus';

/** What the sheet of a pin, site, area or line can ask of the map. */
export interface SheetActions {
  onShow(target: MapTarget): void;
  onMove(): void;
  onDraw: MapRoute['draw'];
  onClose(): void;
}

interface SheetTitleProps {
  title: string;
  detail?: string;
  leading: ReactNode;
  actions?: MenuActions;
  onClose(): void;
}

export function SheetTitle({ title, detail, leading, actions = [], onClose }: SheetTitleProps): ReactNode {
  return (
    <Row gap="m" style={[styles.title, { backgroundColor: usePalette().card }]}>
      {leading}
      <Column fill gap="none">
        <View accessible role="heading" aria-level={2} ref={takeFocus}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {!!detail && (
          <Text variant="caption" colour="muted" numberOfLines={3}>
            {detail}
          </Text>
        )}
        <AsOf />
      </Column>
      <Row gap="none">
        <Menu actions={actions} />
        <IconButton icon="close" label="Close the sheet" colour="muted" onPress={onClose} />
      </Row>
    </Row>
  );
}

export function DetailSheet({
  children,
  peekHeight,
  ...title
}: SheetTitleProps & { children: ReactNode; peekHeight?: number }): ReactNode {
  const [contentHeight, setContentHeight] = useState<number>();
  return (
    <Sheet label={title.title} header={<SheetTitle {...title} />} contentHeight={contentHeight} peekHeight={peekHeight}>
      <ScrollView
        style={{ backgroundColor: usePalette().card }}
        contentContainerStyle={styles.content}
        onContentSizeChange={(_width, height) => height > 0 && setContentHeight(height)}
      >
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingVertical: 10 },
  content: { gap: 10, paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
});
